import type { Position } from '@saltbush/core/api/common';
import type { RouteService, RouteStop } from '@saltbush/core/api/routing';
import { formatDistance } from '@saltbush/core/format/units';
import { toPosition } from '@saltbush/core/geo/distance';
import { formatRouteKilometre } from '@saltbush/core/routing/plan-text';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../ui/IconButton';
import { CategoryIcon } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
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

interface Props {
  services: readonly RouteService[];
  stops: readonly RouteStop[];
  onFocus: (positions: Position[]) => void;
  onAddStop?: (service: RouteService) => void;
}

function describeService({ routeDistanceM, town, offsetM, unsoldFuelTypes = [] }: RouteService): string {
  const offset = offsetM >= MIN_SHOWN_OFFSET_M && `${formatDistance(offsetM)} off route`;
  const unsoldFuel = unsoldFuelTypes.length > 0 && `no ${unsoldFuelTypes.join(' or ')}`;
  return [formatRouteKilometre(routeDistanceM), town, offset, unsoldFuel].filter(Boolean).join(' · ');
}

export function ServiceList({ services, stops, onFocus, onAddStop }: Props): ReactElement {
  const [group, setGroup] = useState<Group>('fuel stops');
  const listedServices = services.filter(({ category }) => CATEGORY_GROUPS[category] === group);

  function renderRow(service: RouteService, index: number): ReactElement {
    const isStop = stops.some((stop) => stop.refId === service.poiId);
    return (
      <ListRow
        key={index}
        title={service.name}
        subtitle={`${describeService(service)}${isStop ? ' · in your plan' : ''}`}
        leading={<CategoryIcon category={service.category} />}
        onPress={() => onFocus([toPosition(service)])}
        accessory={
          onAddStop && (
            <IconButton
              variant="inset"
              icon="add"
              label={`Add ${service.name} as a stop`}
              onPress={() => onAddStop(service)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title="Along the route">
      <SegmentedControl label="Services along the route" options={GROUPS} value={group} onChange={setGroup} />
      {listedServices.length > 0 ? (
        <PagedRows key={group} items={listedServices} itemsLabel={group} renderRow={renderRow} />
      ) : (
        <Notice message={`No ${group} are mapped along this route.`} />
      )}
    </Section>
  );
}
