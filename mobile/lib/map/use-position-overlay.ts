import type { MapOverlay } from '@saltbush/core/map-style/types';
import { useMemo } from 'react';
import { useCurrentLocation } from '../location/use-current-location';
import { createPositionOverlay } from './point-overlays';

export function usePositionOverlay(): MapOverlay {
  const { fix, staleFixTimeMs } = useCurrentLocation();
  return useMemo(() => createPositionOverlay(fix, staleFixTimeMs !== null), [fix, staleFixTimeMs]);
}
