import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

export type MapStyle = StyleSpecification;
export type ColorScheme = 'light' | 'dark';

/** The root under which `tiles/<tileset>/{z}/{x}/{y}`, `glyphs/` and `sprites/` are found. */
export interface MapSource {
  rootUrl: string;
  isLocal: boolean;
}

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source' | 'source-layer'> : never;

export type OverlayLayer = WithoutSource<
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
>;

/**
 * GeoJSON drawn above the base map. Renderers compare `data` and `layers` by identity, so both must
 * be constant or memoised. A feature with a `waypointId`, `poiId` or `trackId` property can be tapped.
 */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
}

/** Font stack names have no spaces, because they are also directory names in `file://` URLs. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
  italic: 'NotoSans-Italic',
} as const;
