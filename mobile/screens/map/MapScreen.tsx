import { type ReactElement, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapHandle, MapProps } from '../../components/map/MapCanvas';
import { SheetHost } from '../../components/ui/SheetHost';
import { playHaptic } from '../../lib/feedback/haptics';
import { getRouteFollower } from '../../lib/following/route-follower';
import { findPressedFeature, getMainMapStore, type MapSelection } from '../../lib/map/main-map-store';
import { useMainCamera } from '../../lib/map/use-main-camera';
import { useRuntime } from '../../lib/runtime/context';
import type { Viewport } from '../../lib/services/map-renderer';
import { useIsWideLayout } from '../../lib/theme/theme';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { MapControls } from './MapControls';
import { SelectionSheet } from './SelectionSheet';
import { useMapFeatures } from './use-map-features';

/** The route panel and the Record bar together. */
const ROUTE_PANELS_HEIGHT = 200;

function useRoutePanelPadding(): MapProps['cameraPadding'] {
  const isFollowingRoute = useStore(getRouteFollower(useRuntime()).store, (state) => state.route !== null);
  const isWide = useIsWideLayout();
  if (!isFollowingRoute) return undefined;
  return isWide ? { left: SIZES.sidePanel } : { bottom: ROUTE_PANELS_HEIGHT };
}

export function MapScreen(): ReactElement {
  const store = getMainMapStore(useRuntime());
  const selection = useStore(store, (state) => state.selection);
  const { setSelection, setCenter, releaseCamera } = store.getState();
  const { top, left, right } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { isLoaded, cameraTarget, saveViewport } = useMainCamera();
  const { overlays, notice, hiddenPoiCategories } = useMapFeatures({ viewport, selection });
  const routePanelPadding = useRoutePanelPadding();

  function selectAtPoint(nextSelection: MapSelection | null): void {
    if (nextSelection) playHaptic('selection');
    setSelection(nextSelection);
  }

  return (
    <SheetHost isTab>
      {isLoaded && (
        <TravelMap
          ref={mapRef}
          accessibilityLabel="Map"
          cameraTarget={cameraTarget}
          overlays={overlays}
          hiddenPoiCategories={hiddenPoiCategories}
          insets={{ top: top + SPACING.md + SIZES.drivingTarget, left, right }}
          cameraPadding={selection ? undefined : routePanelPadding}
          isRotatable
          onViewportChange={(nextViewport) => {
            setViewport(nextViewport);
            saveViewport(nextViewport);
            setCenter(nextViewport.center);
          }}
          onUserPan={releaseCamera}
          onPress={(press) => selectAtPoint(findPressedFeature(press))}
          onLongPress={(point) => selectAtPoint({ kind: 'point', point })}
        />
      )}
      <MapControls
        mapBearingDeg={viewport?.bearingDeg ?? 0}
        viewBbox={viewport?.bbox}
        notice={notice}
        updateCamera={(computeChanges) => mapRef.current?.updateCamera(computeChanges)}
      />
      {selection && <SelectionSheet selection={selection} onClose={() => setSelection(null)} />}
    </SheetHost>
  );
}
