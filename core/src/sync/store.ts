import type { LatLon } from '../api/common';
import type { StoredRecord, StoredRecords, Write } from '../api/sync';
import type { TrackSample } from '../api/trips';
import type { Attachment, Collection } from './collections';
import { type FieldHashes, hashFields } from './merge';

/** The outcome of a write, kept so that repeating the write changes nothing. */
export interface WriteReceipt {
  writeId: string;
  writeRevision: number;
  conflictCopyId: string | null;
}

/** One owner's server-side storage, within a transaction that excludes the owner's other writers. */
export interface SyncStore {
  ownerId: string;
  getRevision: () => number;
  allocateRevision: () => number;
  /** Loads records and receipts in bulk, so that finding them needs no further query. */
  prefetchWrites?: (collection: Collection, recordIds: string[], writeIds: string[]) => Promise<void>;
  /** Also finds the records of other owners. */
  findRecord: <Name extends keyof StoredRecords>(
    collection: Name,
    id: string,
  ) => Promise<StoredRecords[Name] | undefined>;
  listTripRecords: <Name extends keyof StoredRecords>(
    collection: Name,
    tripId: string,
  ) => Promise<StoredRecords[Name][]>;
  saveRecord: <Name extends Collection | 'segments'>(collection: Name, record: StoredRecords[Name]) => void;
  moveAttachment: (collection: Attachment, id: string, tripId: string) => Promise<void>;
  /** Finds a version of `stored` other than its current one. */
  findFieldHashes: (
    collection: Collection,
    stored: StoredRecord,
    revision: number,
  ) => Promise<FieldHashes | null>;
  saveFieldHashes: (collection: Collection, recordId: string, revision: number, hashes: FieldHashes) => void;
  findReceipt: (writeId: string) => Promise<WriteReceipt | undefined>;
  saveReceipt: (receipt: WriteReceipt) => void;
  countTripPoints: (tripId: string) => Promise<number>;
  appendPoints: (segmentId: string, points: TrackSample[]) => Promise<void>;
  ensureHomeZone: (home: LatLon) => Promise<void>;
}

export interface PushContext {
  store: SyncStore;
  tripNames?: Record<string, string>;
  deviceId?: string;
}

/** One pushed record beside the stored one. `incoming` has the stored value of each field that the push omitted. */
export interface PendingWrite<Value extends StoredRecord = StoredRecord> extends Write {
  collection: Collection;
  incoming: Value;
  stored: Value | undefined;
  /** The version that the device edited; null for a new record or an unknown `baseRevision`. */
  base: FieldHashes | null;
  /** The device saw the record deleted and undeleted it. */
  isRestore: boolean;
  /** An unused id for a conflict copy. */
  copyId: string;
}

export interface Resolution {
  /** Absent when the stored record stays as it is. */
  record?: StoredRecord;
  conflictCopyId?: string;
}

/** Rejects one record of a push. It is thrown before any part of that record is written. */
export class RecordRejection extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export async function findOwnedRecord<Name extends keyof StoredRecords>(
  store: SyncStore,
  collection: Name,
  id: string,
): Promise<StoredRecords[Name] | undefined> {
  const record = await store.findRecord(collection, id);
  const ownerId = collection === 'profiles' ? id : (record?.ownerId ?? store.ownerId);
  if (ownerId !== store.ownerId) throw new RecordRejection('not_owner', 'It belongs to another account.');
  return record;
}

/** Stores `record` at a new revision. The version that it replaces is kept as a base for later writes. */
export async function commitRecord<Value extends StoredRecord>(
  store: SyncStore,
  collection: Collection,
  record: Value,
): Promise<Value> {
  const previous = await store.findRecord(collection, record.id);
  if (previous)
    store.saveFieldHashes(collection, record.id, previous.revision, hashFields(collection, previous));
  const committed = { ...record, revision: store.allocateRevision() };
  store.saveRecord(collection, committed as StoredRecord as StoredRecords[Collection]);
  return committed;
}
