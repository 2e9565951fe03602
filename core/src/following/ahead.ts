import type { LatLon } from '../api/common';
import { deduplicateByKey } from '../arrays/deduplicate';
import { measureBearingDeg, measureDistanceM, RADIANS_PER_DEGREE } from '../geo/distance';
import { CAMP_KINDS } from '../pois/kinds';
import type { Course, CourseService } from './course';
import type { ServiceLocation } from './course-index';
import type { CourseHazard } from './hazards';
import { type Drive, type DriveOrigin, measureDrive, measureServiceDrive } from './progress';

/** 50 km/h in a straight line, which allows for bends and gravel. */
const DIRECT_SPEED_MPS = 50 / 3.6;
/** The cosine of the largest angle from the heading that is ahead. */
const MIN_AHEAD_ALIGNMENT = 0.5;
/** A service stays listed this far past its turn-off. */
const PASSED_TOLERANCE_M = 200;

/** Beyond a day's drive, only the first of a category is listed. */
const HORIZON_M = 400_000;

export interface ServiceAhead extends Drive {
  service: ServiceLocation & { offsetM?: number };
  /** Present without a course, when `distanceM` is a straight line. */
  direct?: { bearingDeg: number; isAhead: boolean };
}

export interface HazardAhead extends Drive {
  hazard: CourseHazard;
  /** The traveller is inside it, and `distanceM` runs to its end. */
  isEntered: boolean;
}

export type ItemAhead = ServiceAhead | HazardAhead;

function compareDistances(first: Drive, second: Drive): number {
  return first.distanceM - second.distanceM;
}

function getServiceKey({ service }: ServiceAhead): string {
  return service.category + (service.poiId ?? service.name);
}

export function isCamp({ category }: ServiceLocation): boolean {
  return CAMP_KINDS.includes(category);
}

/** The next pass of each of `services`, by road distance. */
export function listServicesAlong(
  course: Course,
  origin: DriveOrigin,
  services: readonly CourseService[],
): ServiceAhead[] {
  const categories = new Set<string>();
  const items = services
    .filter(({ startM }) => startM >= origin.alongM - PASSED_TOLERANCE_M)
    .sort((first, second) => first.startM - second.startM)
    .filter(
      ({ startM, category }) =>
        (startM < origin.alongM + HORIZON_M || !categories.has(category)) && categories.add(category),
    )
    .map((service) => ({ service, ...measureServiceDrive(course, origin, service) }));
  return deduplicateByKey(items.sort(compareDistances), getServiceKey);
}

/** Those in the direction of travel come first. Without a heading, every direction is ahead. */
export function listServicesByHeading(
  point: LatLon,
  headingDeg: number | null,
  services: readonly ServiceLocation[],
): ServiceAhead[] {
  const items = services.map((service) => {
    const [distanceM, bearingDeg] = [measureDistanceM(point, service), measureBearingDeg(point, service)];
    const alignment = Math.cos((bearingDeg - (headingDeg ?? bearingDeg)) * RADIANS_PER_DEGREE);
    const direct = { bearingDeg, isAhead: alignment >= MIN_AHEAD_ALIGNMENT };
    return { service, distanceM, durationS: distanceM / DIRECT_SPEED_MPS, direct };
  });
  items.sort(
    (first, second) =>
      Number(second.direct.isAhead) - Number(first.direct.isAhead) || compareDistances(first, second),
  );
  return deduplicateByKey(items, getServiceKey);
}

/** The first of each kind of hazard, in travel order. */
export function listHazardsAhead(
  course: Course,
  origin: DriveOrigin,
  hazards: readonly CourseHazard[],
): HazardAhead[] {
  const remaining = hazards
    .filter(({ endM }) => endM > origin.alongM)
    .sort((first, second) => first.startM - second.startM);
  return deduplicateByKey(remaining, ({ kind, condition, warningCode }) =>
    condition ? `${condition.hazard}:${condition.effect}` : (warningCode ?? kind),
  ).map((hazard) => {
    const isEntered = hazard.startM <= origin.alongM;
    return { hazard, isEntered, ...measureDrive(course, origin, isEntered ? hazard.endM : hazard.startM) };
  });
}

/** The first of each kind of service and hazard, by distance. */
export function listNextOfEachKind(services: ServiceAhead[], hazards: HazardAhead[]): ItemAhead[] {
  return [
    ...deduplicateByKey(services, ({ service }) => (isCamp(service) ? 'camp' : service.category)),
    ...hazards,
  ].sort(compareDistances);
}
