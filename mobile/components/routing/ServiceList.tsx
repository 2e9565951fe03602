import type { Position } from '@saltbush/core/api/common';
import type { Route, RouteService, RouteStop } from '@saltbush/core/api/routing';
import { formatDistance } from '@saltbush/core/format/units';
import { toPosition } from '@saltbush/core/geo/distance';
import { listFuelStops, sellsFuel } from '@saltbush/core/routing/fuel';
import { findKeyServices } from '@saltbush/core/routing/key-services';
import { createStop } from '@saltbush/core/routing/plan';
import { findDayAt, listPlanDays } from '@saltbush/core/routing/plan-days';
import { formatRouteKilometre } from '@saltbush/core/routing/plan-text';
import { isCampMissing } from '@saltbush/core/routing/split-days';
import { findLegIndexAt, isBesideSameStop } from '@saltbush/core/routing/stop-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../lib/profile/use-profile';
import { SPACING } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { CategoryIcon } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { PagedRows } from './PagedRows';

const GROUPS = [
  { value: 'fuel stops', label: 'Fuel' },
  { value: 'water points', label: 'Water' },
  { value: 'dump points', label: 'Dump points' },
  { value: 'camps', label: 'Camps' },
] as const;
type Group = (typeof GROUPS)[number]['value'];

const CATEGORY_GROUPS: Record<RouteService['category'], Group> = {
  fuel: 'fuel stops',
  water: 'water points',
  dump_point: 'dump points',
  campsite: 'camps',
  caravan_park: 'camps',
};
const MIN_SHOWN_OFFSET_M = 500;
/** A list this short is shown whole. */
const MAX_UNFILTERED_COUNT = 6;
const FIRST_PAGE_SIZE = 12;

interface Props {
  stops: readonly RouteStop[];
  route: Route;
  onFocus: (positions: Position[]) => void;
  onAddStop?: (stop: RouteStop, stopIndex: number) => void;
}

function describeService({ routeDistanceM, town, offsetM, unsoldFuelTypes = [] }: RouteService): string {
  const offset = offsetM >= MIN_SHOWN_OFFSET_M && `${formatDistance(offsetM)} off route`;
  const unsoldFuel = unsoldFuelTypes.length > 0 && `no ${unsoldFuelTypes.join(' or ')}`;
  return [formatRouteKilometre(routeDistanceM), town, offset, unsoldFuel].filter(Boolean).join(' · ');
}

/** By day. At first it lists only where to fill up, the last service before each long gap, and those in the plan. */
export function ServiceList({ stops, route, onFocus, onAddStop }: Props): ReactElement {
  const { profile } = useProfile();
  const [group, setGroup] = useState<Group>('fuel stops');
  const [showsAll, setShowsAll] = useState(false);
  const days = useMemo(() => listPlanDays({ stops: [...stops], route, departureDate: null }), [stops, route]);
  const { services, gapsM, fuelStops } = useMemo(() => {
    const groupServices = route.services.filter(({ category }) => CATEGORY_GROUPS[category] === group);
    const usableServices = groupServices.filter(
      (service) => service.category !== 'fuel' || sellsFuel(service, profile.fuelType),
    );
    return {
      services: groupServices,
      gapsM: findKeyServices(usableServices, route.distanceM),
      fuelStops: new Set(listFuelStops(stops, route, profile)),
    };
  }, [stops, route, group, profile]);
  const stopIds = new Set(stops.map((stop) => stop.refId));
  const keyServices = services.filter(
    (service) => gapsM.has(service) || fuelStops.has(service) || stopIds.has(service.poiId),
  );
  const canFilter =
    services.length > Math.max(MAX_UNFILTERED_COUNT, keyServices.length) && keyServices.length > 0;
  const listedServices = canFilter && !showsAll ? keyServices : services;

  function renderRow(service: RouteService, index: number): ReactElement {
    const [day, previousDay] = [service, listedServices[index - 1]].map(
      (item) => item && findDayAt(days, item.routeDistanceM),
    );
    const stop = createStop('poi', service, service.name, service.poiId);
    const stopIndex = findLegIndexAt(route.legs, service.routeDistanceM) + 1;
    const isStop = isBesideSameStop(stops, stopIndex, stop);
    const dayEnd = day && stops[day.endStopIndex];
    const gapM = gapsM.get(service);
    return (
      <Column key={index}>
        {days.length > 1 && day && day !== previousDay && (
          <Text variant="overline" color="accentText" numberOfLines={1} style={styles.dayHeading}>
            {`Day ${day.ordinal}${dayEnd && !isCampMissing(dayEnd) ? ` · to ${dayEnd.label}` : ''}`}
          </Text>
        )}
        <ListRow
          title={service.name}
          subtitle={`${describeService(service)}${isStop ? ' · in your plan' : ''}`}
          leading={<CategoryIcon category={service.category} />}
          trailing={null}
          onPress={() => onFocus([toPosition(service)])}
          accessory={
            onAddStop &&
            !isStop && (
              <IconButton
                variant="inset"
                icon="add"
                label={`Add ${service.name} as a stop`}
                onPress={() => onAddStop(stop, stopIndex)}
              />
            )
          }
        >
          {(fuelStops.has(service) || gapM !== undefined) && (
            <Row gap="xs" wrap style={styles.badges}>
              {fuelStops.has(service) && <Badge tone="accent" label="Fill up here" />}
              {gapM !== undefined && <Badge label={`Last for ${formatDistance(gapM)}`} />}
            </Row>
          )}
        </ListRow>
      </Column>
    );
  }

  const filterAction = {
    label: showsAll ? 'Show fewer' : `Show all ${services.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="Along the route" action={canFilter ? filterAction : undefined}>
      <SegmentedControl label="Services along the route" options={GROUPS} value={group} onChange={setGroup} />
      {listedServices.length > 0 ? (
        <PagedRows
          key={group}
          items={listedServices}
          itemsLabel={group}
          firstPageSize={FIRST_PAGE_SIZE}
          renderRow={renderRow}
        />
      ) : (
        <Notice message={`No ${group} are mapped along this route.`} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  badges: { marginTop: SPACING.xs },
});
