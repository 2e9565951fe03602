import type { Bbox, LatLon } from '@saltbush/core/api/common';
import type { MapOverlay, MapStyle } from '@saltbush/core/map-style/types';
import type { ComponentType, Ref } from 'react';

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Camera {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
}

export interface Viewport extends Camera {
  bbox: Bbox;
}

export interface MapPress {
  point: LatLon;
  /** The properties of the features within touch distance, topmost first. */
  features: Record<string, unknown>[];
}

export interface MapRendererHandle {
  setCamera: (camera: Camera, durationMs: number) => void;
  /** The number of vector features drawn in the whole view. */
  countRenderedFeatures: () => Promise<number>;
}

export interface MapRendererProps {
  ref: Ref<MapRendererHandle>;
  mapStyle: MapStyle;
  /** Bottom first. */
  overlays: readonly MapOverlay[];
  initialCamera: Camera;
  isInteractive: boolean;
  isRotatable: boolean;
  accessibilityLabel: string;
  /** The part of the view that other controls cover; a renderer keeps its own ornaments out of it. */
  insets: EdgeInsets;
  /** Sent as a bearer token with requests whose URL starts with `urlPrefix`, and with no others. */
  authorization: { urlPrefix: string; token: string } | null;
  onViewportChange: (viewport: Viewport) => void;
  /** Called during a pan or zoom gesture. */
  onGesture: (gesture: 'pan' | 'zoom') => void;
  onPress: (press: MapPress) => void;
  onLongPress: (point: LatLon) => void;
}

export type MapRenderer = ComponentType<MapRendererProps>;

export const MAP_ZOOM_RANGE = { min: 2, max: 17 } as const;
/** Half the side of the square that a tap selects features from. */
export const MAP_TOUCH_RADIUS = 14;
