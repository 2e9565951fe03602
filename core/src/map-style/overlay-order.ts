import type { StyleLayer } from './expressions';
import type { MapOverlay, MapStyle, OverlayLayer } from './types';

/** An invisible layer that separates a style's lines from the labels and markers that overlay lines go under. */
export const LABEL_BOUNDARY_LAYER: StyleLayer = {
  id: 'label-boundary',
  type: 'background',
  layout: { visibility: 'none' },
};

/** Which layers of an overlay go under the labels. */
export type LoweredLayers = 'all' | 'lines' | 'none';

export function findLoweredLayers(overlays: readonly MapOverlay[], index: number): LoweredLayers {
  if (overlays[index]?.placement === 'under_labels') return 'all';
  return overlays.slice(0, index + 1).some(({ placement }) => placement === 'cover') ? 'none' : 'lines';
}

export function isLayerLowered(layer: OverlayLayer, loweredLayers: LoweredLayers): boolean {
  return loweredLayers === 'all' || (loweredLayers === 'lines' && layer.type === 'line');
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
