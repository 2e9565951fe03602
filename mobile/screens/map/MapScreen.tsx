import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapHandle } from '../../components/map/MapCanvas';
import { SheetHost } from '../../components/ui/SheetHost';
import { playHaptic } from '../../lib/feedback/haptics';
import { useDrivingLayout } from '../../lib/following/driving-view';
import { findPressedFeature, getMainMapStore, type MapSelection } from '../../lib/map/main-map-store';
import { HEADING_UP_SETTING, useMainCamera } from '../../lib/map/use-main-camera';
import { useRuntime } from '../../lib/runtime/context';
import type { Viewport } from '../../lib/services/map-renderer';
import { useSetting } from '../../lib/settings/use-setting';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { DrivingDialogs, DrivingView } from './DrivingView';
import { MapControls } from './MapControls';
import { SelectionSheet } from './SelectionSheet';
import { useMapFeatures } from './use-map-features';

export function MapScreen(): ReactElement {
  const store = getMainMapStore(useRuntime());
  const selection = useStore(store, (state) => state.selection);
  const { setSelection, setCenter, releaseCamera } = store.getState();
  const { top, left, right } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isHeadingUp = useSetting(HEADING_UP_SETTING).value;
  const { isLoaded, cameraTarget, saveViewport } = useMainCamera({ isHeadingUp });
  const { isDriving, panel: drivingPanel } = useDrivingLayout();
  const { overlays, notice, hiddenPoiCategories } = useMapFeatures({ viewport, selection, isDriving });
  // The panel is hidden while a sheet is open.
  const panel = selection ? null : drivingPanel;
  const [panelSize, setPanelSize] = useState({ width: 0, height: 0 });
  const { width, height } = useWindowDimensions();
  // On a landscape phone with no panel, the instruments are at the centre and would cover the position.
  const hasCentredInstruments = isDriving && !drivingPanel && !selection && width > height;
  const panelInsets = {
    left: panel === 'dashboard' ? panelSize.width : left,
    bottom: panel === 'docked' ? panelSize.height : 0,
  };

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
          insets={{
            top: top + SPACING.md + SIZES.drivingTarget,
            right,
            ...panelInsets,
            ...(panel === 'corner' && { left: panelSize.width }),
            ...(hasCentredInstruments && { left: left + SIZES.sidePanel }),
          }}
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
        layout={{ isDriving, panel }}
        panelInsets={panelInsets}
        updateCamera={(computeChanges) => mapRef.current?.updateCamera(computeChanges)}
      />
      {panel && <DrivingView panel={panel} onResize={setPanelSize} />}
      <DrivingDialogs />
      {selection && <SelectionSheet selection={selection} onClose={() => setSelection(null)} />}
    </SheetHost>
  );
}
