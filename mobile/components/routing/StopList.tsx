import type { RouteStop } from '@saltbush/core/api/routing';
import type { Plan } from '@saltbush/core/routing/plan';
import { describeLegs } from '@saltbush/core/routing/plan-text';
import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';
import { PagedRows } from './PagedRows';
import { StopNumber } from './StopNumber';

interface Props {
  plan: Pick<Plan, 'stops' | 'route'>;
  onPress?: (stop: RouteStop) => void;
}

/** A plan's stops, read-only, each with the leg that leads to it. */
export function StopList({ plan, onPress }: Props): ReactElement {
  const legDescriptions = describeLegs(plan);
  return (
    <PagedRows
      items={plan.stops}
      itemsLabel="stops"
      renderRow={(stop, index) => (
        <ListRow
          key={index}
          title={stop.label}
          subtitle={legDescriptions[index - 1]}
          leading={<StopNumber stopIndex={index} stopCount={plan.stops.length} />}
          onPress={onPress && (() => onPress(stop))}
        />
      )}
    />
  );
}
