import { formatIsoDate } from '@saltbush/core/format/dates';
import { DEFAULT_DAILY_DRIVING_HOURS } from '@saltbush/core/routing/plan-days';
import { useProfile } from '../profile/use-profile';
import { useClock } from '../runtime/use-clock';
import { type PoiFilterControls, usePoiFilters } from '../search/poi-filters';

const CLOCK_INTERVAL_MS = 60_000;

/** `YYYY-MM-DD` in the device's time zone. */
export function useToday(): string {
  return formatIsoDate(useClock(CLOCK_INTERVAL_MS));
}

export function useDailyDrivingHours(): number {
  return useProfile().profile.dailyDrivingHours ?? DEFAULT_DAILY_DRIVING_HOURS;
}

/** The saved camp filters, apart from any search text. */
export function useCampFilters(): PoiFilterControls {
  return usePoiFilters('', () => undefined);
}

/** Travelling with a dog is the same choice as the Dogs camp filter. */
export function useHasDog(): { hasDog: boolean; toggleDog: () => void } {
  const { savedFilters, toggleFilter } = useCampFilters();
  return { hasDog: savedFilters.includes('dogs'), toggleDog: () => toggleFilter('dogs') };
}
