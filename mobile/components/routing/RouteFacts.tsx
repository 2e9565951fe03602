import type { Position } from '@saltbush/core/api/common';
import type { Route, RouteStop } from '@saltbush/core/api/routing';
import { formatDistance, formatInteger } from '@saltbush/core/format/units';
import { describeFuelGap, exceedsFuelRange, findLongestFuelGap } from '@saltbush/core/routing/fuel';
import { formatRouteKilometre } from '@saltbush/core/routing/plan-text';
import { getRoadName, listUnsealedRuns, sliceGeometry, sumDistanceM } from '@saltbush/core/routing/segments';
import { formatRoadPhrase } from '@saltbush/core/tracks/track-labels';
import { type ReactElement, useState } from 'react';
import { useProfile } from '../../lib/profile/use-profile';
import { VehicleDetailsDialog } from '../profile/VehicleDetailsDialog';
import { RowGroup } from '../ui/Card';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { OfficialCoverageNote } from './OfficialCoverageNote';

interface Props {
  stops: readonly RouteStop[];
  route: Route;
  onFocus?: (positions: Position[]) => void;
}

export function FuelRangeNotice({ stops, route }: Pick<Props, 'stops' | 'route'>): ReactElement | null {
  const { fuelRangeKm, fuelType } = useProfile().profile;
  const fuelGap = findLongestFuelGap(stops, route, fuelType);
  return fuelRangeKm !== null && exceedsFuelRange(fuelGap, fuelRangeKm) ? (
    <Notice
      tone="error"
      icon={POI_CATEGORY_ICONS.fuel}
      title="Beyond your fuel range"
      message={`You need fuel for ${formatDistance(fuelGap.distanceM)}, and your range is ${formatInteger(fuelRangeKm)} km. Carry more, or change the route.`}
    />
  ) : null;
}

/** The longest gap between fuel stops, where the bitumen ends, and how much of the route is unrated or has no report. */
export function RouteFacts({ stops, route, onFocus }: Props): ReactElement {
  const { fuelRangeKm, fuelType } = useProfile().profile;
  const [isEditingRange, setIsEditingRange] = useState(false);
  const fuelGap = findLongestFuelGap(stops, route, fuelType);
  const [unsealedRun, ...laterRuns] = listUnsealedRuns(route.segments);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={POI_CATEGORY_ICONS.fuel}
          title={`Longest without fuel: ${formatDistance(fuelGap.distanceM)}`}
          subtitle={describeFuelGap(fuelGap)}
          onPress={() => setIsEditingRange(true)}
        >
          <Text variant="smallStrong" color="accentText">
            {fuelRangeKm === null ? 'Set your fuel range' : `Your range is ${formatInteger(fuelRangeKm)} km`}
          </Text>
        </ListRow>
        {unsealedRun && (
          <ListRow
            icon={{ material: 'road-variant' }}
            title={
              unsealedRun.routeDistanceM > 0
                ? `Bitumen ends at ${formatRouteKilometre(unsealedRun.routeDistanceM)}`
                : 'Unsealed from the start'
            }
            subtitle={`${formatDistance(unsealedRun.distanceM)} unsealed, starting on ${formatRoadPhrase(getRoadName(unsealedRun.segments[0]))}${laterRuns.length > 0 ? `, and ${formatDistance(sumDistanceM(laterRuns))} more further on` : ''}.`}
            onPress={onFocus && (() => onFocus(sliceGeometry(route, unsealedRun)))}
          />
        )}
        {route.unratedM ? (
          <ListRow
            icon="speedometer-outline"
            title={`${formatDistance(route.unratedM)} is unrated`}
            subtitle="The map doesn’t say how rough these unsealed roads are."
          />
        ) : null}
        {route.unreportedM > 0 && (
          <ListRow
            icon="help-circle-outline"
            title={`${formatDistance(route.unreportedM)} has no recent report`}
            subtitle="Unreported unsealed roads may be closed. Check before you go."
          />
        )}
      </RowGroup>
      <OfficialCoverageNote route={route} />
      {isEditingRange && <VehicleDetailsDialog onClose={() => setIsEditingRange(false)} />}
    </>
  );
}
