import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { LatLon } from '../api/common';
import type { CellId } from '../offline/cells';
import type { MapPalette } from './palette';

export type MapStyle = StyleSpecification;
export type ColorScheme = 'light' | 'dark';

/** The root under which `tiles/<tileset>/{z}/{x}/{y}`, `glyphs/` and `sprites/` are found. */
export interface MapSource {
  rootUrl: string;
  isLocal: boolean;
}

/** One stroke of a map symbol. `dashes` are multiples of `width`. */
export interface LineSample {
  color: keyof MapPalette;
  width: number;
  dashes?: number[];
}

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source' | 'source-layer'> : never;

export type OverlayLayer = WithoutSource<
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
>;

/** A point on a line, with the properties of the features there. */
export interface DragOrigin {
  point: LatLon;
  features: Record<string, unknown>[];
}

/** Lets the traveller drag a handle from the line of `layerId` to another point. */
export interface LineDrag {
  layerId: string;
  /** Where the line was last pressed. The browser ignores it, because its handle follows the pointer. */
  pressedOrigin: DragOrigin | null;
  onDrop: (origin: DragOrigin, point: LatLon) => void;
}

/**
 * GeoJSON drawn above the base map. Renderers compare `data` and `layers` by identity, so both must
 * be constant or memoised. A feature with a `waypointId`, `poiId`, `conditionId` or `trackId` can be tapped.
 * Text with a `text-halo-width` is drawn in the base map's label colours.
 */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
  /** By default line layers go under the base map's labels and markers, and other layers over them. */
  placement?: 'under_labels' | 'over_labels';
  /** Set on a mask, which is opaque outside these cells. */
  unmaskedCells?: ReadonlySet<CellId>;
  drag?: LineDrag;
}

/** Font stack names have no spaces, because they are also directory names in `file://` URLs. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
  italic: 'NotoSans-Italic',
} as const;
