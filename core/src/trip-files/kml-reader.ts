import { kml } from '@tmcw/togeojson';
import { DOMImplementation, type Document, type Node } from '@xmldom/xmldom';
import type { TrackSample } from '../api/trips';
import { addShapes, createLineQueue, listShapes, toSample } from './geojson-reader';
import { type TripDocument, type XmlHandler } from './trip-document';
import { joinLines, parseTimeMs, toPlainText } from './parse-values';

const EMPTY_FILE_MESSAGES = new Map([
  [
    'NetworkLink',
    'This KML file holds only a link to a map on the web. Export it again with its data: in Google My Maps, untick “Keep data up to date with network link KML”.',
  ],
  [
    'GroundOverlay',
    'This KML file holds only a picture of a map, which Saltbush can’t show. Import a file of tracks or waypoints.',
  ],
]);

/** One Placemark is a DOM at a time. Its gx:Track elements and LineString coordinates, which can hold a whole trip, stay out of that DOM. */
interface Placemark {
  dom: Document;
  openNodes: Node[];
  segments: TrackSample[][];
  /** An empty gx:coord is null, which keeps `samples` aligned with `timesMs`. */
  openTrack: { samples: (TrackSample | null)[]; timesMs: (number | null)[] } | null;
}

function readElementText(dom: Document, tagName: string): string | undefined {
  return dom.getElementsByTagName(tagName)[0]?.textContent?.trim();
}

function addPlacemark(document: TripDocument, { dom, segments }: Placemark): void {
  // The plan holds its own stops.
  if (readElementText(dom, 'planStop') !== undefined) return;
  const [feature] = kml(dom).features;
  const properties = feature?.properties ?? {};
  const { points, lines } = listShapes(feature?.geometry, (positions) =>
    positions.map((position) => toSample(position)),
  );
  const description = toPlainText(readElementText(dom, 'description') ?? '');
  const caption = {
    name: String(properties.name ?? '').trim(),
    note:
      readElementText(dom, 'plainText') ??
      joinLines([description, properties.address, properties.phoneNumber]),
  };
  const planJson = readElementText(dom, 'plan');
  if (planJson)
    return void document.routes.push({ ...caption, stops: [], shape: segments[0] ?? [], planJson });
  // Google Earth saves a search result as a point and the ring of its viewport.
  const isSearchResult =
    points.length > 0 &&
    (readElementText(dom, 'LineString') ?? readElementText(dom, 'Polygon')) === undefined;
  addShapes(
    document,
    { points, lines: [...(isSearchResult ? [] : lines), ...segments] },
    caption,
    properties,
  );
}

function closeTrackElement(placemark: Placemark, name: string, text: string): void {
  const { samples = [], timesMs = [] } = placemark.openTrack ?? {};
  if (name === 'when') timesMs.push(parseTimeMs(text) || null);
  if (name === 'coord') samples.push(text ? toSample(text.split(/[\s,]+/).map(Number)) : null);
  if (name !== 'Track') return;
  samples.forEach((sample, index) => sample && (sample.t = timesMs[index] ?? null));
  placemark.segments.push(samples.filter((sample) => sample !== null));
  placemark.openTrack = null;
}

/** Each call of the result reads the next "lon,lat[,height]" of `text`. Google Earth accepts a space after "lon,". */
function createCoordinateReader(text: string): () => TrackSample | null {
  const pattern = /(?:^|\s)([^\s,]+),\s*([^\s,]+)(?:,([^\s,]+))?/g;
  return () => {
    const match = pattern.exec(text);
    return match && toSample([Number(match[1]), Number(match[2]), Number(match[3])]);
  };
}

/** Never follows a NetworkLink. */
export function createKmlHandler(document: TripDocument): XmlHandler {
  const openNames: string[] = [];
  const { addLine, fillLines } = createLineQueue();
  let placemark: Placemark | null = null;

  function appendText({ dom, openNodes }: Placemark, text: string): void {
    if (text) openNodes.at(-1)?.appendChild(dom.createTextNode(text));
  }

  return {
    finishDocument: fillLines,
    openElement(name, attributes, text) {
      openNames.push(name);
      document.emptyMessage ??= EMPTY_FILE_MESSAGES.get(name);
      if (name === 'Placemark' && !placemark) {
        // togeojson's types load another xmldom's declarations, which return the browser's document type.
        const dom = new DOMImplementation().createDocument(null, '') as unknown as Document;
        placemark = { dom, openNodes: [], segments: [], openTrack: null };
      }
      if (!placemark || placemark.openTrack) return;
      if (name === 'Track') return void (placemark.openTrack = { samples: [], timesMs: [] });
      const { dom, openNodes } = placemark;
      appendText(placemark, text);
      const element = dom.createElement(name);
      if (attributes.name) element.setAttribute('name', attributes.name);
      openNodes.push((openNodes.at(-1) ?? dom).appendChild(element));
    },
    closeElement(text) {
      const name = openNames.pop() ?? '';
      if (placemark?.openTrack) return closeTrackElement(placemark, name, text.trim());
      if (placemark) {
        if (name === 'coordinates' && openNames.at(-1) === 'LineString') {
          placemark.segments.push(addLine(createCoordinateReader(text)));
        } else {
          // Google Earth accepts a space after the longitude's comma, where togeojson would drop the position.
          appendText(placemark, name === 'coordinates' ? text.replace(/((?:^|\s)[^\s,]+,)\s+/g, '$1') : text);
        }
        placemark.openNodes.pop();
        if (placemark.openNodes.length > 0) return;
        addPlacemark(document, placemark);
        placemark = null;
      } else if (openNames.length === 1) {
        if (name === 'name') document.name ||= text.trim().replace(/\.km[lz]$/i, '');
        if (name === 'description') document.note ||= toPlainText(text);
      } else if (name === 'plainText') {
        document.note = text;
      }
    },
  };
}
