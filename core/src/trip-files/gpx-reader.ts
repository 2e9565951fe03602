import type { TrackSample } from '../api/trips';
import { toUntimedSample } from '../trips/untimed-sample';
import {
  type Caption,
  createFileWaypoint,
  type FileRoute,
  type FileTrack,
  type TripDocument,
  TripFileError,
  type XmlHandler,
} from './trip-document';
import { parseDegrees, parseElevationM, parseTimeMs, quoteValue, toPlainText } from './parse-values';
import { CREATOR } from './xml-writer';

const POINT_PARENTS = new Map([
  ['wpt', 'gpx'],
  ['rtept', 'rte'],
  ['trkpt', 'trkseg'],
]);

/** A track point with at most a height and a time. Without a JIT, matching it is several times faster than parsing it. */
const PLAIN_POINT =
  /\s*<trkpt lat="([^"]*)" lon="([^"]*)"\s*(?:\/>|>\s*(?:<ele>([^<]*)<\/ele>\s*)?(?:<time>([^<]*)<\/time>\s*)?<\/trkpt>)/y;

function joinParagraphs(existing: string, addition: string): string {
  // Unlike Array.join, concatenation does not copy `existing`, so reading many descriptions takes linear time.
  return existing && addition && existing !== addition ? `${existing}\n${addition}` : existing || addition;
}

/** Reads GPX 1.0 and 1.1, with Garmin's route shapes. `position.line` is the line being parsed. */
export function createGpxHandler(
  document: TripDocument,
  creator: string,
  position: { line: number },
): XmlHandler {
  const openNames = ['gpx'];
  /** The number of open elements from the outermost `extensions` inwards. */
  let extensionDepth = 0;
  let track: FileTrack = { name: '', note: '', segments: [] };
  let route: FileRoute = { name: '', note: '', stops: [], shape: [], planJson: '' };
  let segment: TrackSample[] = [];
  let sample = toUntimedSample({ lat: 0, lon: 0 });
  let waypoint = createFileWaypoint(sample);

  function requireValid<Value>(label: string, text: string, value: Value): Value {
    if (!Number.isNaN(value)) return value;
    const problem = text ? `${quoteValue(text)} isn’t a valid ${label}` : `a point has no ${label}`;
    throw new TripFileError(`At line ${position.line}, ${problem}.`);
  }

  function parseSample({ lat = '', lon = '' }: Record<string, string>): TrackSample {
    return toUntimedSample({
      lat: requireValid('latitude', lat, parseDegrees(lat.trim(), 90)),
      lon: requireValid('longitude', lon, parseDegrees(lon.trim(), 180)),
    });
  }

  function openPoint(name: string, attributes: Record<string, string>): void {
    if (openNames[openNames.length - 1] !== POINT_PARENTS.get(name)) {
      throw new TripFileError(
        `At line ${position.line}, a “${name}” point is outside its track segment or route.`,
      );
    }
    sample = parseSample(attributes);
    if (name === 'trkpt') return void segment.push(sample);
    waypoint = createFileWaypoint(sample);
    if (name === 'wpt') return void document.waypoints.push(waypoint);
    route.stops.push(waypoint);
    route.shape.push(sample);
  }

  function openExtension(name: string, attributes: Record<string, string>): void {
    extensionDepth += 1;
    if (name === 'rpt') route.shape.push(parseSample(attributes));
    else if (name === 'ShapingPoint') route.stops.pop();
    else if (name === 'private' && openNames.includes('wpt')) waypoint.isPrivate = true;
  }

  function readCaption(caption: Caption, name: string, text: string): void {
    if (name === 'name') caption.name ||= text;
    if (name !== 'desc' && name !== 'cmt') return;
    caption.note = joinParagraphs(caption.note, creator === CREATOR ? text : toPlainText(text));
  }

  function readMeasurement(point: Pick<TrackSample, 'altM' | 't'>, name: string, text: string): void {
    if (name === 'ele') point.altM = requireValid('elevation', text, parseElevationM(text));
    else if (name === 'time') point.t = requireValid('time', text, parseTimeMs(text));
  }

  function readWaypointField(name: string, text: string): void {
    readCaption(waypoint, name, text);
    readMeasurement(waypoint, name, text);
    sample.altM = waypoint.altM;
    if (name === 'sym') waypoint.symbol = text;
    if (name === 'type') waypoint.category = text;
    if (name === 'url') waypoint.note = joinParagraphs(waypoint.note, text);
  }

  function readPlainPoints(chunk: string, startOffset: number): number {
    if (extensionDepth > 0 || openNames.at(-1) !== 'trkseg') return startOffset;
    for (let offset = (PLAIN_POINT.lastIndex = startOffset); ; offset = PLAIN_POINT.lastIndex) {
      const match = PLAIN_POINT.exec(chunk);
      if (!match) return offset;
      const lat = parseDegrees(match[1] ?? '', 90);
      const lon = parseDegrees(match[2] ?? '', 180);
      const altM = parseElevationM(match[3] ?? '');
      const t = parseTimeMs(match[4] ?? '');
      // The parser reads an unusual value, and reports an invalid one with its line.
      if (Number.isNaN(lat + lon + (altM ?? 0) + (t ?? 0))) return offset;
      segment.push({ lat, lon, altM, accuracyM: null, speedMps: null, t });
    }
  }

  return {
    readPlainPoints,
    openElement(name, attributes) {
      if (extensionDepth > 0 || name === 'extensions') openExtension(name, attributes);
      else if (POINT_PARENTS.has(name)) openPoint(name, attributes);
      else if (name === 'trkseg') track.segments.push((segment = []));
      else if (name === 'trk') document.tracks.push((track = { name: '', note: '', segments: [] }));
      else if (name === 'rte')
        document.routes.push((route = { name: '', note: '', stops: [], shape: [], planJson: '' }));
      else if (name === 'link' && openNames.at(-1) === 'wpt') readWaypointField('url', attributes.href ?? '');
      if (name === 'trkseg' && openNames.at(-1) !== 'trk') {
        throw new TripFileError(`At line ${position.line}, a track segment is outside its track.`);
      }
      openNames.push(name);
    },
    closeElement(text) {
      const name = openNames.pop() ?? '';
      const parentName = openNames[openNames.length - 1];
      if (extensionDepth > 0) {
        extensionDepth -= 1;
        if (name === 'plan' && openNames.at(-2) === 'rte') route.planJson = text;
      } else if (parentName === 'trkpt') readMeasurement(sample, name, text.trim());
      else if (parentName === 'wpt' || parentName === 'rtept') readWaypointField(name, text.trim());
      else if (parentName === 'trk') readCaption(track, name, text.trim());
      else if (parentName === 'rte') readCaption(route, name, text.trim());
      else if (parentName === 'gpx' || parentName === 'metadata') readCaption(document, name, text.trim());
    },
  };
}
