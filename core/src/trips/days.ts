import type { Position } from '../api/common';
import type { TrackDay } from '../api/trips';
import { DAY_MS } from '../format/dates';
import { toPosition } from '../geo/distance';
import { listTimestampedNotes, type TimestampedNote } from './notes';

const MS_PER_DEGREE = DAY_MS / 360;
/** The last day of 9998. A pushed point can carry any time. */
const MAX_DAY_NUMBER = 2_932_531;
/** After a longer gap, as between separate drives in an imported file, the numbering continues with the next day. */
const MAX_LAYOVER_DAY_COUNT = 30;

/**
 * Days since 1970 in solar time at `lon`, which in Australia is within about 90 minutes of the clock.
 * It needs no time zone, so every device and every viewer divides a trip alike.
 */
export function getSolarDayNumber(timeMs: number, lon: number): number {
  return Math.max(0, Math.min(MAX_DAY_NUMBER, Math.floor((timeMs + lon * MS_PER_DEGREE) / DAY_MS)));
}

/** "2027-01-07". */
export function formatDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** A day without travel has one line of one position. */
export function selectDayLines(
  { lineIndexes, end }: TrackDay,
  tripLines: readonly Position[][],
): Position[][] {
  return lineIndexes.length > 0 ? lineIndexes.map((index) => tripLines[index] ?? []) : [[toPosition(end)]];
}

interface DatedWaypoint {
  lon: number;
  createdAt: string;
  hasTime: boolean;
}

export interface TripDay<Photo, Waypoint> extends TrackDay {
  /** Counts from 1. */
  ordinal: number;
  notes: TimestampedNote[];
  photos: Photo[];
  waypoints: Waypoint[];
}

/** The recorded days with their content, and any day between them that has content but no track. */
export function listTripDays<
  Photo extends { takenAt: string; lon?: number | null },
  Waypoint extends DatedWaypoint,
>(
  trackDays: readonly TrackDay[],
  content: { notes: string; photos: readonly Photo[]; waypoints: readonly Waypoint[] },
): TripDay<Photo, Waypoint>[] {
  type Day = TripDay<Photo, Waypoint>;
  const createDay = (day: TrackDay): Day => ({ ...day, ordinal: 1, notes: [], photos: [], waypoints: [] });
  const days = new Map(trackDays.map((day) => [day.date, createDay(day)]));
  const findLatestTrackDay = (date: string): TrackDay | undefined =>
    trackDays.findLast((day) => day.date <= date);
  const getDate = (timestamp: string, lon: number): string =>
    formatDayNumber(getSolarDayNumber(Date.parse(timestamp), lon));

  function resolveDay(date: string): Day | undefined {
    const previousDay = !days.has(date) && findLatestTrackDay(date);
    if (previousDay && previousDay !== trackDays.at(-1)) {
      days.set(
        date,
        createDay({ date, end: previousDay.end, distanceM: 0, movingDurationS: 0, lineIndexes: [] }),
      );
    }
    return days.get(date);
  }

  for (const note of listTimestampedNotes(content.notes)) resolveDay(note.date)?.notes.push(note);
  for (const photo of content.photos) {
    const lon = photo.lon ?? (findLatestTrackDay(photo.takenAt) ?? trackDays[0])?.end.lon ?? 0;
    resolveDay(getDate(photo.takenAt, lon))?.photos.push(photo);
  }
  for (const waypoint of content.waypoints) {
    if (waypoint.hasTime) resolveDay(getDate(waypoint.createdAt, waypoint.lon))?.waypoints.push(waypoint);
  }
  const sortedDays = [...days.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
  sortedDays.forEach((day, index) => {
    const previousDay = sortedDays[index - 1];
    if (!previousDay) return;
    const dayCount = (Date.parse(day.date) - Date.parse(previousDay.date)) / DAY_MS;
    day.ordinal = previousDay.ordinal + (dayCount > MAX_LAYOVER_DAY_COUNT ? 1 : dayCount);
  });
  return sortedDays;
}
