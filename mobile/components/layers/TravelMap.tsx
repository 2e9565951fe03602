import type { PoiCategory } from '@saltbush/core/api/enums';
import { type ReactElement, useState } from 'react';
import { useMapContent, useOnlineMapContent } from '../../lib/layers/use-map-content';
import type { Viewport } from '../../lib/services/map-renderer';
import { MapCanvas, type MapProps } from '../map/MapCanvas';

/** The map with the traveller's chosen layers, drawn from downloaded data wherever there is some. */
export function TravelMap({
  onViewportChange,
  hiddenPoiCategories,
  ...props
}: MapProps & { hiddenPoiCategories?: readonly PoiCategory[] }): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  return (
    <MapCanvas
      {...props}
      content={useMapContent(viewport, hiddenPoiCategories)}
      onViewportChange={(nextViewport) => {
        setViewport(nextViewport);
        onViewportChange?.(nextViewport);
      }}
    />
  );
}

/** The touring map from the server alone. It does not open the device database. */
export function OnlineMap(props: MapProps): ReactElement {
  return <MapCanvas {...props} content={useOnlineMapContent()} />;
}
