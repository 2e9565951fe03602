import { createFix } from '@saltbush/core/testing/gps-simulation';
import { roundSample } from '@saltbush/core/trips/precision';
import {
  createSegmentSummary,
  extendSegmentSummary,
  summarizeTrack,
} from '@saltbush/core/trips/track-summary';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { getTimestamp } from '../runtime/runtime';
import { createTrip } from './repository';
import { appendTrackPoints, readTrackPoints, readTrackSummary } from './track-repository';

test('stores the same points and summary however they are split into batches', async () => {
  const { runtime } = createTestDevice();
  const points = Array.from({ length: 1_200 }, (_value, index) =>
    roundSample(
      createFix(index, index * 15, 200 * Math.sin(index / 40), { altM: 300 + 50 * Math.sin(index / 100) }),
    ),
  );
  const expectedSummary = summarizeTrack([extendSegmentSummary(createSegmentSummary(), points)]);
  expect(expectedSummary.lines[0].length).toBeLessThan(300);
  expect(Math.max(...expectedSummary.elevationProfile.map((sample) => sample.elevationM))).toBe(350);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 20, max: 1_200 }), async (batchSize) => {
      const segment = { id: randomUUID(), tripId: randomUUID(), createdAt: getTimestamp(runtime) };
      await createTrip(runtime.database, { id: segment.tripId, name: 'Trip' }, segment.createdAt);
      for (let start = 0; start < points.length; start += batchSize) {
        await appendTrackPoints(runtime.database, segment, points.slice(start, start + batchSize));
      }
      expect(await readTrackSummary(runtime.database, segment.tripId)).toEqual(expectedSummary);
      expect(await readTrackPoints(runtime.database, segment.id, 0)).toEqual(
        points.map((point, seq) => ({ ...point, seq })),
      );
    }),
    { seed: 1, numRuns: 8 },
  );
});
