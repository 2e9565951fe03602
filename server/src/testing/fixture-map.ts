import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Position } from '@saltbush/core/api/common';
import type { OsmTags } from '@saltbush/core/roads/tags';
import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';
import { importMap, type ImportOptions } from '../map-import/import-map';
import type { OsmEntity, OsmMember, OsmNode, OsmRelation, OsmWay } from '../osm/types';
import { writeOsmPbf } from '../osm/writer';

const FIRST_GENERATED_ID = 1_000_000;

/** Lines share a node wherever their coordinates are equal, also with a point, which is how a gate is put on a road. */
export type MapFeature = { id?: number; tags?: OsmTags } & (
  { point: Position } | { line: readonly Position[] } | { members: readonly OsmMember[] }
);

export function createFixtureEntities(features: readonly MapFeature[]): OsmEntity[] {
  let nextId = FIRST_GENERATED_ID;
  const nodes: OsmNode[] = [];
  const nodeIdsByPosition = new Map<string, number>();
  const formatKey = (position: Position): string => position.map((degrees) => degrees.toFixed(7)).join();
  function addNode([lon, lat]: Position, tags: OsmTags = {}, id = nextId++): number {
    nodes.push({ type: 'node', id, lat, lon, tags });
    nodeIdsByPosition.set(formatKey([lon, lat]), id);
    return id;
  }

  for (const feature of features) if ('point' in feature) addNode(feature.point, feature.tags, feature.id);
  const ways = features
    .filter((feature) => 'line' in feature)
    .map(({ id = nextId++, tags = {}, line }): OsmWay => {
      const nodeIds = line.map((position) => nodeIdsByPosition.get(formatKey(position)) ?? addNode(position));
      return { type: 'way', id, tags, nodeIds };
    });
  const relations = features
    .filter((feature) => 'members' in feature)
    .map(({ id = nextId++, tags = {}, members }): OsmRelation => ({ type: 'relation', id, tags, members }));
  return [nodes, ways, relations].flatMap((entities: OsmEntity[]) =>
    entities.sort((first, second) => first.id - second.id),
  );
}

/** Imports `features` through the real importer. */
export async function importFixtureMap(
  context: StorageContext,
  features: readonly MapFeature[],
  importOptions: Omit<ImportOptions, 'pbfPath'> = {},
): Promise<MapVersion> {
  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-fixture-'));
  try {
    const pbfPath = path.join(directory, 'fixture.osm.pbf');
    await writeOsmPbf(pbfPath, createFixtureEntities(features));
    return await importMap(context, { pbfPath, skipTruncationCheck: true, ...importOptions });
  } finally {
    await rm(directory, { recursive: true });
  }
}
