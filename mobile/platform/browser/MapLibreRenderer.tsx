import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition } from '@saltbush/core/geo/distance';
import { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { MAP_ZOOM_RANGE, type MapRendererProps } from '../../lib/services/map-renderer';
import { DURATIONS_MS } from '../../lib/theme/tokens';
import { applyContent, composeStyle, type MapContent } from './maplibre-content';
import { forwardMapEvents } from './maplibre-events';

// zIndex 0 makes a stacking context, which keeps the map's own elements under the sheets.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;

export function MapLibreRenderer(props: MapRendererProps): ReactElement {
  const { ref, mapStyle, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const updateContentRef = useRef<() => void>(null);
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const { initialCamera, isInteractive, isRotatable, accessibilityLabel } = propsRef.current;
    let appliedContent: MapContent = propsRef.current;
    const map = new MapLibreMap({
      container: containerRef.current,
      style: composeStyle(appliedContent),
      center: toPosition(initialCamera.center),
      zoom: initialCamera.zoom,
      bearing: initialCamera.bearingDeg,
      minZoom: MAP_ZOOM_RANGE.min,
      maxZoom: MAP_ZOOM_RANGE.max,
      maxPitch: 0,
      interactive: isInteractive,
      dragRotate: isRotatable,
      attributionControl: false,
      renderWorldCopies: false,
      fadeDuration: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : DURATIONS_MS.normal,
      locale: { 'Map.Title': accessibilityLabel },
      transformRequest(url) {
        const { authorization } = propsRef.current;
        return authorization && url.startsWith(authorization.urlPrefix)
          ? { url, headers: { authorization: `Bearer ${authorization.token}` } }
          : { url };
      },
    });
    if (!isRotatable) {
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
    }
    forwardMapEvents(map, () => propsRef.current);
    void map.once('style.load', () => {
      updateContentRef.current = () => {
        applyContent(map, appliedContent, propsRef.current);
        appliedContent = propsRef.current;
      };
      updateContentRef.current();
    });
    mapRef.current = map;
    return () => {
      mapRef.current = null;
      updateContentRef.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => updateContentRef.current?.(), [mapStyle, overlays]);

  useImperativeHandle(
    ref,
    () => ({
      setCamera: ({ center, zoom, bearingDeg }, durationMs) =>
        void mapRef.current?.easeTo({
          center: toPosition(center),
          zoom,
          bearing: bearingDeg,
          duration: durationMs,
        }),
      countRenderedFeatures: async () => mapRef.current?.queryRenderedFeatures().length ?? 0,
    }),
    [],
  );

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
