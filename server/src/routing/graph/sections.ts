import type { Position } from '@saltbush/core/api/common';
import { toLatLon } from '@saltbush/core/geo/distance';
import type { Database } from '../../database/connection';
import type { MapStorage } from '../../map-data/versions';
import type { OsmNode } from '../../osm/types';
import type { Hazard } from '@saltbush/core/roads/hazards';
import { parseHazard } from '../hazards';
import { interpolatePosition } from '@saltbush/core/geo/line-steps';
import {
  completeSectionTable,
  createSectionTable,
  insertSections,
  listRoadNodes,
  type RoadNode,
  ROW_BATCH_SIZE,
  type SectionRow,
  type SourceRoad,
  streamPublicRoads,
} from './section-table';
import { estimateSpeedKmh } from './speeds';
import { isolateGates, splitAtBarriers, type Vertex } from './split-way';
import type { Topology } from './topology';

/** Valhalla ends an edge at a gate, even an open one. */
const EDGE_END_TAGS = { barrier: 'gate', access: 'yes' };

type RoadNodes = ReadonlyMap<number | null, RoadNode>;

/** The midpoint of the first straight of each junction-to-junction edge. */
function listEdgePositions(vertices: readonly Vertex[], topology: Topology): Position[] {
  return vertices.flatMap(({ osmNodeId, position }, index) => {
    const next = vertices[index + 1];
    const startsEdge = index === 0 || (osmNodeId !== null && topology.findGraphNodeId(osmNodeId) !== null);
    return next && startsEdge ? [interpolatePosition(position, next.position, 0.5)] : [];
  });
}

function createSectionRows(road: SourceRoad, roadNodes: RoadNodes, topology: Topology): SectionRow[] {
  const findNodeHazard = ({ osmNodeId, position }: Vertex): Hazard | null => {
    const node = roadNodes.get(osmNodeId);
    return node ? parseHazard(node.tags, position) : null;
  };
  const wayVertices = road.positions.map((position, index) => ({
    position,
    osmNodeId: road.nodeIds[index] ?? null,
  }));
  const parts = splitAtBarriers(
    wayVertices,
    ({ osmNodeId }) => roadNodes.get(osmNodeId)?.isBlocking === true,
  );
  return parts.map((part) => {
    const vertices = isolateGates(part, (vertex) => Boolean(findNodeHazard(vertex)?.closures.length));
    const { sectionId, nodeIds } = topology.addSection(vertices.map((vertex) => vertex.osmNodeId));
    const hazards = [parseHazard(road.tags, null), ...vertices.map(findNodeHazard)].filter(
      (hazard) => hazard !== null,
    );
    return {
      id: sectionId,
      wayId: road.wayId,
      speedKmh: estimateSpeedKmh(road),
      hazards: hazards.length > 0 ? hazards : null,
      nodeIds,
      edgePositions: listEdgePositions(vertices, topology),
      vertices,
    };
  });
}

/** Fills `routing_sections` and `topology` in one pass over the public roads, yielding the graphs' nodes by ascending id. */
export async function* buildSections(
  database: Database,
  map: MapStorage,
  topology: Topology,
): AsyncGenerator<OsmNode> {
  await createSectionTable(database, map);
  const roadNodes: RoadNodes = new Map(
    (await listRoadNodes(database, map)).map((node) => [node.nodeId, node]),
  );
  const pendingRows: SectionRow[] = [];
  let lastNodeId = 0;
  for await (const road of streamPublicRoads(database, map)) {
    for (const row of createSectionRows(road, roadNodes, topology)) {
      pendingRows.push(row);
      for (const [index, { osmNodeId, position }] of row.vertices.entries()) {
        if (row.nodeIds[index] !== lastNodeId + 1) continue;
        yield {
          type: 'node',
          id: ++lastNodeId,
          tags: osmNodeId === null ? EDGE_END_TAGS : {},
          ...toLatLon(position),
        };
      }
    }
    if (pendingRows.length >= ROW_BATCH_SIZE) await insertSections(database, map, pendingRows.splice(0));
  }
  await insertSections(database, map, pendingRows);
  await completeSectionTable(database, map, topology.listMinorSections());
}
