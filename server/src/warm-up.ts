import type { StorageContext } from './context';
import { chunkWorkers } from './offline/build-chunk';
import { preloadRouteData, routingWorkers } from './routing/service';
import { tileWorkers } from './tiles/tile-cache';

/** Runs before the server listens. Under load, these seconds of CPU time would delay every request. */
export async function warmUpServer(context: StorageContext): Promise<void> {
  await Promise.all([
    ...[tileWorkers, chunkWorkers, routingWorkers].map((pool) => pool.loadAllThreads()),
    preloadRouteData(context),
  ]);
}
