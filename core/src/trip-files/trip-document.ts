import type { LatLon } from '../api/common';
import type { TrackSample } from '../api/trips';

/** Both are plain text, and empty when absent. */
export interface Caption {
  name: string;
  note: string;
}

export interface FileWaypoint extends LatLon, Caption {
  altM: number | null;
  /** Epoch milliseconds. */
  t: number | null;
  /** The file's original icon name and type name; empty when absent. */
  symbol: string;
  category: string;
  isPrivate: boolean;
}

export interface FileTrack extends Caption {
  segments: TrackSample[][];
}

export interface FileRoute extends Caption {
  /** The points of `shape` that are not marked as only shaping it. */
  stops: FileWaypoint[];
  shape: TrackSample[];
  /** The plan that Saltbush exported as this route; otherwise empty. */
  planJson: string;
}

/** The content of a file of any format, in file order. */
export interface TripDocument extends Caption {
  waypoints: FileWaypoint[];
  routes: FileRoute[];
  tracks: FileTrack[];
  /** The user-facing message for a file that contains none of these. */
  emptyMessage?: string;
}

/** A file that cannot be imported. The message is written for the traveller. */
export class TripFileError extends Error {}

export function createTripDocument(): TripDocument {
  return { name: '', note: '', waypoints: [], routes: [], tracks: [] };
}

export function createFileWaypoint({ lat, lon }: LatLon, fields?: Partial<FileWaypoint>): FileWaypoint {
  return {
    lat,
    lon,
    name: '',
    note: '',
    altM: null,
    t: null,
    symbol: '',
    category: '',
    isPrivate: false,
    ...fields,
  };
}

/** `description` completes "This is …". */
export function createFormatError(
  description: string,
  advice = 'Export it as GPX from the app that made it, and import that.',
): TripFileError {
  return new TripFileError(`This is ${description}. Saltbush imports GPX, KML, KMZ and GeoJSON. ${advice}`);
}

/** Fills a TripDocument from a file's text, in chunks. */
export interface TextReader {
  readText: (chunk: string) => void;
  finishDocument: () => void | Promise<void>;
}

/** Receives the elements below the root, without namespace prefixes. `text` is the text since the previous tag. */
export interface XmlHandler {
  openElement: (name: string, attributes: Record<string, string>, text: string) => void;
  closeElement: (text: string) => void;
  finishDocument?: TextReader['finishDocument'];
  /** Reads any plain track points at `offset`, which follows a tag, without the XML parser. Returns the offset after them. */
  readPlainPoints?: (chunk: string, offset: number) => number;
}
