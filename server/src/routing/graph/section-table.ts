import type { Position } from '@saltbush/core/api/common';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getMapTable, type MapStorage } from '../../map-data/versions';
import type { Hazard } from '@saltbush/core/roads/hazards';
import type { Road } from './speeds';
import type { Vertex } from './split-way';

export const ROW_BATCH_SIZE = 2000;

const ROAD_COLUMNS = sql`name, highway, surface, is_surface_inferred, difficulty, access, is_urban, length_m, tags`;

/** A section is a public way, or the part of one between blocking barriers. Its `id` is its way id in the graphs. */
export interface SectionRow {
  id: number;
  wayId: number;
  speedKmh: number;
  hazards: Hazard[] | null;
  /** Node ids of the graphs, not of OpenStreetMap. */
  nodeIds: number[];
  /** One position between each pair of junctions; Valhalla excludes a road edge by edge. */
  edgePositions: Position[];
  vertices: Vertex[];
}

export interface SourceRoad extends Road {
  wayId: number;
  nodeIds: number[];
  positions: Position[];
}

export interface RoadNode {
  nodeId: number;
  isBlocking: boolean;
  tags: OsmTags;
}

export async function listRoadNodes(database: Database, map: MapStorage): Promise<RoadNode[]> {
  return (
    await sql<RoadNode>`SELECT node_id, is_blocking, tags FROM ${getMapTable(map, 'road_nodes')}`.execute(
      database,
    )
  ).rows;
}

export function streamPublicRoads(database: Database, map: MapStorage): AsyncIterable<SourceRoad> {
  const roads = sql<SourceRoad>`(
    SELECT way_id, ${ROAD_COLUMNS}, to_json(node_ids) AS node_ids, ST_AsGeoJSON(geom, 7)::json -> 'coordinates' AS positions
    FROM ${getMapTable(map, 'roads')} WHERE access <> 'private'
  )`;
  return database.selectFrom(roads.as('road')).selectAll().orderBy('wayId').stream(ROW_BATCH_SIZE);
}

export function streamSections(
  database: Database,
  map: MapStorage,
): AsyncIterable<Road & Pick<SectionRow, 'id' | 'nodeIds'>> {
  const sections = sql<Road & Pick<SectionRow, 'id' | 'nodeIds'>>`(
    SELECT id, section.node_ids, ${ROAD_COLUMNS}
    FROM ${getMapTable(map, 'routing_sections')} AS section JOIN ${getMapTable(map, 'roads')} USING (way_id)
  )`;
  return database.selectFrom(sections.as('section')).selectAll().orderBy('id').stream(ROW_BATCH_SIZE);
}

export async function createSectionTable(database: Database, map: MapStorage): Promise<void> {
  await sql`
    CREATE TABLE ${getMapTable(map, 'routing_sections')} (
      id integer PRIMARY KEY,
      way_id bigint NOT NULL,
      speed_kmh real NOT NULL,
      hazards jsonb,
      node_ids json NOT NULL,
      edge_positions json NOT NULL,
      geom geometry(LineString, 4326) NOT NULL,
      component_rank integer NOT NULL DEFAULT 0
    )
  `.execute(database);
}

export async function insertSections(database: Database, map: MapStorage, rows: SectionRow[]): Promise<void> {
  const records = rows.map(({ vertices, ...row }) => ({
    ...row,
    geom: `SRID=4326;LINESTRING(${vertices.map(({ position }) => position.join(' ')).join()})`,
  }));
  await sql`
    INSERT INTO ${getMapTable(map, 'routing_sections')}
    SELECT * FROM json_to_recordset(${JSON.stringify(records)}::json) AS record (
      id integer, "wayId" bigint, "speedKmh" real, hazards jsonb, "nodeIds" json, "edgePositions" json, geom geometry
    )
  `.execute(database);
}

export async function completeSectionTable(
  database: Database,
  map: MapStorage,
  minorSections: readonly { sectionId: number; componentRank: number }[],
): Promise<void> {
  const table = getMapTable(map, 'routing_sections');
  await sql`
    UPDATE ${table} SET component_rank = minor.rank
    FROM unnest(
      ${minorSections.map((section) => section.sectionId)}::integer[],
      ${minorSections.map((section) => section.componentRank)}::integer[]
    ) AS minor (section_id, rank)
    WHERE id = minor.section_id
  `.execute(database);
  await sql`
    CREATE INDEX ON ${table} USING gist (geom);
    CREATE INDEX ON ${table} USING gist (geom) WHERE hazards @? '$[*].closures[*]';
    CREATE INDEX ON ${table} (way_id);
    ANALYZE ${table}
  `.execute(database);
}
