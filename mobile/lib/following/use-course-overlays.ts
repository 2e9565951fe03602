import type { Position } from '@saltbush/core/api/common';
import {
  type Course,
  findEdgePosition,
  isNamedStop,
  isUnroutedEdge,
  sliceCourseLine,
} from '@saltbush/core/following/course';
import type { Progress } from '@saltbush/core/following/progress';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import type { Feature, LineString } from 'geojson';
import { useMemo } from 'react';
import { ARROW_LAYOUT } from '../map/point-overlays';
import { createRouteOverlays } from '../routing/route-overlays';

type LineLayer = Extract<OverlayLayer, { type: 'line' }>;

/** The line to the next stop is cut at multiples of these, so that a fix redraws only its short near part. */
const PART_EDGE_COUNTS = { near: 100, middle: 3_000 };

function createLineLayer(id: string, isUnrouted: boolean, paint: LineLayer['paint']): LineLayer {
  return {
    id,
    type: 'line',
    filter: ['==', ['get', 'isUnrouted'], isUnrouted],
    // A butt cap leaves no seam where two overlays meet.
    layout: { 'line-join': 'round', 'line-cap': isUnrouted ? 'round' : 'butt' },
    paint,
  };
}

function createUnroutedLayer(id: string, width: number): LineLayer {
  return createLineLayer(`${id}-unrouted`, true, {
    'line-color': OVERLAY_COLORS.unrouted,
    'line-width': width,
    'line-dasharray': [0.01, 1.7],
  });
}

/** Wider than a recording's line, which is drawn over it when the traveller retraces the trip being recorded. */
function createLegLayers(id: string): OverlayLayer[] {
  return [
    createLineLayer(`${id}-unrouted-casing`, true, { 'line-color': OVERLAY_COLORS.ring, 'line-width': 10 }),
    createUnroutedLayer(id, 7),
    createLineLayer(`${id}-casing`, false, { 'line-color': OVERLAY_COLORS.routeCasing, 'line-width': 15 }),
    createLineLayer(`${id}-line`, false, { 'line-color': OVERLAY_COLORS.route, 'line-width': 11 }),
    {
      id: `${id}-arrows`,
      type: 'symbol',
      filter: ['==', ['get', 'isUnrouted'], false],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 44,
        ...ARROW_LAYOUT,
        'text-size': 24,
      },
      paint: { 'text-color': OVERLAY_COLORS.ring },
    },
  ];
}

const LAYERS = {
  'course-whole': [
    createUnroutedLayer('course-whole', 4),
    createLineLayer('course-whole-line', false, {
      'line-color': OVERLAY_COLORS.routeDimmed,
      'line-width': 6,
    }),
  ],
  'course-day': [
    createLineLayer('course-day-casing', false, {
      'line-color': OVERLAY_COLORS.routeCasing,
      'line-width': 7,
    }),
    createLineLayer('course-day-line', false, { 'line-color': OVERLAY_COLORS.route, 'line-width': 4 }),
  ],
  'course-far': createLegLayers('course-far'),
  'course-middle': createLegLayers('course-middle'),
  'course-near': createLegLayers('course-near'),
};

function createLineFeatures(course: Course, startM: number, endM: number): Feature[] {
  const line = sliceCourseLine(course, { startM, endM });
  const createFeature = (coordinates: Position[], isUnrouted: boolean): Feature<LineString> => ({
    type: 'Feature',
    properties: { isUnrouted },
    geometry: { type: 'LineString', coordinates },
  });
  if (course.unroutedDistancesM.at(-1) === 0) return [createFeature(line, false)];
  const firstEdge = findEdgePosition(course, startM).edgeIndex;
  const features: Feature[] = [];
  for (let start = 0, end = 1; end < line.length; end++) {
    const isUnrouted = isUnroutedEdge(course, firstEdge + start);
    if (end < line.length - 1 && isUnroutedEdge(course, firstEdge + end) === isUnrouted) continue;
    features.push(createFeature(line.slice(start, end + 1), isUnrouted));
    start = end;
  }
  return features;
}

function useSpanOverlay(
  id: keyof typeof LAYERS,
  course: Course | undefined,
  startM: number,
  endM: number,
): MapOverlay {
  return useMemo(() => {
    const features = course && endM > startM ? createLineFeatures(course, startM, endM) : [];
    return {
      id,
      layers: LAYERS[id],
      placement: 'under_labels',
      data: { type: 'FeatureCollection', features },
    };
  }, [id, course, startM, endM]);
}

/** The way to the next stop is bold and has arrows, the rest of the day is thinner, and all else is dimmed. */
export function useCourseOverlays(course: Course | undefined, progress: Progress | null): MapOverlay[] {
  const alongM = progress?.alongM ?? 0;
  const stopM = progress?.nextStop.stop.alongM ?? 0;
  function getPartEndM(edgeCount: number): number {
    const endIndex = (Math.floor((progress?.edgeIndex ?? 0) / edgeCount) + 2) * edgeCount;
    return Math.min(stopM, course?.distancesM[endIndex] ?? Infinity);
  }
  const [nearEndM, middleEndM] = [getPartEndM(PART_EDGE_COUNTS.near), getPartEndM(PART_EDGE_COUNTS.middle)];
  return [
    useSpanOverlay('course-whole', course, 0, Infinity),
    useSpanOverlay('course-day', course, stopM, progress?.dayEnd.stop.alongM ?? Infinity),
    useSpanOverlay('course-far', course, middleEndM, stopM),
    useSpanOverlay('course-middle', course, nearEndM, middleEndM),
    useSpanOverlay('course-near', course, alongM, nearEndM),
    useMemo(() => createRouteOverlays(null, course?.stops.filter(isNamedStop) ?? [])[1], [course]),
  ];
}
