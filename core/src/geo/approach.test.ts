import { expect, test } from 'vitest';
import { createDrive, createFix, createNoisyFixes } from '../testing/gps-simulation';
import { getApproachBearingDeg, updateApproach } from './approach';

/** 1 km eastwards. */
const DRIVE = createDrive(0, 51);
const getBearingDeg = (fixes) => getApproachBearingDeg(fixes.reduce(updateApproach, null));
const createWalk = (eastDistancesM) => eastDistancesM.map((eastM) => createFix(0, eastM));

test('keeps the bearing of a drive through 10 minutes of GPS error at rest', () => {
  const parked = createNoisyFixes({ seed: 1, durationS: 600, timeConstantS: 30, getEastM: () => 1_000 });
  expect(getBearingDeg([...DRIVE, ...parked])).toBeCloseTo(90, -1);
});

test.each([
  ['the first fix', [createFix(0)]],
  ['a walk to the hazard and back', [...DRIVE, ...createWalk([1_030, 1_060, 1_030, 1_000])]],
  ['a retreat of 200 m', [...DRIVE, ...createWalk([950, 900, 850, 800])]],
  ['a walk off the road', [...DRIVE, createFix(0, 1_000, 40)]],
  ['an unobserved drive', [...DRIVE, createFix(0, 40_000)]],
])('has no bearing after %s', (_title, fixes) => {
  expect(getBearingDeg(fixes)).toBeNull();
});
