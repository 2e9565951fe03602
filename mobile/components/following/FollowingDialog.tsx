import type { MarkerDistance, Progress } from '@saltbush/core/following/progress';
import { formatDistance, formatDuration, toDistanceQuantity } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import type { ActiveRoute } from '../../lib/following/active-route';
import { RouteWarnings } from '../routing/RouteWarnings';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import type { IconName } from '../ui/Icon';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

function MarkerRow({
  label,
  icon,
  marker,
}: {
  label: string;
  icon: IconName;
  marker: MarkerDistance | null;
}): ReactElement {
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={marker?.name ?? 'None known on this route'}
      trailing={marker && <Text variant="heading">{formatDistance(marker.distanceM)}</Text>}
    />
  );
}

interface Props {
  route: ActiveRoute;
  progress: Progress | null;
  onShowRoute: () => void;
  onReverse: () => void;
  onStop: () => void;
  onClose: () => void;
}

export function FollowingDialog({
  route: { course, plan, isReversed },
  progress,
  onShowRoute,
  onReverse,
  onStop,
  onClose,
}: Props): ReactElement {
  return (
    <Dialog
      title={`To ${course.stops.at(-1)?.name}`}
      subtitle={isReversed ? 'Followed in reverse. Watch for one-way roads.' : null}
      onClose={onClose}
      footer={
        <>
          <Button label="Turn back" isLarge fill onPress={onReverse} />
          <Button label="Stop following" variant="filled" isLarge fill onPress={onStop} />
        </>
      }
    >
      {progress && (
        <>
          <Row gap="sm">
            <StatTile label="Distance to go" {...toDistanceQuantity(progress.remainingM)} />
            <StatTile
              label="Time to go"
              value={progress.remainingS === null ? '–' : formatDuration(progress.remainingS)}
            />
          </Row>
          {progress.unroutedM >= 1 && (
            <Notice
              tone="warning"
              message={`${formatDistance(progress.unroutedM)} of this is unrouted: a straight line, left out of the time.`}
            />
          )}
          <RowGroup>
            <MarkerRow label="Next stop" icon="flag" marker={progress.nextStop} />
            <MarkerRow label="Fuel ahead" icon={POI_CATEGORY_ICONS.fuel} marker={progress.fuelAhead} />
            <MarkerRow label="Fuel behind" icon={POI_CATEGORY_ICONS.fuel} marker={progress.fuelBehind} />
          </RowGroup>
        </>
      )}
      <Button label="Show whole route" icon="expand-outline" onPress={onShowRoute} />
      {plan?.route && <RouteWarnings stops={plan.stops} warnings={plan.route.warnings} />}
    </Dialog>
  );
}
