import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importMap } from '../map-import/import-map';
import { writeOsmPbf } from '../osm/writer';

const FIRST_GENERATED_ID = 1_000_000;

/**
 * A feature is `{id?, tags, point: [lon, lat]}`, `{id?, tags, line: [[lon, lat], …]}` or
 * `{id?, tags, members: [{type, ref, role}]}`. Lines share a node wherever their coordinates are equal,
 * also with a point, which is how a gate is put on a road.
 */
export function createFixtureEntities(features) {
  let nextId = FIRST_GENERATED_ID;
  const nodes = [];
  const nodeIdsByPosition = new Map();
  function addNode([lon, lat], tags = {}, id = nextId++) {
    nodes.push({ type: 'node', id, lat, lon, tags });
    nodeIdsByPosition.set(formatKey([lon, lat]), id);
    return id;
  }
  const formatKey = (position) => position.map((degrees) => degrees.toFixed(7)).join();

  for (const { point, tags, id } of features) if (point) addNode(point, tags, id);
  const ways = features
    .filter(({ line }) => line)
    .map(({ id = nextId++, tags = {}, line }) => ({
      type: 'way',
      id,
      tags,
      nodeIds: line.map((position) => nodeIdsByPosition.get(formatKey(position)) ?? addNode(position)),
    }));
  const relations = features
    .filter(({ members }) => members)
    .map(({ id = nextId++, tags, members }) => ({ type: 'relation', id, tags, members }));
  return [nodes, ways, relations].flatMap((entities) =>
    entities.sort((first, second) => first.id - second.id),
  );
}

/** Imports `features` (see `createFixtureEntities`) through the real importer and returns the map version. */
export async function importFixtureMap(context, features, importOptions = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-fixture-'));
  try {
    const pbfPath = path.join(directory, 'fixture.osm.pbf');
    await writeOsmPbf(pbfPath, createFixtureEntities(features));
    return await importMap(context, { pbfPath, skipTruncationCheck: true, ...importOptions });
  } finally {
    await rm(directory, { recursive: true });
  }
}
