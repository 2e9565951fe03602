import { RETENTION_MS } from '@saltbush/core/api/sync';
import { DAY_MS, formatDate } from '@saltbush/core/format/dates';
import { formatCount } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { PagedRows } from '../../components/routing/PagedRows';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { Text } from '../../components/ui/Text';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useClock } from '../../lib/runtime/use-clock';
import type { TripHeader } from '../../lib/trips/repository';
import { useDeletedTrips, useRestoreTrip } from '../../lib/trips/use-trips';

const CLOCK_INTERVAL_MS = 60_000;

function DeletedTripRow({ trip }: { trip: TripHeader }): ReactElement {
  const { mutate: restoreTrip } = useRestoreTrip();
  const ageMs = Math.max(0, useClock(CLOCK_INTERVAL_MS) - Date.parse(trip.updatedAt));
  const dayCount = Math.max(1, Math.ceil((RETENTION_MS - ageMs) / DAY_MS));
  return (
    <ListRow
      title={trip.name}
      subtitle={`Deleted ${formatDate(trip.updatedAt)} · ${formatCount(dayCount, 'day')} left`}
      minHeight={72}
      accessory={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${trip.name}`}
          onPress={() => restoreTrip(trip.id)}
        />
      }
    />
  );
}

export function DeletedTripsScreen(): ReactElement {
  const openTab = useOpenTab();
  return (
    <Screen title="Recently deleted">
      <QueryContent query={useDeletedTrips()}>
        {(trips) =>
          trips.length > 0 ? (
            <Column gap="md">
              <Text color="textSecondary">
                A restored trip comes back with its tracks, waypoints, photos and notes. Its old share link
                stays off.
              </Text>
              <PagedRows
                items={trips}
                itemsLabel="trips"
                renderRow={(trip) => <DeletedTripRow key={trip.id} trip={trip} />}
              />
            </Column>
          ) : (
            <StatePanel
              icon="trash-outline"
              tone="neutral"
              title="No deleted trips"
              message="A trip that you delete stays here for 30 days."
              action={{ label: 'See your trips', onPress: () => openTab('/trips') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
