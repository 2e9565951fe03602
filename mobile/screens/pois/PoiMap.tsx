import type { PoiDetails } from '@saltbush/core/api/pois';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapProps } from '../../components/map/MapCanvas';
import { Touchable } from '../../components/ui/Touchable';
import { createPinOverlay } from '../../lib/map/point-overlays';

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
  const { lat, lon } = poi;
  const zoom = getContextZoom(poi);
  const mapProps = useMemo(
    () => ({
      cameraTarget: { center: { lat, lon }, zoom },
      overlays: [createPinOverlay('poi-pin', { lat, lon })],
    }),
    [lat, lon, zoom],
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
