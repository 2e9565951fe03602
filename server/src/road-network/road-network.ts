import type { Difficulty, RoadAccess, Surface } from '@saltbush/core/api/enums';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { SortedIds } from '../osm/node-index';
import { type Point, projectPoint } from './projected-line';

const CURSOR_BATCH_SIZE = 10_000;
/** Hundredths of an EPSG:3857 unit fit the whole world into 32 bits. */
const COORDINATE_SCALE = 100;
/** Byte offset and stride of the elements in PostgreSQL's binary bigint[] and in a WKB LineString. */
const ID_LAYOUT = { offset: 24, stride: 12 };
const WKB_LAYOUT = { offset: 9, stride: 16 };

export interface NetworkTrack {
  id: string;
  name: string | null;
  lengthM: number;
}

export interface NetworkWay {
  track: NetworkTrack;
  ref: string | null;
  highway: string;
  surface: Surface;
  difficulty: Difficulty | null;
  access: RoadAccess;
  isUrban: boolean;
  /** A driveway, parking aisle or drive-through. */
  isDriveway: boolean;
}

interface WayRow extends Omit<NetworkWay, 'track'> {
  wayId: number;
  trackId: string;
  name: string | null;
  nodeIds: Buffer;
  wkb: Buffer;
}

/**
 * Every way, private ones included, split into edges at junctions and blocking barriers. An arc is a directed
 * edge: `2 * edge` runs with its way and `2 * edge + 1` against it, so `arc >> 1` is its edge and `arc ^ 1` its reverse.
 */
export class RoadNetwork {
  readonly nodeCount: number;
  /** By node: 1 where a barrier stops a car. */
  readonly blockedNodes: Uint8Array;
  /** By edge. */
  readonly ways: NetworkWay[] = [];
  readonly lengthsM: Float32Array;
  /** By arc: the node at which it starts. */
  readonly startNodes: Int32Array;
  private readonly startVertices: Int32Array;
  /** Linked lists of the arcs that start at each node, ended by -1. */
  readonly firstArcs: Int32Array;
  readonly nextArcs: Int32Array;
  private readonly coordinates: Int32Array;
  private vertexCount = 0;

  /** `nodeIds` are the OSM ids of the nodes. */
  constructor(
    private readonly nodeIds: SortedIds,
    maxEdgeCount: number,
    maxVertexCount: number,
  ) {
    this.nodeCount = nodeIds.ids.length;
    this.blockedNodes = new Uint8Array(this.nodeCount);
    this.firstArcs = new Int32Array(this.nodeCount).fill(-1);
    this.lengthsM = new Float32Array(maxEdgeCount);
    this.startNodes = new Int32Array(2 * maxEdgeCount);
    this.startVertices = new Int32Array(2 * maxEdgeCount);
    this.nextArcs = new Int32Array(2 * maxEdgeCount);
    this.coordinates = new Int32Array(2 * maxVertexCount);
  }

  get edgeCount(): number {
    return this.ways.length;
  }

  endsAtBarrier(edge: number): boolean {
    return (
      this.blockedNodes[this.startNodes[2 * edge]!] === 1 ||
      this.blockedNodes[this.startNodes[2 * edge + 1]!] === 1
    );
  }

  listArcs(node: number): number[] {
    const arcs: number[] = [];
    for (let arc = this.firstArcs[node]!; arc >= 0; arc = this.nextArcs[arc]!) arcs.push(arc);
    return arcs;
  }

  /** The vertex `stepCount` vertices along `arc`, or its last one. */
  getArcPoint(arc: number, stepCount = 0): Point {
    const start = this.startVertices[arc]!;
    const end = this.startVertices[arc ^ 1]!;
    const vertex = arc & 1 ? Math.max(end, start - stepCount) : Math.min(end, start + stepCount);
    return {
      x: this.coordinates[2 * vertex]! / COORDINATE_SCALE,
      y: this.coordinates[2 * vertex + 1]! / COORDINATE_SCALE,
    };
  }

  /** The vertices of consecutive `arcs`. */
  listPoints(arcs: ArrayLike<number>): Point[] {
    const points = [this.getArcPoint(arcs[0]!)];
    for (let index = 0; index < arcs.length; index++) {
      const arc = arcs[index]!;
      const stepCount = Math.abs(this.startVertices[arc]! - this.startVertices[arc ^ 1]!);
      for (let step = 1; step <= stepCount; step++) points.push(this.getArcPoint(arc, step));
    }
    return points;
  }

  /** The length of those `arcs` whose edge satisfies `isCounted`. */
  measureLengthM(arcs: Iterable<number>, isCounted?: (edge: number) => boolean): number {
    let lengthM = 0;
    for (const arc of arcs) if (!isCounted || isCounted(arc >> 1)) lengthM += this.lengthsM[arc >> 1]!;
    return lengthM;
  }

  /** -1 for an OSM node that is only a vertex. */
  findNode(osmNodeId: number): number {
    return this.nodeIds.findIndex(osmNodeId);
  }

  addWay(way: NetworkWay, nodeIds: Buffer, wkb: Buffer): void {
    const pointCount = (wkb.length - WKB_LAYOUT.offset) / WKB_LAYOUT.stride;
    let previous = null;
    let lengthM = 0;
    for (let index = 0; index < pointCount; index++, this.vertexCount++) {
      const pointOffset = WKB_LAYOUT.offset + index * WKB_LAYOUT.stride;
      const location = { lat: wkb.readDoubleLE(pointOffset + 8), lon: wkb.readDoubleLE(pointOffset) };
      const { x, y } = projectPoint(location);
      this.coordinates[2 * this.vertexCount] = Math.round(x * COORDINATE_SCALE);
      this.coordinates[2 * this.vertexCount + 1] = Math.round(y * COORDINATE_SCALE);
      if (previous) lengthM += measureDistanceM(previous, location);
      previous = location;

      const idOffset = ID_LAYOUT.offset + index * ID_LAYOUT.stride;
      const node = this.findNode(
        nodeIds.readInt32BE(idOffset) * 2 ** 32 + nodeIds.readUInt32BE(idOffset + 4),
      );
      if (node < 0) continue;
      if (index > 0) {
        this.addArc(2 * this.edgeCount + 1, node);
        this.lengthsM[this.edgeCount] = lengthM;
        way.track.lengthM += lengthM;
        this.ways.push(way);
        lengthM = 0;
      }
      if (index < pointCount - 1) this.addArc(2 * this.edgeCount, node);
    }
  }

  private addArc(arc: number, node: number): void {
    this.startNodes[arc] = node;
    this.startVertices[arc] = this.vertexCount;
    this.nextArcs[arc] = this.firstArcs[node]!;
    this.firstArcs[node] = arc;
  }
}

async function createEmptyNetwork(database: Database, map: MapStorage): Promise<RoadNetwork> {
  const roads = getMapTable(map, 'roads');
  const barriers = sql<{
    nodeId: number;
  }>`SELECT node_id FROM ${getMapTable(map, 'road_nodes')} WHERE is_blocking`;
  // Repeating the ends of each way, and each barrier, makes them nodes too.
  const nodes = sql<{ nodeId: number; useCount: number }>`(
    SELECT node_id, count(*) AS use_count FROM (
      SELECT unnest(node_ids || ARRAY[node_ids[1], node_ids[cardinality(node_ids)]]) AS node_id FROM ${roads}
      UNION ALL ${barriers}
    ) AS uses GROUP BY node_id HAVING count(*) > 1
  )`;
  const nodeIds: number[] = [];
  let useCount = 0;
  const nodeQuery = database.selectFrom(nodes.as('node')).selectAll().orderBy('nodeId');
  for await (const row of nodeQuery.stream(CURSOR_BATCH_SIZE)) {
    nodeIds.push(row.nodeId);
    useCount += row.useCount;
  }
  const totals = await sql<{ wayCount: number; vertexCount: number }>`
    SELECT count(*) AS way_count, coalesce(sum(cardinality(node_ids)), 0) AS vertex_count FROM ${roads}
  `.execute(database);
  const { wayCount, vertexCount } = totals.rows[0]!;
  // A way with n nodes has n - 1 edges and was counted n + 2 times.
  const network = new RoadNetwork(
    new SortedIds(new Float64Array(nodeIds)),
    useCount - 3 * wayCount,
    vertexCount,
  );
  for (const { nodeId } of (await barriers.execute(database)).rows)
    network.blockedNodes[network.findNode(nodeId)] = 1;
  return network;
}

export async function readRoadNetwork(database: Database, map: MapStorage): Promise<RoadNetwork> {
  const network = await createEmptyNetwork(database, map);
  const rows = sql<WayRow>`(
    SELECT way_id, track_id, name, split_part(ref, ';', 1) AS ref, highway, surface, difficulty, access, is_urban,
      coalesce(tags ->> 'service', '') IN ('driveway', 'parking_aisle', 'drive-through') AS is_driveway,
      array_send(node_ids) AS node_ids, ST_AsBinary(geom, 'NDR') AS wkb
    FROM ${getMapTable(map, 'roads')}
  )`;
  const tracks = new Map<string, NetworkTrack>();
  const strings = new Map<string | null, string | null>();
  // The driver allocates a string for each value, and millions of ways share a few dozen.
  function internString<Text extends string | null>(text: Text): Text {
    if (!strings.has(text)) strings.set(text, text);
    return strings.get(text) as Text;
  }
  for await (const row of database
    .selectFrom(rows.as('way'))
    .selectAll()
    .orderBy('wayId')
    .stream(CURSOR_BATCH_SIZE)) {
    const track = tracks.get(row.trackId) ?? { id: row.trackId, name: row.name, lengthM: 0 };
    if (track.name !== null) tracks.set(track.id, track);
    const way = {
      track,
      ref: row.ref,
      highway: internString(row.highway),
      surface: internString(row.surface),
      difficulty: internString(row.difficulty),
      access: internString(row.access),
      isUrban: row.isUrban,
      isDriveway: row.isDriveway,
    };
    network.addWay(way, row.nodeIds, row.wkb);
  }
  return network;
}
