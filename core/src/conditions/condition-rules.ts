import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Condition, MappedCondition } from '../api/conditions';
import type { Track } from '../api/tracks';
import { formatDate } from '../format/dates';
import { findNearestTrack } from '../tracks/track-geometry';

const MAX_CURRENT_AGE_DAYS = 30;

export const CONDITION_LABELS: Record<Condition, string> = {
  open: 'Open',
  caution: 'Caution',
  closed: 'Closed',
};

export function describeRouteClosure({ trackName, observedOn }: MappedCondition): string {
  return `${trackName ?? 'A track on this route'} was reported closed on ${formatDate(observedOn)}.`;
}

/** True when `observedOn` is more than 30 days before `nowMs`. */
export function isConditionOutOfDate(observedOn: string, nowMs: number): boolean {
  return differenceInCalendarDays(nowMs, parseISO(observedOn)) > MAX_CURRENT_AGE_DAYS;
}

/**
 * Picks the condition of `track` from those whose envelope meets its own. Name and position match a
 * downloaded track whose id is that of a way which OpenStreetMap has since deleted.
 */
export function findTrackCondition(
  nearbyConditions: readonly MappedCondition[],
  track: Pick<Track, 'id' | 'name' | 'polylines'>,
): MappedCondition | null {
  return (
    nearbyConditions.find(({ trackId }) => trackId === track.id) ??
    nearbyConditions.find(({ aliasIds }) => aliasIds.includes(track.id)) ??
    nearbyConditions.find(
      (entry) => entry.trackName && entry.trackName === track.name && findNearestTrack([track], entry),
    ) ??
    null
  );
}
