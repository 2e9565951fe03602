import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { LatLon } from '../api/common';
import { type Condition, effectSchema, type RoadCondition } from '../api/conditions';
import type { Track } from '../api/tracks';
import type { Vehicle } from '../api/vehicle';
import { intersectsBbox } from '../geo/bbox';
import { measureDistanceM } from '../geo/distance';
import { findNearestTrack } from '../tracks/track-geometry';

const MAX_CURRENT_AGE_DAYS = 30;
/** How far a station can move when a mapper redraws it under another id. */
const SAME_STATION_M = 20;

export interface Period {
  startMs: number;
  endMs: number;
}

/** True when `observedOn` is more than 30 days before `nowMs`. */
export function isConditionOutOfDate(observedOn: string, nowMs: number): boolean {
  return differenceInCalendarDays(nowMs, parseISO(observedOn)) > MAX_CURRENT_AGE_DAYS;
}

export function overlapsPeriod(
  { startsAt, endsAt }: Pick<RoadCondition, 'startsAt' | 'endsAt'>,
  { startMs, endMs }: Period,
): boolean {
  return !(startsAt && Date.parse(startsAt) >= endMs) && !(endsAt && Date.parse(endsAt) <= startMs);
}

export function isInForce(condition: RoadCondition, nowMs: number): boolean {
  return overlapsPeriod(condition, { startMs: nowMs, endMs: nowMs + 1 });
}

export function hasEnded({ endsAt }: Pick<RoadCondition, 'endsAt'>, nowMs: number): boolean {
  return !overlapsPeriod({ endsAt }, { startMs: nowMs, endMs: Infinity });
}

export function blocksVehicle(
  { effect, maxWeightKg = Infinity }: { effect: string; maxWeightKg?: number },
  vehicle: Vehicle,
): boolean {
  switch (effect) {
    case 'four_wheel_drive_only':
      return vehicle.capability === 'two_wheel_drive' || vehicle.capability === 'all_wheel_drive';
    case 'no_towing':
      return (vehicle.towing ?? 'none') !== 'none';
    case 'load_limit':
      return (vehicle.weightKg ?? 0) > maxWeightKg;
    default:
      return effect === 'closed';
  }
}

/** An effect that lets some vehicles through is a caution. */
export function getSeverity({ effect }: Pick<RoadCondition, 'effect'>): Condition {
  return effect === 'open' || effect === 'closed' ? effect : 'caution';
}

/**
 * The conditions on `track` that have not ended: those in force first, then the most serious, then the newest.
 * Name and position match a downloaded track that has another id in the server's map.
 */
export function listTrackConditions(
  conditions: readonly RoadCondition[],
  track: Pick<Track, 'id' | 'name' | 'bbox' | 'polylines'>,
  nowMs: number,
): RoadCondition[] {
  const isOnTrack = (condition: RoadCondition): boolean =>
    condition.trackIds.includes(track.id) ||
    (track.name !== null &&
      condition.roadName === track.name &&
      intersectsBbox(condition.bbox, track.bbox) &&
      findNearestTrack([track], condition) !== null);
  return conditions
    .filter((condition) => isOnTrack(condition) && !hasEnded(condition, nowMs))
    .sort(
      (first, second) =>
        Number(isInForce(second, nowMs)) - Number(isInForce(first, nowMs)) ||
        effectSchema.options.indexOf(first.effect) - effectSchema.options.indexOf(second.effect) ||
        Date.parse(second.observedOn) - Date.parse(first.observedOn),
    );
}

export function listEmptyStations(conditions: readonly RoadCondition[]): RoadCondition[] {
  return conditions.filter(({ extent, effect }) => extent === 'station' && effect !== 'open');
}

/** `services` without the fuel of `stations`, which are reported to have none. */
export function omitEmptyStations<Service extends LatLon & { poiId?: string; category: string }>(
  services: readonly Service[],
  stations: readonly Pick<RoadCondition, 'poiId' | 'lat' | 'lon'>[],
): Service[] {
  return services.filter(
    (service) =>
      service.category !== 'fuel' ||
      !stations.some(
        (station) => station.poiId === service.poiId || measureDistanceM(station, service) < SAME_STATION_M,
      ),
  );
}
