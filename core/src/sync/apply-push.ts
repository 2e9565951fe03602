import type { z } from 'zod';
import { idSchema } from '../api/common';
import {
  type Collection,
  COLLECTIONS,
  pointBatchSchema,
  type PushRequest,
  type PushResponse,
  type RecordLists,
  type Rejection,
  WRITE_SCHEMAS,
  type Writes,
} from '../api/sync';
import { appendPointBatch } from './append-points';
import { applyWrite } from './apply-write';
import { type PushContext, RecordRejection, type SyncStore } from './store';

type PushResult = PushResponse['results'][number];

const ID_FIELDS = ['id', 'tripId', 'segmentId'];
const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

function parseOrReject<Item>(schema: z.ZodType<Item>, item: unknown): Item {
  const { data, error } = schema.safeParse(item);
  if (!error) return data;
  const [issue] = error.issues;
  throw new RecordRejection('invalid_record', `${issue?.path.join('.') || 'record'}: ${issue?.message}`);
}

/** Ids become lower case and timestamps UTC, as they are when read back from storage. */
function parseItem<Item extends object>(schema: z.ZodType<Item>, item: unknown): Item {
  const entries = Object.entries(parseOrReject(schema, item)).map(([name, value]) => {
    if (value && ID_FIELDS.includes(name)) return [name, value.toLowerCase()];
    return [name, value && TIMESTAMP_FIELDS.includes(name) ? new Date(value).toISOString() : value];
  });
  return parseOrReject(schema, Object.fromEntries(entries));
}

async function applyItem(
  context: PushContext,
  collection: Rejection['collection'],
  item: unknown,
): Promise<PushResult> {
  try {
    return collection === 'trackPoints'
      ? await appendPointBatch(context, parseItem(pointBatchSchema, item))
      : await applyWrite(context, collection, parseItem<Writes[Collection]>(WRITE_SCHEMAS[collection], item));
  } catch (error) {
    if (!(error instanceof RecordRejection)) throw error;
    const id = idSchema.safeParse(Object(item)[collection === 'trackPoints' ? 'segmentId' : 'id']).data;
    return { collection, id: id ?? null, status: 'rejected', code: error.code, message: error.message };
  }
}

/** Collects what the device cannot infer from `results`, with each record's parent trip. */
async function collectChangedRecords(store: SyncStore, results: PushResult[]): Promise<RecordLists> {
  const records: RecordLists = { profiles: [], trips: [], waypoints: [], routePlans: [], segments: [] };
  const visitedKeys = new Set<string>();

  async function addRecord<Name extends Collection>(collection: Name, id: string | null): Promise<void> {
    if (id === null || visitedKeys.has(collection + id)) return;
    visitedKeys.add(collection + id);
    const record = await store.findRecord(collection, id);
    if (!record) return;
    records[collection].push(record);
    if ('tripId' in record) await addRecord('trips', record.tripId);
  }

  for (const result of results) {
    if (result.status !== 'merged' && result.status !== 'conflict') continue;
    await addRecord(result.collection, result.id);
    await addRecord(result.collection === 'waypoints' ? 'waypoints' : 'trips', result.conflictCopyId);
  }
  return records;
}

/** Applies each record of `request` independently, parents first. `initialRevision` is the owner's latest. */
export async function applyPush(
  store: SyncStore,
  request: PushRequest,
  initialRevision: number,
): Promise<PushResponse> {
  let latestRevision = initialRevision;
  const allocateRevision = async (): Promise<number> => (latestRevision = await store.allocateRevision());
  const context = { store: { ...store, allocateRevision }, tripNames: request.tripNames };
  const results: PushResult[] = [];
  for (const collection of [...COLLECTIONS, 'trackPoints'] as const) {
    for (const item of request[collection] ?? []) results.push(await applyItem(context, collection, item));
  }
  // A device that was up to date, and whose writes were stored unchanged, need not download them again.
  const isUpToDate =
    Number(request.since) === initialRevision && results.every(({ status }) => status === 'applied');
  return {
    results,
    records: await collectChangedRecords(store, results),
    cursor: isUpToDate ? String(latestRevision) : request.since,
  };
}
