import { describeCondition } from '@saltbush/core/conditions/condition-text';
import {
  listNewClosures,
  listRouteConditions,
  type RouteCondition,
} from '@saltbush/core/conditions/route-conditions';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { formatDistance } from '@saltbush/core/format/units';
import type { Plan } from '@saltbush/core/routing/plan';
import { getRemainingSchedule } from '@saltbush/core/routing/plan-days';
import { listSeasonalClosures } from '@saltbush/core/routing/seasonal-closures';
import { exceedsRouteLimits, measureUnsuitableM } from '@saltbush/core/routing/vehicle-check';
import { describeWarning } from '@saltbush/core/routing/warning-text';
import { useMemo } from 'react';
import { useConditions } from '../conditions/queries';
import { useProfile } from '../profile/use-profile';
import { useClock } from '../runtime/use-clock';

const CLOCK_INTERVAL_MS = 600_000;

type DatedPlan = Pick<Plan, 'stops' | 'route' | 'departureDate'>;

interface Notice {
  title: string;
  message: string;
}

interface Options {
  /** Tests every leg against today. */
  isDriving?: boolean;
  /** The route is a recorded track. */
  isRecorded?: boolean;
}

/** The conditions along `plan` for the traveller's vehicle, in travel order. */
export function useRouteConditions(
  plan: DatedPlan | null,
  { isDriving, isRecorded }: Options = {},
): RouteCondition[] {
  const conditions = useConditions();
  const { capability, towing, weightKg } = useProfile().profile;
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { stops, route, departureDate = null } = plan ?? {};
  return useMemo(() => {
    if (!stops || !route || !conditions) return [];
    const schedule = getRemainingSchedule({ stops, departureDate }, formatIsoDate(nowMs));
    const options = {
      nowMs,
      departureDate: isDriving ? null : schedule.departureDate,
      vehicle: { capability, towing, weightKg },
      ignoresNights: isDriving,
      isRecorded,
    };
    return listRouteConditions({ stops: schedule.stops, route }, conditions, options);
  }, [stops, route, conditions, nowMs, departureDate, capability, towing, weightKg, isDriving, isRecorded]);
}

/** What closes `plan` to the traveller's vehicle, other than the closures that it explicitly allows. */
function useNewClosures(plan: DatedPlan | null, options?: Options): RouteCondition[] {
  const passes = useRouteConditions(plan, options);
  const route = plan?.route;
  return useMemo(() => (route ? listNewClosures(route, passes) : []), [route, passes]);
}

/** A notice when the traveller's vehicle has changed since `plan` was routed, and part of it no longer suits. */
export function useVehicleNotices(plan: DatedPlan | null): Notice[] {
  const { profile } = useProfile();
  const route = plan?.route;
  const unsuitableM = useMemo(() => (route ? measureUnsuitableM(route, profile) : 0), [route, profile]);
  const reasons = [
    route &&
      exceedsRouteLimits(route, profile) &&
      'This route has a height, weight or towing limit that your vehicle now exceeds.',
    unsuitableM > 0 &&
      `${formatDistance(unsuitableM)} of this route may be too rough for what you’re driving or towing now.`,
  ].filter(Boolean);
  return reasons.length > 0 ? [{ title: 'Planned for a different vehicle', message: reasons.join(' ') }] : [];
}

/** One notice for each condition or season that now closes `plan`, however often the plan passes it. */
export function useClosureNotices(plan: DatedPlan | null): Notice[] {
  const conditions = new Set(useNewClosures(plan).map(({ condition }) => condition));
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  if (!plan) return [];
  const schedule = getRemainingSchedule(plan, formatIsoDate(nowMs));
  return [
    ...[...conditions].map((condition) => ({
      title: 'Closed since you planned',
      message: `${describeCondition(condition)}.`,
    })),
    ...listSeasonalClosures({ ...plan, ...schedule }, nowMs).map((warning) => ({
      title: 'Closed on the day you’d drive it',
      message: describeWarning({ ...warning, kind: 'dates' }, { stops: plan.stops, nowMs }).message,
    })),
  ];
}
