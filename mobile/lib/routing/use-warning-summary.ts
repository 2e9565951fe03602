import { exceedsFuelRange, findLongestFuelGap } from '@saltbush/core/routing/fuel';
import type { Plan } from '@saltbush/core/routing/plan';
import { useProfile } from '../profile/use-profile';
import { useClosureNotices } from './use-route-conditions';

/** `warningCount` is the route's warnings and the closures since it was made, plus one when `isShortOfFuel`. */
export function useWarningSummary(plan: Plan | null): { warningCount: number; isShortOfFuel: boolean } {
  const { fuelRangeKm, fuelType } = useProfile().profile;
  const closureCount = useClosureNotices(plan).length;
  if (!plan?.route) return { warningCount: 0, isShortOfFuel: false };
  const isShortOfFuel = exceedsFuelRange(findLongestFuelGap(plan.stops, plan.route, fuelType), fuelRangeKm);
  return { warningCount: plan.route.warnings.length + closureCount + Number(isShortOfFuel), isShortOfFuel };
}
