import type { LatLon } from '../api/common';

/** One half of a coordinate pair as typed. */
interface Angle {
  valueDeg: number;
  axis: 'lat' | 'lon' | null;
}

const LABELS_AND_UNITS =
  /\b(?:geo|gps|lat(?:itude)?|lng|lon(?:g(?:itude)?)?|deg(?:rees?)?|min(?:utes?)?|sec(?:onds?)?)\b|[°º˚'′’‘´`"″”“:=()[\]@*]|\.(?!\d)/g;
const TOKEN = /[-+]?\d+(?:\.\d+)?|[nsew]|[,;/]|\S/g;
/** Over a string with `0` for each number and `h` for each hemisphere letter, the two groups are the two angles. */
const PAIR_SHAPES = [
  /^(h?0{1,3}h?),(h?0{1,3}h?),?$/,
  /^(h0{1,3})(h0{1,3})$/,
  /^(0{1,3}h)(0{1,3}h?)$/,
  /^(h?0)(0)$/,
  /^(h?00)(00)$/,
  /^(h?000)(000)$/,
];

function getTokenShape(token: string): string {
  if (/\d/.test(token)) return '0';
  if ('nsew'.includes(token)) return 'h';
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

function readPair(text: string): LatLon | null {
  const tokens =
    text
      .replace(/(north|south|east|west)\b/g, (word) => word.charAt(0))
      .replace(LABELS_AND_UNITS, ' ')
      .match(TOKEN) ?? [];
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

export function normalizeCoordinateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[-−–—‐‑]\s*/g, '-')
    .replace(/^\s*(-?\d+),(\d+)[,;\s]+(-?\d+),(\d+)\s*$/, '$1.$2, $3.$4');
}

/**
 * Reads decimal degrees, degrees and decimal minutes, or DMS. Returns null unless all of `text` is a coordinate
 * pair. The values are as typed, not range-checked, so that the caller can suggest a correction.
 */
export function parseCoordinatePair(text: string): LatLon | null {
  const normalizedText = normalizeCoordinateText(text);
  // "2/33" and "12-14 s" are the start of an address.
  return /^\s*\d+\s*[/-]\s*\d+[a-z\s,]*$/.test(normalizedText) ? null : readPair(normalizedText);
}
