import type { Collection, StoredRecords, WriteMetadata, WriteResult, Writes } from '../api/sync';
import { deriveId } from './merge';
import { resolvePlanWrite, resolveProfileWrite, resolveWaypointWrite } from './resolve-content';
import { resolveTripWrite } from './resolve-trip';
import {
  commitRecord,
  findOwnedRecord,
  type PendingWrite,
  type PushContext,
  registerVersion,
  type Resolution,
  type WriteReceipt,
} from './store';

const RESOLVERS: {
  [Name in Collection]: (context: PushContext, write: PendingWrite<Name>) => Promise<Resolution<Name>>;
} = {
  profiles: resolveProfileWrite,
  trips: resolveTripWrite,
  waypoints: resolveWaypointWrite,
  routePlans: resolvePlanWrite,
};

async function executeWrite<Name extends Collection>(
  context: PushContext,
  collection: Name,
  write: Writes[Name],
  writeId: string,
): Promise<WriteReceipt> {
  const { store } = context;
  const {
    baseRevision,
    hasUnsyncedContent,
    isShared,
    knownContent,
    formerHomes,
    ...fields
  }: Writes[Collection] & WriteMetadata = write;
  const stored = await findOwnedRecord(store, collection, write.id);
  // A device is ahead of the server only after a restore, which can bring back a revoked link.
  const isLinkRevoked = isShared === false && (baseRevision ?? 0) > (stored?.revision ?? Infinity);
  const incoming = {
    ownerId: store.ownerId,
    ...(collection === 'trips' && { createdAt: write.updatedAt, shareToken: null, conflictReason: null }),
    ...stored,
    ...fields,
    ...(isLinkRevoked && { shareToken: null }),
  } as StoredRecords[Name];
  const base = stored && baseRevision !== null ? await store.findFieldHashes(write.id, baseRevision) : null;
  const pendingWrite = { writeId, incoming, stored, base, hasUnsyncedContent, knownContent, formerHomes };
  const { record, conflictCopyId = null } = await RESOLVERS[collection](context, pendingWrite);

  // The pushed version gets a revision even when it is not what is stored: the device may have edited it since.
  const writeRevision = await registerVersion(store, collection, incoming);
  if (record && Object.entries(incoming).every(([name, value]) => Reflect.get(record, name) === value)) {
    await store.saveRecord(collection, { ...record, revision: writeRevision });
  } else if (record) {
    await commitRecord(store, collection, record);
  }
  const receipt = { writeId, writeRevision, conflictCopyId };
  await store.saveReceipt(receipt);
  return receipt;
}

/** Applies `write` once: a repetition reports the first outcome with the record's current revision. */
export async function applyWrite<Name extends Collection>(
  context: PushContext,
  collection: Name,
  write: Writes[Name],
): Promise<WriteResult> {
  const { store } = context;
  const writeId = deriveId(store.ownerId, collection, write);
  const { writeRevision, conflictCopyId } =
    (await store.findReceipt(writeId)) ?? (await executeWrite(context, collection, write, writeId));
  const revision = (await store.findRecord(collection, write.id))?.revision ?? writeRevision;
  const status = conflictCopyId ? 'conflict' : revision === writeRevision ? 'applied' : 'merged';
  return { collection, id: write.id, status, revision, writeRevision, conflictCopyId };
}
