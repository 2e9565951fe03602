import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import { type ComponentProps, memo, type ReactElement } from 'react';

const LAYER_COMPONENTS = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };

/** @rnmapbox/maps takes paint and layout properties in one object, with camelCase names. */
function toLayerStyle({ paint, layout }: OverlayLayer): object {
  return Object.fromEntries(
    Object.entries({ ...paint, ...layout }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

interface Props extends MapOverlay {
  /** An invisible style layer that fixes this overlay's position in the drawing order. */
  anchorLayerId: string;
}

export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  data,
  layers,
  anchorLayerId,
}: Props): ReactElement {
  return (
    <ShapeSource id={id} shape={data}>
      {layers.map((layer) => {
        // The four components differ only in the type of `style`.
        const Layer = LAYER_COMPONENTS[layer.type] as typeof LineLayer;
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            belowLayerID={anchorLayerId}
            style={toLayerStyle(layer)}
            filter={layer.filter as ComponentProps<typeof LineLayer>['filter']}
            minZoomLevel={layer.minzoom ?? 0}
            maxZoomLevel={layer.maxzoom ?? 24}
          />
        );
      })}
    </ShapeSource>
  );
});
