import { formatCompassPoint, formatDistance, toDistanceQuantity } from '@saltbush/core/format/units';
import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { formatBearing, formatDrivingTime } from '@saltbush/core/routing/plan-text';
import { sumDistanceM } from '@saltbush/core/routing/segments';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';
import { SurfaceBar } from '../tracks/SurfaceBar';

function DurationTile({ durationS }: { durationS: number }): ReactElement {
  const text = formatDrivingTime(durationS);
  const unitIndex = text.lastIndexOf(' ');
  return (
    <StatTile
      label="Time"
      value={text.slice(0, unitIndex)}
      unit={text.slice(unitIndex + 1)}
      variant="heading"
    />
  );
}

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
            <DurationTile durationS={route.durationS} />
            <StatTile label="Unsealed" {...toDistanceQuantity(route.unsealedM)} variant="heading" />
          </Row>
          <SurfaceBar segments={route.segments} />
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
