import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from './palette';

export type Expression = ExpressionSpecification;
export type StyleLayer = LayerSpecification;

/** Tiles stop at zoom 12, so a point that belongs to a later zoom carries its own `minZoom`. */
export const HAS_REACHED_MIN_ZOOM: Expression = ['>=', ['zoom'], ['get', 'minZoom']];

/** The `source` and `source-layer` of a style layer that draws a layer of the `base` tileset. */
export function selectBaseLayer(sourceLayer: string): { source: string; 'source-layer': string } {
  return { source: 'base', 'source-layer': sourceLayer };
}

export function matchProperty(name: string, values: readonly string[]): Expression {
  return ['in', ['get', name], ['literal', [...values]]];
}

/** `stops` maps whole zooms to values. */
export function interpolateByZoom(stops: Record<number, number | string | Expression>): Expression {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...pairs] as Expression;
}

/** `property` is a feature property's name, or an expression that derives one. */
export function selectByProperty<Value extends string | number>(
  property: string | Expression,
  cases: Record<string, Value>,
  fallback: Value,
): Expression {
  const input = typeof property === 'string' ? ['get', property] : property;
  return ['match', input, ...Object.entries(cases).flat(), fallback] as unknown as Expression;
}

export function createLabelPaint(
  palette: MapPalette,
  color: string | Expression,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': color,
    'text-halo-color': palette.halo,
    'text-halo-width': 1.5,
    'text-halo-blur': 0.3,
  };
}
