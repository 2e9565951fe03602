import type { LatLon } from '../api/common';
import type { Collection, StoredRecords, WriteMetadata } from '../api/sync';
import type { TrackSample } from '../api/trips';
import { type FieldHashes, hashFields } from './merge';

/** The outcome of a write, kept so that repeating the write changes nothing. */
export interface WriteReceipt {
  writeId: string;
  writeRevision: number;
  conflictCopyId: string | null;
}

/** `version` is the revision of a waypoint or plan, the point count of a segment, and 0 for a photo. */
export interface TripContent {
  collection: 'waypoints' | 'routePlans' | 'segments' | 'photos';
  id: string;
  version: number;
}

/** One owner's server-side storage, within a transaction that excludes the owner's other writers. */
export interface SyncStore {
  ownerId: string;
  allocateRevision: () => Promise<number>;
  /** Also finds the records of other owners. */
  findRecord: <Name extends keyof StoredRecords>(
    collection: Name,
    id: string,
  ) => Promise<StoredRecords[Name] | undefined>;
  saveRecord: <Name extends keyof StoredRecords>(
    collection: Name,
    record: StoredRecords[Name],
  ) => Promise<void>;
  findFieldHashes: (recordId: string, revision: number) => Promise<FieldHashes | null>;
  saveFieldHashes: (recordId: string, revision: number, hashes: FieldHashes) => Promise<void>;
  findReceipt: (writeId: string) => Promise<WriteReceipt | undefined>;
  saveReceipt: (receipt: WriteReceipt) => Promise<void>;
  /** Omits deleted content. */
  listTripContent: (tripId: string) => Promise<TripContent[]>;
  movePhoto: (photoId: string, tripId: string) => Promise<void>;
  countTripPoints: (tripId: string) => Promise<number>;
  appendPoints: (segmentId: string, points: TrackSample[]) => Promise<void>;
  ensureHomeZone: (home: LatLon) => Promise<void>;
}

export interface PushContext {
  store: SyncStore;
  tripNames?: Record<string, string>;
}

/** One pushed record beside the stored one. `incoming` has the stored record's server-owned fields. */
export interface PendingWrite<Name extends Collection> extends WriteMetadata {
  writeId: string;
  incoming: StoredRecords[Name];
  stored: StoredRecords[Name] | undefined;
  /** The version that the device edited; null for a new record or an unknown `baseRevision`. */
  base: FieldHashes | null;
}

export interface Resolution<Name extends Collection> {
  /** Absent when the stored record stays as it is. */
  record?: StoredRecords[Name];
  conflictCopyId?: string;
}

/** Refuses one record of a push. It is thrown before anything of that record is written. */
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

/** Allocates a revision for this version of `record`, so that a later write can name it as its base. */
export async function registerVersion(
  store: SyncStore,
  collection: Collection,
  record: { id: string },
): Promise<number> {
  const revision = await store.allocateRevision();
  await store.saveFieldHashes(record.id, revision, hashFields(collection, record));
  return revision;
}

export async function commitRecord<Name extends Collection>(
  store: SyncStore,
  collection: Name,
  record: StoredRecords[Name],
): Promise<StoredRecords[Name]> {
  const committed = { ...record, revision: await registerVersion(store, collection, record) };
  await store.saveRecord(collection, committed);
  return committed;
}
