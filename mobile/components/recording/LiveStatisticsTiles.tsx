import { toDistanceQuantity } from '@saltbush/core/format/units';
import { formatElapsedTime, toElevationQuantity, toSpeedQuantity } from '@saltbush/core/trips/format';
import type { ReactElement } from 'react';
import type { RecordingSession } from '../../lib/recording/recording-session';
import { useLiveStatistics } from '../../lib/recording/use-recording';
import { useIsWideLayout } from '../../lib/theme/theme';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';

const UNKNOWN = { value: '–' };
/** A longer value does not fit half of a small phone's width at the largest size. */
const MAX_HERO_LENGTH = 4;

export function LiveStatisticsTiles({ session }: { session: RecordingSession }): ReactElement {
  const { distanceM, durationS, speedMps, elevationM } = useLiveStatistics(session);
  const isWide = useIsWideLayout();
  const distance = toDistanceQuantity(distanceM);
  return (
    <Column gap="sm" style={isWide && { flexDirection: 'row' }}>
      <Row gap="sm" fill={isWide}>
        <StatTile
          label="Distance"
          variant={distance.value.length > MAX_HERO_LENGTH ? 'display' : 'hero'}
          {...distance}
        />
        <StatTile
          label="Speed"
          variant="hero"
          {...(speedMps === null ? UNKNOWN : toSpeedQuantity(speedMps))}
        />
      </Row>
      <Row gap="sm" fill={isWide}>
        <StatTile label="Duration" variant="display" value={formatElapsedTime(durationS)} />
        <StatTile
          label="Elevation"
          variant="display"
          {...(elevationM === null ? UNKNOWN : toElevationQuantity(elevationM))}
        />
      </Row>
    </Column>
  );
}
