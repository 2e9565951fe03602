import type { Position } from '@saltbush/core/api/common';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import { toPosition } from '@saltbush/core/geo/distance';
import type { Plan } from '@saltbush/core/routing/plan';
import { hasNights } from '@saltbush/core/routing/plan-days';
import type { ReactElement, ReactNode } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { DayTimeline } from '../../components/routing/DayTimeline';
import { RoadList } from '../../components/routing/RoadList';
import { RouteSummary } from '../../components/routing/RouteSummary';
import { RouteWarnings } from '../../components/routing/RouteWarnings';
import { StopList } from '../../components/routing/StopList';
import { EmergencyCard, NoAlarmNotice } from '../../components/sharing/EmergencyCard';
import { LastPositionCard } from '../../components/sharing/LastPositionCard';
import { SharedWaypointList } from '../../components/sharing/SharedWaypointList';
import { TripStatisticsTiles } from '../../components/trips/TripStatisticsTiles';
import { ElevationChart } from '../../components/ui/ElevationChart';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';

const NO_TRACK_MESSAGES: Record<SharedTrip['state'], string> = {
  planned: 'This trip hasn’t started. Its track will appear here once it does.',
  recording: 'This trip is under way. There is no position to show just now.',
  paused: 'This trip is paused. There is no position to show just now.',
  completed: 'This trip has no track to show.',
};

interface Props {
  trip: SharedTrip;
  plan: Plan | null;
  onFocus: (positions: Position[]) => void;
  /** Shown under the statistics. */
  children: ReactNode;
}

export function SharedTripDetails({ trip, plan, onFocus, children }: Props): ReactElement {
  const { state, lastPosition, statistics, elevationProfile, photos, notes, waypoints, emergencyDetails } =
    trip;
  const hasTrack = statistics.distanceM > 0;
  return (
    <Column gap="xl">
      {(lastPosition || hasTrack) && (
        <Column gap="sm">
          {lastPosition && (
            <LastPositionCard
              position={lastPosition}
              isPaused={state === 'paused'}
              onShow={() => onFocus([toPosition(lastPosition)])}
            />
          )}
          {hasTrack && <TripStatisticsTiles statistics={statistics} />}
        </Column>
      )}
      {emergencyDetails && (
        <Column gap="sm">
          <EmergencyCard details={emergencyDetails} />
          <NoAlarmNotice />
        </Column>
      )}
      {!lastPosition && !hasTrack && !plan && trip.lines.length === 0 && (
        <Notice message={NO_TRACK_MESSAGES[state]} />
      )}
      {children}
      {photos.length > 0 && (
        <Section title="Photos">
          <PhotoStrip photos={photos} />
        </Section>
      )}
      {notes.trim() ? (
        <Section title="Notes">
          <Text selectable>{notes}</Text>
        </Section>
      ) : null}
      {plan && (
        <Section title="Planned route">
          <Column gap="md">
            <RouteSummary plan={plan} />
            {hasNights(plan.stops) ? (
              <DayTimeline plan={plan} onSelect={onFocus} />
            ) : (
              <StopList plan={plan} onPress={(stop) => onFocus([toPosition(stop)])} />
            )}
            <RouteWarnings stops={plan.stops} warnings={plan.route?.warnings ?? []} />
          </Column>
        </Section>
      )}
      {waypoints.length > 0 && (
        <Section title="Waypoints">
          <SharedWaypointList waypoints={waypoints} onPress={(waypoint) => onFocus([toPosition(waypoint)])} />
        </Section>
      )}
      {hasTrack && elevationProfile.length > 1 && (
        <Section title="Elevation">
          <ElevationChart samples={elevationProfile} />
        </Section>
      )}
      {plan?.route && !hasTrack && <RoadList route={plan.route} onFocus={onFocus} />}
      {!emergencyDetails && <NoAlarmNotice />}
    </Column>
  );
}
