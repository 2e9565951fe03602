import type { Route, RouteRequest } from '@saltbush/core/api/routing';
import { getRoadFilePath } from '@saltbush/core/offline/chunk-ids';
import { RouteError } from '@saltbush/core/routing/engine/route-error';
import { createRouter, type Router } from '@saltbush/core/routing/engine/router';
import { type RoadRestriction, toServicePois } from '@saltbush/core/routing/engine/routing-data';
import { ApiError } from '../api/errors';
import { listOwnConditions } from '../conditions/reports';
import { CLOSURES_UPDATED_SETTING, readPublishedConditions } from '../conditions/repository';
import { readBackboneStatus } from '../offline/backbone';
import { listServicePois } from '../pois/repository';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import { readSetting } from '../settings/settings';

/** A router caches graph files, so any change to the downloads discards it. */
const getRouterCache = defineSingleton(({ database }) => {
  const routersByBackboneState = new Map<boolean, Router>();
  database.watchChanges((tableNames) => tableNames.has('offlineChunks') && routersByBackboneState.clear());
  return routersByBackboneState;
});

async function getRouter(runtime: Runtime): Promise<Router> {
  const { database, services } = runtime;
  const hasBackbone = (await readBackboneStatus(database)).isInstalled;
  const cache = getRouterCache(runtime);
  const router =
    cache.get(hasBackbone) ??
    createRouter({
      hasBackbone,
      readGraphFile: (fileId) => services.chunkStorage.readFile(getRoadFilePath(fileId)),
      listConditions: async () => (await readPublishedConditions(database)).conditions,
      listServices: async (cells) => (await listServicePois(database, cells)).flatMap(toServicePois),
    });
  cache.set(hasBackbone, router);
  return router;
}

/** Null when the device has no roads for any leg. A routing failure is the same ApiError as the server's. */
export async function calculateDeviceRoute(
  runtime: Runtime,
  request: RouteRequest,
  signal?: AbortSignal,
  restrictions?: readonly RoadRestriction[],
): Promise<Route | null> {
  const closuresUpdatedAt = await readSetting(runtime.database, CLOSURES_UPDATED_SETTING);
  const ownConditions = request.ownConditions ?? (await listOwnConditions(runtime.database));
  const router = await getRouter(runtime);
  try {
    const nowMs = runtime.services.getTimeMs();
    const route = await router.calculateRoute(
      { ...request, ownConditions },
      { nowMs, signal, restrictions, allowsUnroutedLegs: true },
    );
    const segments = route.segments.map(({ wayIds, ...segment }) => segment);
    return { ...route, segments, deviceData: { closuresUpdatedAt } };
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    if (error.code === 'no_road_data') return null;
    throw new ApiError(422, { ...error.details, code: error.code, message: error.message });
  }
}
