import type { ItemAhead, ServiceAhead } from '@saltbush/core/following/ahead';
import type { CourseHazard } from '@saltbush/core/following/hazards';
import { POI_CATEGORY_LABELS } from '@saltbush/core/format/labels';
import type { LocalClock } from '@saltbush/core/format/local-clock';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { getConditionAppearance } from '../conditions/condition-appearance';
import { CategoryIcon, IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { MAX_ARRIVAL_DURATION_S } from './guidance-metrics';

/** A service nearer than this is beside the road. */
const MIN_STATED_OFFSET_M = 500;

const HAZARD_APPEARANCES: Record<CourseHazard['kind'], ReturnType<typeof getConditionAppearance>> = {
  closure: { tone: 'error', icon: 'remove-circle-outline' },
  one_way: { tone: 'error', icon: 'arrow-down' },
  caution: { tone: 'warning', icon: 'warning-outline' },
  crossing: { tone: 'warning', icon: { material: 'waves' } },
  unsealed: { tone: 'warning', icon: { material: 'road-variant' } },
};

function describeService({
  service: { category, offsetM = 0, isUnconfirmed },
  direct,
}: ServiceAhead): string {
  return [
    POI_CATEGORY_LABELS[category].singular,
    direct && `${formatCompassPoint(direct.bearingDeg)}${direct.isAhead ? '' : ', not ahead'}`,
    offsetM >= MIN_STATED_OFFSET_M && `${formatDistance(offsetM)} off route`,
    isUnconfirmed && 'Filters not confirmed',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Inside a hazard the distance runs to its end, and the title states that. */
export function describeItem(item: ItemAhead): { title: string; subtitle?: string } {
  if ('service' in item) return { title: item.service.name, subtitle: describeService(item) };
  const { kind, title, description } = item.hazard;
  if (!item.isEntered) return { title, subtitle: description };
  if (kind === 'unsealed') return { title: 'Unsealed for another' };
  return { title: `${title}, ${kind === 'crossing' ? 'within' : 'ends in'}`, subtitle: description };
}

export function AheadIcon({ item }: { item: ItemAhead }): ReactElement {
  if ('service' in item) return <CategoryIcon category={item.service.category} />;
  const { condition, kind } = item.hazard;
  return <IconTile isRound {...(condition ? getConditionAppearance(condition) : HAZARD_APPEARANCES[kind])} />;
}

export function AheadRow({
  item,
  nowMs,
  clock,
  onPress,
}: {
  item: ItemAhead;
  nowMs: number;
  clock: LocalClock;
  onPress?: () => void;
}): ReactElement {
  const { distanceM, durationS } = item;
  return (
    <ListRow
      {...describeItem(item)}
      leading={<AheadIcon item={item} />}
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          <Text variant="heading">{formatDistance(distanceM)}</Text>
          {durationS !== null && durationS <= MAX_ARRIVAL_DURATION_S && (
            <Text variant="small" color="textSecondary">
              {clock.formatTime(nowMs + durationS * 1000)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
