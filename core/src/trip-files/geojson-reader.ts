import type { TrackSample } from '../api/trips';
import { startTimeSlice } from '../scheduling/time-slice';
import {
  type Caption,
  createFileWaypoint,
  createFormatError,
  type TextReader,
  type TripDocument,
  TripFileError,
} from './trip-document';
import { joinLines, parseTimeMs, quoteValue, toKnownElevationM, toPlainText } from './parse-values';

/** How many arrays enclose each list of positions. */
const LINE_DEPTHS: Record<string, number> = {
  LineString: 0,
  MultiLineString: 1,
  Polygon: 1,
  MultiPolygon: 2,
};
const PROPERTY_KEYS = {
  name: [/^(name|title|label)$/i, /name$/i],
  note: [/^(description|desc|notes?|comments?|cmt)$/i],
  symbol: [/^(sym|symbol|marker-symbol|icon)$/i],
  category: [/^(type|category)$/i],
  time: [/^(time|timestamp)$/i],
};

const SLICE_CHECK_INTERVAL = 500;

type JsonObject = Record<string, unknown>;

export interface Shapes {
  points: TrackSample[];
  lines: TrackSample[][];
}

function requireList(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new TripFileError(
    'This file is damaged: a list of features or coordinates is missing. Export it again.',
  );
}

/** `position` is [lon, lat, height?]. Map editors write a height of 0 for "on the ground". */
export function toSample(position: unknown, time?: unknown): TrackSample {
  const [lon, lat, altM] = requireList(position);
  if (typeof lat !== 'number' || typeof lon !== 'number' || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new TripFileError(
      `${quoteValue(`${lon}, ${lat}`)} isn’t a longitude followed by a latitude. Export the file again in WGS 84 degrees.`,
    );
  }
  return {
    lat,
    lon,
    altM: typeof altM === 'number' && altM !== 0 ? toKnownElevationM(altM) : null,
    accuracyM: null,
    speedMps: null,
    t: (typeof time === 'string' && parseTimeMs(time.trim())) || null,
  };
}

/** Defers the conversion of lines, because one line can hold a million positions. */
export interface LineQueue {
  /** Returns an empty array, which `fillLines` fills with the results of `readSample` up to its first null. */
  addLine: (readSample: (index: number) => TrackSample | null) => TrackSample[];
  /** Runs in time slices, in the order of the `addLine` calls. */
  fillLines: () => Promise<void>;
}

export function createLineQueue(): LineQueue {
  const lines = new Map<TrackSample[], (index: number) => TrackSample | null>();
  return {
    addLine(readSample) {
      const samples: TrackSample[] = [];
      lines.set(samples, readSample);
      return samples;
    },
    async fillLines() {
      const slice = startTimeSlice();
      for (const [samples, readSample] of lines) {
        for (let sample = readSample(0); sample; sample = readSample(samples.length)) {
          if (samples.push(sample) % SLICE_CHECK_INTERVAL === 1 && slice.isExpired())
            await slice.yieldToEventLoop();
        }
      }
    },
  };
}

/** A polygon yields its outlines. `readLine` converts each list of positions. */
export function listShapes(geometry: unknown, readLine: (positions: unknown[]) => TrackSample[]): Shapes {
  const shapes: Shapes = { points: [], lines: [] };
  const pendingGeometries: unknown[] = geometry ? [geometry] : [];
  for (const pendingGeometry of pendingGeometries) {
    const { type, coordinates, geometries }: JsonObject = Object(pendingGeometry);
    const depth = LINE_DEPTHS[String(type)];
    if (type === 'GeometryCollection') {
      for (const member of requireList(geometries)) pendingGeometries.push(member);
    } else if (type === 'Point' || type === 'MultiPoint') {
      for (const position of type === 'Point' ? [coordinates] : requireList(coordinates))
        shapes.points.push(toSample(position));
    } else if (typeof depth === 'number') {
      for (const line of [coordinates].flat(depth)) {
        shapes.lines.push(readLine(requireList(line)));
      }
    } else {
      throw new TripFileError(`${quoteValue(String(type))} isn’t a GeoJSON shape. Export the file again.`);
    }
  }
  return shapes;
}

function findText(properties: JsonObject, patterns: readonly RegExp[]): string {
  for (const pattern of patterns) {
    for (const [key, value] of Object.entries(properties)) {
      if (pattern.test(key) && value && typeof value !== 'object') return String(value).trim();
    }
  }
  return '';
}

/** Adds each point as a waypoint, and the lines as one track. */
export function addShapes(
  document: TripDocument,
  { points, lines }: Shapes,
  caption: Caption,
  properties: JsonObject,
): void {
  if (lines.length > 0) document.tracks.push({ ...caption, segments: lines });
  const fields = {
    ...caption,
    symbol: findText(properties, PROPERTY_KEYS.symbol),
    category: findText(properties, PROPERTY_KEYS.category),
    t: parseTimeMs(findText(properties, PROPERTY_KEYS.time)) || null,
    isPrivate: properties.private === 'true',
  };
  for (const point of points)
    document.waypoints.push(createFileWaypoint(point, { ...fields, altM: point.altM }));
}

/** GeoJSON has no standard keys, so without a known one the first phrase is the name and the others are the note. */
function readCaption(properties: JsonObject): Caption {
  const phrases = Object.values(properties).filter(
    (value): value is string => typeof value === 'string' && /\p{L} \S/u.test(value),
  );
  const description = findText(properties, PROPERTY_KEYS.note);
  const name =
    findText(properties, PROPERTY_KEYS.name) || (phrases.find((phrase) => phrase !== description) ?? '');
  return { name, note: toPlainText(description || joinLines(phrases.filter((phrase) => phrase !== name))) };
}

function parseJson(text: string): JsonObject {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TripFileError('This GeoJSON file is damaged or cut short. Export it again.', { cause });
  }
}

function listFeatures(root: JsonObject): unknown[] {
  if (root.type === 'FeatureCollection') return requireList(root.features);
  if (root.type === 'Feature') return [root];
  if (root.coordinates || root.geometries) return [{ geometry: root }];
  throw createFormatError(root.type === 'Topology' ? 'a TopoJSON file' : 'a JSON file that isn’t GeoJSON');
}

export function createGeoJsonReader(document: TripDocument): TextReader {
  let text = '';
  return {
    readText: (chunk) => void (text += chunk),
    async finishDocument() {
      const slice = startTimeSlice();
      const { addLine, fillLines } = createLineQueue();
      const root = parseJson(text);
      if (typeof root.name === 'string') document.name = root.name;
      for (const feature of listFeatures(root)) {
        const properties = Object(Object(feature).properties);
        const times = [properties.coordTimes ?? properties.coordinateProperties?.times].flat(2);
        let timeIndex = 0;
        const shapes = listShapes(Object(feature).geometry, (positions) =>
          addLine((index) =>
            index < positions.length ? toSample(positions[index], times[timeIndex++]) : null,
          ),
        );
        addShapes(document, shapes, readCaption(properties), properties);
        if (slice.isExpired()) await slice.yieldToEventLoop();
      }
      await fillLines();
    },
  };
}
