import { containsPoint } from '@saltbush/core/geo/bbox';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Camera, EdgeInsets, MapRendererHandle, Viewport } from '../services/map-renderer';
import { DURATIONS_MS } from '../theme/tokens';
import { type CameraTarget, DEFAULT_ZOOM, type MapSize, resolveCamera } from './camera';

/** Tracking that starts below this zoom moves in to DEFAULT_ZOOM. */
const OVERVIEW_ZOOM = 8;
/** Moving the camera cancels a gesture in progress, so tracking waits this long after one. */
const GESTURE_HOLD_MS = 600;

interface Options {
  cameraTarget: CameraTarget | null;
  size: MapSize | null;
  insets: EdgeInsets;
  viewportStore: StoreApi<Viewport | null>;
}

interface CameraControl {
  rendererRef: RefObject<MapRendererHandle | null>;
  updateCamera: (computeChanges: (camera: Camera) => Partial<Camera>) => void;
  /** Stops keeping the current target in view, because the traveller moved the map. */
  releaseTarget: () => void;
}

function isTrackingTarget(target: CameraTarget | null): boolean {
  return target !== null && 'center' in target && target.isTracking === true;
}

/** Moves the renderer's camera to `cameraTarget`, and again when the size or insets change. */
export function useCameraControl({ cameraTarget, size, insets, viewportStore }: Options): CameraControl {
  const rendererRef = useRef<MapRendererHandle>(null);
  const stateRef = useRef({
    previousTarget: null as CameraTarget | null,
    /** The last commanded camera. Building on it keeps an interrupted animation from freezing a partial zoom. */
    destination: null as Camera | null,
    isReleased: false,
    lastGestureMs: 0,
  });

  const moveCamera = useCallback(
    (camera: Camera) => {
      const viewport = viewportStore.getState();
      // A distant target is jumped to, which loads no tiles along the way.
      const isNearby =
        viewport && containsPoint(viewport.bbox, camera.center) && Math.abs(viewport.zoom - camera.zoom) <= 2;
      stateRef.current.destination = camera;
      rendererRef.current?.setCamera(camera, isNearby ? DURATIONS_MS.slow : 0);
    },
    [viewportStore],
  );

  useEffect(() => {
    if (!size) return;
    const state = stateRef.current;
    const isTracking = isTrackingTarget(cameraTarget);
    const wasTracking = isTrackingTarget(state.previousTarget);
    if (cameraTarget !== state.previousTarget) state.isReleased = false;
    state.previousTarget = cameraTarget;
    if (!cameraTarget || state.isReleased) return;
    if (isTracking && wasTracking && Date.now() - state.lastGestureMs < GESTURE_HOLD_MS) return;
    const current = state.destination ?? viewportStore.getState();
    const shouldZoomIn = isTracking && !wasTracking && (current?.zoom ?? 0) < OVERVIEW_ZOOM;
    moveCamera(
      resolveCamera(
        shouldZoomIn ? { ...cameraTarget, zoom: DEFAULT_ZOOM } : cameraTarget,
        size,
        insets,
        current,
      ),
    );
  }, [cameraTarget, size, insets, moveCamera, viewportStore]);

  return {
    rendererRef,
    updateCamera(computeChanges) {
      const camera = stateRef.current.destination ?? viewportStore.getState();
      stateRef.current.isReleased = true;
      if (!camera) return;
      const changed = { ...camera, ...computeChanges(camera) };
      // A tracked position is not the centre of the view, and must stay where it is.
      const trackedTarget = isTrackingTarget(cameraTarget) && cameraTarget;
      moveCamera(
        trackedTarget && size && changed.zoom !== camera.zoom
          ? resolveCamera(trackedTarget, size, insets, changed)
          : changed,
      );
    },
    releaseTarget: () =>
      void Object.assign(stateRef.current, {
        isReleased: true,
        destination: null,
        lastGestureMs: Date.now(),
      }),
  };
}
