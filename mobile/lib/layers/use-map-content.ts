import type { MapOverlay, MapStyle } from '@saltbush/core/map-style/types';
import type { Viewport } from '../services/map-renderer';

export interface MapContent {
  mapStyle: MapStyle;
  attribution: string;
  /** Drawn under the screen's own overlays: the "Not downloaded" mask. */
  overlays: readonly MapOverlay[];
}

const EMPTY: MapContent = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  attribution: '',
  overlays: [],
};

// SKELETON: the traveller's chosen layers, from downloaded or remote tiles. Null while loading.
export function useMapContent(_viewport: Viewport | null): MapContent | null {
  return EMPTY;
}

// SKELETON: the touring map from the server. It must not open SQLite, because share links use it.
export function useOnlineMapContent(): MapContent | null {
  return EMPTY;
}
