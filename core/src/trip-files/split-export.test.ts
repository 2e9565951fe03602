import { expect, test } from 'vitest';
import { createDrive } from '../testing/gps-simulation';
import { extendStatistics } from '../trips/statistics';
import { writeGpx } from './gpx-writer';
import { toImportedTrip } from './imported-trip';
import { writeKml } from './kml-writer';
import { readTripFile } from './read-trip-file';
import { splitExport } from './split-export';
import { createFileWaypoint } from './trip-document';

const MAX_BYTES = 30_000;

/** Each value has its longest text. */
function createSegment(startTimeS, pointCount) {
  const points = createDrive(startTimeS + 0.123, pointCount).map((fix) => ({
    ...fix,
    lon: -fix.lon,
    altM: -12_345.67,
  }));
  return {
    pointCount,
    async *readPages(startIndex, endIndex) {
      yield points.slice(startIndex, endIndex);
    },
  };
}

test.each([writeGpx, writeKml].map((writeTrip) => [writeTrip.name, writeTrip]))(
  '%s: every part fits maxBytes, and the imported parts sum to the total distance',
  async (_name, writeTrip) => {
    const trip = {
      name: 'Lap',
      note: 'é'.repeat(2_000),
      plan: null,
      waypoints: [createFileWaypoint({ lat: -30, lon: 138 }, { name: 'Bore' })],
      tracks: [
        { name: '', note: '', isTimed: true, segments: [createSegment(0, 501), createSegment(900, 101)] },
      ],
    };
    const importedTrips = [];
    for (const part of await splitExport(trip, writeTrip, MAX_BYTES)) {
      let text = '';
      for await (const chunk of writeTrip(part)) text += chunk;
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BYTES);
      importedTrips.push(toImportedTrip(await readTripFile(Buffer.from(text), '', async () => {}), ''));
    }
    expect(importedTrips.length).toBeGreaterThan(2);
    expect(importedTrips[1].name).toBe(`Lap (part 2 of ${importedTrips.length})`);
    expect(importedTrips.flatMap(({ waypoints }) => waypoints)).toHaveLength(1);
    const segments = importedTrips.flatMap(({ tracks }) => tracks[0].segments);
    expect(segments.reduce((sumM, points) => sumM + extendStatistics(points).distanceM, 0)).toBeCloseTo(
      12_000,
      0,
    );
  },
);
