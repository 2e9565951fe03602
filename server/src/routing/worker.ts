import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { RoadCondition } from '@saltbush/core/api/conditions';
import type { RouteRequest } from '@saltbush/core/api/routing';
import { type CellId, getPointCell } from '@saltbush/core/offline/cells';
import { RouteError } from '@saltbush/core/routing/engine/route-error';
import { createRouter, type Router } from '@saltbush/core/routing/engine/router';
import type { ServicePoi } from '@saltbush/core/routing/engine/routing-data';
import type { MapVersion } from '../map-data/versions';
import { readElevationProfile } from './elevation-profile';
import { getGraphFilePath } from './graph-files';

const GRAPH_CACHE_BYTES = 256_000_000;

/** A serialised value in shared memory, so that a task carries it without a copy. */
export interface Snapshot {
  key: string;
  bytes: Uint8Array;
}

export interface RouteTask {
  request: RouteRequest;
  nowMs: number;
  map: MapVersion;
  fileIds: Snapshot;
  conditions: Snapshot;
  services: Snapshot;
  /** Shared memory, whose one element becomes 1 when the client disconnects. */
  abortFlag: Int32Array;
}

export type RouteTaskResult = { json: string } | { error: Pick<RouteError, 'code' | 'message' | 'details'> };

/** Deserialises a snapshot only when its key differs from that of the previous call. */
function createSnapshotReader<Value, Result>(
  convertValue: (value: Value, task: RouteTask) => Result,
): (snapshot: Snapshot, task: RouteTask) => Result {
  let cached: { key: string; result: Result } | undefined;
  return ({ key, bytes }, task) => {
    if (cached?.key !== key) cached = { key, result: convertValue(deserialize(bytes) as Value, task) };
    return cached.result;
  };
}

const readConditions = createSnapshotReader((conditions: RoadCondition[]) => conditions);

const readServicesByCell = createSnapshotReader((pois: ServicePoi[]) => {
  const poisByCell = new Map<CellId, ServicePoi[]>();
  for (const poi of pois) {
    const cellId = getPointCell(poi);
    if (!poisByCell.has(cellId)) poisByCell.set(cellId, []);
    poisByCell.get(cellId)!.push(poi);
  }
  return poisByCell;
});

/** The router of one map version, with the snapshots of the latest task on it. */
const openMap = createSnapshotReader(
  (fileIds: Set<string>, firstTask): { task: RouteTask; router: Router } => {
    const state = {
      task: firstTask,
      router: createRouter(
        {
          hasBackbone: true,
          readGraphFile: async (id) =>
            fileIds.has(id) ? readFile(getGraphFilePath(firstTask.map, id)) : null,
          listConditions: async (): Promise<RoadCondition[]> =>
            readConditions(state.task.conditions, state.task),
          async listServices(cellIds): Promise<ServicePoi[]> {
            const poisByCell = readServicesByCell(state.task.services, state.task);
            return cellIds.flatMap((cellId) => poisByCell.get(cellId) ?? []);
          },
        },
        GRAPH_CACHE_BYTES,
      ),
    };
    return state;
  },
);

/** Returns the route as JSON, which crosses to the main thread many times faster than its coordinate arrays. */
export async function runRouteTask(task: RouteTask): Promise<RouteTaskResult> {
  const { request, nowMs, map, abortFlag } = task;
  const { router } = Object.assign(openMap(task.fileIds, task), { task });
  const signal = {
    get aborted() {
      return Atomics.load(abortFlag, 0) === 1;
    },
  };
  try {
    const route = await router.calculateRoute(request, { nowMs, signal });
    const elevationProfile = await readElevationProfile(map, route);
    return { json: JSON.stringify({ ...route, elevationProfile }) };
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { error: { code: error.code, message: error.message, details: error.details } };
  }
}
