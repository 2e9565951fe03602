import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { Card } from '../../components/ui/Card';
import { Chip, HorizontalList } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { StatePanel } from '../../components/ui/StatePanel';
import { TextField } from '../../components/ui/TextField';
import { useActiveRecording } from '../../lib/recording/use-recording';
import { SPACING } from '../../lib/theme/tokens';
import type { TripHeader } from '../../lib/trips/repository';
import { TripRow } from './TripRow';

const STATE_FILTERS = [
  { label: 'All', state: null },
  { label: 'Planned', state: 'planned' },
  { label: 'Completed', state: 'completed' },
] as const;
const MIN_TRIP_COUNT_FOR_SEARCH = 12;

interface Props {
  trips: TripHeader[];
  toolbar: ReactNode;
  footer: ReactElement | null;
}

/** The trip being recorded, then the others. Only the rows in view read their plan and track. */
export function TripList({ trips, toolbar, footer }: Props): ReactElement {
  const recording = useActiveRecording();
  const [stateFilter, setStateFilter] = useState<TripHeader['state'] | null>(null);
  const [searchText, setSearchText] = useState('');
  const activeTrip = trips.find((trip) => trip.id === recording?.tripId);
  const nameFilter = searchText.trim().toLowerCase();
  const matchingTrips = trips.filter(
    (trip) =>
      trip !== activeTrip &&
      trip.state === (stateFilter ?? trip.state) &&
      trip.name.toLowerCase().includes(nameFilter),
  );

  const header = (
    <Column gap="sm" style={styles.item}>
      {toolbar}
      {recording && activeTrip && (
        <Card>
          <TripRow trip={{ ...activeTrip, state: recording.status }} hasLiveStatistics />
          <Column style={styles.recordingBar}>
            <RecordingBar />
          </Column>
        </Card>
      )}
      {(trips.length >= MIN_TRIP_COUNT_FOR_SEARCH || searchText !== '') && (
        <TextField
          label="Find a trip"
          placeholder="Find a trip"
          isLabelHidden
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <HorizontalList>
        {STATE_FILTERS.map(({ label, state }) => (
          <Chip
            key={label}
            label={label}
            isSelected={state === stateFilter}
            onPress={() => setStateFilter(state)}
          />
        ))}
      </HorizontalList>
    </Column>
  );
  // Not FlashList: under another screen a browser measures its rows as 0 high, and it then mounts them all.
  return (
    <FlatList
      data={matchingTrips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => (
        <Card style={styles.item}>
          <TripRow trip={item} />
        </Card>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        stateFilter || nameFilter ? (
          <StatePanel
            icon="search-outline"
            tone="neutral"
            title="No matching trips"
            message="Try another name, or choose All."
          />
        ) : null
      }
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  item: { marginBottom: SPACING.sm },
  recordingBar: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
