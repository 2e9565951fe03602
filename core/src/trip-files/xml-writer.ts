import type { TrackSample } from '../api/trips';
import type { Plan } from '../routing/plan';
import type { Caption, FileWaypoint } from './trip-document';

export const CREATOR = 'Saltbush';
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
export const EXTENSION_NAMESPACE = 'xmlns:saltbush="urn:saltbush:trip:1"';
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };
/** XML 1.0 cannot represent these, even as character references. */
const ILLEGAL_CHARACTER = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface ExportedSegment {
  pointCount: number;
  /** The points from `startIndex` up to `endIndex`, in pages, so that a long track is never in memory whole. */
  readPages: (startIndex: number, endIndex: number) => AsyncIterable<readonly TrackSample[]>;
}

export interface ExportedTrack extends Caption {
  isTimed: boolean;
  segments: ExportedSegment[];
}

export interface ExportedTrip extends Caption {
  plan: Plan | null;
  waypoints: FileWaypoint[];
  tracks: ExportedTrack[];
}

/** Yields a document in chunks. */
export type TripWriter = (trip: ExportedTrip) => AsyncGenerator<string>;

export function omitIllegalCharacters(text: string): string {
  return text.replace(ILLEGAL_CHARACTER, '');
}

export function escapeText(text: string): string {
  return omitIllegalCharacters(text).replace(/[&<>\r]/g, (character) => ENTITIES[character] ?? '');
}

/** Empty for empty `text`. */
export function formatTextElement(tagName: string, text: string): string {
  const escaped = escapeText(text);
  return escaped && `<${tagName}>${escaped}</${tagName}>`;
}

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}

export async function* formatSegment(
  { pointCount, readPages }: ExportedSegment,
  formatPoint: (point: TrackSample) => string,
): AsyncGenerator<string> {
  for await (const points of readPages(0, pointCount)) yield points.map(formatPoint).join('');
}
