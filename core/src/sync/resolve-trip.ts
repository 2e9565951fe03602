import { RETENTION_MS, type StoredRecord, type StoredRecords } from '../api/sync';
import { type Attachment, type Collection, DEFINITIONS, isCollection, TRIP_CONTENT } from './collections';
import {
  createTripCopy,
  endRecordings,
  ensureRecoveryTrip,
  formatConflictCopyName,
  preserveSingleton,
} from './conflict-copies';
import { deriveId, type FieldHashes, listChangedGroups, listDifferingGroups, mergeRecords } from './merge';
import { commitRecord, type PendingWrite, type PushContext, type Resolution, type SyncStore } from './store';

type StoredTrip = StoredRecords['trips'];
type TripWrite = PendingWrite<StoredTrip>;

interface TripContent {
  collection: Collection | Attachment;
  record: StoredRecord;
}

const MAX_RECORDER_COUNT = 10;

function listEdits(trip: StoredTrip, base: FieldHashes | null): string[] {
  return listChangedGroups('trips', trip, base).filter((name) => name !== 'state' && name !== 'deleted');
}

/** The live content of `tripId` that differs from the versions in `knownContent`. */
async function listUnseenContent(
  store: SyncStore,
  tripId: string,
  knownContent: Record<string, number>,
): Promise<TripContent[]> {
  const content: TripContent[] = [];
  for (const { collection, versionField } of TRIP_CONTENT) {
    for (const record of (await store.listTripRecords(collection, tripId)) as StoredRecord[]) {
      const knownVersion = knownContent[record.id] ?? -1;
      if (record.deleted || (versionField ? Reflect.get(record, versionField) : 0) <= knownVersion) continue;
      // Restoring a trip gives its records new revisions without changing them.
      if (isCollection(collection) && knownVersion >= 0) {
        const base = await store.findFieldHashes(collection, record, knownVersion);
        if (listChangedGroups(collection, record, base).length === 0) continue;
      }
      content.push({ collection, record });
    }
  }
  return content;
}

/** Gives each of `content` a new revision in `trip`, which may be the trip that it is in. */
async function moveContent(store: SyncStore, content: TripContent[], trip: StoredTrip): Promise<void> {
  for (const { collection, record } of content) {
    if (!isCollection(collection)) {
      await store.moveAttachment(collection, record.id, trip.id);
    } else if (DEFINITIONS[collection].conflictPolicy === 'copyParent' && record.tripId !== trip.id) {
      await preserveSingleton(store, collection, record, trip, deriveId(trip.id, store.getRevision()));
    } else {
      await commitRecord(store, collection, { ...record, tripId: trip.id });
    }
  }
}

/** Stores the edits of `source` in `recoveryTrip` if that overwrites nothing, else in a new copy `copyId`. */
async function preserveEdits(
  store: SyncStore,
  source: StoredTrip,
  recoveryTrip: StoredTrip,
  copyId: string,
): Promise<void> {
  const { notes, state } = recoveryTrip;
  const comparable = { ...source, name: formatConflictCopyName(source.name), notes, state };
  if (listDifferingGroups('trips', comparable, recoveryTrip).length > 0 || !source.notes.startsWith(notes)) {
    await createTripCopy(store, copyId, source, 'deleted');
  } else if (source.notes !== notes) {
    await commitRecord(store, 'trips', { ...recoveryTrip, notes: source.notes });
  }
}

/** The device had not seen the deletion, so the trip stays deleted and what the device added moves to a conflict copy. */
async function resolveWriteToDeletedTrip(
  store: SyncStore,
  write: TripWrite,
  stored: StoredTrip,
): Promise<Resolution> {
  const { incoming, base, copyId, hasUnsyncedContent } = write;
  const hasEdits = listEdits(incoming, base).length > 0;
  // Edits that precede a second deletion are kept for a restore.
  if (incoming.deleted && hasEdits && !stored.isPurged)
    return { record: endRecordings(mergeRecords('trips', base, stored, incoming).merged) };
  if (incoming.deleted || !(hasEdits || hasUnsyncedContent)) return {};
  const recoveryTrip = await ensureRecoveryTrip(store, incoming);
  if (hasEdits) await preserveEdits(store, incoming, recoveryTrip, copyId);
  return { conflictCopyId: recoveryTrip.id };
}

/** A deletion covers only what its device had seen; whatever another device synced first moves to a conflict copy. */
async function resolveDeletion(
  store: SyncStore,
  { incoming, base, copyId, knownContent }: TripWrite,
  stored: StoredTrip,
): Promise<Resolution> {
  const record: StoredTrip = { ...endRecordings(incoming), shareToken: null };
  const differences = listDifferingGroups('trips', stored, incoming);
  const hasUnseenEdits = listEdits(stored, base).some((name) => differences.includes(name));
  const unseenContent = knownContent ? await listUnseenContent(store, stored.id, knownContent) : [];
  if (!hasUnseenEdits && unseenContent.length === 0) return { record };

  const recoveryTrip = await ensureRecoveryTrip(store, stored);
  if (hasUnseenEdits) await preserveEdits(store, stored, recoveryTrip, copyId);
  await moveContent(store, unseenContent, recoveryTrip);
  return { record, conflictCopyId: recoveryTrip.id };
}

/**
 * A trip is underway until every device that records into it has stopped or has not pushed for RETENTION_MS, or until
 * `recordingsEndedAt` changes.
 */
function applyRecorders({ deviceId }: PushContext, write: TripWrite, trip: StoredTrip): StoredTrip {
  const { recordingState, incoming, stored } = write;
  const isEnded = trip.recordingsEndedAt !== null && trip.recordingsEndedAt !== stored?.recordingsEndedAt;
  const recorders = (trip.recorders ?? []).filter(
    (recorder) =>
      !isEnded &&
      recorder.deviceId !== deviceId &&
      Date.parse(incoming.updatedAt) - Date.parse(recorder.updatedAt) < RETENTION_MS,
  );
  if (deviceId && recordingState)
    recorders.push({ deviceId, state: recordingState, updatedAt: incoming.updatedAt });
  if (recorders.length === 0 && !trip.recorders?.length) return trip;
  const recorder = recorders.find(({ state }) => state === 'recording') ?? recorders[0];
  return { ...trip, recorders: recorders.slice(-MAX_RECORDER_COUNT), state: recorder?.state ?? 'completed' };
}

export async function resolveTripWrite(context: PushContext, write: TripWrite): Promise<Resolution> {
  const { store } = context;
  const { incoming, stored, base, isRestore, copyId } = write;
  if (!stored) return { record: applyRecorders(context, write, incoming) };
  if (stored.deleted && !isRestore) return resolveWriteToDeletedTrip(store, write, stored);
  if (incoming.deleted) return resolveDeletion(store, write, stored);

  const { merged, overwrittenRecord } = mergeRecords('trips', base, stored, incoming);
  // A device is ahead of the server only after a restore from backup, which can bring back a revoked link.
  const isLinkRevoked = write.isShared === false && (write.baseRevision ?? 0) > stored.revision;
  // A trip that was deleted and restored between two syncs differs only in the edit time of `deleted`.
  const restoredAt = write.editedAt?.deleted ?? '';
  const hasUnseenDeletion = restoredAt > (stored.editedAt?.deleted ?? '');
  const record: StoredTrip = {
    ...applyRecorders(context, write, merged),
    ...(merged.name !== stored.name && { conflictReason: null }),
    ...(isLinkRevoked && { shareToken: null }),
    ...(hasUnseenDeletion && { shareToken: null, editedAt: { ...merged.editedAt, deleted: restoredAt } }),
    ...(stored.isPurged && { isPurged: undefined, purgedRevision: store.getRevision() }),
  };
  // New revisions deliver the content to a device that has purged its own copy.
  if (isRestore) await moveContent(store, await listUnseenContent(store, record.id, {}), record);
  if (!overwrittenRecord) return { record };
  await createTripCopy(store, copyId, overwrittenRecord, 'edited');
  return { record, conflictCopyId: copyId };
}
