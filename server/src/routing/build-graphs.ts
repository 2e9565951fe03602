import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { type RouteProfile, routeProfileSchema } from '@saltbush/core/api/routing';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { MapStorage } from '../map-data/versions';
import type { OsmEntity, OsmRelation } from '../osm/types';
import { writeOsmPbf } from '../osm/writer';
import { createProfileTags } from './graph/profile-tags';
import { listRestrictions } from './graph/restrictions';
import { runGraphBuilder } from './graph/run-builder';
import { streamSections } from './graph/section-table';
import { buildSections } from './graph/sections';
import { createTopology } from './graph/topology';
import { getGraphPath, loadValhalla } from './valhalla';

async function* streamProfileEntities(
  database: Database,
  map: MapStorage,
  profile: RouteProfile,
  restrictions: readonly OsmRelation[],
): AsyncGenerator<OsmEntity> {
  for await (const section of streamSections(database, map)) {
    yield {
      type: 'way',
      id: section.id,
      nodeIds: section.nodeIds,
      tags: createProfileTags(section, profile),
    };
  }
  yield* restrictions;
}

/** Builds the `routing_sections` table and one Valhalla graph per profile from the imported roads of `map`. */
export async function buildRoutingGraphs({ database }: StorageContext, map: MapStorage): Promise<void> {
  const valhalla = await loadValhalla();
  if ('unavailableReason' in valhalla) return console.warn(valhalla.unavailableReason);

  const scratchDirectory = path.join(map.directory, 'routing', 'scratch');
  await mkdir(scratchDirectory, { recursive: true });
  try {
    const topology = await createTopology(database, map);
    const nodesPath = path.join(scratchDirectory, 'nodes.osm.pbf');
    await writeOsmPbf(nodesPath, buildSections(database, map, topology));
    if (topology.isEmpty()) return;
    const restrictions = await listRestrictions(database, map, topology);
    for (const profile of routeProfileSchema.options) {
      const waysPath = path.join(scratchDirectory, `${profile}.osm.pbf`);
      await writeOsmPbf(waysPath, streamProfileEntities(database, map, profile, restrictions));
      await runGraphBuilder(
        [nodesPath, waysPath],
        path.join(scratchDirectory, profile),
        getGraphPath(map, profile),
      );
    }
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}
