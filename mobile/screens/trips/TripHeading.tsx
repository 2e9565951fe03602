import type { TrackStatistics } from '@saltbush/core/api/trips';
import type { Plan } from '@saltbush/core/routing/plan';
import { formatTripDates } from '@saltbush/core/trips/format';
import { type ReactElement, type ReactNode, useState } from 'react';
import { SharedBadge } from '../../components/sharing/SharedBadge';
import { TripSyncBadge } from '../../components/sync/TripSyncBadge';
import { TRIP_STATE_BADGES } from '../../components/trips/trip-states';
import { TripNameDialog } from '../../components/trips/TripNameDialog';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useActiveRecording } from '../../lib/recording/use-recording';
import type { StoredTrip } from '../../lib/trips/repository';
import { useUpdateTrip } from '../../lib/trips/use-trips';

interface TitleBlockProps {
  overline: string;
  title: string;
  /** Icon buttons. */
  children: ReactNode;
}

export function TitleBlock({ overline, title, children }: TitleBlockProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <Text variant={title.length > 40 ? 'title' : 'display'} role="heading">
          {title}
        </Text>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

export function TripHeading({
  trip,
  statistics,
  plan,
}: {
  trip: StoredTrip;
  statistics: TrackStatistics;
  plan: Plan | null;
}): ReactElement {
  const recording = useActiveRecording();
  const { mutate: updateTrip, isPending } = useUpdateTrip(trip.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = (): void => setIsRenaming(false);
  return (
    <Column gap="xs">
      <TitleBlock overline={formatTripDates(trip.createdAt, statistics, plan)} title={trip.name}>
        <IconButton icon="pencil" label="Rename" variant="inset" onPress={() => setIsRenaming(true)} />
      </TitleBlock>
      <Row gap="xs" wrap>
        <Badge {...TRIP_STATE_BADGES[recording?.tripId === trip.id ? recording.status : trip.state]} />
        <TripSyncBadge tripId={trip.id} />
        <SharedBadge shareToken={trip.shareToken} />
      </Row>
      {isRenaming && (
        <TripNameDialog
          title="Rename trip"
          submitLabel="Save"
          defaultName={trip.name}
          isSubmitting={isPending}
          onSubmit={(name) => updateTrip({ name }, { onSuccess: closeDialog })}
          onUnchanged={closeDialog}
          onClose={closeDialog}
        />
      )}
    </Column>
  );
}
