import { describeRouteClosure } from '@saltbush/core/conditions/condition-rules';
import type { Plan } from '@saltbush/core/routing/plan';
import type { ReactNode } from 'react';
import { useNewClosures } from '../../lib/routing/use-new-closures';
import { Notice } from '../ui/Notice';

/** One notice for each track of `plan` that has closed since it was routed. */
export function NewClosureNotices({ plan, onReroute }: { plan: Plan; onReroute: () => void }): ReactNode {
  return useNewClosures(plan).map((closure) => (
    <Notice
      key={closure.trackId}
      tone="error"
      icon="ban-outline"
      title="Closed since you planned"
      message={describeRouteClosure(closure)}
      action={{ label: 'Reroute', onPress: onReroute }}
    />
  ));
}
