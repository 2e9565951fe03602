import Flatbush from 'flatbush';
import type { LatLon } from '../api/common';
import { toLatLon } from '../geo/distance';
import { getMetresPerPixel, projectToWorld, WORLD_SIZE_PX, type WorldPoint } from '../geo/mercator';
import type { Course, CourseMarker } from './course';

/** Each index entry is the box around this many consecutive edges. */
const BLOCK_EDGE_COUNT = 16;
const FUEL_REACH_M = 3_000;

/** The point of one edge that is closest to a position. */
export interface Projection {
  edgeIndex: number;
  /** From 0 at the edge's start to 1 at its end. */
  fraction: number;
  alongM: number;
  offsetM: number;
  /** The edge as a vector. */
  direction: WorldPoint;
}

export interface CourseIndex {
  listWithin: (point: LatLon, radiusM: number) => Projection[];
  /** The edges at most `toleranceM` farther from `point` than the nearest one. */
  listNearest: (point: LatLon, toleranceM: number) => Projection[];
}

/** The value of `totals` at a projection. */
export function interpolateTotal(
  totals: readonly number[],
  { edgeIndex, fraction }: Pick<Projection, 'edgeIndex' | 'fraction'>,
): number {
  const [start = 0, end = start] = [totals[edgeIndex], totals[edgeIndex + 1]];
  return start + (end - start) * fraction;
}

function getMinOffsetM(projections: readonly Projection[]): number {
  return projections.reduce((minimumM, { offsetM }) => Math.min(minimumM, offsetM), Infinity);
}

/** Look-ups cost time in proportion to the edges near the position, whatever the length of `course`. */
export function indexCourse({ positions, distancesM }: Course): CourseIndex {
  const vertices = positions.map((position) => projectToWorld(toLatLon(position)));
  const getBlock = (blockIndex: number): WorldPoint[] =>
    vertices.slice(blockIndex * BLOCK_EDGE_COUNT, (blockIndex + 1) * BLOCK_EDGE_COUNT + 1);
  const blocks = new Flatbush(Math.ceil((vertices.length - 1) / BLOCK_EDGE_COUNT));
  for (let blockIndex = 0; blockIndex < blocks.numItems; blockIndex++) {
    const block = getBlock(blockIndex);
    const [xs, ys] = [block.map(({ x }) => x), block.map(({ y }) => y)];
    blocks.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  blocks.finish();

  function projectOntoBlocks(point: LatLon, maxBlockCount: number, radiusM: number): Projection[] {
    const { x, y } = projectToWorld(point);
    const metresPerUnit = getMetresPerPixel(point.lat, 0) * WORLD_SIZE_PX;
    return blocks.neighbors(x, y, maxBlockCount, radiusM / metresPerUnit).flatMap((blockIndex) => {
      const block = getBlock(blockIndex);
      return block.slice(1).map((end, offset) => {
        const start = block[offset] ?? end;
        const direction = { x: end.x - start.x, y: end.y - start.y };
        const ratio =
          ((x - start.x) * direction.x + (y - start.y) * direction.y) /
          (direction.x ** 2 + direction.y ** 2 || 1);
        const fraction = Math.max(0, Math.min(1, ratio));
        const edgeIndex = blockIndex * BLOCK_EDGE_COUNT + offset;
        const offsetM =
          Math.hypot(start.x + direction.x * fraction - x, start.y + direction.y * fraction - y) *
          metresPerUnit;
        return {
          edgeIndex,
          fraction,
          direction,
          offsetM,
          alongM: interpolateTotal(distancesM, { edgeIndex, fraction }),
        };
      });
    });
  }

  return {
    listWithin: (point, radiusM) =>
      projectOntoBlocks(point, Infinity, radiusM).filter(({ offsetM }) => offsetM <= radiusM),
    listNearest(point, toleranceM) {
      // The nearest box need not hold the nearest edge, but it bounds that edge's distance.
      const projections = projectOntoBlocks(
        point,
        Infinity,
        getMinOffsetM(projectOntoBlocks(point, 1, Infinity)) + toleranceM,
      );
      const maxOffsetM = getMinOffsetM(projections) + toleranceM;
      return projections.filter(({ offsetM }) => offsetM <= maxOffsetM);
    },
  };
}

/** Places each of `stations` on the course, once for each time that the course passes it. */
export function locateFuelStops(
  course: Course,
  stations: readonly (LatLon & { name: string })[],
): CourseMarker[] {
  const index = indexCourse(course);
  const markers = stations.flatMap(({ lat, lon, name }) => {
    const passes: Projection[] = [];
    for (const projection of index
      .listWithin({ lat, lon }, FUEL_REACH_M)
      .sort((first, second) => first.offsetM - second.offsetM)) {
      if (passes.every(({ alongM }) => Math.abs(alongM - projection.alongM) > 3 * FUEL_REACH_M))
        passes.push(projection);
    }
    return passes.map(({ alongM }) => ({ lat, lon, name, alongM }));
  });
  return markers.sort((first, second) => first.alongM - second.alongM);
}
