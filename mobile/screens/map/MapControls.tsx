import type { Bbox } from '@saltbush/core/api/common';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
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
import { useRuntime } from '../../lib/runtime/context';
import { useIsWideLayout } from '../../lib/theme/theme';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { FollowingPanel } from './FollowingPanel';
import { MapSearchBar } from './MapSearchBar';
import { RecordControl } from './RecordControl';

/** Clears the scale bar and an attribution of two lines. */
const CAPTION_HEIGHT = 44;
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 600;

interface Props {
  mapBearingDeg: number;
  viewBbox: Bbox | undefined;
  notice: NoticeProps | null;
  updateCamera: MapHandle['updateCamera'];
}

export function MapControls({ mapBearingDeg, viewBbox, notice, updateCamera }: Props): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const { selection, isFollowingPosition, followPosition, toggleLayerPicker } = useStore(
    getMainMapStore(runtime),
  );
  const { fix, requestAccess } = useCurrentLocation();
  const { isOnline } = useConnectivity();
  const safeArea = useSafeAreaInsets();
  const sheetInsets = useSheetInsets();
  const isWide = useIsWideLayout();
  const hasZoomButtons = useWindowDimensions().height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && isWide;

  async function recenterMap(): Promise<void> {
    if (!(await requestAccess())) return;
    followPosition();
    if (!fix) runtime.feedback.showToast({ message: 'Looking for your position…' });
  }

  const buttonProps = { variant: 'floating', isLarge: true } as const;
  const buttons = (
    <Column gap="sm" style={styles.buttons}>
      <IconButton
        {...buttonProps}
        icon="layers-outline"
        label="Layers"
        isActive={selection?.kind === 'layers'}
        onPress={toggleLayerPicker}
      />
      <IconButton
        {...buttonProps}
        icon="location-outline"
        label="My Location"
        onPress={() => router.push('/my-location')}
      />
      <IconButton
        {...buttonProps}
        icon="locate-outline"
        label="Recenter"
        isActive={isFollowingPosition && fix !== null}
        onPress={() => void recenterMap().catch(runtime.feedback.showError)}
      />
      {hasZoomButtons && (
        <Column gap="sm" style={styles.zoomButtons}>
          <ZoomButtons isLarge updateCamera={updateCamera} />
        </Column>
      )}
    </Column>
  );

  return (
    <View
      style={[
        styles.frame,
        { top: safeArea.top, right: safeArea.right, left: Math.max(safeArea.left, sheetInsets.left) },
      ]}
    >
      <View style={[styles.main, isWide && styles.wideMain]}>
        <Row gap="sm">
          <CompassChip
            mapBearingDeg={mapBearingDeg}
            headingDeg={fix?.headingDeg ?? null}
            onPress={() => updateCamera(() => ({ bearingDeg: 0 }))}
          />
          <SearchPill isOnline={isOnline} onPress={() => router.push('/search')} />
        </Row>
        <MapSearchBar viewBbox={viewBbox} />
        {notice && <Notice {...notice} isFloating />}
        <View style={styles.spacer}>{!isWide && !selection && buttons}</View>
        {/* Hidden, not unmounted, under a sheet: these keep the screen awake and may have a dialog open. */}
        <View style={[styles.bottom, selection && styles.hidden]}>
          <FollowingPanel />
          <RecordControl />
        </View>
      </View>
      {isWide && <View style={styles.passThrough}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    bottom: CAPTION_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  main: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  wideMain: { maxWidth: SIZES.sidePanel },
  spacer: { flex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end' },
  zoomButtons: { marginTop: SPACING.lg },
  bottom: { gap: SPACING.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
