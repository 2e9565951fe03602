import type { Position } from '../api/common';
import { toLatLon } from '../geo/distance';
import { interpolatePosition, measureAlignment } from '../geo/line-steps';
import { getPointCell } from '../offline/cells';
import type { GraphCell } from '../routing/engine/graph-cell';
import { EDGE_FLAGS } from '../routing/engine/graph-format';
import type { GraphStore } from '../routing/engine/graph-store';
import { startTimeSlice } from '../scheduling/time-slice';
import { type Course, type CourseSpan, findEdgePosition, isUnroutedEdge } from './course';
import type { CourseHazard } from './hazards';

const ROAD_RADIUS_M = 20;
/** A road's direction is measured this far either side of a point. */
const TANGENT_M = 5;
/** The cosine of the largest angle between a course and a road that it follows. */
const MIN_ALIGNMENT = 0.8;
/** A roundabout or a traffic island needs no new route. */
const MIN_LENGTH_M = 120;
/** One-way roads this close together are rerouted as one. */
const MAX_GAP_M = 500;

/** The edge of `cell` that the step from `from` to `to` drives against its one-way rule. */
function findOpposedEdge(cell: GraphCell, from: Position, to: Position): number | null {
  const point = toLatLon(interpolatePosition(from, to, 0.5));
  const road = cell.findNearestRoad({ point, maxScoreM: ROAD_RADIUS_M, isEligible: () => true });
  if (!road) return null;
  const { edge, alongM } = road.points[0];
  const { edgeFlags, edgeLengthsM } = cell.columns;
  const shape = cell.sliceShape(
    edge,
    Math.max(0, alongM - TANGENT_M),
    Math.min(edgeLengthsM[edge]!, alongM + TANGENT_M),
  );
  const alignment = measureAlignment({ from, to }, { from: shape[0]!, to: shape.at(-1)! });
  const isBanned = edgeFlags[edge]! & (alignment > 0 ? EDGE_FLAGS.noForward : EDGE_FLAGS.noBackward);
  return isBanned && Math.abs(alignment) >= MIN_ALIGNMENT ? edge : null;
}

/** The parts of `span` that run against a one-way road. Roads that `store` lacks are not checked. */
export async function listOneWayHazards(
  course: Course,
  span: CourseSpan,
  store: GraphStore,
): Promise<CourseHazard[]> {
  const { positions, distancesM } = course;
  const slice = startTimeSlice();
  const runs: (CourseSpan & { name: string | null; opposedM: number })[] = [];
  const lastIndex = findEdgePosition(course, span.endM).edgeIndex;
  for (let index = findEdgePosition(course, span.startM).edgeIndex; index <= lastIndex; index++) {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const cellId = getPointCell(toLatLon(positions[index]!));
    const cell = (await store.readDetailedCell(cellId)) ?? (await store.readBackboneCell(cellId));
    if (!cell || isUnroutedEdge(course, index)) continue;
    const edge = findOpposedEdge(cell, positions[index]!, positions[index + 1]!);
    if (edge === null) continue;
    const [startM, endM] = [distancesM[index]!, distancesM[index + 1]!];
    let run = runs.at(-1);
    if (!run || startM - run.endM > MAX_GAP_M) runs.push((run = { startM, endM, name: null, opposedM: 0 }));
    run.endM = endM;
    run.name ??= cell.getName(edge);
    run.opposedM += endM - startM;
  }
  return runs
    .filter(({ opposedM }) => opposedM >= MIN_LENGTH_M)
    .map(({ startM, endM, name }) => ({
      startM,
      endM,
      kind: 'one_way',
      title: 'One-way road',
      description: `${name ?? 'This road'} is one-way against you.`,
      isObstacle: true,
    }));
}
