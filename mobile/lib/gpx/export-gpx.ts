import type { LatLon } from '@saltbush/core/api/common';
import type { TrackPoint } from '@saltbush/core/api/trips';
import { toLatLon } from '@saltbush/core/geo/distance';
import type { GpxPoint } from '@saltbush/core/gpx/types';
import { writeGpx } from '@saltbush/core/gpx/writer';
import type { Plan } from '@saltbush/core/routing/plan';
import { simplifyLine } from '@saltbush/core/trips/simplify';
import type { SqlExecutor } from '../database/database';
import { readTripPlan } from '../routing/plan-repository';
import type { ExportedFile } from '../services/file-transfer';
import { requireTrip } from '../trips/repository';
import { listSegments, readTrackPoints } from '../trips/track-repository';
import { listWaypoints } from '../waypoints/repository';

const ROUTE_TOLERANCE_M = 10;

async function* readSegmentPages(executor: SqlExecutor, segmentId: string): AsyncGenerator<TrackPoint[]> {
  let firstSeq = 0;
  for (;;) {
    const points = await readTrackPoints(executor, segmentId, firstSeq);
    if (points.length === 0) return;
    firstSeq += points.length;
    yield points;
  }
}

function toRoutePoint({ lat, lon }: LatLon, name = ''): GpxPoint {
  return { lat, lon, name, note: '', t: null };
}

/** The named stops, with the road's shape between them so that another device does not choose its own roads. */
function listRoutePoints({ stops, route }: Plan): GpxPoint[] {
  return stops.flatMap((stop, legIndex) => {
    const leg = route?.legs[legIndex];
    const roadLine = leg ? route.geometry.coordinates.slice(leg.startIndex, leg.endIndex + 1) : [];
    const shapePoints = simplifyLine(roadLine, ROUTE_TOLERANCE_M).map((position) =>
      toRoutePoint(toLatLon(position)),
    );
    return [toRoutePoint(stop, stop.label), ...shapePoints];
  });
}

function createFileName(tripName: string): string {
  const stem = tripName.replace(/[\0- \\/:*?"<>|%#.]+/g, ' ').trim();
  return `${stem || 'Trip'}.gpx`;
}

export async function createGpxExport(executor: SqlExecutor, tripId: string): Promise<ExportedFile> {
  const trip = await requireTrip(executor, tripId);
  const plan = await readTripPlan(executor, tripId);
  const waypoints = (await listWaypoints(executor, tripId)).map((waypoint) => ({
    ...waypoint,
    t: Date.parse(waypoint.createdAt),
  }));
  const segments = await listSegments(executor, tripId);
  return {
    name: createFileName(trip.name),
    mimeType: 'application/gpx+xml',
    chunks: writeGpx(
      { name: trip.name, notes: trip.notes, waypoints, routes: plan ? [listRoutePoints(plan)] : [] },
      segments.map((segment) => readSegmentPages(executor, segment.id)),
    ),
  };
}
