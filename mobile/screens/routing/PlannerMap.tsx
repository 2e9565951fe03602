import type { LineDrag } from '@saltbush/core/map-style/types';
import { listFuelStops } from '@saltbush/core/routing/fuel';
import type { Plan } from '@saltbush/core/routing/plan';
import type { StopSlots } from '@saltbush/core/routing/stop-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapHandle, MapProps } from '../../components/map/MapCanvas';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Notice, type NoticeProps } from '../../components/ui/Notice';
import { useSheetInsets } from '../../components/ui/SheetHost';
import { usePositionOverlay } from '../../lib/map/use-position-overlay';
import { useProfile } from '../../lib/profile/use-profile';
import {
  createFocusPinOverlay,
  createHighlightOverlay,
  createServiceOverlay,
} from '../../lib/routing/planner-overlays';
import { createRouteOverlays, ROUTE_LAYER_ID } from '../../lib/routing/route-overlays';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import { MapTools } from '../map/MapTools';
import type { PlannerView } from './use-planner-view';

interface Props extends Pick<MapProps, 'onPress' | 'onLongPress'> {
  plan: Plan | null;
  stops: StopSlots;
  view: PlannerView;
  notice: NoticeProps | null;
  lineDrag: Omit<LineDrag, 'layerId'>;
  onShowWholePlan: () => void;
  onUndo: (() => void) | null;
}

export function PlannerMap({
  plan,
  stops,
  view: { cameraTarget, focusedPositions },
  notice,
  lineDrag,
  onShowWholePlan,
  onUndo,
  ...handlers
}: Props): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const { left } = useSheetInsets();
  const waypoints = useWaypoints().data;
  const { profile } = useProfile();

  const [lineOverlay, stopOverlay] = useMemo(() => createRouteOverlays(plan, stops), [plan, stops]);
  const overlays = [
    useMemo(() => createHighlightOverlay(focusedPositions), [focusedPositions]),
    { ...lineOverlay, drag: { ...lineDrag, layerId: ROUTE_LAYER_ID } },
    useMemo(() => {
      const stations = plan?.route?.services.filter(({ category }) => category === 'fuel') ?? [];
      return createServiceOverlay(
        stations,
        plan?.route ? listFuelStops(plan.stops, plan.route, profile) : [],
      );
    }, [plan, profile]),
    useMemo(() => createWaypointOverlay(waypoints ?? []), [waypoints]),
    usePositionOverlay(),
    stopOverlay,
    useMemo(() => createFocusPinOverlay(focusedPositions), [focusedPositions]),
  ];

  return (
    <>
      <TravelMap
        ref={mapRef}
        accessibilityLabel="Route map"
        cameraTarget={cameraTarget}
        overlays={overlays}
        insets={{ top, right }}
        {...handlers}
      />
      <Row
        gap="sm"
        align="flex-start"
        justify="space-between"
        style={[styles.controls, { top, right, left }]}
      >
        <Column fill gap="sm" style={styles.notice}>
          {notice ? (
            <Notice {...notice} isFloating />
          ) : (
            onUndo && (
              <IconButton
                variant="floating"
                icon="arrow-undo-outline"
                label="Undo last change"
                onPress={onUndo}
              />
            )
          )}
          {plan && (
            <IconButton
              variant="floating"
              icon="scan-outline"
              label="Show the whole route"
              onPress={onShowWholePlan}
            />
          )}
        </Column>
        <Column gap="sm">
          <MapTools mapRef={mapRef} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', padding: SPACING.md, pointerEvents: 'box-none' },
  notice: { maxWidth: SIZES.sidePanel, pointerEvents: 'box-none' },
});
