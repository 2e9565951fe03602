import {
  formatCompassPoint,
  formatDistance,
  formatDuration,
  toDistanceQuantity,
} from '@saltbush/core/format/units';
import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { formatBearing } from '@saltbush/core/routing/plan-text';
import { sumDistanceM, sumDrivingTimeS } from '@saltbush/core/routing/segments';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';
import { SurfaceBar } from '../tracks/SurfaceBar';

/** The Unsealed figure is the sum of the last two, so neither takes its name. */
const LEGEND_LABELS = { sealed: 'Sealed', unsealed: 'Gravel or dirt', '4wd': '4WD track' };

/** Distance, time, unsealed distance and the surface bar; for straight legs, distance and bearing only. */
export function RouteSummary({ plan }: { plan: Pick<Plan, 'stops' | 'route'> }): ReactElement {
  const { route } = plan;
  const unroutedLegs = getUnroutedLegs(plan);
  const unroutedM = sumDistanceM(unroutedLegs);
  const bearingDeg = unroutedLegs[0]?.bearingDeg ?? 0;
  const hasIgnoredClosure = route?.warnings.some((warning) => warning.code === 'closure_ignored');
  return (
    <Column gap="md">
      {route ? (
        <>
          <Row gap="sm">
            <StatTile label="Distance" {...toDistanceQuantity(route.distanceM)} variant="heading" />
            <StatTile
              label="Time"
              value={formatDuration(sumDrivingTimeS(route.legs))}
              variant="heading"
              isWide
            />
            <StatTile label="Unsealed" {...toDistanceQuantity(route.unsealedM)} variant="heading" />
          </Row>
          <SurfaceBar segments={route.segments} labels={LEGEND_LABELS} />
        </>
      ) : (
        <Row gap="sm">
          <StatTile label="Straight line" {...toDistanceQuantity(unroutedM)} />
          <StatTile
            label={unroutedLegs.length > 1 ? 'First bearing' : 'Bearing'}
            value={formatBearing(bearingDeg)}
            unit={formatCompassPoint(bearingDeg)}
          />
        </Row>
      )}
      {(unroutedLegs.length > 0 || hasIgnoredClosure) && (
        <Row gap="sm" wrap>
          {unroutedLegs.length > 0 && (
            <Badge
              icon="ellipsis-horizontal"
              label={route ? `Plus ${formatDistance(unroutedM)} unrouted` : 'unrouted'}
            />
          )}
          {hasIgnoredClosure && <Badge icon="ban-outline" tone="error" label="Planned through a closure" />}
        </Row>
      )}
    </Column>
  );
}
