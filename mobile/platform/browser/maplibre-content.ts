import { insertLayers, isLayerLowered } from '@saltbush/core/map-style/overlay-order';
import type { MapOverlay, MapStyle } from '@saltbush/core/map-style/types';
import type { GeoJSONSource, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';

export interface MapContent {
  mapStyle: MapStyle;
  overlays: readonly MapOverlay[];
}

export function composeStyle({ mapStyle, overlays }: MapContent): StyleSpecification {
  const listOverlayLayers = (isLowered: boolean): object[] =>
    overlays.flatMap(({ id, layers, placement }) =>
      layers
        .filter((layer) => isLayerLowered(layer, placement) === isLowered)
        .map((layer) => ({ ...layer, source: id })),
    );
  return {
    ...mapStyle,
    sources: {
      ...mapStyle.sources,
      ...Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    },
    layers: insertLayers(mapStyle, listOverlayLayers(true), listOverlayLayers(false)),
  } as StyleSpecification;
}

/**
 * A style diff lowers a layer by removing and adding each layer that it passes. That reloads the base tiles, and a
 * tile that is still being parsed can lose the data that feature queries read.
 */
function reorderOverlayLayers(
  map: MapLibreMap,
  { layers }: StyleSpecification,
  overlays: readonly MapOverlay[],
): void {
  const overlayLayerIds = new Set(overlays.flatMap((overlay) => overlay.layers.map(({ id }) => id)));
  const topDownIds = layers.flatMap(({ id }) => (map.getLayer(id) ? id : [])).reverse();
  topDownIds.forEach((id, index) => overlayLayerIds.has(id) && map.moveLayer(id, topDownIds[index - 1]));
}

/** Updates `map` from `previous` to `next`. A change to overlay data alone skips the style diff. */
export function applyContent(map: MapLibreMap, previous: MapContent, next: MapContent): void {
  const hasSameLayers =
    previous.mapStyle === next.mapStyle &&
    previous.overlays.length === next.overlays.length &&
    next.overlays.every(
      ({ id, layers }, index) => previous.overlays[index]?.layers === layers && map.getSource(id),
    );
  if (!hasSameLayers) {
    const style = composeStyle(next);
    reorderOverlayLayers(map, style, next.overlays);
    map.setStyle(style);
    return;
  }
  next.overlays.forEach(({ id, data }, index) => {
    if (previous.overlays[index]?.data !== data) map.getSource<GeoJSONSource>(id)?.setData(data);
  });
}
