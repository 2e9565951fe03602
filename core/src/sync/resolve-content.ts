import type { StoredRecords } from '../api/sync';
import { formatConflictCopyName, preservePlan, requireOwnedTrip, resolveLiveTrip } from './conflict-copies';
import { hashFields, listChangedFields, mergeRecords } from './merge';
import { commitRecord, type PendingWrite, type PushContext, RecordRejection, type Resolution } from './store';

type StoredWaypoint = StoredRecords['waypoints'];

/** A new device's profile merges against an empty one, so its blank fields erase nothing. */
export async function resolveProfileWrite(
  { store }: PushContext,
  { incoming, stored, base, formerHomes = [] }: PendingWrite<'profiles'>,
): Promise<Resolution<'profiles'>> {
  for (const home of [...formerHomes, incoming.home]) if (home) await store.ensureHomeZone(home);
  const merged = stored
    ? mergeRecords('profiles', base ?? hashFields('profiles', {}), stored, incoming).merged
    : incoming;
  return { record: { ...merged, deleted: false } };
}

async function attachToLiveTrip(context: PushContext, waypoint: StoredWaypoint): Promise<StoredWaypoint> {
  if (waypoint.tripId === null || waypoint.deleted) return waypoint;
  const trip = await resolveLiveTrip(context, await requireOwnedTrip(context.store, waypoint.tripId));
  return { ...waypoint, tripId: trip.id };
}

function mergeWaypoints({ incoming, stored, base }: PendingWrite<'waypoints'>): {
  merged?: StoredWaypoint;
  loser?: StoredWaypoint | null;
} {
  if (!stored) return { merged: incoming };
  // A change of `tripId` alone does not conflict with a deletion, since sync itself moves waypoints.
  const findEdit = (waypoint: StoredWaypoint): StoredWaypoint | null => {
    const changes = listChangedFields(hashFields('waypoints', waypoint), base);
    return !waypoint.deleted && changes.some((name) => name !== 'tripId') ? waypoint : null;
  };
  if (stored.deleted) return { loser: findEdit(incoming) };
  if (incoming.deleted) return { merged: incoming, loser: findEdit(stored) };

  const { merged, loser } = mergeRecords('waypoints', base, stored, incoming);
  // threeWords derives from the position, so it follows the position and never conflicts.
  const labelled = [incoming, stored].find(
    ({ lat, lon, threeWords }) => threeWords && lat === merged.lat && lon === merged.lon,
  );
  return { merged: { ...merged, threeWords: labelled?.threeWords ?? null }, loser };
}

export async function resolveWaypointWrite(
  context: PushContext,
  write: PendingWrite<'waypoints'>,
): Promise<Resolution<'waypoints'>> {
  const { incoming, base, writeId } = write;
  if (incoming.tripId !== null) await requireOwnedTrip(context.store, incoming.tripId);
  const { merged, loser } = mergeWaypoints(write);
  const isEdited = listChangedFields(hashFields('waypoints', incoming), base).length > 0;
  const record = merged && isEdited ? await attachToLiveTrip(context, merged) : merged;
  if (!loser) return { record };
  const copy = { ...loser, id: writeId, name: formatConflictCopyName(loser.name) };
  await commitRecord(context.store, 'waypoints', await attachToLiveTrip(context, copy));
  return { record, conflictCopyId: writeId };
}

/** A plan shares its trip's id, so `deleted` is an ordinary field: a trip can be planned again. */
export async function resolvePlanWrite(
  context: PushContext,
  { incoming, stored, base, writeId }: PendingWrite<'routePlans'>,
): Promise<Resolution<'routePlans'>> {
  if (incoming.id !== incoming.tripId) {
    throw new RecordRejection('invalid_record', 'id: Expected the value of tripId');
  }
  const trip = await requireOwnedTrip(context.store, incoming.tripId);
  for (const stop of incoming.stops) if (stop.kind === 'home') await context.store.ensureHomeZone(stop);
  const { merged, loser } = stored
    ? mergeRecords('routePlans', base, stored, incoming)
    : { merged: incoming, loser: null };
  const [record, displaced] = trip.deleted ? [undefined, incoming] : [merged, loser];
  if (!displaced || displaced.deleted) return { record };
  const liveTrip = await resolveLiveTrip(context, trip);
  return { record, conflictCopyId: await preservePlan(context.store, displaced, liveTrip, writeId) };
}
