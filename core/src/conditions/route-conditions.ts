import Flatbush from 'flatbush';
import type { Bbox, Position } from '../api/common';
import type { RoadCondition } from '../api/conditions';
import type { Route, RouteSegment } from '../api/routing';
import type { Vehicle } from '../api/vehicle';
import { computeBbox, padBbox } from '../geo/bbox';
import { toLatLon, toPosition } from '../geo/distance';
import {
  indexLineSteps,
  interpolatePosition,
  type LineStep,
  listLineSteps,
  measureAlignment,
  measureLengthM,
  projectOntoStep,
} from '../geo/line-steps';
import { MATCH_TOLERANCES } from '../routing/engine/restriction-index';
import type { RestrictionExtent } from '../routing/engine/routing-data';
import { getDrivingPeriod, listLegDates } from '../routing/leg-dates';
import type { Plan } from '../routing/plan';
import { sliceGeometry } from '../routing/segments';
import { decodeTrackLines } from '../tracks/track-geometry';
import { blocksVehicle, overlapsPeriod } from './condition-rules';
import { toRoadRestrictions } from './restrictions';

/** More than any matching tolerance or warning radius. */
const SEARCH_PADDING_M = 500;
/** Overlaps with one condition that are nearer than this along the route are one pass. */
const MAX_PASS_GAP_M = 1000;
/** A road of another track must follow a section this far, or for most of its length, to be the same road. */
const MIN_FOREIGN_OVERLAP_M = 300;
/** How far a recorded track lies from the mapped road, through GPS error and simplification. */
const RECORDED_TOLERANCE_M = 25;

/** One pass of a route through a condition. Distances are road distances from the start of the route. */
export interface RouteCondition {
  condition: RoadCondition;
  startM: number;
  endM: number;
  legIndex: number;
  /** It closes the road to the vehicle. */
  isBlocking: boolean;
}

interface RouteConditionOptions {
  nowMs: number;
  /** Defaults to today. */
  departureDate?: string | null;
  vehicle?: Vehicle | null;
  /** Tests every leg on `departureDate`. */
  ignoresNights?: boolean;
  /** The segments without a `trackId` were not routed on the map, so only their geometry identifies their roads. */
  isRecorded?: boolean;
}

type Overlap = Pick<RouteCondition, 'startM' | 'endM'>;

/** A segment of the route, whose steps are measured and indexed when a condition first comes near. */
class SegmentLine {
  private steps: { list: LineStep[]; index: Flatbush } | undefined;

  constructor(
    readonly segment: RouteSegment,
    readonly startM: number,
    readonly positions: Position[],
    readonly isRecorded: boolean,
  ) {}

  private getSteps(): { list: LineStep[]; index: Flatbush } {
    return (this.steps ??= {
      list: listLineSteps(this.positions, this.segment.distanceM),
      index: indexLineSteps(this.positions),
    });
  }

  listSteps(bbox: Bbox, paddingM: number): LineStep[] {
    const { list, index } = this.getSteps();
    return index.search(...padBbox(bbox, paddingM)).map((step) => list[step]!);
  }

  isNear(bbox: Bbox): boolean {
    return this.getSteps().index.collides(...padBbox(bbox, SEARCH_PADDING_M));
  }

  isOnTracks(trackIds: readonly string[] | undefined): boolean {
    return trackIds?.includes(this.segment.trackId ?? '') ?? true;
  }
}

interface RouteIndex {
  listLinesNear: (bbox: Bbox) => SegmentLine[];
  linesByTrack: Map<string | null, SegmentLine[]>;
}

const routeIndexes = new WeakMap<Route['segments'], RouteIndex>();

function indexRoute(route: Route, isRecorded: boolean): RouteIndex {
  const lines: SegmentLine[] = [];
  const linesByTrack: RouteIndex['linesByTrack'] = new Map();
  let startM = 0;
  for (const segment of route.segments) {
    const line = new SegmentLine(
      segment,
      startM,
      sliceGeometry(route, segment),
      isRecorded && !segment.trackId,
    );
    startM += segment.distanceM;
    if (line.positions.length < 2) continue;
    lines.push(line);
    linesByTrack.set(segment.trackId, [...(linesByTrack.get(segment.trackId) ?? []), line]);
  }
  if (lines.length === 0) return { linesByTrack, listLinesNear: () => [] };
  const index = new Flatbush(lines.length);
  for (const { positions } of lines) index.add(...padBbox(computeBbox(positions)!, SEARCH_PADDING_M));
  index.finish();
  // A recorded track is one segment, whose bounding box can hold most conditions.
  const listLinesNear = (bbox: Bbox): SegmentLine[] =>
    index
      .search(...bbox)
      .map((line) => lines[line]!)
      .filter((line) => !line.isRecorded || line.isNear(bbox));
  return { linesByTrack, listLinesNear };
}

/** A route that ends or turns off just short of the point does not pass it. */
function listPointOverlaps(line: SegmentLine, extent: RestrictionExtent & { kind: 'point' }): Overlap[] {
  const { position, radiusM = line.isRecorded ? RECORDED_TOLERANCE_M : undefined } = extent;
  const { pointM, exactPointM } = MATCH_TOLERANCES;
  const toleranceM = radiusM ?? (line.isOnTracks(extent.trackIds) ? pointM : exactPointM);
  return line.listSteps([...position, ...position], toleranceM).flatMap(({ from, to, startM, lengthM }) => {
    const { fraction, offsetM } = projectOntoStep(toLatLon(position), from, to);
    const isBeyondEnd =
      (fraction === 0 && from === line.positions[0]) || (fraction === 1 && to === line.positions.at(-1));
    const isBeside = (fraction > 0 && fraction < 1) || (!isBeyondEnd && !extent.isExact);
    if (offsetM > (radiusM || isBeside ? toleranceM : exactPointM)) return [];
    return { startM: startM + lengthM * fraction, endM: startM + lengthM * fraction };
  });
}

function listSectionOverlaps(
  line: SegmentLine,
  section: readonly Position[],
  { trackIds, isDirected }: RestrictionExtent & { kind: 'section' },
): Overlap[] {
  const isKnownTrack = line.isOnTracks(trackIds);
  const foreignToleranceM = line.isRecorded ? RECORDED_TOLERANCE_M : MATCH_TOLERANCES.exactLineM;
  const toleranceM = isKnownTrack ? MATCH_TOLERANCES.interiorM : foreignToleranceM;
  const overlaps = section.slice(1).flatMap((end, index) => {
    const start = section[index]!;
    return line.listSteps(computeBbox([start, end])!, toleranceM).flatMap(({ from, to, startM, lengthM }) => {
      const alignment = measureAlignment({ from, to }, { from: start, to: end });
      if ((isDirected ? alignment : Math.abs(alignment)) < MATCH_TOLERANCES.minAlignment) return [];
      const fractions = [start, end].map(
        (position) => projectOntoStep(toLatLon(position), from, to).fraction,
      );
      const [low, high] = [Math.min(...fractions), Math.max(...fractions)];
      const middle = toLatLon(interpolatePosition(from, to, (low + high) / 2));
      if (projectOntoStep(middle, start, end).offsetM > toleranceM) return [];
      return { startM: startM + lengthM * low, endM: startM + lengthM * high };
    });
  });
  if (overlaps.length === 0) return [];
  const minOverlapM = isKnownTrack
    ? MATCH_TOLERANCES.minOverlapM
    : Math.min(MIN_FOREIGN_OVERLAP_M, 0.8 * measureLengthM(section));
  return overlaps.reduce((sum, { startM, endM }) => sum + endM - startM, 0) >= minOverlapM ? overlaps : [];
}

/** A whole-track condition as geometry. A report that awaits moderation has only its position. */
function toTrackGeometry(condition: RoadCondition): RestrictionExtent {
  const { polylines, trackIds } = condition;
  return polylines.length > 0
    ? { kind: 'section', lines: decodeTrackLines(condition), trackIds }
    : { kind: 'point', position: toPosition(condition) };
}

/** Distances are from the start of the segment. */
function listOverlaps(line: SegmentLine, extent: RestrictionExtent, condition: RoadCondition): Overlap[] {
  switch (extent.kind) {
    case 'track':
      return line.isRecorded
        ? listOverlaps(line, toTrackGeometry(condition), condition)
        : [{ startM: 0, endM: line.segment.distanceM }];
    case 'section':
      return extent.lines.flatMap((section) => listSectionOverlaps(line, section, extent));
    case 'point':
      return listPointOverlaps(line, extent);
    case 'station':
      return listPointOverlaps(line, {
        kind: 'point',
        position: [extent.lon, extent.lat],
        radiusM: SEARCH_PADDING_M,
      });
  }
}

function mergePasses(overlaps: RouteCondition[]): RouteCondition[] {
  const passes: RouteCondition[] = [];
  for (const overlap of overlaps.sort((first, second) => first.startM - second.startM)) {
    const pass = passes.at(-1);
    if (pass?.legIndex === overlap.legIndex && overlap.startM - pass.endM <= MAX_PASS_GAP_M)
      pass.endM = Math.max(pass.endM, overlap.endM);
    else passes.push(overlap);
  }
  return passes;
}

/** Each pass of a stored route through a condition other than "open" on the date of its leg, in travel order. */
export function listRouteConditions(
  { stops, route }: Pick<Plan, 'stops' | 'route'>,
  conditions: readonly RoadCondition[],
  { nowMs, departureDate, vehicle, ignoresNights, isRecorded = false }: RouteConditionOptions,
): RouteCondition[] {
  if (!route || conditions.length === 0) return [];
  const routeIndex = routeIndexes.get(route.segments) ?? indexRoute(route, isRecorded);
  routeIndexes.set(route.segments, routeIndex);
  const periods = listLegDates({ stops, departureDate }, nowMs).map((date) => getDrivingPeriod(date, nowMs));

  function listCandidateLines({ extent, trackIds, bbox }: RoadCondition): SegmentLine[] {
    if (extent !== 'track') return routeIndex.listLinesNear(bbox);
    const recordedLines = isRecorded ? routeIndex.listLinesNear(bbox).filter((line) => line.isRecorded) : [];
    return trackIds.flatMap((trackId) => routeIndex.linesByTrack.get(trackId) ?? []).concat(recordedLines);
  }

  function listPasses(condition: RoadCondition): RouteCondition[] {
    const lines = listCandidateLines(condition);
    if (lines.length === 0) return [];
    const passes: RouteCondition[] = [];
    for (const restriction of toRoadRestrictions(condition)) {
      const isBlocking = !restriction.isNearby && blocksVehicle(restriction, vehicle ?? {});
      for (const line of lines) {
        const { legIndex } = line.segment;
        const period = periods[ignoresNights ? 0 : legIndex];
        if (!period || !overlapsPeriod(condition, period)) continue;
        for (const overlap of listOverlaps(line, restriction.extent, condition)) {
          const [startM, endM] = [line.startM + overlap.startM, line.startM + overlap.endM];
          passes.push({
            condition,
            startM: Math.round(startM),
            endM: Math.round(endM),
            legIndex,
            isBlocking,
          });
        }
      }
    }
    return mergePasses(passes);
  }
  return conditions
    .flatMap((condition) => (condition.effect === 'open' ? [] : listPasses(condition)))
    .sort((first, second) => first.startM - second.startM);
}

/** The passes that block the vehicle, other than those that `route` was explicitly allowed to use. */
export function listNewClosures(
  { warnings }: Pick<Route, 'warnings'>,
  passes: readonly RouteCondition[],
): RouteCondition[] {
  const ignored = warnings.filter(({ code }) => code === 'closure_ignored');
  return passes.filter(
    ({ isBlocking, condition: { id, extent, trackIds } }) =>
      isBlocking &&
      !ignored.some(
        ({ conditionId, trackId = '' }) =>
          conditionId === id || (extent === 'track' && trackIds.includes(trackId)),
      ),
  );
}
