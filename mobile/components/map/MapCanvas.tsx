import type { LatLon } from '@saltbush/core/api/common';
import { AUSTRALIA_BBOX } from '@saltbush/core/geo/bbox';
import { adaptOverlays } from '@saltbush/core/map-style/adapt-overlays';
import type { MapPalette } from '@saltbush/core/map-style/palette';
import type { MapOverlay, MapStyle } from '@saltbush/core/map-style/types';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThrottledCallback } from 'use-debounce';
import { createStore } from 'zustand/vanilla';
import { useSession } from '../../lib/auth/use-session';
import { type CameraTarget, type MapSize, resolveCamera } from '../../lib/map/camera';
import { useCameraControl } from '../../lib/map/use-camera-control';
import { useRuntime } from '../../lib/runtime/context';
import type { Camera, EdgeInsets, MapPress, Viewport } from '../../lib/services/map-renderer';
import { useTheme } from '../../lib/theme/theme';
import { useSheetInsets } from '../ui/SheetHost';
import { MapCaption } from './MapCaption';

const VIEWPORT_THROTTLE_MS = 150;
const DEFAULT_CAMERA_TARGET: CameraTarget = { bbox: AUSTRALIA_BBOX };

export interface MapHandle {
  /** Changes the camera relative to its current state, as a zoom or compass button does. */
  updateCamera: (computeChanges: (camera: Camera) => Partial<Camera>) => void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  /**
   * The map moves each time this changes identity, so memoise it; null leaves the camera alone. The
   * target stays in view as insets change, until the traveller pans.
   */
  cameraTarget: CameraTarget | null;
  /** Bottom first. */
  overlays: readonly MapOverlay[];
  /** The area that the screen's own controls cover. An interactive map adds the Sheet of its SheetHost. */
  insets?: Partial<EdgeInsets>;
  isInteractive?: boolean;
  isRotatable?: boolean;
  /** Hides the scale bar and attribution, for a screen that credits the data itself. */
  isCaptionHidden?: boolean;
  accessibilityLabel: string;
  /** Throttled while the map moves, and always called once it stops. */
  onViewportChange?: (viewport: Viewport) => void;
  onUserPan?: () => void;
  onPress?: (press: MapPress) => void;
  onLongPress?: (point: LatLon) => void;
}

interface Props extends MapProps {
  content: {
    mapStyle: MapStyle;
    palette: MapPalette;
    attribution: string;
    overlays: readonly MapOverlay[];
  } | null;
}

/** Fills its parent with the platform's map renderer, and owns the camera and the caption. */
export function MapCanvas({
  ref,
  content,
  cameraTarget,
  overlays,
  isInteractive = true,
  isRotatable = false,
  ...props
}: Props): ReactElement {
  const { MapRenderer, apiUrl } = useRuntime().services;
  const { token } = useSession();
  const authorization = useMemo(
    () => (token ? { urlPrefix: `${apiUrl}/tiles/product-`, token } : null),
    [apiUrl, token],
  );

  const sheetInsets = useSheetInsets();
  const { top = 0, right = 0, bottom: ownBottom = 0, left: ownLeft = 0 } = props.insets ?? {};
  const bottom = Math.max(ownBottom, isInteractive ? sheetInsets.bottom : 0);
  const left = Math.max(ownLeft, isInteractive ? sheetInsets.left : 0);
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);

  const { colors } = useTheme();
  // Only a map that reaches the top of the screen has a top inset.
  const statusBarHeight = Math.min(top, useSafeAreaInsets().top);
  const [size, setSize] = useState<MapSize | null>(null);
  const [viewportStore] = useState(() => createStore<Viewport | null>(() => null));
  const { rendererRef, updateCamera, releaseTarget } = useCameraControl({
    cameraTarget,
    size,
    insets,
    viewportStore,
  });
  useImperativeHandle(ref, () => ({ updateCamera }));
  const reportViewport = useThrottledCallback(
    (viewport: Viewport) => props.onViewportChange?.(viewport),
    VIEWPORT_THROTTLE_MS,
  );

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.inset, pointerEvents: isInteractive ? 'auto' : 'none' },
      ]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that is covered by another measures as 0 x 0 in the browser.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
          setSize({ width, height });
      }}
    >
      {size && content && (
        <MapRenderer
          ref={rendererRef}
          mapStyle={content.mapStyle}
          overlays={adaptOverlays([...content.overlays, ...overlays], content.palette)}
          initialCamera={resolveCamera(cameraTarget ?? DEFAULT_CAMERA_TARGET, size, insets, null)}
          isInteractive={isInteractive}
          isRotatable={isRotatable}
          accessibilityLabel={props.accessibilityLabel}
          insets={insets}
          authorization={authorization}
          onViewportChange={(viewport) => {
            viewportStore.setState(viewport, true);
            reportViewport(viewport);
          }}
          onGesture={(gesture) => {
            releaseTarget();
            if (gesture === 'pan') props.onUserPan?.();
          }}
          onPress={(press) => props.onPress?.(press)}
          onLongPress={(point) => props.onLongPress?.(point)}
        />
      )}
      <View
        style={[styles.statusBarScrim, { height: statusBarHeight, backgroundColor: colors.mapCaption }]}
      />
      {content && !props.isCaptionHidden && (
        <MapCaption viewportStore={viewportStore} attribution={content.attribution} insets={insets} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
