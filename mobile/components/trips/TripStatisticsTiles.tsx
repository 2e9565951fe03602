import type { TrackStatistics } from '@saltbush/core/api/trips';
import { formatDuration, toDistanceQuantity } from '@saltbush/core/format/units';
import { toElevationQuantity, toSpeedQuantity } from '@saltbush/core/trips/format';
import { getMovingSpeedMps } from '@saltbush/core/trips/statistics';
import type { ReactElement } from 'react';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';

const UNKNOWN = { value: 'Unknown' };

interface Props {
  statistics: TrackStatistics;
  /** In place of the whole duration. */
  showsMovingTime?: boolean;
}

export function TripStatisticsTiles({ statistics, showsMovingTime }: Props): ReactElement {
  const { distanceM, ascentM } = statistics;
  const durationS = showsMovingTime ? statistics.movingDurationS : statistics.durationS;
  const speedMps = getMovingSpeedMps(statistics);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <StatTile label="Distance" {...toDistanceQuantity(distanceM)} />
        <StatTile
          label={showsMovingTime ? 'Moving time' : 'Duration'}
          {...(durationS === null ? UNKNOWN : { value: formatDuration(durationS) })}
        />
      </Row>
      <Row gap="sm">
        <StatTile label="Moving speed" {...(speedMps === null ? UNKNOWN : toSpeedQuantity(speedMps))} />
        <StatTile label="Climb" {...(ascentM === null ? UNKNOWN : toElevationQuantity(ascentM))} />
      </Row>
    </Column>
  );
}
