import type { MappedCondition } from '@saltbush/core/api/conditions';
import { findClosureAhead } from '@saltbush/core/following/closures-ahead';
import { getPlanParts } from '@saltbush/core/routing/plan-lines';
import { useMemo } from 'react';
import { useNewClosures } from '../routing/use-new-closures';
import { type ActiveRoute, orderForTravel } from './active-route';

/** The next track of the followed plan that has been reported closed since it was routed. */
export function useClosureAhead(route: ActiveRoute | null, alongM: number): MappedCondition | null {
  const closures = useNewClosures({ route: route?.plan?.route ?? null });
  const parts = useMemo(
    () => (route?.plan ? orderForTravel(getPlanParts(route.plan), route.isReversed) : []),
    [route],
  );
  return closures.length > 0 ? findClosureAhead(parts, alongM, closures) : null;
}
