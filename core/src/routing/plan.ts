import polyline from '@mapbox/polyline';
import type { z } from 'zod';
import type { LatLon, Position } from '../api/common';
import {
  type planOptionsSchema,
  type Route,
  type RouteLeg,
  type RoutePlan,
  type RouteRequest,
  type RouteStop,
  STOP_LABEL_LENGTH,
} from '../api/routing';
import { formatDecimalCoordinates } from '../format/units';
import { measureBearingDeg, measureDistanceM } from '../geo/distance';
import { truncateText } from '../trips/names';

/** Two stops closer than this are the same place. */
const SAME_PLACE_M = 50;
const DEFAULT_LABELS: Partial<Record<RouteStop['kind'], string>> = {
  home: 'Home',
  location: 'Current location',
};

export type PlanOptions = z.infer<typeof planOptionsSchema>;

/** A leg is unrouted when `route.legs` lacks it or marks it `isUnrouted`. */
export interface Plan extends PlanOptions {
  route: Route | null;
}

type PlanFields = Omit<RoutePlan, 'id' | 'tripId' | 'updatedAt' | 'deleted'>;

interface UnroutedLeg {
  legIndex: number;
  from: RouteStop;
  to: RouteStop;
  distanceM: number;
  bearingDeg: number;
}

/** Without a `label`, a stop is named after its kind or its coordinates. */
export function createStop(
  kind: RouteStop['kind'],
  point: LatLon,
  label?: string | null,
  refId?: string,
): RouteStop {
  return {
    kind,
    lat: point.lat,
    lon: point.lon,
    label: truncateText(label || DEFAULT_LABELS[kind] || formatDecimalCoordinates(point), STOP_LABEL_LENGTH),
    ...(refId && { refId }),
  };
}

export function createPlanOptions(stops: RouteStop[]): PlanOptions {
  return {
    stops,
    profile: 'onroad',
    departureDate: null,
    allowedClosureIds: [],
    avoid: [],
    avoidedStretches: [],
  };
}

/** Drops every other field of a plan, a draft or a record. */
export function pickPlanOptions(source: PlanOptions): PlanOptions {
  const { stops, profile, departureDate, allowedClosureIds, avoid, avoidedStretches } = source;
  return { stops, profile, departureDate, allowedClosureIds, avoid, avoidedStretches };
}

export function isRouted(leg: RouteLeg | undefined): boolean {
  return leg !== undefined && !leg.isUnrouted;
}

export function isLegRequested({ legIndexes }: RouteRequest, legIndex: number): boolean {
  return legIndexes?.includes(legIndex) ?? true;
}

/** True when `route` lacks the roads of a leg that `plan` has them for. */
export function losesRoutedLegs(plan: Pick<Plan, 'route'>, route: Route | null): boolean {
  return Boolean(plan.route?.legs.some((leg, legIndex) => isRouted(leg) && !isRouted(route?.legs[legIndex])));
}

export function isSamePlace(first: LatLon | undefined, second: LatLon | undefined): boolean {
  return first !== undefined && second !== undefined && measureDistanceM(first, second) < SAME_PLACE_M;
}

export function getUnroutedLegs({ stops, route }: Pick<Plan, 'stops' | 'route'>): UnroutedLeg[] {
  return stops.flatMap((from, legIndex) => {
    const to = stops[legIndex + 1];
    if (!to || isRouted(route?.legs[legIndex])) return [];
    return {
      legIndex,
      from,
      to,
      distanceM: measureDistanceM(from, to),
      bearingDeg: measureBearingDeg(from, to),
    };
  });
}

/** Road distance plus the straight length of any unrouted legs. */
export function getPlanDistanceM(plan: Pick<Plan, 'stops' | 'route'>): number {
  return Math.round(
    getUnroutedLegs(plan).reduce((sum, leg) => sum + leg.distanceM, plan.route?.distanceM ?? 0),
  );
}

export function encodePlan(plan: Plan): PlanFields {
  const { route } = plan;
  const fields = { ...pickPlanOptions(plan), distanceM: getPlanDistanceM(plan) };
  if (!route) return { ...fields, durationS: null, unsealedM: null, encodedGeometry: '', details: null };
  const { distanceM, durationS, unsealedM, geometry, ...details } = route;
  return { ...fields, durationS, unsealedM, encodedGeometry: polyline.fromGeoJSON(geometry), details };
}

export function decodePlan({ details, ...fields }: PlanFields): Plan {
  const route: Route | null = details && {
    ...details,
    distanceM: details.legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: fields.durationS ?? 0,
    unsealedM: fields.unsealedM ?? 0,
    geometry: {
      type: 'LineString',
      // `toGeoJSON` would copy every position.
      coordinates: polyline.decode(fields.encodedGeometry).map((pair) => pair.reverse() as Position),
    },
  };
  return { ...pickPlanOptions(fields), route };
}
