import { useNavigation, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SessionNotice } from '../../components/account/SessionNotice';
import { TripNameDialog } from '../../components/trips/TripNameDialog';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { useRuntime } from '../../lib/runtime/context';
import { SPACING } from '../../lib/theme/tokens';
import { getTripImporter } from '../../lib/trip-files/trip-importer';
import { useCreateTrip, useDeletedTrips, useTrips } from '../../lib/trips/use-trips';
import { ImportStatus } from './ImportStatus';
import { TripList } from './TripList';

export function TripListScreen(): ReactElement {
  const router = useRouter();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { services, feedback } = runtime;
  const tripsQuery = useTrips();
  const creation = useCreateTrip();
  const deletedCount = useDeletedTrips().data?.length ?? 0;
  const importer = getTripImporter(runtime);
  const isImporting = useStore(importer.store, ({ progress }) => progress !== null);
  const [isCreating, setIsCreating] = useState(false);

  function openTrip(tripId: string): void {
    setIsCreating(false);
    router.push(`/trips/${tripId}`);
  }
  async function importFile(): Promise<void> {
    const file = await services.fileTransfer.pickFile();
    const tripId = file && (await importer.importFile(file));
    // A long import must not navigate away from another screen when it completes.
    if (tripId && navigation.isFocused()) openTrip(tripId);
  }

  const createAction = { label: 'Create', icon: 'add', onPress: () => setIsCreating(true) } as const;
  const toolbar = (
    <Column gap="sm">
      <SessionNotice />
      <Row gap="sm">
        <Button label="Waypoints" icon="flag-outline" fill onPress={() => router.push('/waypoints')} />
        <Button
          label="Import file"
          icon="document-attach-outline"
          fill
          isBusy={isImporting}
          onPress={() => void importFile().catch(feedback.showError)}
        />
      </Row>
      <ImportStatus />
    </Column>
  );
  const deletedLink =
    deletedCount > 0 ? (
      <Button
        variant="text"
        icon="trash-outline"
        label={`Recently deleted (${deletedCount})`}
        onPress={() => router.push('/deleted-trips')}
      />
    ) : null;
  const trips = tripsQuery.data ?? [];
  return (
    <Screen
      title="Trips"
      isTab
      hasOwnScroll
      actions={trips.length > 0 && <Button {...createAction} variant="filled" />}
    >
      {trips.length > 0 ? (
        <TripList trips={trips} toolbar={toolbar} footer={deletedLink} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {toolbar}
          <QueryContent query={tripsQuery}>
            {() => (
              <StatePanel
                icon="trail-sign-outline"
                title="No trips yet – plan or record one"
                message="A trip keeps your route, tracks, waypoints, photos and notes together."
                action={createAction}
              />
            )}
          </QueryContent>
          {deletedLink}
        </ScrollView>
      )}
      {isCreating && (
        <TripNameDialog
          title="New trip"
          submitLabel="Create trip"
          isSubmitting={creation.isPending}
          onSubmit={(name) => creation.mutate(name, { onSuccess: openTrip })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
