import type { PoiDetails } from '@saltbush/core/api/pois';
import { getPoiKind } from '@saltbush/core/pois/kinds';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapProps } from '../../components/map/MapCanvas';
import { Touchable } from '../../components/ui/Touchable';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { createPoiLayers, createPoiOverlay } from '../../lib/pois/poi-overlay';

const MARKER_LAYERS = createPoiLayers('poi-marker');

/** A remote POI uses a lower zoom, so that the map includes nearby features. */
function getContextZoom({ category, accessRoad }: PoiDetails): number {
  if (category === 'national_park') return 9;
  if (!accessRoad) return 8;
  return accessRoad.distanceM > 2000 ? 10 : 12;
}

/** A still map with a pin on the POI. The screen's Source section credits the data. */
export function PoiMap({
  poi,
  insets,
  onPress,
}: { poi: PoiDetails; onPress: () => void } & Pick<MapProps, 'insets'>): ReactElement {
  const { name, lat, lon } = poi;
  const kind = getPoiKind(poi);
  const zoom = getContextZoom(poi);
  const mapProps = useMemo(
    () => ({
      cameraTarget: { center: { lat, lon }, zoom },
      // The base map may drop this POI's label, and place a neighbour's at the pin.
      overlays: [
        createPoiOverlay('poi-marker', MARKER_LAYERS, [{ id: null, name, kind, lat, lon, opacity: 1 }]),
        createPinOverlay('poi-pin', { lat, lon }),
      ],
    }),
    [name, kind, lat, lon, zoom],
  );
  return (
    <>
      <TravelMap
        {...mapProps}
        insets={insets}
        isInteractive={false}
        isCaptionHidden
        accessibilityLabel={`Map of ${poi.name}`}
      />
      <Touchable aria-label="Open the map here" onPress={onPress} style={StyleSheet.absoluteFill} />
    </>
  );
}
