import type { Route } from '@saltbush/core/api/routing';
import { listCrossedStates } from '@saltbush/core/conditions/official-coverage';
import { joinNames } from '@saltbush/core/routing/warning-text';
import { type ReactElement, useMemo } from 'react';
import { usePublishedConditions } from '../../lib/conditions/queries';
import { SourceCredit } from '../conditions/SourceCredit';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Which states of `route` have official conditions, how old those are, and which have none. */
export function OfficialCoverageNote({ route }: { route: Route }): ReactElement | null {
  const { states, sources = [] } = usePublishedConditions() ?? {};
  const { coordinates } = route.geometry;
  const crossedStates = useMemo(() => listCrossedStates(coordinates, states ?? []), [coordinates, states]);
  if (!states) return null;
  const crossedSources = sources.filter(({ state }) => crossedStates.some(({ code }) => code === state));
  const uncoveredNames = crossedStates
    .filter(({ code }) => !sources.some(({ state }) => state === code))
    .map(({ name }) => name);
  return (
    <RowGroup>
      {(uncoveredNames.length > 0 || crossedSources.length === 0) && (
        <ListRow
          icon="help-circle-outline"
          tone="warning"
          title="No official road data"
          subtitle={`For ${joinNames(uncoveredNames) || 'this route'}. Check with the road authority before you go.`}
        />
      )}
      {crossedSources.map((source) => (
        <ListRow
          key={source.id}
          icon="shield-checkmark-outline"
          title={`Closures from ${source.name}`}
          subtitle="It leaves out many shire and park tracks."
        >
          <SourceCredit source={source} />
        </ListRow>
      ))}
    </RowGroup>
  );
}
