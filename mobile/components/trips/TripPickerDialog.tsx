import { formatDate } from '@saltbush/core/format/dates';
import { fitRecordName } from '@saltbush/core/trips/names';
import { type ReactElement, useState } from 'react';
import { useSelectTrip, useTrips } from '../../lib/trips/use-trips';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Text } from '../ui/Text';
import { TRIP_STATE_BADGES } from './trip-states';
import { TripNameDialog } from './TripNameDialog';

const PAGE_SIZE = 20;

interface Props {
  title: string;
  /** The suggested name of a new trip. */
  defaultName?: string;
  /** The dialog closes once this resolves. A rejection is shown as a toast and leaves it open. */
  onSelect: (trip: { id: string; name: string }) => unknown;
  onClose: () => void;
}

/** Chooses an existing trip or creates one. */
export function TripPickerDialog({ title, defaultName = '', onSelect, onClose }: Props): ReactElement {
  const tripsQuery = useTrips();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { mutate: selectTrip, isPending } = useSelectTrip(onSelect, onClose);
  return (
    <TripNameDialog
      title={title}
      submitLabel="Create trip"
      defaultName={fitRecordName(defaultName)}
      isSubmitting={isPending}
      onSubmit={(name) => selectTrip({ name })}
      onClose={onClose}
    >
      <QueryContent query={tripsQuery} placeholder={null}>
        {(trips) =>
          trips.length > 0 && (
            <Column gap="xs">
              <Text variant="smallStrong" color="textSecondary">
                Or choose one of your trips
              </Text>
              <RowGroup>
                {trips.slice(0, visibleCount).map((trip) => (
                  <ListRow
                    key={trip.id}
                    title={trip.name}
                    subtitle={`${TRIP_STATE_BADGES[trip.state].label} · ${formatDate(trip.createdAt)}`}
                    icon={TRIP_STATE_BADGES[trip.state].icon}
                    disabled={isPending}
                    onPress={() => selectTrip(trip)}
                  />
                ))}
              </RowGroup>
              {trips.length > visibleCount && (
                <Button
                  label="Show older trips"
                  variant="text"
                  onPress={() => setVisibleCount(visibleCount * 2)}
                />
              )}
            </Column>
          )
        }
      </QueryContent>
    </TripNameDialog>
  );
}
