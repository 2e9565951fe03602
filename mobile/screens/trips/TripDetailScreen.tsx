import type { Position } from '@saltbush/core/api/common';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel, StatePanel } from '../../components/ui/StatePanel';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import type { StoredTrip } from '../../lib/trips/repository';
import { useTrip } from '../../lib/trips/use-trips';
import { ShareTripDialog } from '../sharing/ShareTripDialog';
import { TripDayView } from './TripDayView';
import { TripDetailLayout } from './TripDetailLayout';
import { TripFooter } from './TripFooter';
import { TripLineView } from './TripLines';
import { TripMap } from './TripMap';
import { TripMenu } from './TripMenu';
import { TripOverview } from './TripOverview';
import { type TripGeometry, useTripGeometry } from './use-trip-geometry';
import { useTripSelection } from './use-trip-selection';

interface ContentProps {
  trip: StoredTrip;
  geometry: TripGeometry;
  onBack: () => void;
}

function TripContent({ trip, geometry, onBack }: ContentProps): ReactElement {
  const selection = useTripSelection(trip, geometry);
  const { days, day, line, summary, highlight, selectPart } = selection;
  const [isSharing, setIsSharing] = useState(false);
  const [focusedLine, setFocusedLine] = useState<Position[] | null>(null);
  if (focusedLine && highlight) setFocusedLine(null);
  const showWholeTrip = day || line ? (): void => selectPart({}) : undefined;
  const viewKey = day?.date ?? line?.id ?? trip.id;
  useScreenBackHandler(showWholeTrip);
  return (
    <TripDetailLayout
      title={trip.name}
      viewKey={viewKey}
      onBack={showWholeTrip ?? onBack}
      isMapRequested={focusedLine !== null}
      onMapClose={() => setFocusedLine(null)}
      renderMap={(props) => (
        <TripMap
          {...props}
          tripId={trip.id}
          geometry={geometry}
          viewKey={`${viewKey}:${focusedLine?.[0]}`}
          highlight={highlight}
          focusedLine={focusedLine}
        />
      )}
      renderActions={(variant) =>
        !showWholeTrip && (
          <>
            <IconButton
              icon="share-outline"
              label="Share"
              variant={variant}
              onPress={() => setIsSharing(true)}
            />
            <TripMenu trip={trip} label="Trip options" variant={variant} onDeleting={onBack} />
          </>
        )
      }
      footer={<TripFooter tripId={trip.id} geometry={geometry} selection={selection} />}
    >
      {day && (
        <TripDayView
          day={day}
          days={days}
          summary={summary}
          isShared={trip.shareToken !== null}
          onSelect={({ date }) => selectPart({ date })}
        />
      )}
      {line && <TripLineView tripId={trip.id} line={line} summary={summary} />}
      {/* It stays mounted, so that Back returns to the same search and expanded lists. */}
      <Column gap="xl" style={showWholeTrip && { display: 'none' }}>
        <TripOverview
          trip={trip}
          geometry={geometry}
          selection={selection}
          onFocus={(positions) => setFocusedLine(positions === focusedLine ? null : positions)}
          onShare={() => setIsSharing(true)}
        />
      </Column>
      {isSharing && <ShareTripDialog tripId={trip.id} onClose={() => setIsSharing(false)} />}
    </TripDetailLayout>
  );
}

export function TripDetailScreen({ tripId }: { tripId: string }): ReactElement {
  const router = useRouter();
  const openTab = useOpenTab();
  const tripQuery = useTrip(tripId);
  const geometryQuery = useTripGeometry(tripId, 'map');
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/trips'));

  if (tripQuery.data && geometryQuery.data) {
    return <TripContent trip={tripQuery.data} geometry={geometryQuery.data} onBack={goBack} />;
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
