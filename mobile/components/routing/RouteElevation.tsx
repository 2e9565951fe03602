import type { Route } from '@saltbush/core/api/routing';
import { formatRouteKilometre } from '@saltbush/core/routing/plan-text';
import { findLongestElevationRun } from '@saltbush/core/routing/elevation';
import { type ReactElement, useMemo } from 'react';
import { ElevationChart } from '../ui/ElevationChart';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function RouteElevation({ route }: { route: Route }): ReactElement | null {
  const run = useMemo(() => findLongestElevationRun(route.elevationProfile), [route]);
  if (!run) return null;
  return (
    <Section title="Route elevation">
      <ElevationChart samples={run.samples} />
      {run.samples.length < route.elevationProfile.length && (
        <Text variant="small" color="textSecondary">
          {`Shown from ${formatRouteKilometre(run.startM)} to ${formatRouteKilometre(run.endM)}, where the map has heights.`}
        </Text>
      )}
    </Section>
  );
}
