import type { Position } from '@saltbush/core/api/common';
import type { RoadCondition } from '@saltbush/core/api/conditions';
import { getConditionTitle } from '@saltbush/core/conditions/condition-text';
import { measureBearingDeg, RADIANS_PER_DEGREE, toLatLon } from '@saltbush/core/geo/distance';
import { measureLengthM, projectOntoStep } from '@saltbush/core/geo/line-steps';
import type { Database } from '../../database/connection';
import type { MapStorage } from '../../map-data/versions';
import { type ConditionGeometry, encodeGeometry, encodeLines } from '../geometry';
import { matchLine, type RoadInterval } from '../matching/match-line';
import { matchPoint, type PointMatch } from '../matching/match-point';
import { findAreaRoads, listRoadsNear } from '../matching/repository';
import { RoadIndex, sliceRoad } from '../matching/road-index';
import { createNameComparer, type NameComparer } from '../matching/road-names';
import { composeNote, type OfficialEvent } from './event';

const OUTLINE_TOLERANCE_M = 100;
/** A shorter gap in a matched line gets no marker of its own. */
const MIN_UNMATCHED_LENGTH_M = 1000;
/** A point this near one of its event's lines marks that line, often at a junction with an open road. */
const LINE_MARKER_RADIUS_M = 500;
/** A compass direction is ignored when the cosine of its angle to the road is below this. */
const MIN_HEADING_ALIGNMENT = 0.35;
/** A shorter line has no reliable direction, so it is matched as a point. */
const MIN_LINE_LENGTH_M = 8;
const DIRECTED_POINT_HALF_LENGTH_M = 10;
/** These stay open through a closed park. */
const THROUGH_HIGHWAY = /^(motorway|trunk|primary)/;

/** One place where an event applies, with any fields that differ there. */
export type EventPart = ConditionGeometry &
  Pick<RoadCondition, 'extent' | 'trackIds'> &
  Partial<RoadCondition>;

/** 1 when travel from `from` to `to` follows `headingDeg`, -1 when it opposes it, and 0 for both directions. */
function getHeadingSign(from: Position, to: Position, headingDeg: number | undefined): number {
  if (headingDeg === undefined) return 0;
  const bearingDeg = measureBearingDeg(toLatLon(from), toLatLon(to));
  const alignment = Math.cos((bearingDeg - headingDeg) * RADIANS_PER_DEGREE);
  return Math.abs(alignment) < MIN_HEADING_ALIGNMENT ? 0 : Math.sign(alignment);
}

function createUnmatchedPart(lines: Position[][], position?: Position): EventPart {
  const geometry = encodeGeometry(lines, { position, toleranceM: OUTLINE_TOLERANCE_M });
  return { extent: 'unmatched', trackIds: [], ...geometry };
}

function createSectionPart(intervals: readonly RoadInterval[], isDirected: boolean): EventPart {
  const lines: Position[][] = [];
  const lengthsByName = new Map<string | null, number>();
  for (const { road, fromM, toM } of intervals) {
    const [start, ...rest] = sliceRoad(road, fromM, toM) as [Position, ...Position[]];
    const previous = lines.at(-1);
    if (previous && measureLengthM([previous.at(-1)!, start]) < 1) previous.push(...rest);
    else lines.push([start, ...rest]);
    lengthsByName.set(road.name, (lengthsByName.get(road.name) ?? 0) + Math.abs(toM - fromM));
  }
  const [roadName] = [...lengthsByName].sort((first, second) => second[1] - first[1])[0]!;
  return {
    extent: 'section',
    trackIds: [...new Set(intervals.map(({ road }) => road.trackId))],
    ...encodeGeometry(lines),
    ...(roadName && { roadName }),
    ...(isDirected && { isDirected }),
  };
}

function locateLines(index: RoadIndex, event: OfficialEvent, compareName: NameComparer): EventPart[] {
  if (event.lines.length === 0) return [];
  const signs = event.lines.map((line) => getHeadingSign(line[0]!, line.at(-1)!, event.headingDeg));
  const isDirected = !signs.includes(0);
  const matches = event.lines.map((line, lineIndex) =>
    matchLine(index, signs[lineIndex] === -1 ? line.toReversed() : line, compareName, isDirected),
  );
  const intervals = matches.flatMap((match) => match.intervals);
  if (intervals.length === 0) return [createUnmatchedPart(event.lines)];
  const gaps = matches
    .flatMap((match) => match.unmatchedLines)
    .filter((line) => measureLengthM(line) >= MIN_UNMATCHED_LENGTH_M);
  return [createSectionPart(intervals, isDirected), ...(gaps.length > 0 ? [createUnmatchedPart(gaps)] : [])];
}

/** `matches` are the carriageways of one road. A point that affects one direction becomes a short section. */
function createPointPart(matches: readonly PointMatch[], headingDeg: number | undefined): EventPart {
  const intervals = matches.flatMap(({ road, step, alongM }) => {
    const sign = getHeadingSign(step.from, step.to, headingDeg);
    const clampToRoad = (distanceM: number): number =>
      Math.max(0, Math.min(road.junctionsM.at(-1)!, distanceM));
    const halfM = sign * DIRECTED_POINT_HALF_LENGTH_M;
    if (sign === 0 || sign * road.onewaySign < 0) return [];
    return { road, fromM: clampToRoad(alongM - halfM), toM: clampToRoad(alongM + halfM) };
  });
  if (intervals.length > 0) return createSectionPart(intervals, true);
  const { road, position } = matches[0]!;
  return {
    extent: 'point',
    trackIds: [...new Set(matches.map((match) => match.road.trackId))],
    ...encodeGeometry([], { position }),
    ...(road.name && { roadName: road.name }),
  };
}

function locatePoints(index: RoadIndex, event: OfficialEvent, compareName: NameComparer): EventPart[] {
  const marksLine = (position: Position): boolean =>
    event.lines.some((line) =>
      line.some(
        (to, vertex) =>
          projectOntoStep(toLatLon(position), line[vertex - 1] ?? to, to).offsetM < LINE_MARKER_RADIUS_M,
      ),
    );
  return event.points
    .filter((position) => !marksLine(position))
    .flatMap((position) => {
      const matches = matchPoint(index, position, compareName);
      return matches.length > 0
        ? createPointPart(matches, event.headingDeg)
        : createUnmatchedPart([], position);
    });
}

async function locateArea(database: Database, map: MapStorage, event: OfficialEvent): Promise<EventPart[]> {
  if (event.polygons.length === 0) return [];
  const { position, roads } = await findAreaRoads(database, map, event.polygons);
  const rings = event.polygons.map((polygon) => polygon[0]!);
  const createAreaPart = (partRoads: typeof roads): EventPart => ({
    extent: 'area',
    trackIds: [...new Set(partRoads.map((road) => road.trackId))],
    ...encodeGeometry(partRoads.map((road) => road.line)),
  });
  const minorRoads = roads.filter(({ highway }) => !THROUGH_HIGHWAY.test(highway));
  const highways = roads.filter(({ highway }) => THROUGH_HIGHWAY.test(highway));
  const { lat, lon, bbox } = encodeGeometry(rings, { position: position?.length ? position : undefined });
  const area: EventPart = {
    ...(minorRoads.length > 0 ? createAreaPart(minorRoads) : createUnmatchedPart(rings)),
    ...{ lat, lon, bbox, outlines: encodeLines(rings, OUTLINE_TOLERANCE_M) },
  };
  if (highways.length === 0 || event.effect === 'open') return [area];
  const note = composeNote(`${getConditionTitle(event)} off the main road`, event.note);
  return [area, { ...createAreaPart(highways), effect: 'caution', note }];
}

/** Where `event` applies on `map`. Empty for a lane closure among town streets. */
export async function locateEvent(
  database: Database,
  map: MapStorage,
  event: OfficialEvent,
): Promise<EventPart[]> {
  const roads = await listRoadsNear(database, map, event);
  if (event.isLaneClosure && roads.length > 0 && roads.every(({ isUrban }) => isUrban)) return [];
  const index = new RoadIndex(roads);
  const compareName = createNameComparer(event.roadName);
  const shortLines = event.lines.filter((line) => measureLengthM(line) < MIN_LINE_LENGTH_M);
  const cleaned = {
    ...event,
    lines: event.lines.filter((line) => !shortLines.includes(line)),
    points: [...event.points, ...shortLines.map((line) => line[0]!)],
  };
  return [
    ...locateLines(index, cleaned, compareName),
    ...locatePoints(index, cleaned, compareName),
    ...(await locateArea(database, map, event)),
  ];
}
