import Mapbox, { Camera as MapboxCamera, type MapState, MapView } from '@rnmapbox/maps';
import type { Position } from '@saltbush/core/api/common';
import { toLatLon } from '@saltbush/core/geo/distance';
import { insertLayers, LABEL_BOUNDARY_LAYER } from '@saltbush/core/map-style/overlay-order';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import {
  type Camera,
  MAP_TOUCH_RADIUS,
  MAP_ZOOM_RANGE,
  type MapRendererProps,
  type Viewport,
} from '../../lib/services/map-renderer';
import { classifyGesture, toCameraStop, toViewport } from './mapbox-camera';
import { initializeMapbox } from './mapbox-setup';
import { LOWERED_ANCHOR_SUFFIX, MapboxOverlay } from './MapboxOverlay';

// Mapbox stacks layers in the order they mount, so each overlay is inserted below an anchor of its own.
const ANCHOR_COUNT = 32;

function createAnchorLayers(suffix: string): object[] {
  return Array.from({ length: ANCHOR_COUNT }, (_value, index) => ({
    ...LABEL_BOUNDARY_LAYER,
    id: `overlay-anchor-${index}${suffix}`,
  }));
}

/** The camera has settled after this long without a change. `onMapIdle` would also wait for tiles to load. */
const SETTLE_DELAY_MS = 300;
/** A high-rate GPS receiver keeps the camera moving, which must not delay a new style indefinitely. */
const MAX_SETTLE_DELAY_MS = 3_000;

function useMapboxInitialization(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);
  useEffect(
    () =>
      void initializeMapbox().then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      ),
    [],
  );
  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}

function useAuthorizationHeader(authorization: MapRendererProps['authorization']): void {
  useEffect(() => {
    if (!authorization) return Mapbox.removeCustomHeader('Authorization');
    // Without urlRegexp the header goes to every host. Android matches it against the whole URL.
    const urlRegexp = `^${authorization.urlPrefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}.*$`;
    Mapbox.addCustomHeader('Authorization', `Bearer ${authorization.token}`, { urlRegexp });
  }, [authorization]);
}

export function MapboxRenderer({
  ref,
  mapStyle,
  overlays,
  insets,
  isInteractive,
  ...props
}: MapRendererProps): ReactElement | null {
  const isInitialized = useMapboxInitialization();
  useAuthorizationHeader(props.authorization);
  const mapViewRef = useRef<MapView>(null);
  const cameraRef = useRef<MapboxCamera>(null);
  const loadedViewRef = useRef<MapView>(null);
  const deferredViewportRef = useRef<Viewport>(null);
  const [restoredCamera, setRestoredCamera] = useState(props.initialCamera);
  const [isMoving, setIsMoving] = useState(false);
  // A pan is what switches between downloaded and remote tiles, and a remount would end that pan.
  const [appliedStyle, setAppliedStyle] = useState(mapStyle);
  if (!isMoving && appliedStyle !== mapStyle) setAppliedStyle(mapStyle);
  const styleJson = useMemo(
    () =>
      JSON.stringify({
        ...appliedStyle,
        layers: insertLayers(appliedStyle, createAnchorLayers(LOWERED_ANCHOR_SUFFIX), createAnchorLayers('')),
      }),
    [appliedStyle],
  );

  const settleCamera = useDebouncedCallback(
    (camera: Camera) => {
      setRestoredCamera(camera);
      setIsMoving(false);
    },
    SETTLE_DELAY_MS,
    { maxWait: MAX_SETTLE_DELAY_MS },
  );

  function moveCamera(camera: Camera, durationMs: number): void {
    cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationMode: durationMs > 0 ? 'easeTo' : 'moveTo',
      animationDuration: durationMs,
    });
  }

  /** Android applies `defaultSettings` before the style loads, and can reset the latitude to 0 (rnmapbox/maps#4273). */
  function handleStyleLoad(): void {
    loadedViewRef.current = mapViewRef.current;
    moveCamera(restoredCamera, 0);
    // A camera that is already at its target emits no further event.
    if (deferredViewportRef.current) props.onViewportChange(deferredViewportRef.current);
    deferredViewportRef.current = null;
  }

  function handleIdle(state: MapState): void {
    if (loadedViewRef.current !== mapViewRef.current) handleStyleLoad();
    // iOS can apply the initial camera before it starts sending camera events.
    const viewport = toViewport(state);
    if (viewport) props.onViewportChange(viewport);
  }

  function handleCameraChange(state: MapState): void {
    const viewport = toViewport(state);
    if (loadedViewRef.current !== mapViewRef.current) {
      deferredViewportRef.current = viewport;
      return;
    }
    if (!viewport) return;
    setIsMoving(true);
    settleCamera(viewport);
    if (state.gestures.isGestureActive) props.onGesture(classifyGesture(restoredCamera, viewport));
    props.onViewportChange(viewport);
  }

  useImperativeHandle(ref, () => ({
    setCamera(camera, durationMs) {
      setRestoredCamera(camera);
      moveCamera(camera, durationMs);
    },
    countRenderedFeatures: async () =>
      (await mapViewRef.current?.queryRenderedFeaturesInRect([], [], []))?.features.length ?? 0,
  }));

  if (!isInitialized) return null;
  return (
    <MapView
      // iOS mishandles a style reload in @rnmapbox/maps 10.3.5, so a new style remounts the view.
      key={styleJson}
      ref={mapViewRef}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      accessibilityLabel={props.accessibilityLabel}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={props.isRotatable}
      pitchEnabled={false}
      scaleBarEnabled={false}
      compassEnabled={false}
      // Mapbox's terms require both; the attribution button holds the telemetry setting.
      logoPosition={{ left: insets.left + 8, bottom: insets.bottom + 28 }}
      attributionPosition={{ right: insets.right + 4, bottom: insets.bottom + 28 }}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapIdle={handleIdle}
      onLongPress={({ geometry }) => props.onLongPress(toLatLon(geometry.coordinates as Position))}
      onPress={async ({ geometry, properties: { screenPointX, screenPointY } }) => {
        const collection = await mapViewRef.current?.queryRenderedFeaturesInRect(
          [
            screenPointY - MAP_TOUCH_RADIUS,
            screenPointX - MAP_TOUCH_RADIUS,
            screenPointY + MAP_TOUCH_RADIUS,
            screenPointX + MAP_TOUCH_RADIUS,
          ],
          [],
          [],
        );
        props.onPress({
          point: toLatLon(geometry.coordinates as Position),
          features: collection?.features.map((feature) => feature.properties ?? {}) ?? [],
        });
      }}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={toCameraStop(restoredCamera)}
        minZoomLevel={MAP_ZOOM_RANGE.min}
        maxZoomLevel={MAP_ZOOM_RANGE.max}
      />
      {overlays.map((overlay, index) => (
        <MapboxOverlay
          key={`${overlay.id}:${index}`}
          {...overlay}
          anchorLayerId={`overlay-anchor-${Math.min(index, ANCHOR_COUNT - 1)}`}
        />
      ))}
    </MapView>
  );
}
