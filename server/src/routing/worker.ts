import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { RoadCondition } from '@saltbush/core/api/conditions';
import type { RouteRequest } from '@saltbush/core/api/routing';
import type { CellId } from '@saltbush/core/offline/cells';
import { RouteError } from '@saltbush/core/routing/engine/route-error';
import { createRouter, type Router } from '@saltbush/core/routing/engine/router';
import type { ServicePoi } from '@saltbush/core/routing/engine/routing-data';
import { LRUCache } from 'lru-cache';
import type { MapVersion } from '../map-data/versions';
import { readElevationProfile } from './elevation-profile';
import { getGraphFilePath } from './graph-files';

const GRAPH_CACHE_BYTES = 256_000_000;
/** Just after an import, tasks of the old and the new map version interleave. */
const OPEN_MAP_COUNT = 2;
const UNUSED_MAP_TTL_MS = 60_000;

/** A serialised value in shared memory, so that a task carries it without a copy. */
export interface Snapshot {
  key: string;
  bytes: Uint8Array;
}

type ServicesByCell = Map<CellId, ServicePoi[]>;

/** What is fixed for one map version. */
export interface MapContent {
  fileIds: Set<string>;
  services: ServicesByCell;
}

/** The POIs that travellers have added or corrected, whose services replace those of the map. */
export interface EditedServices {
  poiIds: Set<string>;
  services: ServicesByCell;
}

export interface RouteTask {
  request: RouteRequest;
  nowMs: number;
  map: MapVersion;
  content: Snapshot;
  conditions: Snapshot;
  edits: Snapshot;
  /** Shared memory, whose one element becomes 1 when the client disconnects. */
  abortFlag: Int32Array;
}

export type RouteTaskResult =
  { json: Uint8Array } | { error: Pick<RouteError, 'code' | 'message' | 'details'> };

/** Deserialises a snapshot only when its key differs from that of the previous call. */
function createSnapshotReader<Value>(): (snapshot: Snapshot) => Value {
  let cached: { key: string; value: Value } | undefined;
  return ({ key, bytes }) => {
    if (cached?.key !== key) cached = { key, value: deserialize(bytes) as Value };
    return cached.value;
  };
}

/** The router of one map version, which reads the snapshots of the latest task on it. */
interface OpenMap {
  task: RouteTask;
  router: Router;
}

function openMap(task: RouteTask): OpenMap {
  const { map } = task;
  const content = deserialize(task.content.bytes) as MapContent;
  const readConditions = createSnapshotReader<RoadCondition[]>();
  const readEdits = createSnapshotReader<EditedServices>();
  const opened: OpenMap = {
    task,
    router: createRouter(
      {
        hasBackbone: true,
        readGraphFile: async (id) => (content.fileIds.has(id) ? readFile(getGraphFilePath(map, id)) : null),
        listConditions: async () => readConditions(opened.task.conditions),
        async listServices(cellIds) {
          const edits = readEdits(opened.task.edits);
          const listInCells = ({ services }: MapContent | EditedServices): ServicePoi[] =>
            ([] as ServicePoi[]).concat(...cellIds.map((cellId) => services.get(cellId) ?? []));
          return listInCells(content)
            .filter(({ poiId }) => !edits.poiIds.has(poiId))
            .concat(listInCells(edits));
        },
      },
      GRAPH_CACHE_BYTES,
    ),
  };
  return opened;
}

const openMaps = new LRUCache<string, OpenMap>({
  max: OPEN_MAP_COUNT,
  ttl: UNUSED_MAP_TTL_MS,
  allowStale: true,
});

function getRouter(task: RouteTask): Router {
  const opened = openMaps.get(task.content.key) ?? openMap(task);
  opened.task = task;
  openMaps.set(task.content.key, opened).purgeStale();
  return opened.router;
}

/** Returns the route as UTF-8 JSON, which crosses to the main thread many times faster than its coordinate arrays. */
export async function runRouteTask(task: RouteTask): Promise<RouteTaskResult> {
  const { request, nowMs, map, abortFlag } = task;
  const signal = {
    get aborted() {
      return Atomics.load(abortFlag, 0) === 1;
    },
  };
  try {
    const route = await getRouter(task).calculateRoute(request, { nowMs, signal });
    const elevationProfile = await readElevationProfile(map, route);
    return { json: Buffer.from(JSON.stringify({ ...route, elevationProfile })) };
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { error: { code: error.code, message: error.message, details: error.details } };
  }
}
