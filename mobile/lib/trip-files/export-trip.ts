import { writeGpx } from '@saltbush/core/trip-files/gpx-writer';
import { writeKml } from '@saltbush/core/trip-files/kml-writer';
import { splitExport } from '@saltbush/core/trip-files/split-export';
import type { ExportedSegment, ExportedTrip } from '@saltbush/core/trip-files/xml-writer';
import { getExportedSymbol, WAYPOINT_TYPES } from '@saltbush/core/trips/waypoint-types';
import type { SqlExecutor } from '../database/database';
import { readTripPlan } from '../routing/plan-repository';
import type { ExportedFile } from '../services/file-transfer';
import { requireTrip } from '../trips/repository';
import { readSegmentGroups, readTrackPoints, type StoredSegment } from '../trips/track-repository';
import { listWaypoints } from '../waypoints/repository';

const PAGE_POINT_COUNT = 2_000;
const FORMATS = {
  gpx: { writeTrip: writeGpx, mimeType: 'application/gpx+xml' },
  kml: { writeTrip: writeKml, mimeType: 'application/vnd.google-earth.kml+xml' },
};
export type ExportFormat = keyof typeof FORMATS;

function toExportedSegment(executor: SqlExecutor, { id, pointCount }: StoredSegment): ExportedSegment {
  return {
    pointCount,
    async *readPages(startIndex, endIndex) {
      for (let seq = startIndex; seq < endIndex; seq += PAGE_POINT_COUNT) {
        yield readTrackPoints(executor, id, seq, Math.min(PAGE_POINT_COUNT, endIndex - seq));
      }
    },
  };
}

async function readExportedTrip(executor: SqlExecutor, tripId: string): Promise<ExportedTrip> {
  const { name, notes } = await requireTrip(executor, tripId);
  const { recordedSegments, namedLines } = await readSegmentGroups(executor, tripId);
  const namedSegments = new Set(namedLines.flatMap((line) => line.segments));
  const ownSegments = recordedSegments.filter((segment) => !namedSegments.has(segment));
  return {
    name,
    note: notes,
    plan: await readTripPlan(executor, tripId),
    waypoints: (await listWaypoints(executor, tripId)).map((waypoint) => ({
      ...waypoint,
      t: waypoint.hasTime ? Date.parse(waypoint.createdAt) : null,
      symbol: getExportedSymbol(waypoint),
      category: waypoint.type === 'other' ? '' : WAYPOINT_TYPES[waypoint.type].label,
    })),
    tracks: [{ name, note: '', isRecorded: true, segments: ownSegments }, ...namedLines]
      .filter((line) => line.segments.length > 0)
      .map((line) => ({
        name: line.name,
        note: line.note,
        isTimed: line.isRecorded,
        segments: line.segments.map((segment) => toExportedSegment(executor, segment)),
      })),
  };
}

/** One file, or several when one would be too large to import. Points are read as each file's `chunks` are. */
export async function createTripFiles(
  executor: SqlExecutor,
  tripId: string,
  format: ExportFormat,
): Promise<ExportedFile[]> {
  const { writeTrip, mimeType } = FORMATS[format];
  const parts = await splitExport(await readExportedTrip(executor, tripId), writeTrip);
  return parts.map((part) => ({
    name: `${part.name.replace(/[\0- \\/:*?"<>|%#.]+/g, ' ').trim() || 'Trip'}.${format}`,
    mimeType,
    get chunks() {
      return writeTrip(part);
    },
  }));
}
