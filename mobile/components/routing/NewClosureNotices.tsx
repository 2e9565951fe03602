import { describeCondition } from '@saltbush/core/conditions/condition-text';
import type { Plan } from '@saltbush/core/routing/plan';
import type { ReactNode } from 'react';
import { useDistinctNewClosures } from '../../lib/routing/use-route-conditions';
import { Notice } from '../ui/Notice';

/** One notice for each part of `plan` that has closed since it was routed. */
export function NewClosureNotices({ plan, onReroute }: { plan: Plan; onReroute: () => void }): ReactNode {
  return useDistinctNewClosures(plan).map((closure) => (
    <Notice
      key={closure.id}
      tone="error"
      icon="ban-outline"
      title="Closed since you planned"
      message={`${describeCondition(closure)}.`}
      action={{ label: 'Reroute', onPress: onReroute }}
    />
  ));
}
