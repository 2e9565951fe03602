import { getApproachBearingDeg } from '@saltbush/core/geo/approach';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportHereDialog } from '../../components/conditions/ReportHereDialog';
import { AheadDialog } from '../../components/following/AheadDialog';
import { BlockageDialog, DetourDialog } from '../../components/following/DetourDialog';
import { DrivingDashboard } from '../../components/following/DrivingDashboard';
import { DrivingPanel } from '../../components/following/DrivingPanel';
import { FollowingDialog } from '../../components/following/FollowingDialog';
import { PanelSurface } from '../../components/following/PanelParts';
import { type DrivingLayout, useDrivingDialog } from '../../lib/following/driving-view';
import { useFollowing } from '../../lib/following/queries';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import type { MapSize } from '../../lib/map/camera';
import { RADII, SIZES } from '../../lib/theme/tokens';
import { RecordPanelButton } from './RecordControl';

const DASHBOARD_WIDTH = 420;

export function DrivingDialogs(): ReactElement | null {
  const { dialog, closeDialog } = useDrivingDialog();
  const { route, progress } = useFollowing();
  const { fix, approach } = useCurrentLocation();
  const guidance = route && progress && { route, progress };
  switch (dialog?.kind) {
    case 'ahead':
      return <AheadDialog onClose={closeDialog} />;
    case 'report':
      return (
        fix && (
          <ReportHereDialog
            point={fix}
            approachBearingDeg={getApproachBearingDeg(approach)}
            onClose={closeDialog}
          />
        )
      );
    case 'route':
      return route && <FollowingDialog route={route} onClose={closeDialog} />;
    case 'blockage':
      return guidance && <BlockageDialog guidance={guidance} onClose={closeDialog} />;
    case 'detour':
      return guidance && <DetourDialog guidance={guidance} request={dialog.request} onClose={closeDialog} />;
    case undefined:
      return null;
  }
}

interface Props {
  panel: NonNullable<DrivingLayout['panel']>;
  onResize: (size: MapSize) => void;
}

/** Anchors the driving panel to the bottom left of the map. */
export function DrivingView({ panel, onResize }: Props): ReactElement {
  const { route, progress } = useFollowing();
  const { top, left } = useSafeAreaInsets();
  const isDashboard = panel === 'dashboard';
  const recordButton = <RecordPanelButton isLarge={isDashboard} />;
  const width = (
    { docked: '100%', corner: SIZES.sidePanel + left, dashboard: DASHBOARD_WIDTH + left } as const
  )[panel];
  return (
    <PanelSurface
      role="region"
      aria-label={route ? 'Active route' : 'Driving'}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && onResize(nativeEvent.layout)}
      style={[styles.panel, styles[panel], { width, paddingLeft: left, paddingTop: isDashboard ? top : 0 }]}
    >
      {isDashboard ? (
        <DrivingDashboard recordButton={recordButton} />
      ) : (
        route && <DrivingPanel course={route.course} progress={progress} recordButton={recordButton} />
      )}
    </PanelSurface>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, bottom: 0, borderWidth: 0 },
  docked: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderTopWidth: 1 },
  corner: { borderTopRightRadius: RADII.sheet, borderTopWidth: 1, borderRightWidth: 1 },
  dashboard: { top: 0, borderRightWidth: 1 },
});
