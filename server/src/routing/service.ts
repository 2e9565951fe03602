import { availableParallelism } from 'node:os';
import { deserialize, serialize } from 'node:v8';
import type { RouteRequest } from '@saltbush/core/api/routing';
import { toRoadRestrictions } from '@saltbush/core/conditions/restrictions';
import { mergeEditedServices, type ServicePoi } from '@saltbush/core/routing/engine/routing-data';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { getConditionSnapshot } from '../conditions/snapshot';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { type MapStorage, requireMapVersion } from '../map-data/versions';
import { listEditedPois, readEditRevision } from '../pois/edit-repository';
import { listGraphFiles } from './graph-files';
import { listServicePois } from './repository';
import type { RouteTask, RouteTaskResult, Snapshot } from './worker';

/** Each thread keeps its own graph files, and one core is left for tiles and sync. */
const MAX_THREAD_COUNT = Math.max(1, Math.min(4, availableParallelism() - 1));
/** A search yields between time slices, so a short route does not wait for a long plan on the same thread. */
const TASKS_PER_THREAD = 2;
const IDLE_TIMEOUT_MS = 600_000;
const SNAPSHOT_COUNT = 8;

let pool: Piscina<RouteTask, RouteTaskResult> | undefined;

const snapshots = new LRUCache<string, Snapshot, () => Promise<unknown>>({
  max: SNAPSHOT_COUNT,
  // A read that is evicted while in flight must still resolve.
  ignoreFetchAbort: true,
  async fetchMethod(key, _staleValue, { context: readValue }) {
    const serialised = serialize(await readValue());
    const bytes = new Uint8Array(new SharedArrayBuffer(serialised.length));
    bytes.set(serialised);
    return { key, bytes };
  },
});

/** One pool serves the process. Its idle threads do not keep the process alive. */
export function startRoutingPool(): Piscina<RouteTask, RouteTaskResult> {
  return (pool ??= new Piscina({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    execArgv: [],
    minThreads: 1,
    maxThreads: MAX_THREAD_COUNT,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
    idleTimeout: IDLE_TIMEOUT_MS,
  }));
}

async function readFileIds(map: MapStorage): Promise<Set<string>> {
  const entries = await listGraphFiles(map);
  if (entries) return new Set(entries.map((entry) => entry.id));
  throw new HttpError(
    503,
    'routing_unavailable',
    'This server can’t calculate routes until its map is imported again.',
  );
}

/** Resolves to a `RouteResponse` as JSON. */
export async function calculateRoute(
  context: StorageContext,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<string> {
  const { database } = context;
  // Piscina's own cancellation would end the thread, and its cached graph files with it.
  const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  signal.addEventListener('abort', () => Atomics.store(abortFlag, 0, 1));
  const [map, editRevision] = await Promise.all([requireMapVersion(context), readEditRevision(database)]);
  const { revision, conditions } = await getConditionSnapshot(database, map);
  const getSnapshot = (name: string, readValue: () => Promise<unknown>): Promise<Snapshot> =>
    snapshots.forceFetch(`${map.directory}:${name}`, { context: readValue });
  const [fileIds, restrictions, services] = await Promise.all([
    getSnapshot('files', () => readFileIds(map)),
    getSnapshot(`restrictions:${revision}`, async () => conditions.flatMap(toRoadRestrictions)),
    getSnapshot(`services:${editRevision}`, async () => {
      const mapped = await getSnapshot('mappedServices', () => listServicePois(database, map));
      return mergeEditedServices(
        deserialize(mapped.bytes) as ServicePoi[],
        await listEditedPois(database, map),
      );
    }),
  ]);
  const nowMs = context.getTime().getTime();
  const result = await startRoutingPool().run({
    request,
    nowMs,
    map,
    fileIds,
    restrictions,
    services,
    abortFlag,
  });
  if ('json' in result) return result.json;
  const { code, message, details } = result.refusal;
  throw new HttpError(code === 'request_cancelled' ? 499 : 422, code, message, details);
}
