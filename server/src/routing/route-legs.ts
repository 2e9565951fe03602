import type { Bbox, LatLon, Position } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { formatDistance } from '@saltbush/core/format/units';
import { computeBbox } from '@saltbush/core/geo/bbox';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { sumDistanceM } from '@saltbush/core/routing/segments';
import { describeClosure, describeStop } from '@saltbush/core/routing/warning-text';
import { HttpError } from '../http/errors';
import { type Closure, deduplicateClosures, findClosure } from './closures';
import { listClosableSections } from './repository';
import type { RouteJob } from './route-job';
import { snapStops } from './snap-stops';
import { loadStretches, type Stretch } from './stretches';

interface LegEnds {
  legIndex: number;
  from: LatLon;
  to: LatLon;
}

/** `from` and `to` are the stops' positions on the road network. */
export interface RoutedLeg extends LegEnds {
  stretches: Stretch[];
  avoidedClosures: (Closure & { bbox: Bbox })[];
}

export function assertDistanceLimit(distanceM: number): void {
  if (distanceM <= LIMITS.routeDistanceM) return;
  throw new HttpError(
    422,
    'route_too_long',
    `A route is limited to ${formatDistance(LIMITS.routeDistanceM)}. Split it into two plans.`,
  );
}

function createClosedError(job: RouteJob, stopIndex: number, closures: Closure[]): HttpError {
  const reasons = closures.map((closure) => `${describeClosure(closure)}.`).join(' ');
  return new HttpError(
    422,
    'route_closed',
    `${reasons} There is no open way to ${describeStop(job.stops, stopIndex)}.`,
    {
      stopIndex,
      closedTrackIds: closures.map((closure) => closure.trackId),
    },
  );
}

/** Covers every closure around `stretches`, so that a flooded region takes one more search, not one per track. */
async function listClosedPositions(job: RouteJob, stretches: Stretch[]): Promise<Position[]> {
  const bbox = computeBbox(stretches.flatMap(({ positions }) => positions));
  const sections = bbox ? await listClosableSections(job.database, job.map, bbox) : [];
  return sections.flatMap((section) => {
    const closure = findClosure(job, section);
    if (!closure || closure.isAllowed) return [];
    return closure.gatePositions ?? section.edgePositions;
  });
}

async function searchStretches(
  job: RouteJob,
  { from, to }: LegEnds,
  isExhaustive: boolean,
  excludedPositions: Position[] = [],
): Promise<Stretch[] | null> {
  job.signal.throwIfAborted();
  if (measureDistanceM(from, to) === 0) return [];
  const path = await job.graph.findPath({ from, to, isExhaustive, excludedPositions });
  return path && loadStretches(job, path);
}

/**
 * The first search ignores closures, which reveals the ones that matter. Every result is checked again,
 * because Valhalla drives on an excluded edge that a stop lies on. Null when no path exists at all.
 */
async function routeLeg(job: RouteJob, ends: LegEnds): Promise<RoutedLeg | null> {
  let stretches = (await searchStretches(job, ends, false)) ?? (await searchStretches(job, ends, true));
  const avoidedClosures: RoutedLeg['avoidedClosures'] = [];
  const excludedPositions = new Map<string, Position>();
  while (stretches) {
    const closures = deduplicateClosures(
      stretches.flatMap((stretch) => findClosure(job, stretch) ?? []),
    ).filter((closure) => !closure.isAllowed);
    if (closures.length === 0) return { ...ends, stretches, avoidedClosures };
    for (const closure of closures) {
      const closedStretches = stretches.filter((stretch) => stretch.trackId === closure.trackId);
      const bbox = computeBbox(closedStretches.flatMap(({ positions }) => positions));
      if (bbox) avoidedClosures.push({ ...closure, bbox });
    }
    const previousCount = excludedPositions.size;
    for (const position of await listClosedPositions(job, stretches))
      excludedPositions.set(position.join(), position);
    // A detour may lie on minor roads far from both stops, which hierarchy pruning would miss.
    stretches =
      excludedPositions.size > previousCount
        ? await searchStretches(job, ends, true, [...excludedPositions.values()])
        : null;
    if (!stretches) throw createClosedError(job, ends.legIndex + 1, closures);
  }
  return null;
}

/** Routes the legs one at a time, so that other requests interleave with a long plan. */
export async function routeLegs(job: RouteJob): Promise<RoutedLeg[]> {
  const points = await snapStops(job);
  const relocatedIndexes = new Set<number>();
  const legs: RoutedLeg[] = [];
  for (;;) {
    const legIndex = legs.length;
    const [from, to] = [points[legIndex], points[legIndex + 1]];
    if (!from || !to) return legs;
    const leg = await routeLeg(job, { legIndex, from, to });
    if (leg) {
      legs.push(leg);
      assertDistanceLimit(sumDistanceM(legs.flatMap(({ stretches }) => stretches)));
      continue;
    }
    // A connected road can be a one-way dead end, such as a lane that ends at a gate. Each stop is relocated at most once.
    const stopIndex = [legIndex + 1, legIndex].find((index) => !relocatedIndexes.has(index));
    if (stopIndex === undefined) {
      const message = `No public road leads from ${describeStop(job.stops, legIndex)} to ${describeStop(job.stops, legIndex + 1)}.`;
      throw new HttpError(422, 'no_route', message, { stopIndex: legIndex + 1 });
    }
    relocatedIndexes.add(stopIndex);
    const point = stopIndex === legIndex ? from : to;
    points[stopIndex] = (await job.graph.findReachablePoint(point)) ?? point;
    if (stopIndex === legIndex) legs.pop();
  }
}
