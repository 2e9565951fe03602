import type { RouteWarning } from '@saltbush/core/api/routing';
import { formatCount } from '@saltbush/core/format/units';
import {
  type AnnualRange,
  countDaysUntilClosure,
  formatAnnualRange,
} from '@saltbush/core/roads/seasonal-access';
import { formatDrivingTime } from '@saltbush/core/routing/plan-text';
import { getRoadName } from '@saltbush/core/routing/segments';
import type { Stretch } from './stretches';

/** A low estimate, so that a slow itinerary is warned too. */
const DAILY_DRIVING_S = 4 * 3600;

type WarningText = Pick<RouteWarning, 'title' | 'message'>;

/** `exitTimeS` is the driving time from the start of the route to the end of the closable road. */
function describeClosure(
  name: string,
  range: AnnualRange,
  departureDate: string,
  exitTimeS: number,
): WarningText {
  const message = `${name} is closed from ${formatAnnualRange(range)} each year.`;
  const openDayCount = countDaysUntilClosure(range, departureDate);
  if (openDayCount === 0 || exitTimeS <= openDayCount * DAILY_DRIVING_S)
    return { title: 'Seasonal closure', message };
  return {
    title: 'May close before you get through',
    message: `${message} That starts ${formatCount(openDayCount, 'day')} after you leave, and it takes ${formatDrivingTime(exitTimeS)} of driving to get past it.`,
  };
}

/** One warning for each road name and restriction. `stretches` is the whole route in travel order. */
export function listSeasonalWarnings(stretches: readonly Stretch[], departureDate: string): RouteWarning[] {
  const warnings = new Map<string, RouteWarning>();
  let exitTimeS = 0;
  for (const stretch of stretches) {
    exitTimeS += stretch.durationS;
    const name = getRoadName(stretch);
    // A later stretch overwrites an earlier one, so a closure is timed by the last pass.
    const setWarning = (restriction: string, text: WarningText): void => {
      warnings.set(`${name}:${restriction}`, {
        code: 'seasonal_closure',
        trackId: stretch.trackId ?? undefined,
        ...text,
      });
    };
    for (const { closures, unparsedConditions, isSeasonal } of stretch.hazards) {
      for (const range of closures)
        setWarning(formatAnnualRange(range), describeClosure(name, range, departureDate, exitTimeS));
      for (const condition of unparsedConditions) {
        setWarning(condition, {
          title: 'Restricted at times',
          message: `${name} has an access restriction, mapped as “${condition}”. Check before you go.`,
        });
      }
      if (isSeasonal && closures.length === 0)
        setWarning('seasonal', {
          title: 'Seasonal road',
          message: `${name} is not passable all year. Check before you go.`,
        });
    }
  }
  return [...warnings.values()];
}
