import type { ConflictReason, StoredRecords } from '../api/sync';
import { fitRecordName } from '../trips/names';
import { deriveId } from './merge';
import { commitRecord, type PushContext, RecordRejection, type SyncStore, type TripContent } from './store';

type StoredTrip = StoredRecords['trips'];
type StoredPlan = StoredRecords['routePlans'];

export function formatConflictCopyName(name: string): string {
  return fitRecordName(name, ' (conflict copy)');
}

export function createTripCopy(
  store: SyncStore,
  id: string,
  source: StoredTrip,
  conflictReason: ConflictReason,
): Promise<StoredTrip> {
  return commitRecord(store, 'trips', {
    ...source,
    id,
    name: formatConflictCopyName(source.name),
    // No device is recording into a new copy.
    state: source.state === 'planned' ? 'planned' : 'completed',
    deleted: false,
    shareToken: null,
    conflictReason,
  });
}

/**
 * Returns the one conflict copy that collects what reaches the deleted trip `source.id`, creating it
 * from `source` if needed. When that copy was deleted too, the id derived from it is used next.
 */
export async function ensureRecoveryTrip(
  store: SyncStore,
  source: StoredTrip,
  conflictReason: ConflictReason = 'deleted',
): Promise<StoredTrip> {
  for (let id = deriveId(store.ownerId, source.id); ; id = deriveId(store.ownerId, id)) {
    const trip = await store.findRecord('trips', id);
    if (!trip) return createTripCopy(store, id, source, conflictReason);
    if (!trip.deleted && trip.ownerId === store.ownerId) return trip;
  }
}

export async function requireOwnedTrip(store: SyncStore, tripId: string): Promise<StoredTrip> {
  const trip = await store.findRecord('trips', tripId);
  if (trip?.ownerId !== store.ownerId) {
    throw new RecordRejection('trip_not_found', 'Its trip is not in this account.');
  }
  return trip;
}

/** The trip that new content for `trip` goes into. */
export async function resolveLiveTrip(
  { store, tripNames }: PushContext,
  trip: StoredTrip,
): Promise<StoredTrip> {
  return trip.deleted
    ? ensureRecoveryTrip(store, { ...trip, name: tripNames?.[trip.id] ?? trip.name })
    : trip;
}

/** Stores `plan` in `trip`, or in a conflict copy of `trip` when it has a plan. Returns the id of the trip used. */
export async function preservePlan(
  store: SyncStore,
  plan: StoredPlan,
  trip: StoredTrip,
  copyId: string,
): Promise<string> {
  const hasPlan = trip.id === plan.tripId || (await store.findRecord('routePlans', trip.id));
  const { id } = hasPlan ? await createTripCopy(store, copyId, trip, 'plan_edited') : trip;
  await commitRecord(store, 'routePlans', { ...plan, id, tripId: id });
  return id;
}

export async function moveTripContent(
  store: SyncStore,
  { collection, id }: TripContent,
  trip: StoredTrip,
): Promise<void> {
  if (collection === 'photos') return store.movePhoto(id, trip.id);
  const record = await store.findRecord(collection, id);
  if (!record) return;
  if ('pointCount' in record) {
    await store.saveRecord('segments', {
      ...record,
      tripId: trip.id,
      revision: await store.allocateRevision(),
    });
  } else if ('stops' in record) {
    await preservePlan(store, record, trip, deriveId(trip.id, await store.allocateRevision()));
  } else {
    await commitRecord(store, 'waypoints', { ...record, tripId: trip.id });
  }
}
