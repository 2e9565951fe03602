import type { StorageContext } from '../context';
import type { MapStorage } from '../map-data/versions';
import { selectBackbone } from './graph/backbone';
import { markConnectivity } from './graph/connectivity';
import { markDensity } from './graph/density';
import { encodeGraphFiles } from './graph/encode-files';
import { markParks } from './graph/parks';
import { readRoadGraph } from './graph/read-graph';
import { listAccessWayIds, listParkRoads, listTurnRestrictions } from './graph/repository';
import { compileTurnRestrictions } from './graph/turn-restrictions';
import { writeGraphFiles } from './graph-files';

/** Builds the graph files of `map` from its `roads`, `road_nodes`, `turn_restrictions`, `pois` and `areas`. */
export async function buildRoutingGraphs({ database }: StorageContext, map: MapStorage): Promise<void> {
  const [graph, accessWayIds, restrictions, parkRoads] = await Promise.all([
    readRoadGraph(database, map),
    listAccessWayIds(database, map),
    listTurnRestrictions(database, map),
    listParkRoads(database, map),
  ]);
  markDensity(graph);
  markParks(graph, parkRoads);
  selectBackbone(graph, accessWayIds);
  compileTurnRestrictions(graph, restrictions);
  markConnectivity(graph);
  await writeGraphFiles(map, encodeGraphFiles(graph));
}
