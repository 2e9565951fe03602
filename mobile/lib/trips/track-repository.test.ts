import { createFix } from '@saltbush/core/testing/gps-simulation';
import { roundSample } from '@saltbush/core/trips/precision';
import { createSections } from '@saltbush/core/trips/track-sections';
import { summarizeTrack } from '@saltbush/core/trips/track-summary';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { getTimestamp } from '../runtime/runtime';
import { createTrip } from './repository';
import { appendTrackPoints, readTrackPoints, readTrackSummary } from './track-repository';

// One point a minute for three and a half days.
const POINTS = Array.from({ length: 5_001 }, (_value, index) =>
  roundSample(
    createFix(60 * index, index * 30, 200 * Math.sin(index / 40), { altM: 300 + 50 * Math.sin(index / 100) }),
  ),
);

async function storePoints(points, batchSize) {
  const { runtime } = createTestDevice();
  const { database } = runtime;
  const segment = { id: randomUUID(), tripId: randomUUID(), createdAt: getTimestamp(runtime) };
  const readSummary = (filter) => readTrackSummary(database, segment.tripId, filter);
  await createTrip(database, { id: segment.tripId, name: 'Trip' }, segment.createdAt);
  for (let start = 0; start < points.length; start += batchSize) {
    await appendTrackPoints(database, segment, points.slice(start, start + batchSize));
    await readSummary();
  }
  return { database, segment, readSummary };
}

test('stores the same points and summary however they are split into batches and reads', async () => {
  const expectedSummary = await (await storePoints(POINTS, POINTS.length)).readSummary();
  expect(expectedSummary.lines.flat().length).toBeLessThan(1_000);
  expect(Math.max(...expectedSummary.elevationProfile.map((sample) => sample.elevationM))).toBe(350);
  expect(expectedSummary.days).toEqual(
    summarizeTrack([createSections(POINTS)]).days.map((day) => ({
      ...day,
      distanceM: expect.closeTo(day.distanceM),
    })),
  );
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 400, max: 3_000 }), async (batchSize) => {
      const { database, segment, readSummary } = await storePoints(POINTS, batchSize);
      expect(await readSummary()).toEqual(expectedSummary);
      expect(await readTrackPoints(database, segment.id, 0)).toEqual(
        POINTS.map((point, seq) => ({ ...point, seq })),
      );
    }),
    { seed: 1, numRuns: 5, examples: [[2_000], [2_001]] },
  );
});

test.each([1, 2, 2_001, 2_002, 4_001])(
  'rebuilds the missing sections of %i points when they are read',
  async (pointCount) => {
    const points = POINTS.slice(0, pointCount).map((point, index) => ({
      ...point,
      t: POINTS[0].t + 1_000 * index,
    }));
    const { database, readSummary } = await storePoints(points, pointCount);
    const expectedSummary = await readSummary();
    await database.runStatement('DELETE FROM trackSections');
    await database.runStatement('DELETE FROM sectionDetails');
    expect(await readSummary()).toEqual(expectedSummary);
    expect((await readSummary({ date: '2026-07-01' })).statistics.pointCount).toBe(pointCount);
  },
);

test('reads one day of a segment', async () => {
  const { readSummary } = await storePoints(POINTS, POINTS.length);
  const { days, lines } = await readSummary();
  expect(await readSummary({ date: '2026-07-02' })).toMatchObject({
    lines: [lines[1]],
    statistics: { distanceM: days[1].distanceM },
  });
});
