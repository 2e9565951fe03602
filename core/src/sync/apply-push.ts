import type { z } from 'zod';
import { idSchema } from '../api/common';
import {
  pointBatchSchema,
  type PushRequest,
  type PushResponse,
  type RecordLists,
  type Rejection,
  type StoredRecord,
  WRITE_SCHEMAS,
} from '../api/sync';
import { appendPointBatch } from './append-points';
import { applyWrite, requireValid } from './apply-write';
import { type Collection, COLLECTIONS, DEFINITIONS, mapCollections, pickFields } from './collections';
import { deriveId } from './merge';
import { type PushContext, RecordRejection, type SyncStore } from './store';

type PushResult = PushResponse['results'][number];

const ID_FIELDS = ['id', 'tripId', 'segmentId'];
const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

/** Ids become lower case and timestamps UTC, as they are when read back from storage. No default is applied. */
function parseItem<Item extends object>(schema: z.ZodType<Item>, item: unknown): z.ZodSafeParseResult<Item> {
  const original = schema.safeParse(item);
  if (original.error) return original;
  const entries = Object.entries(original.data).map(([name, value]) => {
    if (value && ID_FIELDS.includes(name)) return [name, value.toLowerCase()];
    return [name, value && TIMESTAMP_FIELDS.includes(name) ? new Date(value).toISOString() : value];
  });
  const result = schema.safeParse(Object.fromEntries(entries));
  return result.error
    ? result
    : { ...result, data: pickFields(result.data, Object.keys(Object(item))) as Item };
}

async function catchRejection(
  collection: Rejection['collection'],
  id: unknown,
  applyItem: () => Promise<PushResult>,
): Promise<PushResult> {
  try {
    return await applyItem();
  } catch (error) {
    if (!(error instanceof RecordRejection)) throw error;
    const { code, message } = error;
    return { collection, id: idSchema.safeParse(id).data ?? null, status: 'rejected', code, message };
  }
}

async function applyWrites(
  context: PushContext,
  collection: Collection,
  items: unknown[],
): Promise<PushResult[]> {
  const { store } = context;
  const schema = WRITE_SCHEMAS[collection];
  const writes = items.map((item) => {
    const parsed = parseItem(schema, item);
    // The values are hashed as sent, so that a repetition is recognised after the schema has changed.
    const sentFields = parsed.success && pickFields(Object(item), Object.keys(schema.shape));
    return { id: Object(item).id, parsed, writeId: deriveId(store.ownerId, collection, sentFields) };
  });
  await store.prefetchWrites?.(
    collection,
    writes.flatMap(({ parsed }) => parsed.data?.id ?? []),
    writes.map(({ writeId }) => writeId),
  );
  const results: PushResult[] = [];
  for (const { id, parsed, writeId } of writes) {
    results.push(
      await catchRejection(collection, id, () =>
        applyWrite(context, collection, requireValid(parsed), writeId),
      ),
    );
  }
  return results;
}

/** Collects what the device cannot infer from `results`, with each record's parent trip. */
async function collectChangedRecords(store: SyncStore, results: PushResult[]): Promise<RecordLists> {
  const records = mapCollections(() => new Map<string, StoredRecord>());

  async function addRecord(collection: Collection, id: string | null | undefined): Promise<void> {
    const record: StoredRecord | undefined = id ? await store.findRecord(collection, id) : undefined;
    if (!record) return;
    records[collection].set(record.id, record);
    await addRecord('trips', record.tripId);
  }

  for (const result of results) {
    if (result.status !== 'merged' && result.status !== 'conflict') continue;
    const { collection, id, conflictCopyId } = result;
    await addRecord(collection, id);
    await addRecord(
      DEFINITIONS[collection].conflictPolicy === 'copyRecord' ? collection : 'trips',
      conflictCopyId,
    );
  }
  return { ...mapCollections((name) => [...records[name].values()]), segments: [] } as object as RecordLists;
}

/** Applies each record of `request` independently, parents first. */
export async function applyPush(store: SyncStore, request: PushRequest): Promise<PushResponse> {
  const initialRevision = store.getRevision();
  const context = { store, tripNames: request.tripNames, deviceId: request.deviceId };
  const results: PushResult[] = [];
  for (const collection of COLLECTIONS) {
    results.push(...(await applyWrites(context, collection, request[collection] ?? [])));
  }
  for (const item of request.trackPoints ?? []) {
    const appendBatch = (): Promise<PushResult> =>
      appendPointBatch(context, requireValid(parseItem(pointBatchSchema, item)));
    results.push(await catchRejection('trackPoints', Object(item).segmentId, appendBatch));
  }
  // A device that was up to date, and whose writes were stored unchanged, need not download them again.
  const isUpToDate =
    Number(request.since) === initialRevision && results.every(({ status }) => status === 'applied');
  return {
    results,
    records: await collectChangedRecords(store, results),
    cursor: isUpToDate ? String(store.getRevision()) : request.since,
  };
}
