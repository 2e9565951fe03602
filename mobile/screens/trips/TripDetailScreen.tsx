import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteCoverageCard } from '../../components/offline/RouteCoverage';
import { TripPhotoSection } from '../../components/photos/TripPhotoSection';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { TripStatisticsTiles } from '../../components/trips/TripStatisticsTiles';
import { ElevationChart } from '../../components/ui/ElevationChart';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel, StatePanel } from '../../components/ui/StatePanel';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { deleteTrip } from '../../lib/recording/delete-trip';
import { useActiveRecording } from '../../lib/recording/use-recording';
import { useRuntime } from '../../lib/runtime/context';
import type { StoredTrip } from '../../lib/trips/repository';
import { useTrip } from '../../lib/trips/use-trips';
import { TripPlanSection } from '../routing/TripPlanSection';
import { TripActions } from './TripActions';
import { TripDetailLayout } from './TripDetailLayout';
import { TripFooter } from './TripFooter';
import { TripHeading } from './TripHeading';
import { TripMap } from './TripMap';
import { TripNotesSection, TripWaypointsSection } from './TripSections';
import { type TripGeometry, useTripGeometry } from './use-trip-geometry';

const ACTIVE_TRIP_CONFIRMATION = {
  title: 'Stop and delete this trip?',
  message: 'It is still being recorded.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface ContentProps {
  trip: StoredTrip;
  geometry: TripGeometry;
  onBack: () => void;
  onDelete: () => void;
}

function TripContent({ trip, geometry, onBack, onDelete }: ContentProps): ReactElement {
  const { plan, planLines, track } = geometry;
  // On a trip that is only a recording, the invitation to plan comes last.
  const isPlanFirst = plan !== null || track.statistics.pointCount === 0;
  return (
    <TripDetailLayout
      title={trip.name}
      onBack={onBack}
      renderMap={(props) => <TripMap {...props} tripId={trip.id} geometry={geometry} />}
      renderActions={(variant) => <TripActions trip={trip} variant={variant} onDelete={onDelete} />}
      footer={<TripFooter tripId={trip.id} geometry={geometry} />}
    >
      <TripHeading trip={trip} statistics={track.statistics} />
      <ConflictNotice tripId={trip.id} />
      {track.statistics.pointCount > 0 && (
        <Column gap="sm">
          <TripStatisticsTiles statistics={track.statistics} />
          <ElevationChart samples={track.elevationProfile} />
        </Column>
      )}
      {(plan || (trip.state === 'planned' && track.lines.length > 0)) && (
        <RouteCoverageCard name={trip.name} lines={plan ? planLines : track.lines} />
      )}
      {isPlanFirst && <TripPlanSection tripId={trip.id} />}
      <TripPhotoSection tripId={trip.id} />
      <TripNotesSection trip={trip} />
      <TripWaypointsSection tripId={trip.id} />
      {!isPlanFirst && <TripPlanSection tripId={trip.id} />}
    </TripDetailLayout>
  );
}

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const openTab = useOpenTab();
  const tripQuery = useTrip(tripId);
  const geometryQuery = useTripGeometry(tripId);
  const isActive = useActiveRecording()?.tripId === tripId;
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/trips'));
  const deletion = useMutation({
    async mutationFn() {
      if (isActive && !(await runtime.feedback.requestConfirmation(ACTIVE_TRIP_CONFIRMATION))) return;
      goBack();
      await deleteTrip(runtime, tripId);
    },
  });

  if (tripQuery.data && geometryQuery.data) {
    return (
      <TripContent
        trip={tripQuery.data}
        geometry={geometryQuery.data}
        onBack={goBack}
        onDelete={deletion.mutate}
      />
    );
  }
  const failedQuery = [tripQuery, geometryQuery].find((query) => query.error);
  return (
    <Screen title="Trip" onBack={goBack}>
      {tripQuery.data === null ? (
        <StatePanel
          icon="trail-sign-outline"
          tone="neutral"
          title="This trip isn’t here"
          message="It was deleted, or belongs to another account."
          action={{ label: 'See your trips', onPress: () => openTab('/trips') }}
        />
      ) : failedQuery ? (
        <ErrorPanel error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
