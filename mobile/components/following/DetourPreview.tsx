import type { Position } from '@saltbush/core/api/common';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  toDistanceQuantity,
} from '@saltbush/core/format/units';
import { computeBbox } from '@saltbush/core/geo/bbox';
import { toLatLon } from '@saltbush/core/geo/distance';
import { listLineSteps } from '@saltbush/core/geo/line-steps';
import { type CellId, getPointCell } from '@saltbush/core/offline/cells';
import { describeFuelGap, exceedsFuelRange } from '@saltbush/core/routing/fuel';
import { getPlanDistanceM } from '@saltbush/core/routing/plan';
import { getPlanLine } from '@saltbush/core/routing/plan-lines';
import { getRoadName, groupSegments } from '@saltbush/core/routing/segments';
import { formatRoadPhrase } from '@saltbush/core/tracks/track-labels';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Detour } from '../../lib/following/detours';
import { useCourseOverlays } from '../../lib/following/use-course-overlays';
import { usePositionOverlay } from '../../lib/map/use-position-overlay';
import { useInstalledCells } from '../../lib/offline/use-installed-chunks';
import { useProfile } from '../../lib/profile/use-profile';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import { TravelMap } from '../layers/TravelMap';
import { DeviceRouteNotice } from '../routing/DeviceRouteNotice';
import { isSeriousWarning, RouteWarnings } from '../routing/RouteWarnings';
import { Card, RowGroup } from '../ui/Card';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

function measureUncoveredM(line: Position[], distanceM: number, installedCells: ReadonlySet<CellId>): number {
  return listLineSteps(line, distanceM).reduce(
    (sum, { from, lengthM }) => sum + (installedCells.has(getPointCell(toLatLon(from))) ? 0 : lengthM),
    0,
  );
}

function DetourMap({ detour: { route, change }, line }: { detour: Detour; line: Position[] }): ReactElement {
  const [dimmedCourse] = useCourseOverlays(route.course, null);
  const [lineOverlay] = useMemo(() => createRouteOverlays(change.plan), [change]);
  const cameraTarget = useMemo(() => ({ bbox: computeBbox(line)! }), [line]);
  return (
    <Card style={styles.map}>
      <TravelMap
        accessibilityLabel="Map of the new way"
        isInteractive={false}
        isCaptionHidden
        cameraTarget={cameraTarget}
        overlays={[dimmedCourse!, lineOverlay, usePositionOverlay()]}
      />
    </Card>
  );
}

/** The properties and warnings of `detour`, most serious first. */
export function DetourPreview({
  detour,
  onRefresh,
}: {
  detour: Detour;
  onRefresh: () => void;
}): ReactElement {
  const { extraM, extraS, fuelGap, missedStopNames } = detour;
  const { plan } = detour.change;
  const { segments = [], warnings = [], unratedM = 0, unsealedM = 0, deviceData } = plan.route ?? {};
  const { fuelRangeKm } = useProfile().profile;
  const installedCells = useInstalledCells('touring');
  const line = useMemo(() => getPlanLine(plan), [plan]);
  const distanceM = getPlanDistanceM(plan);
  const uncoveredM = useMemo(
    () => (installedCells ? measureUncoveredM(line, distanceM, installedCells) : 0),
    [line, distanceM, installedCells],
  );
  const seriousWarnings = warnings.filter(isSeriousWarning);
  const [mainRoad] = groupSegments(segments, getRoadName).sort(
    (first, second) => second.distanceM - first.distanceM,
  );
  return (
    <Column gap="sm">
      <Text variant="subheading">
        {mainRoad
          ? `${formatDistance(distanceM)} by ${formatRoadPhrase(mainRoad.key)}`
          : 'No other road needed'}
      </Text>
      <Row gap="sm">
        <StatTile
          label={extraM < 0 ? 'Distance saved' : 'Extra distance'}
          {...toDistanceQuantity(Math.abs(extraM))}
        />
        <StatTile label={extraS < 0 ? 'Time saved' : 'Extra time'} value={formatDuration(Math.abs(extraS))} />
      </Row>
      {fuelRangeKm !== null && exceedsFuelRange(fuelGap, fuelRangeKm) && (
        <Notice
          tone="error"
          icon={POI_CATEGORY_ICONS.fuel}
          title="Beyond your fuel range"
          message={`You need fuel for ${formatDistance(fuelGap.distanceM)}, and your range is ${formatInteger(fuelRangeKm)} km.`}
        />
      )}
      {missedStopNames.length > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          message={`This way misses ${missedStopNames.join(', ')}.`}
        />
      )}
      <RouteWarnings stops={plan.stops} warnings={seriousWarnings} />
      <DetourMap detour={detour} line={line} />
      <RouteWarnings
        stops={plan.stops}
        warnings={warnings.filter((warning) => !seriousWarnings.includes(warning))}
      />
      {uncoveredM > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={`${formatDistance(uncoveredM)} is outside your downloaded maps.`}
        />
      )}
      <RowGroup>
        <ListRow
          icon={POI_CATEGORY_ICONS.fuel}
          title={`Longest without fuel: ${formatDistance(fuelGap.distanceM)}`}
          subtitle={describeFuelGap(fuelGap)}
        />
        {unsealedM > 0 && (
          <ListRow
            icon={{ material: 'road-variant' }}
            title={`${formatDistance(unsealedM)} is unsealed`}
            subtitle={unratedM > 0 ? `${formatDistance(unratedM)} is unrated, and may be rough.` : null}
          />
        )}
        {!deviceData && <ListRow icon="time-outline" title="Closures checked just now" />}
      </RowGroup>
      <DeviceRouteNotice route={plan.route} onRefresh={onRefresh} />
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 160 } });
