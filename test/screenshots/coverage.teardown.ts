import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { getProjectPath } from '../../scripts/expo-export';
import { OTHER_SIZES } from '../support/screenshots';

const SCREEN_NAMES = [
  'account',
  'layers',
  'map',
  'moderation',
  'my-location',
  'offline',
  'planner',
  'poi',
  'recording',
  'search',
  'shared-trip',
  'subscriptions',
  'trip',
  'trips',
];
const VARIANTS = [
  ...['filled', 'empty', 'loading', 'offline', 'error'].flatMap((state) => [
    `${state}-light`,
    `${state}-dark`,
  ]),
  ...OTHER_SIZES.map(({ width, height }) => `filled-${width}x${height}`),
  'filled-large-text',
];

test('each of the 14 main screens has a screenshot in every state, colour scheme and size', () => {
  test.skip(Boolean(process.env.SCREENSHOT_FILTER));
  const fileNames = SCREEN_NAMES.flatMap((name) => VARIANTS.map((variant) => `${name}-${variant}.png`));
  expect(fileNames.filter((fileName) => !existsSync(getProjectPath(`screenshots/${fileName}`)))).toEqual([]);
});
