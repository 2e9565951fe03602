import { latLonSchema } from '@saltbush/core/api/common';
import { useMemo } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useLocalQuery } from '../runtime/use-local-query';
import { useCurrentLocation } from '../location/use-current-location';
import { useRuntime } from '../runtime/context';
import type { Viewport } from '../services/map-renderer';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import type { CameraTarget } from './camera';
import { getMainMapStore } from './main-map-store';

const savedCameraSchema = z.object({ center: latLonSchema, zoom: z.number() }).nullable();
const CAMERA_SETTING: Setting<z.infer<typeof savedCameraSchema>> = {
  key: 'mapCamera',
  scope: 'device',
  schema: savedCameraSchema,
  defaultValue: null,
};

export const HEADING_UP_SETTING: Setting<boolean> = {
  key: 'isHeadingUp',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
};

const SAVE_DELAY_MS = 1_000;
const MAX_SAVE_DELAY_MS = 30_000;

interface MainCamera {
  /** False until the camera of the previous launch has been read. */
  isLoaded: boolean;
  cameraTarget: CameraTarget | null;
  saveViewport: (viewport: Viewport) => void;
}

/** The Map tab's camera: the traveller's position while following, else the latest requested target, else the saved camera. */
export function useMainCamera({ isHeadingUp = false } = {}): MainCamera {
  const runtime = useRuntime();
  const { cameraTarget, isFollowingPosition } = useStore(getMainMapStore(runtime));
  const { lat, lon, headingDeg } = useCurrentLocation().fix ?? {};
  const bearingDeg = isHeadingUp ? (headingDeg ?? undefined) : undefined;
  const savedCamera = useLocalQuery({
    queryKey: ['mapCamera'],
    tableNames: [],
    read: (database) => readSetting(database, CAMERA_SETTING),
  });
  const positionTarget = useMemo(
    () =>
      lat === undefined || lon === undefined ? null : { center: { lat, lon }, bearingDeg, isTracking: true },
    [lat, lon, bearingDeg],
  );
  const saveViewport = useDebouncedCallback(
    // Only the starting view of the next launch depends on this write.
    (viewport: Viewport) => void writeSetting(runtime.database, CAMERA_SETTING, viewport).catch(console.warn),
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS },
  );
  return {
    isLoaded: !savedCamera.isPending,
    cameraTarget: isFollowingPosition ? (positionTarget ?? savedCamera.data ?? null) : cameraTarget,
    saveViewport,
  };
}
