import type { Bbox } from '@saltbush/core/api/common';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RoadChip, Speedometer } from '../../components/following/DrivingInstruments';
import { AHEAD_ICON } from '../../components/following/DrivingPanel';
import { CompassChip } from '../../components/map/CompassChip';
import type { MapHandle } from '../../components/map/MapCanvas';
import { SearchPill } from '../../components/map/SearchPill';
import { ZoomButtons } from '../../components/map/ZoomButtons';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Notice, type NoticeProps } from '../../components/ui/Notice';
import { useSheetInsets } from '../../components/ui/SheetHost';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { getMainMapStore } from '../../lib/map/main-map-store';
import { type DrivingLayout, useDrivingDialog } from '../../lib/following/driving-view';
import { HEADING_UP_SETTING } from '../../lib/map/use-main-camera';
import { useSetting } from '../../lib/settings/use-setting';
import { useRuntime } from '../../lib/runtime/context';
import { useIsWideLayout } from '../../lib/theme/theme';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { MapSearchBar } from './MapSearchBar';
import { RecordControl } from './RecordControl';

/** Clears the scale bar and an attribution of two lines. */
const CAPTION_HEIGHT = 44;
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 600;
/** Large enough to tap in a vibrating vehicle. */
const ZOOM_BUTTON_SIZES = { phone: 64, tablet: 84 };
const BUTTON_PROPS = { variant: 'floating', isLarge: true } as const;

interface Props {
  mapBearingDeg: number;
  viewBbox: Bbox | undefined;
  notice: NoticeProps | null;
  layout: DrivingLayout;
  /** What the driving panel or the safe area covers. */
  panelInsets: { left: number; bottom: number };
  updateCamera: MapHandle['updateCamera'];
}

/** Resets the bearing of a rotated map, and otherwise switches between north up and heading up. */
function OrientationControl({
  mapBearingDeg,
  updateCamera,
}: Pick<Props, 'mapBearingDeg' | 'updateCamera'>): ReactElement {
  const { followPosition } = getMainMapStore(useRuntime()).getState();
  const { value: isHeadingUp, updateValue } = useSetting(HEADING_UP_SETTING);
  const headingDeg = useCurrentLocation().fix?.headingDeg ?? null;
  const turnsHeadingUp = !isHeadingUp && Math.round(mapBearingDeg) % 360 === 0 && headingDeg !== null;
  function switchOrientation(): void {
    updateValue(() => turnsHeadingUp);
    if (turnsHeadingUp) followPosition();
    else updateCamera(() => ({ bearingDeg: 0 }));
  }
  return (
    <CompassChip
      mapBearingDeg={mapBearingDeg}
      headingDeg={headingDeg}
      isHeadingUp={isHeadingUp}
      actionLabel={turnsHeadingUp ? 'Turn the map heading up' : 'Turn the map north up'}
      onPress={switchOrientation}
    />
  );
}

function MapButtons(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const { selection, isFollowingPosition, followPosition, toggleLayerPicker } = useStore(
    getMainMapStore(runtime),
  );
  const { fix, requestAccess } = useCurrentLocation();
  async function recenterMap(): Promise<void> {
    if (!(await requestAccess())) return;
    followPosition();
    if (!fix) runtime.feedback.showToast({ message: 'Looking for your position…' });
  }
  return (
    <Column gap="sm">
      <IconButton
        {...BUTTON_PROPS}
        icon="layers-outline"
        label="Layers"
        isActive={selection?.kind === 'layers'}
        onPress={toggleLayerPicker}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="location-outline"
        label="My Location"
        onPress={() => router.push('/my-location')}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="locate-outline"
        label="Recenter"
        isActive={isFollowingPosition && fix !== null}
        onPress={() => void recenterMap().catch(runtime.feedback.showError)}
      />
    </Column>
  );
}

/** The controls along both sides of the uncovered map. */
function SideControls({
  layout: { isDriving, panel },
  updateCamera,
}: Pick<Props, 'layout' | 'updateCamera'>): ReactElement {
  const { openDialog } = useDrivingDialog();
  const hasFix = useCurrentLocation().fix !== null;
  const isWide = useIsWideLayout();
  const hasZoomButtons = (useWindowDimensions().height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && isWide) || isDriving;
  const isDashboard = panel === 'dashboard';
  return (
    <Row fill align="stretch" justify="space-between" style={styles.sides}>
      <Column gap="sm" align="center" justify="flex-end" style={styles.passThrough}>
        {isDriving && (
          <>
            {!panel && (
              <IconButton
                {...BUTTON_PROPS}
                icon={AHEAD_ICON}
                label="Ahead"
                onPress={() => openDialog({ kind: 'ahead' })}
              />
            )}
            <IconButton
              {...BUTTON_PROPS}
              icon="warning-outline"
              label="Report here"
              disabled={!hasFix}
              onPress={() => openDialog({ kind: 'report' })}
            />
            <Speedometer isLarge={isDashboard} />
          </>
        )}
      </Column>
      <Column gap="sm" align="flex-end" justify="space-between" style={styles.passThrough}>
        <MapButtons />
        {hasZoomButtons && (
          <Row gap="sm" style={styles.zoomButtons}>
            <ZoomButtons
              size={isDriving ? ZOOM_BUTTON_SIZES[isDashboard ? 'tablet' : 'phone'] : SIZES.drivingTarget}
              updateCamera={updateCamera}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function MapControls({
  mapBearingDeg,
  viewBbox,
  notice,
  layout,
  panelInsets,
  updateCamera,
}: Props): ReactElement {
  const router = useRouter();
  const hasSelection = useStore(getMainMapStore(useRuntime()), (state) => state.selection !== null);
  const { isOnline } = useConnectivity();
  const safeArea = useSafeAreaInsets();
  const sheetInsets = useSheetInsets();
  const isDashboard = layout.panel === 'dashboard';
  // Beside a dashboard or above a docked panel, the controls share one column.
  const hasTwoColumns = useIsWideLayout() && !isDashboard && layout.panel !== 'docked';
  const sideControls = <SideControls layout={layout} updateCamera={updateCamera} />;
  const openSearch = (): void => router.push('/search');

  return (
    <View
      style={[
        styles.frame,
        {
          top: safeArea.top,
          right: safeArea.right,
          bottom: panelInsets.bottom + CAPTION_HEIGHT,
          left: Math.max(panelInsets.left, sheetInsets.left),
        },
      ]}
    >
      <View style={[styles.main, hasTwoColumns && styles.wideMain]}>
        <Row gap="sm">
          <OrientationControl mapBearingDeg={mapBearingDeg} updateCamera={updateCamera} />
          {layout.isDriving ? (
            <>
              <RoadChip isLarge={isDashboard} />
              <IconButton {...BUTTON_PROPS} icon="search" label="Search" onPress={openSearch} />
            </>
          ) : (
            <SearchPill isOnline={isOnline} onPress={openSearch} />
          )}
        </Row>
        <MapSearchBar viewBbox={viewBbox} />
        {notice && <Notice {...notice} isFloating />}
        <View style={styles.spacer}>{!hasTwoColumns && !hasSelection && sideControls}</View>
        {!hasSelection && !layout.panel && <RecordControl hidesSpeed={layout.isDriving} />}
      </View>
      {hasTwoColumns && sideControls}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: SPACING.sm, pointerEvents: 'box-none' },
  wideMain: { flexGrow: 0, flexBasis: SIZES.sidePanel },
  spacer: { flex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  sides: { minWidth: 2 * SIZES.drivingTarget + SPACING.sm, pointerEvents: 'box-none' },
  zoomButtons: { flexDirection: 'row-reverse' },
});
