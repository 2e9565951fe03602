import { SaxesParser, type SaxesTagPlain } from 'saxes';
import type { TrackSample } from '../api/trips';
import { truncateText } from '../trips/names';
import { GpxError, type GpxHeader, type GpxPoint } from './types';
import { parseDegrees, parseElevationM, parseTimeMs } from './values';

const POINT_PATHS = ['gpx/wpt', 'gpx/rte/rtept', 'gpx/trk/trkseg/trkpt'];
const POINT_ELEMENTS = ['wpt', 'rtept', 'trkpt'];
const QUOTED_VALUE_LENGTH = 30;

export interface GpxDocument extends GpxHeader {
  /** The non-empty segments of every track, in file order. */
  segments: TrackSample[][];
}

function joinParagraphs(existing: string, addition: string): string {
  // Unlike Array.join, concatenation does not copy `existing`, so reading many descriptions takes linear time.
  return existing && addition && existing !== addition ? `${existing}\n${addition}` : existing || addition;
}

/** A streaming reader of GPX 1.0 and 1.1. Its methods throw GpxError. */
export class GpxReader {
  private readonly parser = new SaxesParser();
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly document: GpxDocument = { name: '', notes: '', waypoints: [], routes: [], segments: [] };
  /** The path of each open element, without namespace prefixes. */
  private readonly paths: string[] = [];
  private point: (GpxPoint & { altM: number | null }) | null = null;
  private text = '';
  private hasContent = false;
  private hasRoot = false;

  constructor() {
    this.parser.on('opentag', (tag) => this.openElement(tag));
    this.parser.on('closetag', () => this.closeElement());
    this.parser.on('text', (text) => (this.text += text));
    this.parser.on('cdata', (text) => (this.text += text));
    this.parser.on('error', ({ message }) => {
      if (!this.hasRoot) throw new GpxError('This isn’t a GPX file.');
      throw new GpxError(
        `This file is damaged at line ${this.parser.line}: ${message.replace(/^[\d:]+ /, '')}`,
      );
    });
  }

  readChunk(bytes: Uint8Array): void {
    const decoded = this.decodeChunk(bytes);
    // XML forbids white space before its declaration, but files that were pasted or templated have it.
    const text = this.hasContent ? decoded : decoded.trimStart();
    this.hasContent ||= text !== '';
    this.parser.write(text);
  }

  finishDocument(): GpxDocument {
    if (!this.hasContent) throw new GpxError('This file is empty.');
    if (this.paths.length > 0) {
      throw new GpxError(
        'This file is cut short, or has an “&” that should be written “&amp;”. Export it again.',
      );
    }
    this.parser.close();
    const routes = this.document.routes.filter((route) => route.length > 0);
    const segments = this.document.segments.filter((segment) => segment.length > 0);
    if (this.document.waypoints.length + routes.length + segments.length === 0) {
      throw new GpxError('This GPX file has no tracks, routes or waypoints.');
    }
    return { ...this.document, routes, segments };
  }

  private decodeChunk(bytes: Uint8Array): string {
    try {
      return this.decoder.decode(bytes, { stream: true });
    } catch (error) {
      throw new GpxError('This isn’t a GPX file in UTF-8. Unzip it, or save it again as UTF-8.', {
        cause: error,
      });
    }
  }

  private parseValue<Value>(label: string, text: string, parseText: (text: string) => Value): Value {
    const value = parseText(text.trim());
    if (!Number.isNaN(value)) return value;
    const problem = text
      ? `“${truncateText(text, QUOTED_VALUE_LENGTH)}” isn’t a valid ${label}`
      : `a point has no ${label}`;
    throw new GpxError(`At line ${this.parser.line}, ${problem}.`);
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    const localName = name.slice(name.indexOf(':') + 1);
    if (!this.hasRoot && localName !== 'gpx') {
      throw new GpxError(
        `This isn’t a GPX file: it contains “${truncateText(localName, QUOTED_VALUE_LENGTH)}” data.`,
      );
    }
    const path = this.hasRoot ? `${this.paths.at(-1)}/${localName}` : localName;
    this.hasRoot = true;
    this.paths.push(path);
    this.text = '';
    if (path === 'gpx/rte') this.document.routes.push([]);
    if (path === 'gpx/trk/trkseg') this.document.segments.push([]);
    if (POINT_PATHS.includes(path)) {
      const lat = this.parseValue('latitude', attributes.lat ?? '', (text) => parseDegrees(text, 90));
      const lon = this.parseValue('longitude', attributes.lon ?? '', (text) => parseDegrees(text, 180));
      this.point = { lat, lon, name: '', note: '', altM: null, t: null };
    } else if (POINT_ELEMENTS.includes(localName) && !path.includes('/extensions/')) {
      throw new GpxError(
        `At line ${this.parser.line}, a “${localName}” point is outside its track segment or route.`,
      );
    }
  }

  private closeElement(): void {
    const path = this.paths.pop() ?? '';
    const parentPath = this.paths.at(-1) ?? '';
    const { document, point } = this;
    if (point && POINT_PATHS.includes(parentPath)) {
      const fieldName = path.slice(parentPath.length + 1);
      if (fieldName === 'ele') point.altM = this.parseValue('elevation', this.text, parseElevationM);
      if (fieldName === 'time') point.t = this.parseValue('time', this.text, parseTimeMs);
      if (fieldName === 'name') point.name = this.text.trim();
      if (fieldName === 'cmt' || fieldName === 'desc')
        point.note = joinParagraphs(point.note, this.text.trim());
    } else if (point && POINT_PATHS.includes(path)) {
      const { lat, lon, altM, t, name, note } = point;
      if (path === 'gpx/wpt') document.waypoints.push({ lat, lon, name, note, t });
      else if (parentPath === 'gpx/rte') document.routes.at(-1)?.push({ lat, lon, name, note, t });
      else document.segments.at(-1)?.push({ lat, lon, altM, accuracyM: null, speedMps: null, t });
      this.point = null;
    } else if (['gpx', 'gpx/metadata', 'gpx/rte', 'gpx/trk'].includes(parentPath)) {
      if (path.endsWith('/name')) document.name ||= this.text.trim();
      if (path.endsWith('/desc')) document.notes = joinParagraphs(document.notes, this.text.trim());
    }
  }
}
