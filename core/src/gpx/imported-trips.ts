import { LIMITS } from '../api/limits';
import { STOP_LABEL_LENGTH } from '../api/routing';
import type { TrackSample, Trip } from '../api/trips';
import { WAYPOINT_NOTE_LENGTH } from '../api/waypoints';
import { formatInteger } from '../format/units';
import { fitRecordName, truncateText } from '../trips/names';
import { toUntimedSample } from '../trips/untimed-sample';
import type { GpxDocument } from './reader';
import { GpxError, type GpxPoint } from './types';

export interface ImportedTrip extends Pick<Trip, 'name' | 'notes' | 'state'> {
  waypoints: GpxPoint[];
  /** Empty, or enough for a plan. */
  stops: GpxPoint[];
  segments: TrackSample[][];
}

type TripContent = Omit<ImportedTrip, 'state'>;

/** Empty, or a name that a route planner numbers automatically, such as "RPT001". */
const GENERATED_TEXT = /^((rpt|rtept|wpt?|pt|point|position)?[\s_-]*\d+)?$/i;

function joinLines(lines: readonly string[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Prepends `name` to `note` when it is over the length limit, so that truncating the name loses nothing. */
function prependLongName(name: string, note: string): string {
  return name.length > LIMITS.nameLength ? joinLines([name, note]) : note;
}

function fitWaypoint(waypoint: GpxPoint, index: number): GpxPoint {
  return {
    ...waypoint,
    name: fitRecordName(waypoint.name) || `Waypoint ${index + 1}`,
    note: truncateText(prependLongName(waypoint.name, waypoint.note), WAYPOINT_NOTE_LENGTH),
  };
}

/** The full text of each waypoint and stop whose record cannot hold it. A stop has no note field. */
function listOverflowTexts({ waypoints, stops }: TripContent): string[] {
  const waypointNotes = new Set(['', ...waypoints.map(({ note }) => note)]);
  return [
    ...waypoints.filter(({ name, note }) => prependLongName(name, note).length > WAYPOINT_NOTE_LENGTH),
    ...stops.filter(({ name, note }) => name.length > STOP_LABEL_LENGTH || !waypointNotes.has(note)),
  ].map(({ name, note }) => [name, note].filter(Boolean).join(': '));
}

function assertWithinLimit(count: number, limit: number, unit: string, advice: string): void {
  if (count <= limit) return;
  throw new GpxError(
    `A trip is limited to ${formatInteger(limit)} ${unit}, and this file has ${formatInteger(count)}. ${advice}`,
  );
}

function createImportedTrip(content: TripContent): ImportedTrip {
  const { name, waypoints, stops, segments } = content;
  const notes = joinLines([prependLongName(name, content.notes), ...listOverflowTexts(content)]);
  const pointCount = segments.reduce((count, points) => count + points.length, 0);
  assertWithinLimit(
    notes.length,
    LIMITS.tripNotesLength,
    'characters of notes',
    'Shorten its descriptions or split it.',
  );
  assertWithinLimit(pointCount, LIMITS.tripPointCount, 'track points', 'Split it and try again.');
  return {
    name: fitRecordName(name),
    notes,
    state: segments.some((points) => points.some((point) => point.t !== null)) ? 'completed' : 'planned',
    waypoints: waypoints.map(fitWaypoint),
    stops,
    segments,
  };
}

/**
 * Route points become a plan's stops when they fit one. Longer routes become untimed lines: in the same
 * trip when the file has no track, else in a second trip, so that they add nothing to the distance travelled.
 * Throws GpxError when a trip would exceed a limit.
 */
export function toImportedTrips(document: GpxDocument, fileName: string): ImportedTrip[] {
  const name = document.name || fileName.replace(/\.gpx$/i, '').trim() || 'Imported trip';
  const base = { ...document, name, stops: [] };
  const routePoints = document.routes.flat();
  if (routePoints.length === 1)
    return [createImportedTrip({ ...base, waypoints: [...base.waypoints, ...routePoints] })];
  if (routePoints.length <= LIMITS.routeStopCount)
    return [createImportedTrip({ ...base, stops: routePoints })];

  const segments = document.routes.map((route) => route.map(toUntimedSample));
  const waypoints = routePoints.filter(
    ({ name, note }) => !GENERATED_TEXT.test(name) || !GENERATED_TEXT.test(note),
  );
  if (document.segments.length === 0) {
    return [createImportedTrip({ ...base, segments, waypoints: [...base.waypoints, ...waypoints] })];
  }
  const routeTrip = { name: fitRecordName(name, ' (route)'), notes: '', stops: [], segments, waypoints };
  return [base, routeTrip].map(createImportedTrip);
}
