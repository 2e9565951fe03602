import { exceedsFuelRange, findLongestFuelGap } from '@saltbush/core/routing/fuel';
import type { Plan } from '@saltbush/core/routing/plan';
import { useProfile } from '../profile/use-profile';
import { useClosureNotices, useVehicleNotices } from './use-route-conditions';

/** `warningCount` is the route's warnings and the notices about changes since it was made, plus one when `isShortOfFuel`. */
export function useWarningSummary(plan: Plan | null): { warningCount: number; isShortOfFuel: boolean } {
  const { fuelRangeKm, fuelType } = useProfile().profile;
  const noticeCount = useClosureNotices(plan).length + useVehicleNotices(plan).length;
  if (!plan?.route) return { warningCount: 0, isShortOfFuel: false };
  const isShortOfFuel = exceedsFuelRange(findLongestFuelGap(plan.stops, plan.route, fuelType), fuelRangeKm);
  return { warningCount: plan.route.warnings.length + noticeCount + Number(isShortOfFuel), isShortOfFuel };
}
