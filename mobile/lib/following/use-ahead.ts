import type { LatLon } from '@saltbush/core/api/common';
import { listEmptyStations, omitEmptyStations } from '@saltbush/core/conditions/condition-rules';
import {
  isCamp,
  type ItemAhead,
  listHazardsAhead,
  listNextOfEachKind,
  listServicesAlong,
  listServicesByHeading,
  type ServiceAhead,
} from '@saltbush/core/following/ahead';
import { type Course, type CourseService, getCoursePoint } from '@saltbush/core/following/course';
import { locateServices, type ServiceLocation } from '@saltbush/core/following/course-index';
import { measureDistanceM, offsetPoint } from '@saltbush/core/geo/distance';
import { listApplicableFilters } from '@saltbush/core/pois/filters';
import { CAMP_KINDS } from '@saltbush/core/pois/kinds';
import type { LocationFix } from '@saltbush/core/recording/fix';
import { useMemo, useState } from 'react';
import { useConditions } from '../conditions/queries';
import { useCurrentLocation } from '../location/use-current-location';
import { POI_FILTERS_SETTING } from '../search/poi-filters';
import { useSetting } from '../settings/use-setting';
import { useFollowing, useServicesNear } from './queries';
import { useCourseHazards } from './use-course-hazards';

/** Places are searched for around the points this far ahead. */
const SEARCH_DISTANCES_M = [5_000, 25_000, 55_000, 95_000, 150_000, 220_000, 300_000];
/** Fuel, water and dump points are sparse enough for the nearest points to find them. */
const SERVICE_POINT_COUNT = 3;
/** The search is repeated each time the traveller has driven this far. */
const SEARCH_INTERVAL_M = 10_000;
const MAX_OFFSET_M = 8_000;

interface ServicesAhead {
  services: ServiceAhead[];
  isPending: boolean;
  error: Error | null;
}

/** The first fix, and then one for each SEARCH_INTERVAL_M. */
function useSearchOrigin(fix: LocationFix | null): LocationFix | null {
  const [origin, setOrigin] = useState(fix);
  if (fix && (!origin || measureDistanceM(origin, fix) > SEARCH_INTERVAL_M)) setOrigin(fix);
  return origin;
}

function listPointsByHeading(origin: LocationFix | null): LatLon[] {
  if (!origin) return [];
  const { lat, lon, headingDeg } = origin;
  if (headingDeg === null) return [{ lat, lon }];
  return SEARCH_DISTANCES_M.map((distanceM) => offsetPoint(origin, distanceM, headingDeg));
}

/** A route's own camps have no facilities to filter by, so with filters they are used only when the search found none. */
function mergeServices(
  course: Course,
  found: readonly ServiceLocation[],
  hasCampFilters: boolean,
): CourseService[] {
  const distinct = new Map(found.map((service) => [`${service.poiId}:${service.category}`, service]));
  const located = locateServices(course, [...distinct.values()], MAX_OFFSET_M);
  const routeServices = course.services.flatMap((service) => {
    if (!hasCampFilters || !isCamp(service)) return service;
    const match = distinct.get(`${service.poiId}:${service.category}`);
    return match || !found.some(isCamp) ? { ...service, isUnconfirmed: !match || match.isUnconfirmed } : [];
  });
  return [...routeServices, ...located];
}

/** Fuel, water, dump points and filtered camps: along the active route, or else by the direction of travel. */
function useServicesAhead(): ServicesAhead {
  const { route, progress } = useFollowing();
  const course = route?.course;
  const { fix } = useCurrentLocation();
  const origin = useSearchOrigin(fix);
  const campFilters = listApplicableFilters(CAMP_KINDS);
  const hasCampFilters = useSetting(POI_FILTERS_SETTING).value.some((filter) => campFilters.includes(filter));
  const startM = Math.floor((progress?.alongM ?? 0) / SEARCH_INTERVAL_M) * SEARCH_INTERVAL_M;
  const points = course
    ? [...new Set(SEARCH_DISTANCES_M.map((distanceM) => Math.min(course.lengthM, startM + distanceM)))].map(
        (alongM) => getCoursePoint(course, alongM),
      )
    : listPointsByHeading(origin);
  const {
    data: nearby,
    isPending,
    error,
  } = useServicesNear(points, route?.plan?.route ? [] : points.slice(0, SERVICE_POINT_COUNT));
  const conditions = useConditions();
  const found = useMemo(
    () => omitEmptyStations(nearby ?? [], listEmptyStations(conditions ?? [])),
    [nearby, conditions],
  );
  const courseServices = useMemo(
    () => (course ? mergeServices(course, found, hasCampFilters) : []),
    [course, found, hasCampFilters],
  );
  if (course)
    return {
      services: progress ? listServicesAlong(course, progress, courseServices) : [],
      isPending,
      error,
    };
  return { services: fix ? listServicesByHeading(fix, fix.headingDeg, found) : [], isPending, error };
}

export function useAhead(): ServicesAhead & { nextItems: ItemAhead[] } {
  const { route, progress } = useFollowing();
  const hazards = useCourseHazards(route);
  const result = useServicesAhead();
  const hazardsAhead = route && progress ? listHazardsAhead(route.course, progress, hazards) : [];
  return { ...result, nextItems: listNextOfEachKind(result.services, hazardsAhead) };
}
