import { type LatLon, latLonSchema } from '../api/common';
import type { SearchResult } from '../api/search';
import { formatDecimalCoordinates } from '../format/units';
import { findEmbeddedCoordinates, isInAustralia } from './embedded-coordinates';
import type { ScoredResults } from './scored-results';
import { parseCoordinatePair } from './parse-coordinates';

export function createPointResult(
  kind: 'coordinates' | 'words',
  name: string,
  { lat, lon }: LatLon,
): SearchResult {
  return { id: `${kind}:${name}`, name, group: 'places', kind, lat, lon };
}

/** A pair that lies in Australia only once swapped or negated yields a suggestion and no result. */
export function searchCoordinates(point: LatLon): ScoredResults {
  if (isInAustralia(point))
    return { results: [createPointResult('coordinates', formatDecimalCoordinates(point), point)] };
  const [first, second] = [Math.abs(point.lat), Math.abs(point.lon)];
  const correction = [
    { lat: -first, lon: second },
    { lat: -second, lon: first },
  ].find(isInAustralia);
  if (correction || latLonSchema.safeParse(point).success) {
    const message =
      'Those coordinates are outside Australia. Latitude comes first, and is negative or south.';
    return {
      results: [],
      notice: {
        code: 'outside_australia',
        message,
        suggestion: correction && formatDecimalCoordinates(correction),
      },
    };
  }
  const message =
    'Those coordinates aren’t valid. Latitude goes up to 90 N or S, longitude to 180 E or W, and minutes and seconds stay under 60. A grid reference needs its zone, as in 55H 693000 6093000.';
  return { results: [], notice: { code: 'invalid_coordinates', message } };
}

/** Returns null when `text` has no coordinates. */
export function searchCoordinateText(text: string): ScoredResults | null {
  const point = parseCoordinatePair(text) ?? findEmbeddedCoordinates(text);
  if (point !== 'ambiguous') return point && searchCoordinates(point);
  const message = 'That doesn’t point to one exact spot. Paste only the coordinates of the place you want.';
  return { results: [], notice: { code: 'invalid_coordinates', message } };
}
