import type { StoredRecords } from '../api/sync';
import {
  createTripCopy,
  ensureRecoveryTrip,
  formatConflictCopyName,
  moveTripContent,
} from './conflict-copies';
import { type FieldHashes, hashFields, listChangedFields, mergeRecords } from './merge';
import { commitRecord, type PendingWrite, type PushContext, type Resolution, type SyncStore } from './store';

type StoredTrip = StoredRecords['trips'];
type TripWrite = PendingWrite<'trips'>;

function listTextChanges(trip: StoredTrip, base: FieldHashes | null): ('name' | 'notes')[] {
  const changes = listChangedFields(hashFields('trips', trip), base);
  return (['name', 'notes'] as const).filter((name) => changes.includes(name));
}

/** Stores the name and notes of `source` in `recoveryTrip` if that overwrites nothing, else in a new copy `copyId`. */
async function preserveText(
  store: SyncStore,
  source: StoredTrip,
  recoveryTrip: StoredTrip,
  copyId: string,
): Promise<void> {
  const hasName = recoveryTrip.name === formatConflictCopyName(source.name);
  if (!hasName || !source.notes.startsWith(recoveryTrip.notes)) {
    await createTripCopy(store, copyId, source, 'deleted');
  } else if (source.notes !== recoveryTrip.notes) {
    await commitRecord(store, 'trips', { ...recoveryTrip, notes: source.notes });
  }
}

/** The id stays deleted. What the device added moves to a conflict copy, and so does everything after an undo. */
async function resolveWriteToDeletedTrip(store: SyncStore, write: TripWrite): Promise<Resolution<'trips'>> {
  const { incoming, base, writeId, hasUnsyncedContent } = write;
  if (incoming.deleted) return {};
  const isUndo = base !== null && base.deleted !== hashFields('trips', incoming).deleted;
  const hasTextChanges = listTextChanges(incoming, base).length > 0;
  if (!isUndo && !hasTextChanges && !hasUnsyncedContent) return {};

  const recoveryTrip = await ensureRecoveryTrip(store, incoming, isUndo ? 'restored' : 'deleted');
  if (hasTextChanges || isUndo) await preserveText(store, incoming, recoveryTrip, writeId);
  for (const content of isUndo ? await store.listTripContent(incoming.id) : []) {
    await moveTripContent(store, content, recoveryTrip);
  }
  return { conflictCopyId: recoveryTrip.id };
}

/** A deletion covers only what its device had seen; whatever another device synced first moves to a conflict copy. */
async function resolveDeletion(
  store: SyncStore,
  { incoming, base, writeId, knownContent }: TripWrite,
  stored: StoredTrip,
): Promise<Resolution<'trips'>> {
  const record = { ...incoming, shareToken: null };
  const hasUnseenText = listTextChanges(stored, base).some((name) => stored[name] !== incoming[name]);
  const unseenContent = knownContent
    ? (await store.listTripContent(stored.id)).filter(({ id, version }) => version > (knownContent[id] ?? -1))
    : [];
  if (!hasUnseenText && unseenContent.length === 0) return { record };

  const recoveryTrip = await ensureRecoveryTrip(store, stored);
  if (hasUnseenText) await preserveText(store, stored, recoveryTrip, writeId);
  for (const content of unseenContent) await moveTripContent(store, content, recoveryTrip);
  return { record, conflictCopyId: recoveryTrip.id };
}

export async function resolveTripWrite(
  { store }: PushContext,
  write: TripWrite,
): Promise<Resolution<'trips'>> {
  const { incoming, stored, base, writeId } = write;
  if (!stored) return { record: incoming };
  if (stored.deleted) return resolveWriteToDeletedTrip(store, write);
  if (incoming.deleted) return resolveDeletion(store, write, stored);

  const { merged, loser } = mergeRecords('trips', base, stored, incoming);
  const record = merged.name === stored.name ? merged : { ...merged, conflictReason: null };
  if (!loser) return { record };
  await createTripCopy(store, writeId, loser, 'edited');
  return { record, conflictCopyId: writeId };
}
