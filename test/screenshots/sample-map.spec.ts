import { getButton } from '../support/app-actions';
import { test } from '../support/fixtures';
import { expectRenderedFeature, panMapTo } from '../support/map-actions';
import { captureScreen } from '../support/screenshots';

const VIEWS = [
  ['continent', { lat: -28, lon: 136 }, 4, 'Alice Springs'],
  ['flinders', { lat: -31.6, lon: 138.5 }, 7, 'Quorn'],
  ['wilpena', { lat: -31.58, lon: 138.54 }, 9, 'St Mary Peak'],
  ['hawker', { lat: -31.8886, lon: 138.4206 }, 11, 'Castle Rock Track'],
  ['hawker-streets', { lat: -31.8886, lon: 138.4206 }, 14, 'Wonoka Terrace'],
  ['adelaide', { lat: -34.922, lon: 138.6 }, 12.5, 'King William Street'],
];

test('the sample map, from the continent to a street', async ({ page }) => {
  test.slow();
  await page.goto('');
  await getButton(page, 'Dismiss').click();
  for (const [name, centre, zoom, featureName] of VIEWS) {
    await panMapTo(page, centre, zoom);
    await expectRenderedFeature(page, { name: featureName });
    await captureScreen(page, `sample-map-${name}`);
  }
});
