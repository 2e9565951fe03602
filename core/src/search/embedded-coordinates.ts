import type { LatLon } from '../api/common';
import { LIMITS } from '../api/limits';
import { measureDistanceM } from '../geo/distance';
import { normalizeCoordinateText } from './parse-coordinates';

const DECIMAL_PAIR = /(?:^|[^\d.])(-?\d{1,3}\.\d+)\s*(?:,|%2c)(?:[\s+]|%20)*(-?\d{1,3}\.\d+)/g;
/** The pin of a Google Maps place link. */
const LINK_PIN = /!8m2!3d(-?[\d.]+)!4d/g;
/** Google Maps and Apple Maps viewport values, which can be far from the subject of the link. */
const LINK_VIEWPORT = /(\/maps\/(?:place|search)\/[^@]*)@[^/]*|[?&](?:sll|s?spn|span)=[^&]*/g;
/** A directions link, or a place link that also holds the previously viewed place. */
const MULTIPLE_PLACE_LINK = /\/maps\/dir\/|[?&]saddr=|!1m\d+!3m\d+!1s/;
/** A message can repeat one position with fewer decimal places. */
const SAME_POSITION_M = 20;

/**
 * The decimal pair inside other text, such as a shared message or a map link. Returns `ambiguous` when `text`
 * has coordinates that do not identify one position, and null when it has none.
 */
export function findEmbeddedCoordinates(text: string): LatLon | 'ambiguous' | null {
  const normalizedText = normalizeCoordinateText(text).replace(LINK_PIN, ' $1,');
  if (!normalizedText.match(DECIMAL_PAIR)) return null;
  if (MULTIPLE_PLACE_LINK.test(normalizedText)) return 'ambiguous';

  // The search field truncates a paste at the limit, which can remove digits from a final number.
  const completeText =
    text.length < LIMITS.searchTextLength ? normalizedText : normalizedText.replace(/[\d.]+$/, '');
  const [point, ...otherPoints] = [...completeText.replace(LINK_VIEWPORT, '$1').matchAll(DECIMAL_PAIR)].map(
    ([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }),
  );
  return point && otherPoints.every((other) => measureDistanceM(point, other) <= SAME_POSITION_M)
    ? point
    : 'ambiguous';
}
