import type { Position } from '@saltbush/core/api/common';
import { computeBbox, containsPoint, padBbox } from '@saltbush/core/geo/bbox';
import { projectOntoStep } from '@saltbush/core/geo/line-steps';
import type { RoadRecord } from '@saltbush/core/routing/engine/graph-format';
import type { ParkRoad } from './repository';
import type { RoadGraph } from './road-graph';

/** More than an edge's shape is simplified by. */
const TOLERANCE_M = 4;

function findParkName(shape: Position[], parkRoads: readonly ParkRoad[]): string | undefined {
  const bbox = padBbox(computeBbox(shape)!, TOLERANCE_M);
  return parkRoads.find(({ points }) =>
    points.some(
      (point) =>
        containsPoint(bbox, point) &&
        shape.some((to, index) => projectOntoStep(point, shape[index - 1] ?? to, to).offsetM < TOLERANCE_M),
    ),
  )?.parkName;
}

/** Sets `parkName` on the record of each edge that enters a national park. */
export function markParks(graph: RoadGraph, parkRoads: readonly ParkRoad[]): void {
  const roadsByWay = new Map<number, ParkRoad[]>();
  for (const road of parkRoads) roadsByWay.set(road.wayId, [...(roadsByWay.get(road.wayId) ?? []), road]);
  const variantsByRecord = new Map<RoadRecord, Map<string, RoadRecord>>();
  for (const edge of graph.edges) {
    const roads = roadsByWay.get(edge.way.wayId);
    const parkName = roads && findParkName(graph.readShape(edge), roads);
    if (!parkName) continue;
    const variants = variantsByRecord.get(edge.record) ?? new Map<string, RoadRecord>();
    variantsByRecord.set(edge.record, variants);
    edge.record = variants.get(parkName) ?? { ...edge.record, parkName };
    variants.set(parkName, edge.record);
  }
}
