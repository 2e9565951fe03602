import type { PoiDetails } from '@saltbush/core/api/pois';
import { formatCount } from '@saltbush/core/format/units';
import { createStop, type Plan } from '@saltbush/core/routing/plan';
import { getPlanBbox } from '@saltbush/core/routing/plan-lines';
import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TravelMap } from '../../components/layers/TravelMap';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Sheet } from '../../components/ui/Sheet';
import { SheetHost } from '../../components/ui/SheetHost';
import { useStartFollowing } from '../../lib/following/use-start-following';
import { DEFAULT_ZOOM } from '../../lib/map/camera';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { useGoBack } from '../../lib/navigation/use-go-back';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useWarningSummary } from '../../lib/routing/use-warning-summary';
import { NavigateResult } from './NavigateResult';
import { usePoiRoute } from './use-poi-route';

const ORIGIN_OPTIONS = [
  { value: 'location', label: 'Current location', icon: 'locate-outline' },
  { value: 'home', label: 'Home', icon: 'home-outline' },
] as const;

function RoutePreviewMap({ poi: { lat, lon }, plan }: { poi: PoiDetails; plan: Plan | null }): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const [hasPanned, setHasPanned] = useState(false);
  const { cameraTarget, overlays } = useMemo(() => {
    const bbox = plan && getPlanBbox(plan);
    return bbox
      ? { cameraTarget: { bbox }, overlays: createRouteOverlays(plan) }
      : {
          cameraTarget: { center: { lat, lon }, zoom: DEFAULT_ZOOM },
          overlays: [createPinOverlay('poi-pin', { lat, lon })],
        };
  }, [plan, lat, lon]);
  return (
    <TravelMap
      accessibilityLabel="Route map"
      // A straight leg changes with each fix, which must not undo a pan.
      cameraTarget={hasPanned && !plan?.route ? null : cameraTarget}
      overlays={overlays}
      insets={{ top, right }}
      onUserPan={() => setHasPanned(true)}
    />
  );
}

export function NavigateScreen({ poi }: { poi: PoiDetails }): ReactElement {
  const goBack = useGoBack();
  const startFollowing = useStartFollowing();
  const { routeTo } = useOpenPlanner();
  const poiRoute = usePoiRoute(poi);
  const { plan, isLoading, originKind, setOriginKind } = poiRoute;
  const { warningCount } = useWarningSummary(plan);
  return (
    <SheetHost>
      <RoutePreviewMap poi={poi} plan={plan} />
      <Sheet
        title={`To ${poi.name}`}
        subtitle={warningCount > 0 ? `${formatCount(warningCount, 'warning')} on this route` : null}
        halfFraction={0.58}
        onClose={goBack}
        footer={
          <Row gap="sm">
            <Button
              fill
              isLarge
              label="Edit route"
              onPress={() => routeTo(createStop('poi', poi, poi.name, poi.id), plan?.stops[0])}
            />
            <Button
              fill
              isLarge
              label={plan && !plan.route ? 'Follow unrouted' : 'Follow'}
              icon="navigate"
              variant={isLoading ? 'outlined' : 'filled'}
              disabled={!plan}
              onPress={() => plan && startFollowing({ kind: 'route', plan })}
            />
          </Row>
        }
      >
        <SegmentedControl
          label="Start from"
          options={ORIGIN_OPTIONS}
          value={originKind}
          onChange={setOriginKind}
        />
        <NavigateResult poiRoute={poiRoute} />
      </Sheet>
    </SheetHost>
  );
}
