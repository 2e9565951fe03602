import type { LatLon } from '../api/common';
import type { TrackSample } from '../api/trips';
import type { GpxHeader, GpxPoint } from './types';

const ROOT_TAG = '<gpx version="1.1" creator="Saltbush" xmlns="http://www.topografix.com/GPX/1/1">';
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };
/** XML 1.0 cannot represent these, even as character references. */
const ILLEGAL_CHARACTER = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** A segment's points in pages, so that a long track is never in memory whole. */
type SegmentPages = AsyncIterable<readonly TrackSample[]> | Iterable<readonly TrackSample[]>;

function formatTextElement(tagName: string, text: string): string {
  const escaped = text
    .replace(ILLEGAL_CHARACTER, '')
    .replace(/[&<>\r]/g, (character) => ENTITIES[character] ?? '');
  return escaped && `<${tagName}>${escaped}</${tagName}>`;
}

function formatTimeElement(timeMs: number | null): string {
  return timeMs === null ? '' : `<time>${new Date(timeMs).toISOString().replace('.000Z', 'Z')}</time>`;
}

function formatPointElement(tagName: string, { lat, lon }: LatLon, content: string): string {
  // The schema's longitude range excludes +180.
  const longitude = lon.toFixed(7).replace(/^180/, '-180');
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${longitude}">${content}</${tagName}>\n`;
}

function formatNamedPoint(tagName: string, point: GpxPoint): string {
  const content =
    formatTimeElement(point.t) +
    formatTextElement('name', point.name) +
    formatTextElement('desc', point.note);
  return formatPointElement(tagName, point, content);
}

function formatTrackPoint(point: TrackSample): string {
  const elevation = point.altM === null ? '' : `<ele>${Number(point.altM.toFixed(2))}</ele>`;
  return formatPointElement('trkpt', point, elevation + formatTimeElement(point.t));
}

/** Yields a GPX 1.1 document in chunks. */
export async function* writeGpx(
  { name, notes, waypoints, routes }: GpxHeader,
  segments: readonly SegmentPages[],
): AsyncGenerator<string> {
  const nameElement = formatTextElement('name', name);
  yield `<?xml version="1.0" encoding="UTF-8"?>\n${ROOT_TAG}\n`;
  yield `<metadata>${nameElement}${formatTextElement('desc', notes)}</metadata>\n`;
  yield waypoints.map((waypoint) => formatNamedPoint('wpt', waypoint)).join('');
  for (const route of routes) {
    yield `<rte>${nameElement}\n${route.map((point) => formatNamedPoint('rtept', point)).join('')}</rte>\n`;
  }
  if (segments.length > 0) {
    yield `<trk>${nameElement}\n`;
    for (const pages of segments) {
      yield '<trkseg>\n';
      for await (const points of pages) yield points.map(formatTrackPoint).join('');
      yield '</trkseg>\n';
    }
    yield '</trk>\n';
  }
  yield '</gpx>\n';
}
