import type { StorageConfig } from '../config';
import { createContext } from '../context';
import type { MapStorage } from '../map-data/versions';
import { buildPoiDetails } from '../pois/build-details';
import { buildRoutingGraphs } from '../routing/build-graphs';
import { buildSearchIndex } from '../search/build-index';

const CONNECTION_COUNT = 3;
const BUILDERS = { buildPoiDetails, buildRoutingGraphs, buildSearchIndex };

export type BuilderName = keyof typeof BUILDERS;

export async function runBuilder(name: BuilderName, config: StorageConfig, map: MapStorage): Promise<void> {
  const context = createContext(config, CONNECTION_COUNT);
  await BUILDERS[name](context, map).finally(() => context.pool.end());
}
