import type { Plan } from '@saltbush/core/routing/plan';
import type { ReactNode } from 'react';
import { useClosureNotices, useVehicleNotices } from '../../lib/routing/use-route-conditions';
import { Notice } from '../ui/Notice';

/** One notice for each part of `plan` that has closed, or stopped suiting the vehicle, since it was routed. */
export function NewClosureNotices({ plan, onReroute }: { plan: Plan; onReroute: () => void }): ReactNode {
  return [...useClosureNotices(plan), ...useVehicleNotices(plan)].map((notice, index) => (
    <Notice
      key={index}
      tone="error"
      icon="ban-outline"
      {...notice}
      action={{ label: 'Reroute', onPress: onReroute }}
    />
  ));
}
