import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { checkExtractComplete } from '@saltbush/server/map-import/stage-extract';
import { readElevations } from '@saltbush/server/terrain/elevation';
import { createTestContext } from '@saltbush/server/testing/test-context';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { getMapFixture, getRealDataPath } from '../support/map-fixture';

let testContext;
let map;

beforeAll(async () => {
  testContext = await createTestContext(getMapFixture());
  map = await requireMapVersion(testContext.context);
});
afterAll(() => testContext.close());

const selectRows = async (statement) => (await testContext.context.pool.query(statement)).rows;

it('assembles Namadgi and its separately mapped wilderness zone at about the park’s 1,061 km²', async () => {
  const [{ area }] = await selectRows(
    `SELECT sum(ST_Area(geom::geography)) / 1e6 AS area FROM ${map.schemaName}.areas WHERE name IN ('Namadgi National Park', 'Bimberi Wilderness Zone')`,
  );
  expect(area / 1061).toBeCloseTo(1, 1);
});

it('separates the border towns by the extract’s own state boundary', async () => {
  const rows = await selectRows(
    `SELECT DISTINCT name, state FROM ${map.schemaName}.towns WHERE name IN ('Hall', 'Queanbeyan') ORDER BY name`,
  );
  expect(rows).toEqual([
    { name: 'Hall', state: 'ACT' },
    { name: 'Queanbeyan', state: 'NSW' },
  ]);
});

it('reads Bimberi Peak within 30 m of its 1,913 m', async () => {
  const [heightM] = await readElevations(map, [[148.789, -35.6594]]);
  expect(Math.abs(heightM - 1913)).toBeLessThan(30);
});

it('rejects the extract when it is cut between two blocks of nodes, ways or relations', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'saltbush-truncated-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const content = await readFile(getRealDataPath('osm/act.osm.pbf'));
  // The block type follows a 4-byte length, a field tag and a string length.
  const blockOffsets = [...content.toString('latin1').matchAll(/OSMData/g)].map(({ index }) => index - 6);
  for (const blockIndex of [5, -10, -2, -1]) {
    const filePath = path.join(directory, 'truncated.osm.pbf');
    await writeFile(filePath, content.subarray(0, blockOffsets.at(blockIndex)));
    await expect(checkExtractComplete(filePath)).rejects.toThrow('appears to be truncated');
  }
});
