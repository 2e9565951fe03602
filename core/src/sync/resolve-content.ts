import type { LatLon } from '../api/common';
import type { StoredRecord } from '../api/sync';
import { DEFINITIONS } from './collections';
import {
  formatConflictCopyName,
  preserveSingleton,
  requireOwnedTrip,
  resolveLiveTrip,
} from './conflict-copies';
import { combineFields, hashFields, listChangedGroups, mergeRecords } from './merge';
import { commitRecord, type PendingWrite, type PushContext, RecordRejection, type Resolution } from './store';

/** Checks the record's trip, and gives each Home that is new to the record a privacy zone. */
async function prepareWrite(
  { store }: PushContext,
  { collection, incoming, stored, formerHomes = [] }: PendingWrite,
): Promise<void> {
  if (incoming.tripId) await requireOwnedTrip(store, incoming.tripId);
  const definition: { listHomes?(record: object): LatLon[] } = DEFINITIONS[collection];
  const storedHomes = (stored && definition.listHomes?.(stored)) ?? [];
  for (const home of [...formerHomes, ...(definition.listHomes?.(incoming) ?? [])]) {
    // A stored Home has its zone, which the owner may have switched off since.
    if (!storedHomes.some(({ lat, lon }) => lat === home.lat && lon === home.lon))
      await store.ensureHomeZone(home);
  }
}

/** A new device's profile merges against an empty one, so its blank fields erase nothing. */
export async function resolveProfileWrite(context: PushContext, write: PendingWrite): Promise<Resolution> {
  const { collection, incoming, stored, base } = write;
  await prepareWrite(context, write);
  const merged = stored
    ? mergeRecords(collection, base ?? hashFields(collection, {}), stored, incoming).merged
    : incoming;
  return { record: { ...merged, deleted: false } };
}

async function attachToLiveTrip(context: PushContext, record: StoredRecord): Promise<StoredRecord> {
  if (!record.tripId || record.deleted) return record;
  const trip = await resolveLiveTrip(context, await requireOwnedTrip(context.store, record.tripId));
  return { ...record, tripId: trip.id };
}

function mergeWithDeletion({ collection, incoming, stored, base, isRestore }: PendingWrite): {
  merged?: StoredRecord;
  overwrittenRecord?: StoredRecord | null;
} {
  if (!stored) return { merged: incoming };
  // A change of `tripId` alone does not conflict with a deletion, since sync itself moves records.
  const findEdit = (record: StoredRecord): StoredRecord | null =>
    !record.deleted && listChangedGroups(collection, record, base).some((name) => name !== 'tripId')
      ? record
      : null;
  if (stored.deleted && !isRestore) return { overwrittenRecord: findEdit(incoming) };
  if (incoming.deleted) return { merged: incoming, overwrittenRecord: findEdit(stored) };
  return mergeRecords(collection, base, stored, incoming);
}

/** The `copyRecord` policy. */
export async function resolveRecordWrite(context: PushContext, write: PendingWrite): Promise<Resolution> {
  const { collection, incoming, stored = incoming, base, copyId } = write;
  await prepareWrite(context, write);
  const { merged, overwrittenRecord } = mergeWithDeletion(write);
  const isEdited = listChangedGroups(collection, incoming, base).length > 0;
  const record = merged && isEdited ? await attachToLiveTrip(context, merged) : merged;
  if (!overwrittenRecord) return { record };
  const copy = {
    ...overwrittenRecord,
    ...combineFields(collection, incoming, stored),
    id: copyId,
    name: formatConflictCopyName(Reflect.get(overwrittenRecord, 'name')),
  };
  await commitRecord(context.store, collection, await attachToLiveTrip(context, copy));
  return { record, conflictCopyId: copyId };
}

/** The `copyParent` policy. `deleted` is an ordinary field here, so that a trip can be planned again. */
export async function resolveSingletonWrite(context: PushContext, write: PendingWrite): Promise<Resolution> {
  const { collection, incoming, stored, base, copyId } = write;
  if (incoming.id !== incoming.tripId) {
    throw new RecordRejection('invalid_record', 'id: Expected the value of tripId');
  }
  await prepareWrite(context, write);
  const trip = await requireOwnedTrip(context.store, incoming.tripId);
  const { merged, overwrittenRecord } = stored
    ? mergeRecords(collection, base, stored, incoming)
    : { merged: incoming, overwrittenRecord: null };
  // A deleted trip takes the record too, so that every device agrees if the trip is restored.
  const record = trip.isPurged ? undefined : merged;
  const displaced = trip.deleted ? incoming : overwrittenRecord;
  if (!displaced || displaced.deleted) return { record };
  const liveTrip = await resolveLiveTrip(context, trip);
  return {
    record,
    conflictCopyId: await preserveSingleton(context.store, collection, displaced, liveTrip, copyId),
  };
}
