import { type NamedArea, TOWN_AREA_RADIUS_M } from '@saltbush/core/api/offline';
import { getAreaTitle } from '@saltbush/core/offline/region';
import type { ReactElement } from 'react';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const AREA_KINDS: Record<NamedArea['kind'], { label: string; icon: IconName }> = {
  town: { label: `${TOWN_AREA_RADIUS_M / 1000} km in every direction`, icon: 'locate-outline' },
  park: { label: 'National park', icon: { material: 'tree-outline' } },
  state: { label: 'Whole state or territory', icon: 'map-outline' },
};

export function NamedAreaRows({
  areas,
  onSelect,
}: {
  areas: readonly NamedArea[];
  onSelect: (area: NamedArea) => void;
}): ReactElement {
  return (
    <RowGroup>
      {areas.map((area) => (
        <ListRow
          key={`${area.kind}:${area.id}`}
          title={getAreaTitle(area)}
          subtitle={[AREA_KINDS[area.kind].label, area.kind !== 'state' && area.state]
            .filter(Boolean)
            .join(' · ')}
          icon={AREA_KINDS[area.kind].icon}
          onPress={() => onSelect(area)}
        />
      ))}
    </RowGroup>
  );
}
