import type { RouteStop } from '@saltbush/core/api/routing';
import { formatCount } from '@saltbush/core/format/units';
import type { Plan } from '@saltbush/core/routing/plan';
import { getStopRole, listStopNumbers } from '@saltbush/core/routing/plan-days';
import { describeLegs, PROFILE_LABELS } from '@saltbush/core/routing/plan-text';
import { listStopRows } from '@saltbush/core/routing/stop-list';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { PagedRows } from './PagedRows';
import { StopNumber } from './StopNumber';

export function getStopTitle(stop: RouteStop): string {
  if (getStopRole(stop) !== 'shaping') return stop.label;
  return stop.kind === 'point' ? 'Shaping point' : `Via ${stop.label}`;
}

/** The row of several consecutive shaping points. */
export function ShapingPointsRow({
  stops,
  ...rowProps
}: { stops: readonly RouteStop[] } & Pick<ListRowProps, 'onPress' | 'trailing' | 'minHeight'>): ReactElement {
  const names = new Set(stops.filter((stop) => stop.kind !== 'point').map((stop) => stop.label));
  const pointCount = formatCount(stops.length, 'shaping point');
  return (
    <ListRow
      title={names.size > 0 ? `Via ${[...names].join(', ')}` : pointCount}
      subtitle={names.size > 0 ? pointCount : null}
      leading={<StopNumber stop={stops[0]!} stopNumber={null} isLast={false} />}
      {...rowProps}
    />
  );
}

/** A stop's nights, the profile of its leg where that differs from the plan's, and its note. */
export function StopDetails({
  stop,
  planProfile,
}: {
  stop: RouteStop;
  planProfile: Plan['profile'];
}): ReactElement {
  const { nightCount = 0, profile = planProfile, note } = stop;
  const hasOwnProfile = profile !== planProfile && getStopRole(stop) !== 'shaping';
  return (
    <>
      {(nightCount > 0 || hasOwnProfile) && (
        <Row gap="xs" wrap style={{ marginVertical: 3 }}>
          {nightCount > 0 && (
            <Badge tone="success" icon="moon-outline" label={formatCount(nightCount, 'night')} />
          )}
          {hasOwnProfile && <Badge label={PROFILE_LABELS[profile]} />}
        </Row>
      )}
      {note ? <Text variant="small">{note}</Text> : null}
    </>
  );
}

/** A plan's stops, read-only, each with the leg that leads to it. */
export function StopList({
  plan,
  onPress,
}: {
  plan: Plan;
  onPress?: (stop: RouteStop) => void;
}): ReactElement {
  const legDescriptions = describeLegs(plan);
  const stopNumbers = listStopNumbers(plan.stops);
  return (
    <PagedRows
      items={listStopRows(plan.stops)}
      itemsLabel="stops"
      renderRow={({ firstIndex: index, lastIndex }) => {
        if (lastIndex > index)
          return <ShapingPointsRow key={index} stops={plan.stops.slice(index, lastIndex + 1)} />;
        const stop = plan.stops[index]!;
        return (
          <ListRow
            key={index}
            title={getStopTitle(stop)}
            subtitle={legDescriptions[index - 1]}
            leading={
              <StopNumber
                stop={stop}
                stopNumber={stopNumbers[index]}
                isLast={index === plan.stops.length - 1}
              />
            }
            onPress={onPress && (() => onPress(stop))}
          >
            <StopDetails stop={stop} planProfile={plan.profile} />
          </ListRow>
        );
      }}
    />
  );
}
