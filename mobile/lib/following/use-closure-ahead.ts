import type { RoadCondition } from '@saltbush/core/api/conditions';
import { useNewClosures } from '../routing/use-route-conditions';
import { type ActiveRoute, orderForTravel } from './active-route';

/** The next part of the followed plan that has closed since it was routed. */
export function useClosureAhead(route: ActiveRoute | null, alongM: number): RoadCondition | null {
  const closures = useNewClosures(route?.plan ?? null, { isDriving: true });
  if (!route?.plan?.route) return null;
  const { distanceM } = route.plan.route;
  const closure = orderForTravel(closures, route.isReversed).find(
    ({ startM, endM }) => (route.isReversed ? distanceM - startM : endM) > alongM,
  );
  return closure?.condition ?? null;
}
