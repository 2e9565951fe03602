import type { Position } from '../../api/common';
import { type RouteService, SERVICE_RADIUS_M } from '../../api/routing';
import { omitEmptyStations } from '../../conditions/condition-rules';
import { computeBbox, createBboxAround, padBbox } from '../../geo/bbox';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../geo/distance';
import { indexLineSteps, projectOntoStep } from '../../geo/line-steps';
import { type CellId, listCellsInBbox } from '../../offline/cells';
import { sumDistanceM } from '../segments';
import type { LegRules } from './leg-rules';
import type { RouteJob } from './route-job';
import type { ServicePoi } from './routing-data';
import type { Stretch } from './stretches';

/** The route deviates by at most half of this from the line through samples this far apart. */
const SAMPLE_SPACING_M = 4000;
const SAMPLED_RADIUS_M = SERVICE_RADIUS_M + SAMPLE_SPACING_M / 2;
/** The cells near a route are found from one bounding box for this many steps between samples. */
const STEPS_PER_BBOX = 4;
/** Planar distances across the country can be too large by a quarter. */
const SKIP_FRACTION = 0.75;
/** Only the nearest POI of a category is kept in each interval, which thins cities and bounds a plan's size. */
const MIN_INTERVAL_M = 2000;
const MAX_INTERVAL_COUNT = 2000;

/** One time that a leg comes within SERVICE_RADIUS_M of a POI, at its nearest point. */
export interface ServicePass {
  poi: ServicePoi;
  offsetM: number;
  legDistanceM: number;
  /** The pass includes the start of the leg, so it continues the previous leg's last pass of the POI. */
  isAtStart: boolean;
}

interface MeasuredLine {
  positions: Position[];
  /** Road distance from the start of the leg, parallel to `positions`. */
  distancesM: number[];
}

/** Appends the vertices of `stretch` to `line`, which ends at its start. */
function appendStretch(line: MeasuredLine, { positions, distanceM }: Stretch): void {
  const { distancesM } = line;
  const firstIndex = distancesM.length;
  const lonScale = Math.cos(positions[0]![1] * RADIANS_PER_DEGREE);
  let lengthDeg = 0;
  for (let index = 1; index < positions.length; index++) {
    const from = positions[index - 1]!;
    const to = positions[index]!;
    lengthDeg += Math.sqrt(((to[0] - from[0]) * lonScale) ** 2 + (to[1] - from[1]) ** 2);
    line.positions.push(to);
    distancesM.push(lengthDeg);
  }
  for (let index = firstIndex; index < distancesM.length; index++)
    distancesM[index] =
      distancesM[firstIndex - 1]! + distanceM * (lengthDeg > 0 ? distancesM[index]! / lengthDeg : 1);
}

/** The last vertex that is at most `distanceM` along the line after the one at `index`, or else the next. */
function advanceIndex({ distancesM }: MeasuredLine, index: number, distanceM: number): number {
  const limitM = distancesM[index]! + distanceM;
  let low = index + 1;
  if (!(distancesM[low + 1]! <= limitM)) return low;
  for (let high = distancesM.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle]! <= limitM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** A line cannot approach a POI faster than it advances, so the vertices that cannot be near enough are skipped. */
function listPasses(
  line: MeasuredLine,
  poi: ServicePoi,
  startIndex: number,
  endIndex: number,
): ServicePass[] {
  const { positions, distancesM } = line;
  const lonScale = Math.cos(poi.lat * RADIANS_PER_DEGREE);
  const passes: ServicePass[] = [];
  let pass: ServicePass | null = null;
  for (let index = startIndex; index < endIndex;) {
    const from = positions[index]!;
    const distanceM =
      Math.sqrt(((from[0] - poi.lon) * lonScale) ** 2 + (from[1] - poi.lat) ** 2) * METRES_PER_DEGREE;
    if (distanceM > SERVICE_RADIUS_M) pass = null;
    const limitM: number = pass?.offsetM ?? SERVICE_RADIUS_M;
    const skipM = (distanceM - limitM) * SKIP_FRACTION;
    const stepM = distancesM[index + 1]! - distancesM[index]!;
    const projection = stepM > skipM ? projectOntoStep(poi, from, positions[index + 1]!) : null;
    if (projection && projection.offsetM < limitM) {
      const isAtStart = index === 0 && distanceM <= SERVICE_RADIUS_M;
      if (!pass) passes.push((pass = { poi, offsetM: 0, legDistanceM: 0, isAtStart }));
      pass.offsetM = projection.offsetM;
      pass.legDistanceM = distancesM[index]! + stepM * projection.fraction;
    }
    index = advanceIndex(line, index, skipM);
  }
  return passes;
}

function listNearbyCells(samples: readonly Position[]): CellId[] {
  const cellIds = new Set<CellId>();
  for (let index = 0; index < samples.length - 1; index += STEPS_PER_BBOX) {
    const bbox = computeBbox(samples.slice(index, index + STEPS_PER_BBOX + 1))!;
    for (const cellId of listCellsInBbox(padBbox(bbox, SAMPLED_RADIUS_M))) cellIds.add(cellId);
  }
  return [...cellIds];
}

/** The passes of fuel, water, dump points and camps by one leg. Those of one POI are in travel order. */
export async function listServicePasses(
  { data, slice }: RouteJob,
  stretches: readonly Stretch[],
  rules: LegRules,
): Promise<ServicePass[]> {
  if (!stretches[0]) return [];
  const line = { positions: stretches[0].positions.slice(0, 1), distancesM: [0] };
  for (const stretch of stretches) {
    appendStretch(line, stretch);
    if (slice.isExpired()) await slice.yieldToEventLoop();
  }
  const sampleIndexes: number[] = [];
  for (let index = 0; index < line.positions.length; index = advanceIndex(line, index, SAMPLE_SPACING_M))
    sampleIndexes.push(index);
  const samples = sampleIndexes.map((index) => line.positions[index]!);
  const passes: ServicePass[] = [];
  const pois = await data.listServices(listNearbyCells(samples));
  if (slice.isExpired()) await slice.yieldToEventLoop();
  const stepIndex = indexLineSteps(samples);
  for (const poi of omitEmptyStations(pois, rules.listEmptyStations())) {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    const steps = stepIndex.search(...createBboxAround(poi, SAMPLED_RADIUS_M));
    if (steps.length === 0) continue;
    const startIndex = sampleIndexes[Math.min(...steps)]!;
    passes.push(...listPasses(line, poi, startIndex, sampleIndexes[Math.max(...steps) + 1]!));
  }
  return passes;
}

/** The services of a whole route, in travel order. */
export function mergeServicePasses(
  legs: readonly { distanceM: number; servicePasses: readonly ServicePass[] }[],
): RouteService[] {
  const passes: Pick<ServicePass & RouteService, 'poi' | 'offsetM' | 'routeDistanceM'>[] = [];
  const latestPasses = new Map<string, (typeof passes)[number]>();
  let legStartM = 0;
  for (const { distanceM, servicePasses } of legs) {
    for (const { poi, offsetM, legDistanceM, isAtStart } of servicePasses) {
      const pass = {
        poi,
        offsetM: Math.round(offsetM),
        routeDistanceM: Math.round(legStartM + legDistanceM),
      };
      const continuedPass = isAtStart && latestPasses.get(poi.poiId + poi.category);
      if (!continuedPass) {
        passes.push(pass);
        latestPasses.set(poi.poiId + poi.category, pass);
      } else if (pass.offsetM < continuedPass.offsetM) Object.assign(continuedPass, pass);
    }
    legStartM += distanceM;
  }

  const intervalM = Math.max(MIN_INTERVAL_M, sumDistanceM(legs) / MAX_INTERVAL_COUNT);
  const nearestPasses = new Map<string, (typeof passes)[number]>();
  // Ties are ordered by id, because the server and a device list POIs in different orders.
  passes.sort(
    (first, second) =>
      first.routeDistanceM - second.routeDistanceM ||
      Number(first.poi.poiId > second.poi.poiId) - Number(first.poi.poiId < second.poi.poiId),
  );
  for (const pass of passes) {
    // A station that lacks a fuel must not hide one that sells it.
    const key = `${pass.poi.category}:${pass.poi.unsoldFuelTypes}:${Math.floor(pass.routeDistanceM / intervalM)}`;
    if (pass.offsetM < (nearestPasses.get(key)?.offsetM ?? Infinity)) nearestPasses.set(key, pass);
  }
  return [...nearestPasses.values()]
    .sort((first, second) => first.routeDistanceM - second.routeDistanceM)
    .map(({ poi, offsetM, routeDistanceM }) => ({ ...poi, offsetM, routeDistanceM }));
}
