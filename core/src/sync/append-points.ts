import { LIMITS } from '../api/limits';
import type { PointBatch, PointResult } from '../api/sync';
import type { TrackSample } from '../api/trips';
import { formatInteger } from '../format/units';
import { requireOwnedTrip, resolveLiveTrip } from './conflict-copies';
import { decodePoints } from './point-codec';
import { findOwnedRecord, type PushContext, RecordRejection } from './store';

function parsePoints(encoded: string): TrackSample[] {
  try {
    return decodePoints(encoded);
  } catch (error) {
    throw new RecordRejection('invalid_record', `points: ${(error as Error).message}`);
  }
}

/** Stores the points whose `seq` the segment lacks. A segment of a deleted trip moves whole to a conflict copy. */
export async function appendPointBatch(context: PushContext, batch: PointBatch): Promise<PointResult> {
  const { store, deviceId = null } = context;
  const { segmentId: id, firstSeq } = batch;
  const points = parsePoints(batch.points);
  const requestedTrip = await requireOwnedTrip(store, batch.tripId);
  const segment = await findOwnedRecord(store, 'segments', id);
  const { tripId, createdAt, pointCount } = segment ?? { ...batch, pointCount: 0 };
  const result = { collection: 'trackPoints', id, status: 'applied', tripId, pointCount } as const;
  if (firstSeq > pointCount) return { ...result, status: 'gap' };

  const newPoints = points.slice(pointCount - firstSeq);
  const currentTrip = tripId === requestedTrip.id ? requestedTrip : await requireOwnedTrip(store, tripId);
  const targetTrip = currentTrip.deleted ? requestedTrip : currentTrip;
  if (newPoints.length === 0 && targetTrip.id === tripId) return result;
  if ((await store.countTripPoints(targetTrip.id)) + newPoints.length > LIMITS.tripPointCount) {
    throw new RecordRejection(
      'trip_point_limit',
      `A trip is limited to ${formatInteger(LIMITS.tripPointCount)} track points.`,
    );
  }

  const changes = {
    tripId: (await resolveLiveTrip(context, targetTrip)).id,
    pointCount: pointCount + newPoints.length,
  };
  const revision = store.allocateRevision();
  store.saveRecord('segments', {
    id,
    ownerId: store.ownerId,
    createdAt,
    deviceId,
    ...segment,
    revision,
    ...changes,
  });
  await store.appendPoints(id, newPoints);
  return { ...result, ...changes, status: changes.tripId === tripId ? 'applied' : 'moved' };
}
