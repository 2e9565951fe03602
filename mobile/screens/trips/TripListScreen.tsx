import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SessionNotice } from '../../components/account/SessionNotice';
import { TripNameDialog } from '../../components/trips/TripNameDialog';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { describeError } from '../../lib/feedback/errors';
import { useImportGpx } from '../../lib/gpx/use-gpx';
import { useRuntime } from '../../lib/runtime/context';
import { SPACING } from '../../lib/theme/tokens';
import { useCreateTrip, useTrips } from '../../lib/trips/use-trips';
import { TripList } from './TripList';

export function TripListScreen(): ReactElement {
  const router = useRouter();
  const { services, feedback } = useRuntime();
  const tripsQuery = useTrips();
  const creation = useCreateTrip();
  const gpxImport = useImportGpx();
  const [isCreating, setIsCreating] = useState(false);

  function openTrip(tripId: string | undefined): void {
    setIsCreating(false);
    router.push(`/trips/${tripId}`);
  }
  async function importFile(): Promise<void> {
    const file = await services.fileTransfer.pickFile();
    if (file) gpxImport.mutate(file, { onSuccess: ([tripId]) => openTrip(tripId) });
  }

  const createAction = { label: 'Create', icon: 'add', onPress: () => setIsCreating(true) } as const;
  const toolbar = (
    <Column gap="sm">
      <SessionNotice />
      <Row gap="sm">
        <Button label="Waypoints" icon="flag-outline" fill onPress={() => router.push('/waypoints')} />
        <Button
          label="Import GPX"
          icon="document-attach-outline"
          fill
          isBusy={gpxImport.isPending}
          onPress={() => void importFile().catch(feedback.showError)}
        />
      </Row>
      {gpxImport.error && (
        <Notice
          tone="error"
          title="Nothing was imported"
          message={describeError(gpxImport.error)}
          onDismiss={gpxImport.reset}
        />
      )}
    </Column>
  );
  const trips = tripsQuery.data ?? [];
  return (
    <Screen
      title="Trips"
      isTab
      hasOwnScroll
      actions={trips.length > 0 && <Button {...createAction} variant="filled" />}
    >
      {trips.length > 0 ? (
        <TripList trips={trips} toolbar={toolbar} />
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
