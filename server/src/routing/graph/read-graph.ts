import type { Position } from '@saltbush/core/api/common';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { classifyAccess, isFloodProne, isFord } from '@saltbush/core/roads/access';
import type { Hazard } from '@saltbush/core/roads/hazards';
import type { SeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import { estimateSpeedKmh, type Road } from '@saltbush/core/roads/speeds';
import { getOnewaySign, isRoundabout } from '@saltbush/core/roads/oneway';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { parseVehicleLimits } from '@saltbush/core/roads/vehicle-limits';
import { EDGE_FLAGS, type RoadRecord } from '@saltbush/core/routing/engine/graph-format';
import { simplifyLine } from '@saltbush/core/trips/simplify';
import type { Database } from '../../database/connection';
import type { MapStorage } from '../../map-data/versions';
import { getOpenSeasonTags, parseSeasonalAccess } from '../../osm/conditional-access';
import { SortedIds, sortIds } from '../../osm/node-index';
import {
  listRoadNodes,
  type RoadNode,
  type SourceRoad,
  streamPublicNodeIds,
  streamPublicRoads,
} from './repository';
import { LEVELS, RoadGraph } from './road-graph';
import { isolateHazards, splitAtBarriers, type Vertex } from './split-way';

/** Less than half a road's width, so the simplified line stays on the road. */
const SHAPE_TOLERANCE_M = 2;
const WKB_HEADER_BYTES = 9;
const LOCAL_HIGHWAYS = ['residential', 'living_street', 'service'];
const URBAN_LOCAL_HIGHWAYS = [...LOCAL_HIGHWAYS, 'unclassified', 'road', 'track'];
const THROUGH_HIGHWAYS = ['trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'road'];
/** preferred / maxSealed is the detour that the off-road profile accepts. */
const OFFROAD_WEIGHTS_KMH = { preferred: 100, maxSealed: 65, minor: 40, discouraged: 10 };
const ALWAYS_OPEN: SeasonalAccess = { closures: [], unparsedConditions: [], isSeasonal: false };

/** Reads the tags of a way, with a null `position`, or of a passable node. Null when they hold no hazard. */
function parseHazard(tags: OsmTags, position: Position | null): Hazard | null {
  const seasonalAccess = parseSeasonalAccess(tags);
  const attributes = {
    isFord: isFord(tags),
    isFloodProne: isFloodProne(tags),
    needsPermit: classifyAccess(getOpenSeasonTags(tags)) === 'permit',
    isFence: position !== null && tags.barrier === 'fence',
    limits: parseVehicleLimits(tags),
  };
  return seasonalAccess || Object.values(attributes).some(Boolean)
    ? { position, ...(seasonalAccess ?? ALWAYS_OPEN), ...attributes }
    : null;
}

function getOffroadWeightKmh({ highway, surface, isUrban, name, tags }: Road, speedKmh: number): number {
  if (surface === 'sealed') return Math.min(speedKmh, OFFROAD_WEIGHTS_KMH.maxSealed);
  if (isUrban || tags.service) return OFFROAD_WEIGHTS_KMH.discouraged;
  const isThroughRoad = THROUGH_HIGHWAYS.includes(highway) || (highway === 'track' && name !== null);
  return isThroughRoad ? OFFROAD_WEIGHTS_KMH.preferred : OFFROAD_WEIGHTS_KMH.minor;
}

function getEdgeFlags(road: Road): number {
  const onewaySign = getOnewaySign(road);
  return (
    (onewaySign > 0 ? EDGE_FLAGS.noBackward : 0) |
    (onewaySign < 0 ? EDGE_FLAGS.noForward : 0) |
    (road.access === 'destination' ? EDGE_FLAGS.destinationOnly : 0)
  );
}

function decodeVertices({ geometry, nodeIds }: SourceRoad): Vertex[] {
  const bytes = Buffer.from(geometry, 'base64');
  return nodeIds.map((osmNodeId, index) => {
    const offset = WKB_HEADER_BYTES + index * 16;
    return { osmNodeId, position: [bytes.readDoubleLE(offset), bytes.readDoubleLE(offset + 8)] };
  });
}

/** The ascending ids of the nodes that public roads use more than once. */
async function listSharedNodeIds(database: Database, map: MapStorage): Promise<Float64Array> {
  const batches: Float64Array[] = [];
  for await (const rows of streamPublicNodeIds(database, map)) {
    const batch: number[] = [];
    for (const { nodeIds } of rows) for (const nodeId of nodeIds) batch.push(nodeId);
    batches.push(new Float64Array(batch));
  }
  const ids = sortIds(batches);
  let count = 0;
  for (let index = 1; index < ids.length; index++) {
    if (ids[index] === ids[index - 1] && ids[index] !== ids[index + 1]) ids[count++] = ids[index]!;
  }
  return ids.slice(0, count);
}

/** Cuts ways into edges. */
class GraphBuilder {
  private readonly records = new Map<string, RoadRecord>();

  constructor(
    readonly graph: RoadGraph,
    private readonly roadNodes: ReadonlyMap<number | null, RoadNode>,
  ) {}

  addRoad(road: SourceRoad): void {
    const { graph, roadNodes } = this;
    const way = {
      wayId: road.wayId,
      track: Number(road.trackId.slice(1)),
      name: road.name ?? road.ref,
      highway: road.highway,
      isRoundabout: isRoundabout(road),
    };
    const wayRecord = this.createRecord(road);
    const isLocal = (road.isUrban ? URBAN_LOCAL_HIGHWAYS : LOCAL_HIGHWAYS).includes(road.highway);
    const level = isLocal ? LEVELS.local : LEVELS.backbone;
    const flags = getEdgeFlags(road);
    const wayVertices = decodeVertices(road);
    const parts = road.nodeIds.some((nodeId) => roadNodes.has(nodeId))
      ? splitAtBarriers(wayVertices, ({ osmNodeId }) => roadNodes.get(osmNodeId)?.isBlocking === true).map(
          (part) => isolateHazards(part, (vertex) => this.listHazards(vertex).length > 0),
        )
      : [wayVertices];

    for (const vertices of parts) {
      let startHazards = this.listHazards(vertices[0]!);
      let from = graph.findNode(vertices[0]!.osmNodeId) ?? graph.nodeCount++;
      let shape: Position[] = [vertices[0]!.position];
      for (let index = 1; index < vertices.length; index++) {
        const vertex = vertices[index]!;
        const endHazards = this.listHazards(vertex);
        const isEnd = index === vertices.length - 1 || vertex.osmNodeId === null || endHazards.length > 0;
        const to = graph.findNode(vertex.osmNodeId) ?? (isEnd ? graph.nodeCount++ : null);
        shape.push(vertex.position);
        if (to === null) continue;
        const record =
          startHazards.length + endHazards.length > 0
            ? { ...wayRecord, hazards: [...wayRecord.hazards, ...startHazards, ...endHazards] }
            : wayRecord;
        const lengthM = Math.max(1, Math.round(measureLengthM(shape)));
        const { shapeStart, shapeEnd } = graph.addShape(
          shape.length > 2 ? simplifyLine(shape, SHAPE_TOLERANCE_M) : shape,
        );
        graph.edges.push({ from, to, way, record, lengthM, shapeStart, shapeEnd, level, flags });
        [from, shape, startHazards] = [to, [vertex.position], endHazards];
      }
    }
  }

  private listHazards({ osmNodeId, position }: Vertex): Hazard[] {
    const node = this.roadNodes.get(osmNodeId);
    const hazard = node && parseHazard(node.tags, position);
    return hazard ? [hazard] : [];
  }

  private createRecord(road: Road): RoadRecord {
    const { surface, isSurfaceInferred, difficulty, access } = road;
    const speedKmh = Math.round(estimateSpeedKmh(road) * 100) / 100 || 0.01;
    const hazard = parseHazard(road.tags, null);
    const record = {
      surface,
      isSurfaceInferred,
      difficulty,
      access,
      isFerry: road.highway === 'ferry',
      speedKmh,
      offroadWeightKmh: getOffroadWeightKmh(road, speedKmh),
      hazards: hazard ? [hazard] : [],
      density: 0,
      componentRank: 0,
    };
    const key = JSON.stringify(record);
    if (!this.records.has(key)) this.records.set(key, record);
    return this.records.get(key)!;
  }
}

/** The public roads of `map`, cut at shared nodes, barriers and hazards. Streets are local and the rest backbone. */
export async function readRoadGraph(database: Database, map: MapStorage): Promise<RoadGraph> {
  const [sharedNodeIds, roadNodes] = await Promise.all([
    listSharedNodeIds(database, map),
    listRoadNodes(database, map),
  ]);
  const builder = new GraphBuilder(
    new RoadGraph(new SortedIds(sharedNodeIds)),
    new Map(roadNodes.map((node) => [node.nodeId, node])),
  );
  for await (const roads of streamPublicRoads(database, map)) for (const road of roads) builder.addRoad(road);
  return builder.graph;
}
