import Flatbush from 'flatbush';
import type { Bbox, LatLon } from '../api/common';
import { computeBbox } from '../geo/bbox';
import { projectOntoStep } from '../geo/line-steps';
import { getMetresPerPixel, projectToWorld, WORLD_SIZE_PX } from '../geo/mercator';
import {
  type Course,
  type CourseService,
  type CourseSpan,
  type EdgePosition,
  EPSILON_M,
  findEdgePosition,
  interpolateTotal,
} from './course';

/** Each index entry is the box around this many consecutive edges. */
const BLOCK_EDGE_COUNT = 16;

/** The point of one edge that is closest to a position. */
export interface Projection extends EdgePosition {
  alongM: number;
  offsetM: number;
}

interface CourseIndex {
  listWithin: (point: LatLon, radiusM: number) => Projection[];
  /** The edges of `span` that are at most `toleranceM` farther from `point` than its nearest one. Never empty. */
  listNearest: (point: LatLon, toleranceM: number, span: CourseSpan) => Projection[];
}

function getMinOffsetM(projections: readonly Projection[]): number {
  return projections.reduce((minimumM, { offsetM }) => Math.min(minimumM, offsetM), Infinity);
}

function createCourseIndex(course: Course): CourseIndex {
  const { positions, distancesM } = course;
  // The boxes are in Web Mercator, where a radius is the same in every direction.
  const blocks = new Flatbush(Math.ceil((positions.length - 1) / BLOCK_EDGE_COUNT));
  for (let start = 0; start < positions.length - 1; start += BLOCK_EDGE_COUNT) {
    const [west, south, east, north] = computeBbox(
      positions.slice(start, start + BLOCK_EDGE_COUNT + 1),
    ) as Bbox;
    const [min, max] = [projectToWorld({ lat: north, lon: west }), projectToWorld({ lat: south, lon: east })];
    blocks.add(min.x, min.y, max.x, max.y);
  }
  blocks.finish();

  function projectOntoBlocks(
    point: LatLon,
    span: CourseSpan,
    maxBlockCount: number,
    radiusM: number,
  ): Projection[] {
    const firstEdge = findEdgePosition(course, span.startM + EPSILON_M).edgeIndex;
    const lastEdge = Math.max(firstEdge, findEdgePosition(course, span.endM - EPSILON_M).edgeIndex);
    const overlapsSpan = (block: number): boolean =>
      block * BLOCK_EDGE_COUNT <= lastEdge && (block + 1) * BLOCK_EDGE_COUNT > firstEdge;
    const { x, y } = projectToWorld(point);
    const metresPerUnit = getMetresPerPixel(point.lat, 0) * WORLD_SIZE_PX;
    const projections: Projection[] = [];
    for (const block of blocks.neighbors(x, y, maxBlockCount, radiusM / metresPerUnit, overlapsSpan)) {
      const endEdge = Math.min(lastEdge + 1, (block + 1) * BLOCK_EDGE_COUNT);
      for (let edgeIndex = Math.max(firstEdge, block * BLOCK_EDGE_COUNT); edgeIndex < endEdge; edgeIndex++) {
        const { fraction, offsetM } = projectOntoStep(
          point,
          positions[edgeIndex]!,
          positions[edgeIndex + 1]!,
        );
        const alongM = interpolateTotal(distancesM, { edgeIndex, fraction });
        projections.push({ edgeIndex, fraction, offsetM, alongM });
      }
    }
    return projections;
  }

  return {
    listWithin: (point, radiusM) =>
      projectOntoBlocks(point, { startM: 0, endM: Infinity }, Infinity, radiusM).filter(
        ({ offsetM }) => offsetM <= radiusM,
      ),
    listNearest(point, toleranceM, span) {
      // The nearest box need not hold the nearest edge, but it bounds that edge's distance.
      const nearestBlock = projectOntoBlocks(point, span, 1, Infinity);
      const projections = nearestBlock.concat(
        projectOntoBlocks(point, span, Infinity, getMinOffsetM(nearestBlock) + toleranceM),
      );
      const maxOffsetM = getMinOffsetM(projections) + toleranceM;
      return projections.filter(({ offsetM }) => offsetM <= maxOffsetM);
    },
  };
}

const indexesByLine = new WeakMap<Course['positions'], CourseIndex>();

/** Look-ups cost time in proportion to the edges near the position, whatever the length of `course`. */
export function getCourseIndex(course: Course): CourseIndex {
  const index = indexesByLine.get(course.positions) ?? createCourseIndex(course);
  indexesByLine.set(course.positions, index);
  return index;
}

export type ServiceLocation = Omit<CourseService, keyof CourseSpan | 'offsetM'>;

/** Lists each of `services` once for each time that the course passes within `radiusM` of it. */
export function locateServices(
  course: Course,
  services: readonly ServiceLocation[],
  radiusM: number,
): CourseService[] {
  const index = getCourseIndex(course);
  return services.flatMap((service) => {
    const passes: Projection[] = [];
    for (const projection of index
      .listWithin(service, radiusM)
      .sort((first, second) => first.offsetM - second.offsetM)) {
      if (passes.every(({ alongM }) => Math.abs(alongM - projection.alongM) > 3 * radiusM))
        passes.push(projection);
    }
    return passes.map(({ alongM, offsetM }) => ({ ...service, offsetM, startM: alongM, endM: alongM }));
  });
}
