import type { RouteWarning } from '../api/route-warnings';
import { findClosureOnDate } from '../roads/seasonal-access';
import { listLegDates } from './leg-dates';
import type { Plan } from './plan';

/**
 * The seasonal warnings of a stored route whose road is closed on the date of a leg that uses it. A leg's date can
 * change after routing. Closures that the route was explicitly allowed to use are excluded.
 */
export function listSeasonalClosures(
  plan: Pick<Plan, 'stops' | 'route' | 'departureDate'>,
  nowMs: number,
): RouteWarning[] {
  const { warnings = [], segments = [] } = plan.route ?? {};
  const legDates = listLegDates(plan, nowMs);
  return warnings.filter(
    ({ code, closedDates, trackId, roadName }) =>
      code === 'seasonal_closure' &&
      closedDates &&
      !warnings.some((other) => other.code === 'closure_ignored' && other.trackId === trackId) &&
      segments.some((segment) => {
        const date = legDates[segment.legIndex];
        const isSameRoad = segment.trackId === trackId || segment.name === roadName;
        return isSameRoad && date && findClosureOnDate([closedDates], date);
      }),
  );
}
