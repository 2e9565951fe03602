import Flatbush from 'flatbush';
import type { Bbox, LatLon, Position } from '../api/common';
import { computeBbox } from '../geo/bbox';
import { projectOntoStep } from '../geo/line-steps';
import { getMetresPerPixel, projectToWorld, WORLD_SIZE_PX } from '../geo/mercator';
import type { Course, CourseMarker } from './course';

/** Each index entry is the box around this many consecutive edges. */
const BLOCK_EDGE_COUNT = 16;
const FUEL_RADIUS_M = 3_000;

/** The point of one edge that is closest to a position. */
export interface Projection {
  edgeIndex: number;
  from: Position;
  to: Position;
  /** From 0 at the edge's start to 1 at its end. */
  fraction: number;
  alongM: number;
  offsetM: number;
}

interface CourseIndex {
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
  const getBlock = (blockIndex: number): Position[] =>
    positions.slice(blockIndex * BLOCK_EDGE_COUNT, (blockIndex + 1) * BLOCK_EDGE_COUNT + 1);
  // The boxes are in Web Mercator, where a radius is the same in every direction.
  const blocks = new Flatbush(Math.ceil((positions.length - 1) / BLOCK_EDGE_COUNT));
  for (let blockIndex = 0; blockIndex < blocks.numItems; blockIndex++) {
    const [west, south, east, north] = computeBbox(getBlock(blockIndex)) as Bbox;
    const [min, max] = [projectToWorld({ lat: north, lon: west }), projectToWorld({ lat: south, lon: east })];
    blocks.add(min.x, min.y, max.x, max.y);
  }
  blocks.finish();

  function projectOntoBlocks(point: LatLon, maxBlockCount: number, radiusM: number): Projection[] {
    const { x, y } = projectToWorld(point);
    const metresPerUnit = getMetresPerPixel(point.lat, 0) * WORLD_SIZE_PX;
    return blocks.neighbors(x, y, maxBlockCount, radiusM / metresPerUnit).flatMap((blockIndex) => {
      const block = getBlock(blockIndex);
      return block.slice(1).map((to, offset) => {
        const from = block[offset] ?? to;
        const edgeIndex = blockIndex * BLOCK_EDGE_COUNT + offset;
        const { fraction, offsetM } = projectOntoStep(point, from, to);
        return {
          edgeIndex,
          from,
          to,
          fraction,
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
      const nearestBlock = projectOntoBlocks(point, 1, Infinity);
      const projections = [
        ...nearestBlock,
        ...projectOntoBlocks(point, Infinity, getMinOffsetM(nearestBlock) + toleranceM),
      ];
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
      .listWithin({ lat, lon }, FUEL_RADIUS_M)
      .sort((first, second) => first.offsetM - second.offsetM)) {
      if (passes.every(({ alongM }) => Math.abs(alongM - projection.alongM) > 3 * FUEL_RADIUS_M))
        passes.push(projection);
    }
    return passes.map(({ alongM }) => ({ lat, lon, name, alongM }));
  });
  return markers.sort((first, second) => first.alongM - second.alongM);
}
