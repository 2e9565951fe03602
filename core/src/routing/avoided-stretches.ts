import polyline from '@mapbox/polyline';
import type { Position } from '../api/common';
import { type AvoidedStretch, STOP_LABEL_LENGTH } from '../api/routing';
import { truncateText } from '../trips/names';
import { simplifyLine } from '../trips/simplify';

/** Well inside the distance within which the router matches a road to a line. */
const LINE_TOLERANCE_M = 8;

/** Covers the roads along `line`, or the whole track without one. */
export function createAvoidedStretch(trackId: string, name: string, line?: Position[]): AvoidedStretch {
  const coordinates = line && simplifyLine(line, LINE_TOLERANCE_M);
  return {
    trackId,
    name: truncateText(name, STOP_LABEL_LENGTH),
    ...(coordinates && { polyline: polyline.fromGeoJSON({ type: 'LineString', coordinates }) }),
  };
}

export function removeAvoidedStretch(
  stretches: readonly AvoidedStretch[],
  stretch: AvoidedStretch,
): AvoidedStretch[] {
  return stretches.filter(
    (other) => other.trackId !== stretch.trackId || other.polyline !== stretch.polyline,
  );
}

export function addAvoidedStretch(
  stretches: readonly AvoidedStretch[],
  stretch: AvoidedStretch,
): AvoidedStretch[] {
  return [...removeAvoidedStretch(stretches, stretch), stretch];
}
