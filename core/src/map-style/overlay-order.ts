import type { StyleLayer } from './expressions';
import type { MapOverlay, MapStyle, OverlayLayer } from './types';

/** An invisible layer that separates a style's lines from the labels and markers that overlay lines go under. */
export const LABEL_BOUNDARY_LAYER: StyleLayer = {
  id: 'label-boundary',
  type: 'background',
  layout: { visibility: 'none' },
};

/** True when `layer` is drawn under the base map's labels. */
export function isLayerLowered(layer: OverlayLayer, placement: MapOverlay['placement']): boolean {
  return placement ? placement === 'under_labels' : layer.type === 'line';
}

/** The layers of `style`, with `lowerLayers` under its labels and `upperLayers` on top. */
export function insertLayers<Layer>(
  { layers }: MapStyle,
  lowerLayers: readonly Layer[],
  upperLayers: readonly Layer[],
): (StyleLayer | Layer)[] {
  const boundaryIndex = layers.findIndex(({ id }) => id === LABEL_BOUNDARY_LAYER.id);
  const index = boundaryIndex < 0 ? layers.length : boundaryIndex;
  return [...layers.slice(0, index), ...lowerLayers, ...layers.slice(index), ...upperLayers];
}
