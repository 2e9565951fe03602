import { isNamedStop } from '@saltbush/core/following/course';
import type { Drive } from '@saltbush/core/following/progress';
import { formatDistance } from '@saltbush/core/format/units';
import { computeBbox } from '@saltbush/core/geo/bbox';
import type { ReactElement } from 'react';
import type { ActiveRoute } from '../../lib/following/active-route';
import { useDrivingDialog } from '../../lib/following/driving-view';
import { useFollowerAction, useFollowing } from '../../lib/following/queries';
import type { Guidance } from '../../lib/following/route-follower';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { ReportHereRow } from '../conditions/ReportHereDialog';
import { RouteWarnings } from '../routing/RouteWarnings';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function DriveRow({
  drive,
  subtitle = 'None known on this route',
  ...props
}: ListRowProps & { drive: Drive | null }): ReactElement {
  return (
    <ListRow
      {...props}
      subtitle={subtitle}
      trailing={drive && <Text variant="heading">{formatDistance(drive.distanceM)}</Text>}
    />
  );
}

/** The last change can be undone until the traveller passes a stop beyond it. */
function getUndoLabel({ route: { course, changes, isReversed }, progress }: Guidance): string | null {
  const change = changes.at(-1);
  if (change?.isReversed !== isReversed) return null;
  const passedStops = course.stops.slice(0, progress.nextStopIndex).filter(isNamedStop);
  return passedStops.some((stop) => stop.alongM > change.span.startM) ? null : change.undoLabel;
}

function RouteActions({ guidance, onClose }: { guidance: Guidance; onClose: () => void }): ReactElement {
  const { nextStop, previousStop, destination, offRoute, isAtPreviousStop } = guidance.progress;
  const { openDialog } = useDrivingDialog();
  const { mutate: runAction } = useFollowerAction(onClose);
  const undoLabel = getUndoLabel(guidance);
  // An unrouted line does not say which road is ahead, so a detour could use the blocked one.
  const isUnrouted = guidance.progress.directBearingDeg !== null;
  return (
    <RowGroup>
      {offRoute && (
        <ListRow
          icon="return-up-back"
          title="Find a way back"
          onPress={() => openDialog({ kind: 'detour', request: { kind: 'return', target: 'route' } })}
        />
      )}
      {!offRoute && isUnrouted && <ReportHereRow onPress={() => openDialog({ kind: 'report' })} />}
      {!offRoute && !isUnrouted && (
        <ListRow
          icon={{ material: 'boom-gate-outline' }}
          title="Road blocked ahead"
          onPress={() => openDialog({ kind: 'blockage' })}
        />
      )}
      {nextStop.stop !== destination.stop && (
        <ListRow
          icon="play-skip-forward-outline"
          title={`Skip ${nextStop.stop.label}`}
          onPress={() => runAction('skipNextStop')}
        />
      )}
      {undoLabel && (
        <ListRow icon="arrow-undo-outline" title={undoLabel} onPress={() => runAction('undoLastChange')} />
      )}
      {previousStop !== guidance.route.course.stops[0] && !isAtPreviousStop && (
        <ListRow
          icon="play-skip-back-outline"
          title={`Go back to ${previousStop.label}`}
          onPress={() => runAction('restorePreviousStop')}
        />
      )}
    </RowGroup>
  );
}

export function FollowingDialog({
  route,
  onClose,
}: {
  route: ActiveRoute;
  onClose: () => void;
}): ReactElement {
  const { course, plan, isReversed } = route;
  const { progress } = useFollowing();
  const { mutate: runAction, isPending, variables: action } = useFollowerAction(onClose);
  const showOnMap = useShowOnMap();
  function showWholeRoute(): void {
    const bbox = computeBbox(course.positions);
    onClose();
    if (bbox) showOnMap({ bbox });
  }
  return (
    <Dialog
      title="Your route"
      subtitle={isReversed ? 'In reverse. One-way roads are checked only on downloaded maps.' : null}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Turn back"
            isLarge
            fill
            isBusy={isPending && action === 'reverseDirection'}
            onPress={() => runAction('reverseDirection')}
          />
          <Button
            label="Stop following"
            variant="filled"
            isLarge
            fill
            isBusy={isPending && action === 'stopFollowing'}
            onPress={() => runAction('stopFollowing')}
          />
        </>
      }
    >
      {progress && (
        <>
          <RouteActions guidance={{ route, progress }} onClose={onClose} />
          <RowGroup>
            <DriveRow
              title="Destination"
              icon="flag"
              subtitle={progress.destination.stop.label}
              drive={progress.destination}
            />
            <DriveRow
              title="Fuel ahead"
              icon={POI_CATEGORY_ICONS.fuel}
              subtitle={progress.fuelAhead?.name}
              drive={progress.fuelAhead}
            />
            <DriveRow
              title="Fuel behind"
              icon={POI_CATEGORY_ICONS.fuel}
              subtitle={progress.fuelBehind?.name}
              drive={progress.fuelBehind}
            />
          </RowGroup>
          {progress.unroutedM >= 1 && (
            <Notice
              tone="warning"
              message={`${formatDistance(progress.unroutedM)} of this is unrouted: a straight line, not a road.`}
            />
          )}
        </>
      )}
      <Button label="Show the whole route" icon="expand-outline" onPress={showWholeRoute} />
      {plan?.route && <RouteWarnings stops={plan.stops} warnings={plan.route.warnings} />}
    </Dialog>
  );
}
