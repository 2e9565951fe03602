import { LIMITS } from '../api/limits';
import type { TrackSample, Trip } from '../api/trips';
import { WAYPOINT_NOTE_LENGTH } from '../api/waypoints';
import { fitRecordName, truncateText } from '../trips/names';
import type { GpxDocument } from './reader';
import type { GpxPoint } from './types';

export interface ImportedTrip extends Pick<Trip, 'name' | 'notes' | 'state'> {
  waypoints: GpxPoint[];
  /** Empty, or enough for a plan. */
  stops: GpxPoint[];
  segments: TrackSample[][];
}

/** A name too long for a waypoint is kept whole at the start of its note. */
function fitWaypoint(waypoint: GpxPoint, index: number): GpxPoint {
  const note =
    waypoint.name.length > LIMITS.nameLength ? `${waypoint.name}\n${waypoint.note}`.trim() : waypoint.note;
  return {
    ...waypoint,
    name: fitRecordName(waypoint.name) || `Waypoint ${index + 1}`,
    note: truncateText(note, WAYPOINT_NOTE_LENGTH),
  };
}

function createImportedTrip({
  name,
  notes,
  waypoints,
  stops,
  segments,
}: Omit<ImportedTrip, 'state'>): ImportedTrip {
  return {
    name: fitRecordName(name),
    notes: truncateText(notes, LIMITS.tripNotesLength),
    state: segments.some((points) => points.some((point) => point.t !== null)) ? 'completed' : 'planned',
    waypoints: waypoints.map(fitWaypoint),
    stops,
    segments,
  };
}

function toUntimedSample({ lat, lon }: GpxPoint): TrackSample {
  return { lat, lon, altM: null, accuracyM: null, speedMps: null, t: null };
}

/**
 * Route points become a plan's stops when they fit one. Longer routes become untimed lines: in the same
 * trip when the file has no track, else in a second trip, so that they add nothing to the distance travelled.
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
  // When every point has a name, the names are generated ones such as "RPT001".
  const waypoints = routePoints.every((point) => point.name) ? [] : routePoints.filter((point) => point.name);
  if (document.segments.length === 0) {
    return [createImportedTrip({ ...base, segments, waypoints: [...base.waypoints, ...waypoints] })];
  }
  const routeTrip = { name: fitRecordName(name, ' (route)'), notes: '', stops: [], segments, waypoints };
  return [base, routeTrip].map(createImportedTrip);
}
