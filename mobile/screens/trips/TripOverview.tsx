import type { Position } from '@saltbush/core/api/common';
import type { ReactElement } from 'react';
import { RouteCoverageCard } from '../../components/offline/RouteCoverage';
import { TripPhotoSection } from '../../components/photos/TripPhotoSection';
import { PagedRows } from '../../components/routing/PagedRows';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { TripStatisticsTiles } from '../../components/trips/TripStatisticsTiles';
import { ElevationChart } from '../../components/ui/ElevationChart';
import { Column } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import type { StoredTrip } from '../../lib/trips/repository';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { ReadinessCard } from '../routing/ReadinessCard';
import { TripPlanSection } from '../routing/TripPlanSection';
import { DayRow } from './TripDays';
import { TripHeading } from './TripHeading';
import { TripLinesSection } from './TripLines';
import { TripNotesSection, TripWaypointsSection } from './TripSections';
import type { TripGeometry } from './use-trip-geometry';
import type { TripSelection } from './use-trip-selection';

interface Props {
  trip: StoredTrip;
  geometry: TripGeometry;
  selection: TripSelection;
  onFocus: (positions: Position[]) => void;
  onShare: () => void;
}

export function TripOverview({
  trip,
  geometry,
  selection: { days, selectPart },
  onFocus,
  onShare,
}: Props): ReactElement {
  const { plan, plannedLines, track, namedLines } = geometry;
  const { data: waypoints } = useWaypoints(trip.id);
  const hasTrack = track.statistics.pointCount > 0;
  // On a trip that has other content, the empty plan section comes last.
  const isPlanFirst = plan !== null || (!hasTrack && namedLines.length === 0);
  return (
    <>
      <TripHeading trip={trip} statistics={track.statistics} plan={plan} />
      <ConflictNotice tripId={trip.id} />
      {hasTrack && (
        <Column gap="sm">
          <TripStatisticsTiles statistics={track.statistics} />
          <ElevationChart samples={track.elevationProfile} />
        </Column>
      )}
      {days.length > 1 && (
        <Section title="Day by day">
          <PagedRows
            items={days}
            itemsLabel="days"
            renderRow={(day) => (
              <DayRow
                key={day.date}
                day={day}
                lines={track.lines}
                onPress={() => selectPart({ date: day.date })}
              />
            )}
          />
        </Section>
      )}
      <TripLinesSection
        title="Recorded tracks"
        itemsLabel="tracks"
        lines={namedLines.filter((line) => line.isRecorded)}
        onSelect={({ id }) => selectPart({ lineId: id })}
      />
      <TripLinesSection
        title="Lines to follow"
        itemsLabel="lines"
        lines={namedLines.filter((line) => !line.isRecorded)}
        onSelect={({ id }) => selectPart({ lineId: id })}
      />
      {plan && trip.state !== 'completed' ? (
        <ReadinessCard trip={trip} plan={plan} lines={plannedLines} onShare={onShare} />
      ) : (
        plannedLines.length > 0 && <RouteCoverageCard name={trip.name} lines={plannedLines} />
      )}
      {isPlanFirst && <TripPlanSection tripId={trip.id} onFocus={onFocus} />}
      <TripPhotoSection tripId={trip.id} />
      <TripNotesSection trip={trip} />
      {waypoints && <TripWaypointsSection waypoints={waypoints} />}
      {!isPlanFirst && <TripPlanSection tripId={trip.id} onFocus={onFocus} />}
    </>
  );
}
