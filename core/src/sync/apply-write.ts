import type { z } from 'zod';
import type { StoredRecord, StoredRecords, Write, WriteResult } from '../api/sync';
import { type Collection, type ConflictPolicy, DEFINITIONS, pickFields } from './collections';
import { deriveId, type FieldHashes, hashFields, listChangedGroups, listDifferingGroups } from './merge';
import { resolveProfileWrite, resolveRecordWrite, resolveSingletonWrite } from './resolve-content';
import { resolveTripWrite } from './resolve-trip';
import {
  commitRecord,
  findOwnedRecord,
  type PendingWrite,
  type PushContext,
  RecordRejection,
  type Resolution,
  type SyncStore,
  type WriteReceipt,
} from './store';

const RESOLVERS: Record<ConflictPolicy, (context: PushContext, write: PendingWrite) => Promise<Resolution>> =
  {
    discard: resolveProfileWrite,
    copyTrip: (context, write) => resolveTripWrite(context, write as PendingWrite<StoredRecords['trips']>),
    copyRecord: resolveRecordWrite,
    copyParent: resolveSingletonWrite,
  };

export function requireValid<Item>({ data, error }: z.ZodSafeParseResult<Item>): Item {
  if (!error) return data;
  const [issue] = error.issues;
  throw new RecordRejection('invalid_record', `${issue?.path.join('.') || 'record'}: ${issue?.message}`);
}

/** A field that `write` omits keeps its stored value. In a new record it takes its default. */
function createIncomingRecord(
  { ownerId }: SyncStore,
  collection: Collection,
  write: Write,
  stored: StoredRecord | undefined,
): StoredRecord {
  const { schema, columns } = DEFINITIONS[collection];
  const fields = pickFields(write, Object.keys(schema.shape));
  const record = stored
    ? { ...stored, ...fields }
    : {
        ...Object.fromEntries(Object.keys(columns).map((name) => [name, null])),
        ...requireValid<object>(schema.safeParse({ createdAt: write.updatedAt, ...fields })),
      };
  const editTimes = listDifferingGroups(collection, stored ?? {}, record).map((name) => [
    name,
    write.editedAt?.[name] ?? write.updatedAt,
  ]);
  return {
    ...record,
    ownerId,
    editedAt: { ...stored?.editedAt, ...Object.fromEntries(editTimes) },
  } as StoredRecord;
}

async function findBase(
  store: SyncStore,
  collection: Collection,
  { baseRevision }: Write,
  stored: StoredRecord | undefined,
): Promise<FieldHashes | null> {
  if (!stored || baseRevision === null) return null;
  return baseRevision === stored.revision
    ? hashFields(collection, stored)
    : store.findFieldHashes(collection, stored, baseRevision);
}

async function executeWrite(
  context: PushContext,
  collection: Collection,
  write: Write,
  writeId: string,
): Promise<WriteReceipt> {
  const { store } = context;
  const { conflictPolicy, storedSchema } = DEFINITIONS[collection];
  const stored = await findOwnedRecord(store, collection, write.id);
  const incoming = createIncomingRecord(store, collection, write, stored);
  const base = await findBase(store, collection, write, stored);
  const isRestore = Boolean(
    base &&
    stored?.deleted &&
    !incoming.deleted &&
    listChangedGroups(collection, incoming, base).includes('deleted'),
  );
  const copyId = deriveId(writeId, store.getRevision());
  const pendingWrite = Object.assign({}, write, { collection, incoming, stored, base, isRestore, copyId });
  const { record, conflictCopyId = null } = await RESOLVERS[conflictPolicy](context, pendingWrite);

  let writeRevision: number;
  const fieldNames = Object.keys(storedSchema.shape);
  if (record && fieldNames.every((name) => Reflect.get(record, name) === Reflect.get(incoming, name))) {
    writeRevision = (await commitRecord(store, collection, record)).revision;
  } else {
    // The pushed version gets a revision although it is not stored: the device may have edited it since.
    writeRevision = store.allocateRevision();
    store.saveFieldHashes(collection, write.id, writeRevision, hashFields(collection, incoming));
    if (record) await commitRecord(store, collection, record);
  }
  const receipt = { writeId, writeRevision, conflictCopyId };
  store.saveReceipt(receipt);
  return receipt;
}

/** Applies `write` once: a repetition of `writeId` reports the first outcome with the record's current revision. */
export async function applyWrite(
  context: PushContext,
  collection: Collection,
  write: Write,
  writeId: string,
): Promise<WriteResult> {
  const { store } = context;
  const { writeRevision, conflictCopyId } =
    (await store.findReceipt(writeId)) ?? (await executeWrite(context, collection, write, writeId));
  const revision = (await store.findRecord(collection, write.id))?.revision ?? writeRevision;
  const status = conflictCopyId ? 'conflict' : revision === writeRevision ? 'applied' : 'merged';
  return { collection, id: write.id, status, revision, writeRevision, conflictCopyId };
}
