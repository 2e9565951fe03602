import type { TrackSample } from '../api/trips';
import { roundToPlaces } from '../trips/precision';
import { formatPlanJson, listRoutePoints } from './plan-route';
import type { Caption, FileWaypoint } from './trip-document';
import {
  CREATOR,
  type ExportedTrip,
  EXTENSION_NAMESPACE,
  formatSegment,
  formatTextElement,
  formatTime,
  XML_DECLARATION,
} from './xml-writer';

const ROOT_TAG = `<gpx version="1.1" creator="${CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" ${EXTENSION_NAMESPACE}>`;

function formatCaption({ name, note }: Caption): string {
  return formatTextElement('name', name) + formatTextElement('desc', note);
}

function formatPoint(
  tagName: string,
  { lat, lon, altM, t }: Pick<TrackSample, 'lat' | 'lon' | 'altM' | 't'>,
  content = '',
): string {
  // The schema's longitude range excludes +180.
  const longitude = lon.toFixed(7).replace(/^180/, '-180');
  const elevation = altM === null ? '' : `<ele>${roundToPlaces(altM, 2)}</ele>`;
  const time = t === null ? '' : `<time>${formatTime(t)}</time>`;
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${longitude}">${elevation}${time}${content}</${tagName}>\n`;
}

function formatWaypoint(tagName: string, waypoint: FileWaypoint): string {
  const content =
    formatCaption(waypoint) +
    formatTextElement('sym', waypoint.symbol) +
    formatTextElement('type', waypoint.category) +
    (waypoint.isPrivate ? '<extensions><saltbush:private/></extensions>' : '');
  return formatPoint(tagName, waypoint, content);
}

/** Yields a GPX 1.1 document in chunks. A line to follow is a track without times. */
export async function* writeGpx(trip: ExportedTrip): AsyncGenerator<string> {
  yield `${XML_DECLARATION}${ROOT_TAG}\n<metadata>${formatCaption(trip)}</metadata>\n`;
  yield trip.waypoints.map((waypoint) => formatWaypoint('wpt', waypoint)).join('');
  if (trip.plan) {
    const extension = formatTextElement('saltbush:plan', formatPlanJson(trip.plan));
    const points = listRoutePoints(trip.plan).map((point) => formatWaypoint('rtept', point));
    yield `<rte>${formatTextElement('name', trip.name)}<extensions>${extension}</extensions>\n${points.join('')}</rte>\n`;
  }
  for (const track of trip.tracks) {
    yield `<trk>${formatCaption(track)}\n`;
    for (const segment of track.segments) {
      yield '<trkseg>\n';
      yield* formatSegment(segment, (point) => formatPoint('trkpt', point));
      yield '</trkseg>\n';
    }
    yield '</trk>\n';
  }
  yield '</gpx>\n';
}
