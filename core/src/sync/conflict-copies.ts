import type { StoredRecord, StoredRecords } from '../api/sync';
import type { ConflictReason } from '../api/trips';
import { fitRecordName } from '../trips/names';
import type { Collection } from './collections';
import { deriveId } from './merge';
import { commitRecord, type PushContext, RecordRejection, type SyncStore } from './store';

type StoredTrip = StoredRecords['trips'];

export function formatConflictCopyName(name: string): string {
  return fitRecordName(name, ' (conflict copy)');
}

export function endRecordings(trip: StoredTrip): StoredTrip {
  return { ...trip, state: trip.state === 'planned' ? 'planned' : 'completed', recorders: undefined };
}

export function createTripCopy(
  store: SyncStore,
  id: string,
  source: StoredTrip,
  conflictReason: ConflictReason,
): Promise<StoredTrip> {
  return commitRecord(store, 'trips', {
    ...endRecordings(source),
    id,
    name: formatConflictCopyName(source.name),
    deleted: false,
    shareToken: null,
    isPurged: undefined,
    purgedRevision: undefined,
    conflictReason,
  });
}

/**
 * Returns the one conflict copy that receives writes to the deleted trip `source.id`, creating it from `source` if
 * needed. When that copy was deleted too, the id derived from it is used next.
 */
export async function ensureRecoveryTrip(store: SyncStore, source: StoredTrip): Promise<StoredTrip> {
  for (let id = deriveId(store.ownerId, source.id); ; id = deriveId(store.ownerId, id)) {
    const trip = await store.findRecord('trips', id);
    if (!trip) return createTripCopy(store, id, source, 'deleted');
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

/**
 * Stores `record`, of which a trip has one, in `trip`, or in a conflict copy of `trip` when that has its own.
 * Returns the id of the trip used.
 */
export async function preserveSingleton(
  store: SyncStore,
  collection: Collection,
  record: StoredRecord,
  trip: StoredTrip,
  copyId: string,
): Promise<string> {
  const isOccupied = trip.id === record.tripId || (await store.findRecord(collection, trip.id));
  const { id } = isOccupied ? await createTripCopy(store, copyId, trip, 'plan_edited') : trip;
  await commitRecord(store, collection, { ...record, id, tripId: id });
  return id;
}
