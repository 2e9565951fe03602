import type { MapOverlay } from '@saltbush/core/map-style/types';
import { useMemo } from 'react';
import { useCurrentLocation } from '../location/use-current-location';
import { createPositionOverlay } from './point-overlays';

/** `hasArrow` enlarges the dot for driving. */
export function usePositionOverlay({ hasArrow = false } = {}): MapOverlay {
  const { fix, staleFixTimeMs } = useCurrentLocation();
  return useMemo(
    () => createPositionOverlay(fix, staleFixTimeMs !== null, hasArrow),
    [fix, staleFixTimeMs, hasArrow],
  );
}
