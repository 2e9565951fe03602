import { recordBatches } from '@saltbush/core/testing/sampling';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSimulatedGps } from './simulated-gps';

test('the accelerated walk records as 200 m at walking speed, and no fix is emitted while hasFix is false', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const gps = createSimulatedGps();
  const fixes = [];
  gps.locationProvider.watchFixes((fix) => fixes.push(fix));
  gps.startWalk();
  vi.advanceTimersByTime(6_000);
  expect(recordBatches([fixes], fixes[0].t).distanceM).toBeCloseTo(200, 0);
  expect(200_000 / (fixes.at(-1).t - fixes[0].t)).toBeCloseTo(1.4, 1);

  const fixCount = fixes.length;
  gps.setHasFix(false);
  vi.advanceTimersByTime(6_000);
  expect(fixes).toHaveLength(fixCount);
});
