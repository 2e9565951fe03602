import { formatCount, formatDistance, formatDuration } from '@saltbush/core/format/units';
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
import { TripMenu } from './TripMenu';
import { type TripGeometry, useTripGeometry } from './use-trip-geometry';

function listStatistics({ plan, namedLines, lineSummary, track: { statistics } }: TripGeometry): string[] {
  if (statistics.pointCount === 0) {
    if (plan) return [formatDistance(getPlanDistanceM(plan))];
    if (namedLines.length > 1) return [formatCount(namedLines.length, 'line')];
    return namedLines.length > 0 ? [formatDistance(lineSummary.statistics.distanceM)] : [];
  }
  return [
    formatDistance(statistics.distanceM),
    ...(statistics.durationS ? [formatDuration(statistics.durationS)] : []),
  ];
}

/** `hasLiveStatistics` omits the distance and duration, which the caller shows. */
export function TripRow({
  trip,
  hasLiveStatistics,
}: {
  trip: TripHeader;
  hasLiveStatistics?: boolean;
}): ReactElement {
  const router = useRouter();
  const { data: geometry } = useTripGeometry(trip.id, 'thumbnail');
  const figures = geometry && !hasLiveStatistics ? listStatistics(geometry) : [];
  // No-break spaces keep each figure with its unit.
  const facts = [
    formatTripDates(trip.createdAt, geometry?.track.statistics, geometry?.plan),
    ...figures.map((figure) => figure.replaceAll(' ', '\u00A0')),
  ];
  return (
    <ListRow
      title={trip.name}
      subtitle={facts.join(' · ')}
      leading={
        geometry?.track.lines.length === 0 ? (
          <TripThumbnail lines={geometry.plannedLines} kind={geometry.plan ? 'route' : 'line'} />
        ) : (
          <TripThumbnail lines={geometry?.track.lines ?? []} kind="recording" />
        )
      }
      accessory={<TripMenu trip={trip} label={`Options for ${trip.name}`} />}
      minHeight={78}
      onPress={() => router.push(`/trips/${trip.id}`)}
    >
      <Row gap="xs" wrap style={{ marginTop: SPACING.xs }}>
        {!hasLiveStatistics && <Badge {...TRIP_STATE_BADGES[trip.state]} />}
        <TripSyncBadge tripId={trip.id} />
        <SharedBadge shareToken={trip.shareToken} />
        {geometry && geometry.plannedLines.length > 0 && trip.state !== 'completed' && (
          <RouteCoverageBadge lines={geometry.plannedLines} />
        )}
      </Row>
    </ListRow>
  );
}
