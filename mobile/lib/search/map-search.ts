import type { Bbox } from '@saltbush/core/api/common';
import { createStore } from 'zustand/vanilla';
import { defineSingleton } from '../runtime/runtime';

interface MapSearch {
  text: string;
  bbox: Bbox;
}

interface MapSearchState {
  /** The search whose results the Map tab shows. */
  search: MapSearch | null;
  showSearch: (search: MapSearch) => void;
  clearSearch: () => void;
}

export const getMapSearchStore = defineSingleton(() =>
  createStore<MapSearchState>((setState) => ({
    search: null,
    showSearch: (search) => setState({ search }),
    clearSearch: () => setState({ search: null }),
  })),
);

/** `bbox` limited to valid coordinates, which the viewport of a zoomed-out map can exceed. */
export function clampBbox([west, south, east, north]: Bbox): Bbox {
  const clampLon = (lon: number): number => Math.min(180, Math.max(-180, lon));
  return [clampLon(west), south, clampLon(east), north];
}
