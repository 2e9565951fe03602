import type { Bbox, LatLon } from '../api/common';
import { LIMITS } from '../api/limits';
import { AUSTRALIA_BBOX, containsPoint } from '../geo/bbox';
import { measureDistanceM } from '../geo/distance';
import { listGridReferences } from './grid-reference';
import { getTokenShape, normalizeCoordinateText, readPair, tokenizeCoordinates } from './parse-coordinates';

const DECIMAL_PAIR = /(?:^|[^\d.])(-?\d{1,3}\.\d+)\s*(?:,|%2c)(?:[\s+]|%20)*(-?\d{1,3}\.\d+)/g;
/** The pin of a Google Maps place link. */
const LINK_PIN = /!8m2!3d(-?[\d.]+)!4d/g;
/** Google Maps and Apple Maps viewport values, which can be far from the subject of the link. */
const LINK_VIEWPORT = /(\/maps\/(?:place|search)\/[^@]*)@[^/]*|[?&](?:sll|s?spn|span)=[^&]*/g;
/** A directions link, or a place link that also holds the previously viewed place. */
const MULTIPLE_PLACE_LINK = /\/maps\/dir\/|[?&]saddr=|!1m\d+!3m\d+!1s/;
/** A message can repeat one position with fewer decimal places. */
const SAME_POSITION_M = 20;
/** The mainland; Lord Howe and Norfolk islands; Christmas and Cocos islands. */
const AUSTRALIAN_AREAS: Bbox[] = [AUSTRALIA_BBOX, [158, -32, 169, -28], [96, -13, 106, -10]];
/** Two angles with equally many numbers, so that a number of the surrounding text is not read as seconds. */
const PAIR_SHAPES = [3, 2, 1].flatMap((count) =>
  ['hN,?hN', 'Nh,?Nh', 'N,?N'].map((shape) => new RegExp(`^${shape.replaceAll('N', `0{${count}}`)}`)),
);

export function isInAustralia(point: LatLon): boolean {
  return AUSTRALIAN_AREAS.some((bbox) => containsPoint(bbox, point));
}

/** The pairs of angles in `text` that lie in Australia and are more precise than whole degrees. */
function listAnglePairs(text: string): LatLon[] {
  const tokens = tokenizeCoordinates(text);
  const shape = tokens.map(getTokenShape).join('');
  const points: LatLon[] = [];
  for (let start = 0; start < tokens.length; start++) {
    // An unsigned number after another may be the minutes of an angle.
    if (shape[start - 1] === '0' && /^\d+$/.test(tokens[start] ?? '')) continue;
    for (const pattern of PAIR_SHAPES) {
      const pairTokens = tokens.slice(start, start + (pattern.exec(shape.slice(start))?.[0].length ?? 0));
      const numbers = pairTokens.filter((token) => getTokenShape(token) === '0');
      const isPrecise =
        numbers.length > 2 || (numbers.length === 2 && numbers.some((number) => number.includes('.')));
      const point = isPrecise ? readPair(pairTokens) : null;
      if (!point || !isInAustralia(point)) continue;
      points.push(point);
      start += pairTokens.length - 1;
      break;
    }
  }
  return points;
}

/**
 * The position inside other text, such as a shared message or a map link. Returns `ambiguous` when `text`
 * has coordinates that do not identify one position, and null when it has none.
 */
export function findEmbeddedCoordinates(text: string): LatLon | 'ambiguous' | null {
  if (!/\d\d\D+\d/.test(text)) return null;
  const normalizedText = normalizeCoordinateText(text).replace(LINK_PIN, ' $1,');
  const hasDecimalPair = Boolean(normalizedText.match(DECIMAL_PAIR));
  if (hasDecimalPair && MULTIPLE_PLACE_LINK.test(normalizedText)) return 'ambiguous';

  // The search field truncates a paste at the limit, which can remove digits from a final number.
  const completeText = (
    text.length < LIMITS.searchTextLength ? normalizedText : normalizedText.replace(/[\d.]+$/, '')
  ).replace(LINK_VIEWPORT, '$1');
  const [point, ...otherPoints] = [
    ...[...completeText.matchAll(DECIMAL_PAIR)].map(([, lat, lon]) => ({
      lat: Number(lat),
      lon: Number(lon),
    })),
    ...listAnglePairs(completeText),
    ...listGridReferences(completeText),
  ];
  if (!point) return hasDecimalPair ? 'ambiguous' : null;
  return otherPoints.every((other) => measureDistanceM(point, other) <= SAME_POSITION_M)
    ? point
    : 'ambiguous';
}
