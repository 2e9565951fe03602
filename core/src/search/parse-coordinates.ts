import type { LatLon } from '../api/common';
import { listGridReferences } from './grid-reference';

/** One half of a coordinate pair as typed. */
interface Angle {
  valueDeg: number;
  axis: 'lat' | 'lon' | null;
}

const LABELS_AND_UNITS =
  /\b(?:geo|gps|lat(?:itude)?|lng|lon(?:g(?:itude)?)?|deg(?:rees?)?|min(?:utes?)?|sec(?:onds?)?)\b|[°º˚'′’‘´`"″”“:=()[\]@*]|\.(?!\d)/g;
const DECIMAL_COMMA = /(\d+),(\d+)/g;
const TOKEN = /[-+]?\d+(?:\.\d+)?|[a-z]+|\S/g;
/** Over a string with `0` for each number and `h` for each hemisphere letter, the two groups are the two angles. */
const PAIR_SHAPES = [
  /^(h?0{1,3}h?),(h?0{1,3}h?),?$/,
  /^(h0{1,3})(h0{1,3})$/,
  /^(0{1,3}h)(0{1,3}h?)$/,
  /^(h?0)(0)$/,
  /^(h?00)(00)$/,
  /^(h?000)(000)$/,
];

/** `0` for a number, `h` for a hemisphere letter, `,` for a separator and `?` for anything else. */
export function getTokenShape(token: string): string {
  if (/\d/.test(token)) return '0';
  if (/^[nsew]$/.test(token)) return 'h';
  return ',;/'.includes(token) ? ',' : '?';
}

/** `valueDeg` is NaN when minutes or seconds are malformed. */
function readAngle(tokens: string[]): Angle {
  const numbers = tokens.filter((token) => getTokenShape(token) === '0');
  const hemisphere = tokens.find((token) => getTokenShape(token) === 'h');
  const isValid =
    numbers.slice(1).every((part) => /^\d/.test(part) && Number(part) < 60) &&
    numbers.slice(0, -1).every((part) => Number.isInteger(Number(part)));
  const magnitudeDeg = numbers.reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);
  const isNegative = numbers[0]?.startsWith('-') || hemisphere === 's' || hemisphere === 'w';
  return {
    valueDeg: isValid ? Number((isNegative ? -magnitudeDeg : magnitudeDeg).toFixed(7)) : NaN,
    axis: hemisphere ? ('ns'.includes(hemisphere) ? 'lat' : 'lon') : null,
  };
}

/** `text` must be normalised. */
export function tokenizeCoordinates(text: string): string[] {
  return (
    text
      .replace(/(north|south|east|west)\b/g, (word) => word.charAt(0))
      // The last letter of "it's" is not a hemisphere.
      .replace(/([a-z])['’]s\b/g, '$1s')
      .replace(LABELS_AND_UNITS, ' ')
      .match(TOKEN) ?? []
  );
}

/** Returns null unless `tokens` are exactly two angles. */
export function readPair(tokens: string[]): LatLon | null {
  const shape = tokens.map(getTokenShape).join('');
  const firstShape = PAIR_SHAPES.map((pattern) => pattern.exec(shape)?.[1]).find(Boolean);
  if (!firstShape) return null;
  const first = readAngle(tokens.slice(0, firstShape.length));
  const second = readAngle(tokens.slice(firstShape.length));
  if (first.axis && first.axis === second.axis) return { lat: NaN, lon: NaN };
  return first.axis === 'lon' || second.axis === 'lat'
    ? { lat: second.valueDeg, lon: first.valueDeg }
    : { lat: first.valueDeg, lon: second.valueDeg };
}

/** A comma between digits is a decimal comma when the text has exactly two, and no decimal point. */
export function normalizeCoordinateText(text: string): string {
  const lowerText = text.toLowerCase().replace(/[-−–—‐‑]\s*/g, '-');
  const hasDecimalCommas = lowerText.match(DECIMAL_COMMA)?.length === 2 && !/\d\.\d/.test(lowerText);
  return hasDecimalCommas ? lowerText.replace(DECIMAL_COMMA, '$1.$2') : lowerText;
}

/**
 * Reads decimal degrees, degrees and decimal minutes, DMS or a grid reference. Returns null unless `text`
 * is one position. The values are as typed, not range-checked, so that the caller can suggest a correction.
 */
export function parseCoordinatePair(text: string): LatLon | null {
  const normalizedText = normalizeCoordinateText(text);
  const [gridPoint, otherGridPoint] = listGridReferences(normalizedText);
  if (gridPoint) return otherGridPoint ? null : gridPoint;
  // "2/33" and "12-14 s" are the start of an address.
  return /^\s*\d+\s*[/-]\s*\d+[a-z\s,]*$/.test(normalizedText)
    ? null
    : readPair(tokenizeCoordinates(normalizedText));
}
