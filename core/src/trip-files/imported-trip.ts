import { LIMITS } from '../api/limits';
import { STOP_LABEL_LENGTH } from '../api/routing';
import { NOTE_LENGTH, type TrackSample, type Trip } from '../api/trips';
import { SYMBOL_LENGTH, type Waypoint } from '../api/waypoints';
import { formatInteger } from '../format/units';
import { createPlanOptions, createStop, type Plan } from '../routing/plan';
import { fitRecordName, truncateText } from '../trips/names';
import { classifyWaypoint } from '../trips/waypoint-types';
import { readEmbeddedPlan } from './plan-route';
import {
  type Caption,
  type FileRoute,
  type FileTrack,
  type FileWaypoint,
  type TripDocument,
  TripFileError,
} from './trip-document';
import { joinLines } from './parse-values';
import { omitIllegalCharacters } from './xml-writer';

export interface ImportedTrip extends Pick<Trip, 'name' | 'notes' | 'state'> {
  plan: Plan | null;
  waypoints: (FileWaypoint & Pick<Waypoint, 'type'>)[];
  /** Recorded tracks in time order, then lines to follow, which have no times. Only a recorded track can be unnamed. */
  tracks: FileTrack[];
}

/** Empty, or a name that a route planner numbers automatically, such as "RPT001". */
const GENERATED_TEXT = /^((rpt|rtept|wpt?|pt|point|position)?[\s_-]*\d+)?$/i;

/** Prepends `name` to `note` when it is over the length limit, so that truncating the name loses nothing. */
function prependLongName({ name, note }: Caption): string {
  return name.length > LIMITS.nameLength ? joinLines([name, note]) : note;
}

function fitCaption<Item extends Caption>(item: Item, defaultName: string): Item {
  return {
    ...item,
    name: fitRecordName(omitIllegalCharacters(item.name)) || defaultName,
    note: truncateText(omitIllegalCharacters(prependLongName(item)), NOTE_LENGTH),
  };
}

function assertWithinLimit(
  count: number,
  limit: number,
  unit: string,
  advice = 'Split it and try again.',
): void {
  if (count <= limit) return;
  throw new TripFileError(
    `An imported trip is limited to ${formatInteger(limit)} ${unit}, and this file has ${formatInteger(count)}. ${advice}`,
  );
}

function getStartTimeMs(points: readonly TrackSample[] = []): number {
  return points.find((point) => point.t !== null)?.t ?? 0;
}

/** Puts reversed points in time order. One time on every point is a planner's save time, and is removed. */
function normalizeTimes(points: TrackSample[]): TrackSample[] {
  const startTimeMs = getStartTimeMs(points);
  if (startTimeMs === 0 || points.length === 1) return points;
  const endTimeMs = points.findLast((point) => point.t !== null)?.t ?? 0;
  if (endTimeMs === startTimeMs) return points.map((point) => ({ ...point, t: null }));
  return endTimeMs < startTimeMs ? [...points].reverse() : points;
}

function selectSegments(tracks: readonly FileTrack[], isTimed: boolean): FileTrack[] {
  return tracks
    .map((track) => ({
      ...track,
      segments: track.segments
        .filter((points) => getStartTimeMs(points) > 0 === isTimed)
        .sort((first, second) => getStartTimeMs(first) - getStartTimeMs(second)),
    }))
    .filter((track) => track.segments.length > 0)
    .sort((first, second) => getStartTimeMs(first.segments[0]) - getStartTimeMs(second.segments[0]));
}

function isNamed({ name, note }: Caption): boolean {
  return !GENERATED_TEXT.test(name) || !GENERATED_TEXT.test(note);
}

/** A route of more points than this traces a road. */
const MAX_LISTED_STOP_COUNT = 50;

/** True for a list of destinations. Unnamed points between named ends trace a road, as shaping points do. */
function isStopList({ stops, shape }: FileRoute): boolean {
  const tracesRoad = stops[0]?.name && stops.at(-1)?.name && stops.some((stop) => !stop.name);
  return stops.length === shape.length && stops.length <= MAX_LISTED_STOP_COUNT && !tracesRoad;
}

/** The plan is the one that Saltbush exported, or else a file's only route when that is a list of stops. */
function findPlan(routes: readonly FileRoute[]): { plan: Plan; route: FileRoute } | null {
  for (const route of routes) {
    const plan = readEmbeddedPlan(route);
    if (plan) return { plan, route };
  }
  const [route] = routes;
  if (!route || routes.length > 1 || !isStopList(route)) return null;
  const stops = route.stops.map((stop) => createStop('point', stop, stop.name));
  return { plan: { ...createPlanOptions(stops), route: null }, route };
}

/** The file's waypoints, then the named points of `routes` that do not repeat one. */
function listWaypoints(waypoints: readonly FileWaypoint[], routes: readonly FileRoute[]): FileWaypoint[] {
  const getKey = ({ name, lat, lon }: FileWaypoint): string => `${lat.toFixed(4)} ${lon.toFixed(4)} ${name}`;
  const keys = new Set(waypoints.map(getKey));
  const stops = routes.flatMap((route) =>
    route.shape.length === 1 ? route.stops : route.stops.filter(isNamed),
  );
  return [...waypoints, ...stops.filter((stop) => !keys.has(getKey(stop)) && keys.add(getKey(stop)))];
}

/** The full text of each item whose record cannot hold it. A stop has no note field. */
function listOverflowTexts(items: readonly Caption[], stops: readonly Caption[]): string[] {
  const storedNotes = new Set(['', ...items.map(({ note }) => note)]);
  return [
    ...items.filter((item) => prependLongName(item).length > NOTE_LENGTH),
    ...stops.filter(({ name, note }) => name.length > STOP_LABEL_LENGTH || !storedNotes.has(note)),
  ].map(({ name, note }) => [name, note].filter(Boolean).join(': '));
}

/** Throws TripFileError when `document` is empty or exceeds a limit. */
export function toImportedTrip(document: TripDocument, fileName: string): ImportedTrip {
  const routes = document.routes.filter((route) => route.shape.length > 1);
  const { plan = null, route: planRoute } = findPlan(routes) ?? {};
  const waypoints = listWaypoints(
    document.waypoints,
    document.routes.filter((route) => route !== planRoute),
  );
  const tracks = [
    ...routes
      .filter((route) => route !== planRoute)
      .map(({ name, note, shape }) => ({ name, note, segments: [shape] })),
    ...document.tracks
      .map((track) => ({
        ...track,
        segments: track.segments.filter((points) => points.length > 0).map(normalizeTimes),
      }))
      .filter((track) => track.segments.length > 0),
  ];
  const segments = tracks.flatMap((track) => track.segments);
  if (!plan && waypoints.length + segments.length === 0) {
    throw new TripFileError(document.emptyMessage ?? 'This file has no tracks, routes or waypoints.');
  }
  assertWithinLimit(
    segments.reduce((count, points) => count + points.length, 0),
    LIMITS.tripPointCount,
    'track points',
  );
  assertWithinLimit(segments.length, LIMITS.importedSegmentCount, 'separate lines');
  assertWithinLimit(waypoints.length, LIMITS.importedWaypointCount, 'waypoints');

  const captions: Caption[] = [...tracks, ...(planRoute ? [planRoute] : [])];
  const name =
    document.name || (captions.length === 1 && captions[0]?.name) || fileName.replace(/\.\w+$/, '').trim();
  // A recorded track with the trip's name is the trip's own recording, and its note belongs to the trip.
  const isOwnRecording = (track: Caption): boolean =>
    captions.length === 1 || [name, ''].includes(track.name);
  const recordedTracks = selectSegments(tracks, true);
  const lines = selectSegments(tracks, false);
  const notes = joinLines([
    ...new Set([
      prependLongName({ name, note: document.note }),
      ...[...recordedTracks.filter(isOwnRecording), ...(planRoute ? [planRoute] : [])].flatMap((caption) => [
        caption.name === name ? '' : caption.name,
        caption.note,
      ]),
    ]),
    ...listOverflowTexts(
      [...waypoints, ...lines, ...recordedTracks.filter((track) => !isOwnRecording(track))],
      planRoute?.stops ?? [],
    ),
  ]);
  assertWithinLimit(
    notes.length,
    LIMITS.tripNotesLength,
    'characters of notes',
    'Shorten its descriptions or split it.',
  );
  return {
    name: fitCaption({ name, note: '' }, 'Imported trip').name,
    notes: omitIllegalCharacters(notes),
    state: recordedTracks.length > 0 ? 'completed' : 'planned',
    plan,
    waypoints: waypoints.map((waypoint, index) => ({
      ...fitCaption(waypoint, `Waypoint ${index + 1}`),
      symbol: truncateText(omitIllegalCharacters(waypoint.symbol), SYMBOL_LENGTH),
      type: classifyWaypoint(waypoint.category, waypoint.symbol),
    })),
    tracks: [
      ...recordedTracks.map((track) =>
        isOwnRecording(track) ? { ...track, name: '', note: '' } : fitCaption(track, ''),
      ),
      ...lines.map((line, index) => fitCaption(line, `Line ${index + 1}`)),
    ],
  };
}
