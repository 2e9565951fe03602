import type { TrackStatistics } from '@saltbush/core/api/trips';
import { formatDuration, toDistanceQuantity } from '@saltbush/core/format/units';
import { toElevationQuantity, toSpeedQuantity } from '@saltbush/core/trips/format';
import { getMovingSpeedMps } from '@saltbush/core/trips/statistics';
import type { ReactElement } from 'react';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';

const UNKNOWN = { value: 'Unknown' };

export function TripStatisticsTiles({ statistics }: { statistics: TrackStatistics }): ReactElement {
  const { distanceM, durationS, ascentM } = statistics;
  const speedMps = getMovingSpeedMps(statistics);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <StatTile label="Distance" {...toDistanceQuantity(distanceM)} />
        <StatTile
          label="Duration"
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
