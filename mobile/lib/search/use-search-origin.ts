import type { LatLon } from '@saltbush/core/api/common';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useCurrentLocation } from '../location/use-current-location';
import { useRuntime } from '../runtime/context';
import { defineSingleton, type Runtime } from '../runtime/runtime';

const DISTINCT_AREA_M = 20_000;

/** The centre of the Map tab, or null while it shows too much of the country to mean one area. */
const getMapCenterStore = defineSingleton(() => createStore<LatLon | null>(() => null));

export function setSearchMapCenter(runtime: Runtime, center: LatLon | null): void {
  getMapCenterStore(runtime).setState(center, true);
}

/**
 * Both are fixed while search is open, so that results are stable in a moving vehicle. `mapCenter` is null within
 * DISTINCT_AREA_M of `position`.
 */
export function useSearchOrigin(): { position: LatLon | null; mapCenter: LatLon | null } {
  const { fix } = useCurrentLocation();
  const [mapCenter] = useState(getMapCenterStore(useRuntime()).getState);
  const [position, setPosition] = useState<LatLon | null>(fix);
  if (fix && !position) setPosition(fix);
  const isCenterNearPosition =
    position && mapCenter && measureDistanceM(position, mapCenter) < DISTINCT_AREA_M;
  return { position, mapCenter: isCenterNearPosition ? null : mapCenter };
}
