import type { LatLon } from '@saltbush/core/api/common';
import type { MapVersion } from '../../map-data/versions';
import { getZoomForSize, type Point, projectPoint } from '../../road-network/projected-line';
import { type CopyRow, copyRows, type ImportSession } from '../import-session';
import { listRoadNameRows, type Marker } from './name-baselines';
import { PointIndex } from './point-index';
import { getClassRule } from './road-classes';
import { listDistanceRows } from './road-distances';
import type { RoadHierarchy } from './road-hierarchy';
import { type Camp, streamTrackDetailRows, type Town } from './track-details';

/** Keeps a tile from clipping a line that is much longer than itself. */
const MAX_RUN_LENGTH_M = 8_000;

/** The columns of `drawn_roads` that describe `edge`; null when it is not drawn. */
function describeEdge(
  { network, openEdges, throughEdges, firstZooms }: RoadHierarchy,
  edge: number,
): CopyRow | null {
  const way = network.ways[edge]!;
  const { track, isUrban, difficulty } = way;
  if (isUrban && way.isDriveway) return null;
  const isOpen = openEdges[edge] === 1;
  const isListed = track.name !== null || !isUrban;
  return [
    isListed ? track.id : null,
    track.name,
    way.ref,
    getClassRule(way).roadClass,
    way.surface,
    isOpen && difficulty !== 'easy' ? difficulty : null,
    !isOpen,
    throughEdges[edge] === 1 && (!isUrban || way.surface !== 'sealed'),
    isUrban,
    isListed ? getZoomForSize(track.lengthM, 20) : 0,
    firstZooms[edge],
  ];
}

/** The rows of `drawn_roads`: each stroke, cut wherever a column changes. */
function* listDrawnRoadRows(hierarchy: RoadHierarchy): Generator<CopyRow> {
  const { network, strokes } = hierarchy;
  for (const stroke of strokes) {
    const descriptions = Array.from(stroke, (arc) => describeEdge(hierarchy, arc >> 1));
    for (let start = 0, end = 1, lengthM = 0; end <= stroke.length; end++) {
      const columns = descriptions[start];
      lengthM += network.lengthsM[stroke[end - 1]! >> 1]!;
      if (
        lengthM < MAX_RUN_LENGTH_M &&
        descriptions[end]?.every((value, index) => value === columns?.[index])
      )
        continue;
      if (columns) {
        const vertices = network
          .listPoints(stroke.subarray(start, end))
          .map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
        yield [...columns, `SRID=3857;LINESTRING(${vertices.join()})`];
      }
      [start, lengthM] = [end, 0];
    }
  }
}

/** `selection` continues a SELECT list, from a table of points. */
async function indexPoints<Item extends Point & LatLon>(
  session: ImportSession,
  selection: string,
): Promise<PointIndex<Item>> {
  const { rows } = await session.query<Item>(
    `SELECT ST_Y(geom) AS lat, ST_X(geom) AS lon, ${selection} ORDER BY id`,
  );
  return new PointIndex(rows.map((row) => ({ ...row, ...projectPoint(row) })));
}

export function stageDrawnRoads(session: ImportSession, hierarchy: RoadHierarchy): Promise<void> {
  return copyRows(session, 'drawn_roads', listDrawnRoadRows(hierarchy));
}

/** Writes `track_details`, and the tiles' road names and distances. */
export async function writeRoadAnnotations(
  session: ImportSession,
  map: MapVersion,
  hierarchy: RoadHierarchy,
): Promise<void> {
  const towns = await indexPoints<Town>(session, `name FROM towns WHERE kind NOT IN ('suburb', 'locality')`);
  const camps = await indexPoints<Camp>(
    session,
    `id, name, category FROM pois
     WHERE category IN ('campsite', 'caravan_park') AND coalesce(tags ->> 'access', '') NOT IN ('private', 'no')`,
  );
  const { rows: markers } = await session.query<Marker>(`
    SELECT ST_X(geom) AS x, ST_Y(geom) AS y, (properties -> 'minZoom')::integer AS "minZoom",
      coalesce(length(properties ->> 'name'), 0) AS "nameLength"
    FROM tile_features WHERE layer IN ('pois', 'towns') AND properties ->> 'kind' NOT IN ('suburb', 'locality')
  `);
  await copyRows(session, 'tile_features', listRoadNameRows(hierarchy, markers));
  await copyRows(session, 'tile_features', listDistanceRows(hierarchy, towns));
  await copyRows(session, 'track_details', streamTrackDetailRows(hierarchy, { map, towns, camps }));
  await session.query('ANALYZE track_details');
}
