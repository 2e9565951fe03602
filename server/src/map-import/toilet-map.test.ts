import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { readToiletMap } from '../pois/toilet-map';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';

const ROWS = [
  ['FacilityID', 'Name', 'Latitude', 'Longitude', 'DumpPoint', 'Unisex', 'Shower', 'OpeningHours'],
  ['1', 'Soldiers’ Park, Café', '-31.50020', '138.50000', 'False', 'True', 'True', 'OPEN: 24 hours'],
  ['2', 'Showground', '-31.60000', '138.50000', 'True', 'True', 'False', 'OPEN: Daylight hours'],
  ['3', 'Depot Dump Point', '-31.70150', '138.50000', 'True', 'False', 'False', ''],
  ['4', 'Old Hall', '-31.80000', '138.50000', 'False', 'True', 'False', 'Currently closed'],
  ['5', 'Showground', '-31.60001', '138.50000', 'True', 'True', 'False', ''],
];
const formatCsv = (rows, delimiter = ',') =>
  rows
    .map((row) => row.map((field) => (field.includes(delimiter) ? `"${field}"` : field)).join(delimiter))
    .join('\n');
const CSV = formatCsv(ROWS);

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

async function writeCsv(content) {
  const filePath = path.join(server.context.config.dataDirectory, 'toilets.csv');
  await writeFile(filePath, content);
  return filePath;
}

it('adds unmapped facilities once, merges mapped ones, and keeps both across a reimport', async () => {
  const features = [
    { id: 1, point: [138.5, -31.5], tags: { amenity: 'toilets' } },
    { id: 2, point: [138.5, -31.7], tags: { amenity: 'sanitary_dump_station' } },
  ];
  const getJson = async (url) => (await server.sendRequest('GET', url)).json();
  const searchIds = async (text) =>
    (await getJson(`/search?q=${text}&near=-31,138.5`)).pois.map(({ id }) => id);
  for (const options of [{ toiletMapPath: await writeCsv(CSV) }, {}]) {
    const { metadata } = await importFixtureMap(server.context, features, options);
    expect(metadata.attribution).toBe('© OpenStreetMap contributors, National Public Toilet Map');
    expect(await searchIds('toilets')).toEqual(['n1', 't2']);
    expect(await searchIds('dump point')).toEqual(['t2', 'n2']);
    expect(await getJson('/pois/n1')).toMatchObject({
      name: 'Soldiers’ Park, Café',
      facilities: { showers: true },
      openingHours: 'Open 24 hours',
      hasToiletMapData: true,
    });
  }
});

it.each([
  [
    'a byte order mark, CRLF and upper-case flags',
    `\uFEFF${CSV.replace(/True|False/g, (flag) => flag.toUpperCase()).replaceAll('\n', '\r\n')}`,
  ],
  ['semicolons and decimal commas', formatCsv(ROWS, ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  ['a title row and empty rows', `Toilets,,,,,,,\n\n${CSV}\n  \n,,,,,,,\n`],
  [
    'reversed columns and tabs',
    formatCsv(
      ROWS.map((row) => row.toReversed()),
      '\t',
    ),
  ],
])('reads a file with %s as the published one', async (_variant, content) => {
  const expected = await readToiletMap(await writeCsv(CSV));
  expect(await readToiletMap(await writeCsv(content))).toEqual(expected);
});

it.each([
  ['name,lat\nPark,-31', 'has no column FacilityID'],
  [CSV.replace('-31.60000', '31.6'), 'line 3: Latitude "31.6"'],
  [CSV.replace('True', 'Maybe'), 'line 2: Unisex is "Maybe"'],
  [Buffer.from(CSV, 'latin1'), 'save it as "CSV UTF-8"'],
  [CSV.slice(0, -20), 'not valid CSV'],
  [formatCsv(ROWS.slice(0, 1)), 'no open facilities'],
])('rejects invalid file %#', async (content, expectedMessage) => {
  await expect(readToiletMap(await writeCsv(content))).rejects.toThrow(expectedMessage);
});
