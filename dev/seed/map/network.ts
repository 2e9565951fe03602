import type { Position } from '@saltbush/core/api/common';
import { toLatLon } from '@saltbush/core/geo/distance';
import { interpolatePosition, projectOntoStep } from '@saltbush/core/geo/line-steps';
import { classifyRoad } from '@saltbush/core/roads/classify';
import type { OsmTags } from '@saltbush/core/roads/tags';
import Flatbush from 'flatbush';
import { findMinimum, listPairs, measureKm } from './plane';

/** Lines that hold an equal position share an OSM node there. */
export interface SeedLine {
  tags: OsmTags;
  positions: Position[];
}

export interface TaggedPosition {
  position: Position;
  tags: OsmTags;
}

interface Segment {
  line: SeedLine;
  start: Position;
  end: Position;
}

interface Crossing {
  position: Position;
  segments: Segment[];
}

const MAX_WAY_SEGMENTS = 80;
const NEAREST_CANDIDATE_COUNT = 12;

export function isLandRoad({ tags }: SeedLine): boolean {
  return Boolean(tags.highway && classifyRoad(tags, false));
}

function getEnvelope({ start, end }: Segment): [number, number, number, number] {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

function indexSegments(lines: SeedLine[]): { segments: Segment[]; index: Flatbush } {
  const segments = lines.flatMap((line) =>
    listPairs(line.positions).map(([start, end]) => ({ line, start, end })),
  );
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...getEnvelope(segment));
  index.finish();
  return { segments, index };
}

function projectOntoSegment({ start, end }: Segment, position: Position): Position {
  const { fraction } = projectOntoStep(toLatLon(position), start, end);
  return fraction === 1 ? end : interpolatePosition(start, end, fraction);
}

/** Returns a function that finds the point of `lines` nearest to a position. */
export function createNearestFinder(lines: SeedLine[]): (position: Position) => Crossing {
  const { segments, index } = indexSegments(lines);
  return (target) => {
    const candidates = index.neighbors(...target, NEAREST_CANDIDATE_COUNT).map((segmentIndex) => {
      const segment = segments[segmentIndex] as Segment;
      return { position: projectOntoSegment(segment, target), segments: [segment] };
    });
    return findMinimum(candidates, ({ position }) => measureKm(target, position));
  };
}

/** Returns a predicate for whether a position is inside an odd number of `rings`. */
export function createInsideTest(rings: SeedLine[]): (position: Position) => boolean {
  const { segments, index } = indexSegments(rings);
  return ([lon, lat]) => {
    const crossedSegments = index.search(lon, lat, Infinity, lat, (segmentIndex) => {
      const { start, end } = segments[segmentIndex] as Segment;
      return (
        start[1] > lat !== end[1] > lat &&
        lon < start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0])
      );
    });
    return crossedSegments.length % 2 === 1;
  };
}

const subtractVectors = (to: Position, from: Position): Position => [to[0] - from[0], to[1] - from[1]];
const getCrossProduct = (left: Position, right: Position): number => left[0] * right[1] - left[1] * right[0];
const isInterior = (fraction: number): boolean => fraction > 1e-6 && fraction < 1 - 1e-6;

function intersectSegments(first: Segment, second: Segment): Position | null {
  const firstVector = subtractVectors(first.end, first.start);
  const secondVector = subtractVectors(second.end, second.start);
  const gap = subtractVectors(second.start, first.start);
  const firstFraction = getCrossProduct(gap, secondVector) / getCrossProduct(firstVector, secondVector);
  const secondFraction = getCrossProduct(gap, firstVector) / getCrossProduct(firstVector, secondVector);
  return isInterior(firstFraction) && isInterior(secondFraction)
    ? interpolatePosition(first.start, first.end, firstFraction)
    : null;
}

/** Finds where two of `lines` cross between their vertices. */
export function findCrossings(lines: SeedLine[]): Crossing[] {
  const { segments, index } = indexSegments(lines);
  return segments.flatMap((first, firstIndex) =>
    index.search(...getEnvelope(first)).flatMap((secondIndex) => {
      const second = segments[secondIndex] as Segment;
      const position =
        secondIndex > firstIndex && first.line !== second.line && intersectSegments(first, second);
      return position ? [{ position, segments: [first, second] }] : [];
    }),
  );
}

/** Makes each crossing a vertex of the lines that it lies on. */
export function insertVertices(crossings: Crossing[]): void {
  for (const { position, segments } of crossings) {
    for (const { line, start, end } of segments) {
      const startIndex = line.positions.indexOf(start);
      const span = line.positions.slice(startIndex, line.positions.indexOf(end, startIndex) + 1);
      if (span.some((vertex) => String(vertex) === String(position))) continue;
      const precedingCount = span.filter(
        (vertex) => measureKm(start, vertex) < measureKm(start, position),
      ).length;
      line.positions.splice(startIndex + precedingCount, 0, position);
    }
  }
}

/** Cuts a road into ways of a size usual in OpenStreetMap. Consecutive ways share an end vertex. */
export function splitIntoWays({ tags, positions }: SeedLine): SeedLine[] {
  return Array.from({ length: Math.ceil((positions.length - 1) / MAX_WAY_SEGMENTS) }, (_value, index) => ({
    tags,
    positions: positions.slice(index * MAX_WAY_SEGMENTS, (index + 1) * MAX_WAY_SEGMENTS + 1),
  }));
}
