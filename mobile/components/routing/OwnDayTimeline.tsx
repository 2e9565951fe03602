import { formatDuration } from '@saltbush/core/format/units';
import { listFuelStops, sellsFuel } from '@saltbush/core/routing/fuel';
import { findDayAt, listParkNames, measureDaylightS, type PlanDay } from '@saltbush/core/routing/plan-days';
import { joinNames } from '@saltbush/core/routing/warning-text';
import { type ReactElement, useMemo } from 'react';
import { useProfile } from '../../lib/profile/use-profile';
import { useDailyDrivingHours, useHasDog, useToday } from '../../lib/routing/use-travel-preferences';
import { FACILITY_ICONS } from '../pois/FacilitySection';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { DayFact, DayTimeline, type DayTimelineProps } from './DayTimeline';

const MAX_LISTED_TOWN_COUNT = 3;

/** A DayTimeline with what depends on the traveller: fuel for their vehicle, their daily limit and their dog. */
export function OwnDayTimeline(props: Omit<DayTimelineProps, 'renderFacts'>): ReactElement {
  const { stops, route } = props.plan;
  const { profile } = useProfile();
  const limitHours = useDailyDrivingHours();
  const { hasDog } = useHasDog();
  const today = useToday();
  const fuelStops = useMemo(
    () => (route ? listFuelStops(stops, route, profile) : []),
    [stops, route, profile],
  );
  const stations = route?.services.filter((service) => sellsFuel(service, profile.fuelType)) ?? [];

  function describeFuel(day: PlanDay, days: readonly PlanDay[]): { text: string; isRequired: boolean } {
    const [requiredTowns = [], towns = []] = [fuelStops, stations].map((services) => [
      ...new Set(
        services
          .filter(
            ({ routeDistanceM }) =>
              routeDistanceM >= day.startM &&
              routeDistanceM <= day.endM &&
              findDayAt(days, routeDistanceM) === day,
          )
          .map(({ town, name }) => town ?? name),
      ),
    ]);
    if (requiredTowns.length > 0) return { text: `Fill up at ${joinNames(requiredTowns)}`, isRequired: true };
    if (towns.length === 0) return { text: 'No fuel mapped', isRequired: false };
    const text =
      towns.length > MAX_LISTED_TOWN_COUNT ? `Last fuel at ${towns.at(-1)}` : `Fuel at ${joinNames(towns)}`;
    return { text, isRequired: false };
  }

  function renderFacts(day: PlanDay, days: readonly PlanDay[]): ReactElement {
    const daylightS = measureDaylightS(stops, day, day.date ?? today) ?? Infinity;
    const fuel = describeFuel(day, days);
    const parkNames = hasDog
      ? listParkNames(route?.legs.slice(day.startStopIndex, day.endStopIndex) ?? [])
      : [];
    return (
      <>
        {day.durationS > limitHours * 3600 && (
          <DayFact icon="time-outline" color="warning" text={`Over your ${limitHours} h a day`} />
        )}
        {day.durationS > daylightS && (
          <DayFact
            icon="moon-outline"
            color="error"
            text={`Longer than the ${formatDuration(daylightS)} of daylight`}
          />
        )}
        {(!day.hasUnroutedLegs || fuel.isRequired) && (
          <DayFact
            icon={POI_CATEGORY_ICONS.fuel}
            color={fuel.isRequired ? 'accentText' : undefined}
            text={fuel.text}
          />
        )}
        {parkNames.length > 0 && (
          <DayFact icon={FACILITY_ICONS.dogs} color="warning" text={`Enters ${joinNames(parkNames)}`} />
        )}
      </>
    );
  }

  return <DayTimeline {...props} renderFacts={renderFacts} />;
}
