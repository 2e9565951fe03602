import type { TrackSample } from '../api/trips';
import { OVERLAY_COLORS } from '../map-style/marker-colors';
import type { Plan } from '../routing/plan';
import { roundToPlaces } from '../trips/precision';
import { formatPlanJson, listRoutePoints } from './plan-route';
import type { Caption, FileWaypoint } from './trip-document';
import {
  escapeText,
  type ExportedTrack,
  type ExportedTrip,
  EXTENSION_NAMESPACE,
  formatSegment,
  formatTextElement,
  formatTime,
  XML_DECLARATION,
} from './xml-writer';

const ROOT_TAG = `<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2" ${EXTENSION_NAMESPACE}>`;

function formatLineStyle(name: 'recording' | 'route'): string {
  // KML orders a colour as alpha, blue, green, red.
  const color = OVERLAY_COLORS[name].replace(/#(..)(..)(..)/, 'ff$3$2$1');
  return `<Style><LineStyle><color>${color}</color><width>4</width></LineStyle></Style>`;
}

/** A feature's leading elements, in schema order. Viewers render a description as HTML, so the exact note is stored too. */
function formatFeature({ name, note }: Caption, presentation = '', data = ''): string {
  const extendedData = data + formatTextElement('saltbush:plainText', note);
  return (
    formatTextElement('name', name) +
    formatTextElement('description', escapeText(note).replaceAll('\n', '<br>')) +
    presentation +
    (extendedData && `<ExtendedData>${extendedData}</ExtendedData>`)
  );
}

function formatPosition(
  { lat, lon, altM }: Pick<TrackSample, 'lat' | 'lon' | 'altM'>,
  separator = ',',
): string {
  return (
    lon.toFixed(7) + separator + lat.toFixed(7) + (altM === null ? '' : separator + roundToPlaces(altM, 2))
  );
}

function formatWaypoint(waypoint: FileWaypoint, extension = ''): string {
  const { t, symbol, category, isPrivate } = waypoint;
  const timeStamp = t === null ? '' : `<TimeStamp><when>${formatTime(t)}</when></TimeStamp>`;
  const data = Object.entries({ sym: symbol, type: category, private: isPrivate ? 'true' : '' })
    .map(([name, value]) => value && `<Data name="${name}">${formatTextElement('value', value)}</Data>`)
    .join('');
  const point = `<Point><coordinates>${formatPosition(waypoint)}</coordinates></Point>`;
  return `<Placemark>${formatFeature(waypoint, timeStamp, data + extension)}${point}</Placemark>\n`;
}

function formatPlan(name: string, plan: Plan): string {
  const points = listRoutePoints(plan);
  const stops = points
    .filter((point) => point.name)
    .map((stop) => formatWaypoint(stop, '<saltbush:planStop/>'));
  const feature = formatFeature(
    { name, note: '' },
    formatLineStyle('route'),
    formatTextElement('saltbush:plan', formatPlanJson(plan)),
  );
  const coordinates = points.map((point) => formatPosition(point)).join('\n');
  return `${stops.join('')}<Placemark>${feature}<LineString><tessellate>1</tessellate><coordinates>${coordinates}</coordinates></LineString></Placemark>\n`;
}

async function* writeTrack(track: ExportedTrack): AsyncGenerator<string> {
  const containerName = track.isTimed ? 'gx:MultiTrack' : 'MultiGeometry';
  yield `<Placemark>${formatFeature(track, formatLineStyle(track.isTimed ? 'recording' : 'route'))}<${containerName}>\n`;
  for (const segment of track.segments) {
    if (track.isTimed) {
      yield '<gx:Track>\n';
      yield* formatSegment(segment, ({ t }) => `<when>${t === null ? '' : formatTime(t)}</when>\n`);
      yield* formatSegment(segment, (point) => `<gx:coord>${formatPosition(point, ' ')}</gx:coord>\n`);
      yield '</gx:Track>\n';
    } else {
      yield '<LineString><tessellate>1</tessellate><coordinates>\n';
      yield* formatSegment(segment, (point) => `${formatPosition(point)}\n`);
      yield '</coordinates></LineString>\n';
    }
  }
  yield `</${containerName}></Placemark>\n`;
}

/** Yields a KML 2.2 document in chunks. */
export async function* writeKml(trip: ExportedTrip): AsyncGenerator<string> {
  yield `${XML_DECLARATION}${ROOT_TAG}\n<Document>${formatFeature(trip)}\n`;
  yield trip.waypoints.map((waypoint) => formatWaypoint(waypoint)).join('');
  if (trip.plan) yield formatPlan(trip.name, trip.plan);
  for (const track of trip.tracks) yield* writeTrack(track);
  yield '</Document>\n</kml>\n';
}
