import { serialize } from 'node:v8';
import type { RouteRequest } from '@saltbush/core/api/routing';
import { groupByKey } from '@saltbush/core/arrays/group';
import { getPointCell } from '@saltbush/core/offline/cells';
import { toServicePois } from '@saltbush/core/routing/engine/routing-data';
import { LRUCache } from 'lru-cache';
import { getConditionSnapshot } from '../conditions/snapshot';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import type { MapStorage } from '../map-data/versions';
import { listEditedPois } from '../pois/edit-repository';
import { defineWorkerPool } from '../workers/worker-pool';
import { listGraphFiles } from './graph-files';
import { listServicePois, requireRoutingVersions } from './repository';
import type { EditedServices, MapContent, RouteTask, runRouteTask, Snapshot } from './worker';

/** Each thread keeps its own graph files and compiled code. */
const MAX_THREAD_COUNT = 2;
/** A search yields between time slices, so a short route does not wait for a long plan on the same thread. */
const TASKS_PER_THREAD = 2;
const SNAPSHOT_COUNT = 8;

export const routingWorkers = defineWorkerPool<{ runRouteTask: typeof runRouteTask }>({
  moduleUrl: new URL('./worker.ts', import.meta.url),
  maxThreadCount: MAX_THREAD_COUNT,
  tasksPerThread: TASKS_PER_THREAD,
});

const snapshots = new LRUCache<string, Snapshot, () => Promise<unknown>>({
  max: SNAPSHOT_COUNT,
  // A read that is evicted while in flight must still resolve.
  ignoreFetchAbort: true,
  async fetchMethod(key, _staleValue, { context: readValue }) {
    const serialized = serialize(await readValue());
    const bytes = new Uint8Array(new SharedArrayBuffer(serialized.length));
    bytes.set(serialized);
    return { key, bytes };
  },
});

async function readMapContent(database: Database, map: MapStorage): Promise<MapContent> {
  const entries = await listGraphFiles(map);
  if (!entries) {
    throw new HttpError(
      503,
      'routing_unavailable',
      'This server can’t calculate routes until its map is imported again.',
    );
  }
  return {
    fileIds: new Set(entries.map((entry) => entry.id)),
    services: groupByKey(await listServicePois(database, map), getPointCell),
  };
}

async function readEditedServices(database: Database, map: MapStorage): Promise<EditedServices> {
  const pois = await listEditedPois(database, map);
  return {
    poiIds: new Set(pois.map(({ id }) => id)),
    services: groupByKey(pois.flatMap(toServicePois), getPointCell),
  };
}

async function readRouteData(
  context: StorageContext,
): Promise<Pick<RouteTask, 'map' | 'content' | 'conditions' | 'edits'>> {
  const { database } = context;
  const { map, editRevision, conditionRevision } = await requireRoutingVersions(context);
  const published = await getConditionSnapshot(database, map, conditionRevision);
  const getSnapshot = (name: string, readValue: () => Promise<unknown>): Promise<Snapshot> =>
    snapshots.forceFetch(`${map.directory}:${name}`, { context: readValue });
  const [content, conditions, edits] = await Promise.all([
    getSnapshot('content', () => readMapContent(database, map)),
    getSnapshot(`conditions:${published.revision}`, async () => published.conditions),
    getSnapshot(`edits:${editRevision}`, () => readEditedServices(database, map)),
  ]);
  return { map, content, conditions, edits };
}

/** Fills the caches that the first route would otherwise wait for. Does nothing without a routable map. */
export async function preloadRouteData(context: StorageContext): Promise<void> {
  await readRouteData(context).catch((error: unknown) => {
    if (!(error instanceof HttpError)) throw error;
  });
}

/** Resolves to a `RouteResponse` as JSON. */
export async function calculateRoute(
  context: StorageContext,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<Buffer> {
  // Piscina's own cancellation would end the thread, and its cached graph files with it.
  const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  signal.addEventListener('abort', () => Atomics.store(abortFlag, 0, 1));
  const data = await readRouteData(context);
  const nowMs = context.getTime().getTime();
  const result = await routingWorkers.runTask('runRouteTask', { ...data, request, nowMs, abortFlag });
  if ('json' in result) return Buffer.from(result.json.buffer, result.json.byteOffset, result.json.length);
  const { code, message, details } = result.error;
  throw new HttpError(code === 'request_cancelled' ? 499 : 422, code, message, details);
}
