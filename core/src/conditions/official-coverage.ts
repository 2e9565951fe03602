import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import type { Position } from '../api/common';
import type { ConditionSource, StateOutline } from '../api/conditions';
import { DAY_MS } from '../format/dates';
import { computeBbox } from '../geo/bbox';
import { decodeTrackLines } from '../tracks/track-geometry';

const MAX_SOURCE_AGE_MS = 2 * DAY_MS;
/** About 10 km. */
const SAMPLE_SPACING_DEG = 0.1;

export function isSourceStale({ importedAt }: ConditionSource, nowMs: number): boolean {
  return nowMs - Date.parse(importedAt) > MAX_SOURCE_AGE_MS;
}

const polygonsByState = new WeakMap<StateOutline, Polygon[]>();

function getPolygons(state: StateOutline): Polygon[] {
  const polygons =
    polygonsByState.get(state) ??
    state.polygons.map((polylines): Polygon => {
      const coordinates = decodeTrackLines({ polylines });
      return { type: 'Polygon', coordinates, bbox: computeBbox(coordinates[0]!)! };
    });
  polygonsByState.set(state, polygons);
  return polygons;
}

/** The states that `line` enters, in the order of `states`. */
export function listCrossedStates(
  line: readonly Position[],
  states: readonly StateOutline[],
): StateOutline[] {
  const samples = line.slice(-1);
  for (const position of line) {
    const previous = samples[samples.length - 1]!;
    if (Math.abs(position[0] - previous[0]) + Math.abs(position[1] - previous[1]) > SAMPLE_SPACING_DEG)
      samples.push(position);
  }
  return states.filter((state) =>
    getPolygons(state).some((polygon) =>
      samples.some((position) => booleanPointInPolygon(position, polygon)),
    ),
  );
}
