import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { NodeIndex } from './node-index';
import { readOsmBlocks } from './reader';
import { writeOsmPbf } from './writer';

it('round-trips the writer’s output, across blocks and with ids above 2^32', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-osm-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const nodes = Array.from({ length: 9000 }, (_value, index) => ({
    type: 'node',
    id: 2 ** 40 + index,
    lat: -25.3444277,
    lon: 131.0368822,
    tags: { name: `Uluṟu ${index}` },
  }));
  const entities = [
    ...nodes,
    {
      type: 'way',
      id: 2 ** 33,
      nodeIds: [nodes[5].id, 7, nodes[0].id],
      tags: { highway: 'track', note: '' },
    },
    { type: 'relation', id: 1, members: [{ type: 'way', ref: 2 ** 33, role: '' }], tags: {} },
  ];
  const filePath = path.join(directory, 'map.osm.pbf');
  await writeOsmPbf(filePath, entities);

  const decoded = [];
  for await (const block of readOsmBlocks(filePath))
    decoded.push(...block.taggedNodes, ...block.ways, ...block.relations);
  expect(decoded).toEqual(entities);
});

it('NodeIndex returns a position only for ids that were both requested and stored, in any order', () => {
  const idList = fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 40 });
  fc.assert(
    fc.property(idList, idList, idList, (requestedIds, storedIds, queriedIds) => {
      const index = new NodeIndex([new Float64Array(requestedIds)]);
      index.storeNodes({
        ids: storedIds,
        lats: storedIds.map((id) => id * 1e7),
        lons: storedIds.map(() => 0),
      });
      for (const id of queriedIds)
        expect(index.getPosition(id)).toEqual(
          requestedIds.includes(id) && storedIds.includes(id) ? [0, id] : null,
        );
    }),
    { seed: 1 },
  );
});
