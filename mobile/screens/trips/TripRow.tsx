import { formatDistance, formatDuration } from '@saltbush/core/format/units';
import { getPlanDistanceM } from '@saltbush/core/routing/plan';
import { formatTripDates } from '@saltbush/core/trips/format';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteCoverageBadge } from '../../components/offline/RouteCoverage';
import { SharedBadge } from '../../components/sharing/SharedBadge';
import { TripSyncBadge } from '../../components/sync/TripSyncBadge';
import { TRIP_STATE_BADGES } from '../../components/trips/trip-states';
import { TripThumbnail } from '../../components/trips/TripThumbnail';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { SPACING } from '../../lib/theme/tokens';
import type { TripHeader } from '../../lib/trips/repository';
import { type TripGeometry, useTripGeometry } from './use-trip-geometry';

function listFigures({ plan, track: { statistics } }: TripGeometry): string[] {
  if (statistics.pointCount === 0) return plan ? [formatDistance(getPlanDistanceM(plan))] : [];
  return [
    formatDistance(statistics.distanceM),
    ...(statistics.durationS ? [formatDuration(statistics.durationS)] : []),
  ];
}

/** `hasLiveFigures` omits the distance and duration, which the caller shows. */
export function TripRow({
  trip,
  hasLiveFigures,
}: {
  trip: TripHeader;
  hasLiveFigures?: boolean;
}): ReactElement {
  const router = useRouter();
  const { data: geometry } = useTripGeometry(trip.id);
  const isPlan = geometry?.track.lines.length === 0;
  const figures = geometry && !hasLiveFigures ? listFigures(geometry) : [];
  return (
    <ListRow
      title={trip.name}
      subtitle={[formatTripDates(trip.createdAt, geometry?.track.statistics), ...figures].join(' · ')}
      leading={
        <TripThumbnail lines={(isPlan ? geometry.planLines : geometry?.track.lines) ?? []} isPlan={isPlan} />
      }
      trailing={null}
      minHeight={78}
      onPress={() => router.push(`/trips/${trip.id}`)}
    >
      <Row gap="xs" wrap style={{ marginTop: SPACING.xs }}>
        {!hasLiveFigures && <Badge {...TRIP_STATE_BADGES[trip.state]} />}
        <TripSyncBadge tripId={trip.id} />
        <SharedBadge shareToken={trip.shareToken} />
        {geometry?.plan && trip.state !== 'completed' && <RouteCoverageBadge lines={geometry.planLines} />}
      </Row>
    </ListRow>
  );
}
