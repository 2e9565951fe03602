import { formatDate } from '@saltbush/core/format/dates';
import type { Plan } from '@saltbush/core/routing/plan';
import type { ReactNode } from 'react';
import { useNewClosures } from '../../lib/routing/use-new-closures';
import { Notice } from '../ui/Notice';

/** One notice for each track of `plan` that has closed since it was routed. */
export function NewClosureNotices({ plan, onReroute }: { plan: Plan; onReroute: () => void }): ReactNode {
  return useNewClosures(plan).map(({ trackId, trackName, observedOn }) => (
    <Notice
      key={trackId}
      tone="error"
      icon="ban-outline"
      title="Closed since you planned"
      message={`${trackName ?? 'A track on this route'} was reported closed on ${formatDate(observedOn)}.`}
      action={{ label: 'Reroute', onPress: onReroute }}
    />
  ));
}
