import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { importMap } from '@saltbush/server/map-import/import-map';
import { sql } from 'kysely';
import { expect, test } from '../support/fixtures';
import { evaluateOnMap, panMapTo } from '../support/map-actions';
import { getRealDataPath } from '../support/map-fixture';
import { getLaunchOptions } from '../support/playwright-config';

const MIN_NAMED_FRACTION = 0.9;

// Label placement does not depend on drawing.
test.use({ launchOptions: getLaunchOptions(['--disable-gl-drawing-for-tests']) });

/** `count` points at equal intervals along the named public rural roads whose track satisfies `condition`. */
async function sampleRoadPoints({ context }, count, condition = sql`true`) {
  const map = await requireMapVersion(context);
  const { rows } = await sql`
    WITH ways AS (
      SELECT road.name, road.geom, road.length_m, sum(road.length_m::float8) OVER (ORDER BY way_id) AS end_m,
        sum(road.length_m::float8) OVER () AS total_m
      FROM ${getMapTable(map, 'roads')} AS road JOIN ${getMapTable(map, 'tracks')} AS track ON track.id = track_id
      WHERE road.name IS NOT NULL AND NOT road.is_urban AND access <> 'private' AND ${condition}
    )
    SELECT name, ST_Y(point) AS lat, ST_X(point) AS lon
    FROM ways, generate_series(1, ${count}::integer) AS index,
      LATERAL (SELECT (end_m - total_m * (index - 0.5) / ${count}::integer) / greatest(length_m, 1) AS fraction) AS sample,
      LATERAL (SELECT ST_LineInterpolatePoint(geom, fraction) AS point WHERE fraction BETWEEN 0 AND 1) AS located
  `.execute(context.database);
  expect(rows).toHaveLength(count);
  return rows;
}

async function listRoadNames(page, center, zoom) {
  await panMapTo(page, center, zoom);
  return evaluateOnMap(page, (map) =>
    map
      .queryRenderedFeatures({ layers: ['road-labels', 'road-line-labels'] })
      .map(({ properties }) => properties.name),
  );
}

async function expectNamedViews(page, points, zooms) {
  let namedCount = 0;
  for (const zoom of zooms) {
    const missingNames = [];
    for (const point of points)
      if (!(await listRoadNames(page, point, zoom)).includes(point.name)) missingNames.push(point.name);
    namedCount += points.length - missingNames.length;
    console.log(
      `Zoom ${zoom}: ${missingNames.length} of ${points.length} unnamed. ${missingNames.join(', ')}`,
    );
  }
  expect(namedCount / points.length / zooms.length).toBeGreaterThanOrEqual(MIN_NAMED_FRACTION);
}

test('labels the road in 90% of phone views centred on a rural road of the ACT, from zoom 11 to 15', async ({
  page,
  backend,
}) => {
  await page.goto('');
  await expectNamedViews(page, await sampleRoadPoints(backend, 30), [11, 12, 13, 14, 15]);
  for (const zoom of [12.5, 13.5, 14.5]) {
    expect(await listRoadNames(page, { lat: -35.362, lon: 148.802 }, zoom)).toEqual(
      expect.arrayContaining(['Brindabella Road', 'Two Sticks Road']),
    );
  }
});

test('labels the road in 90% of phone views centred on a Western Australian track of over 200 km, from zoom 6', async ({
  page,
  backend,
}) => {
  test.slow();
  await importMap(backend.context, {
    pbfPath: getRealDataPath('osm/wa-derived.osm.pbf'),
    skipTruncationCheck: true,
  });
  await page.goto('');
  const points = await sampleRoadPoints(backend, 12, sql`track.length_m > 200000`);
  await expectNamedViews(page, points, [6, 7, 8, 9, 10, 11, 13, 15]);
  for (const zoom of [7, 9])
    expect(await listRoadNames(page, { lat: -26.2, lon: 120.25 }, zoom)).toContain('Canning Stock Route');
});
