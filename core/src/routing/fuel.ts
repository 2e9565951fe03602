import type { Profile } from '../api/account';
import type { FuelType, PoiDetails } from '../api/pois';
import type { Route, RouteService, RouteStop } from '../api/routing';
import type { VehicleFuelType } from '../api/vehicle';
import { getUnroutedLegs } from './plan';
import { sumDistanceM } from './segments';
import { endsAtOrigin } from './stop-list';

const RESERVE_FRACTION = 0.1;
const PETROL_GRADES: FuelType[] = ['unleaded91', 'premium95', 'premium98', 'e10'];

interface FuelGap {
  distanceM: number;
  /** Null for the start of the route, which is left with a full tank. */
  from: RouteService | null;
  /** Null for the end of the route. */
  to: RouteService | null;
  /** `distanceM` counts the drive from the end back to `from`. */
  includesReturn: boolean;
}

/** An unmapped fuel may be sold, so it is not listed. Remote stations often sell one petrol grade only. */
export function listUnsoldFuelTypes(fuelTypes: PoiDetails['fuelTypes']): VehicleFuelType[] {
  const lacksPetrol =
    fuelTypes.unleaded91 === false && !PETROL_GRADES.some((grade) => fuelTypes[grade] === true);
  return [
    ...(fuelTypes.diesel === false ? (['diesel'] as const) : []),
    ...(lacksPetrol ? (['petrol'] as const) : []),
  ];
}

/** The straight length of each unrouted leg within `route`, and the road distance before it. */
function listUnroutedSpans(
  stops: readonly RouteStop[],
  route: Route,
): { routeDistanceM: number; distanceM: number }[] {
  return getUnroutedLegs({ stops: stops.slice(0, route.legs.length + 1), route }).map(
    ({ legIndex, distanceM }) => ({ routeDistanceM: sumDistanceM(route.legs.slice(0, legIndex)), distanceM }),
  );
}

export function sellsFuel(
  { category, unsoldFuelTypes }: RouteService,
  fuelType?: VehicleFuelType | null,
): boolean {
  return category === 'fuel' && !(fuelType && unsoldFuelTypes?.includes(fuelType));
}

/** A route that ends neither at Home nor at its start must be driven back out. */
function createGapMeasurer(
  stops: readonly RouteStop[],
  route: Route,
): (from: FuelGap['from'], to: FuelGap['to']) => FuelGap {
  const requiresReturn = !endsAtOrigin(stops.slice(0, route.legs.length + 1));
  const unroutedSpans = listUnroutedSpans(stops, route);
  return (from, to) => {
    const startM = from ? from.routeDistanceM - from.offsetM : 0;
    const endM = to ? to.routeDistanceM + to.offsetM : route.distanceM;
    const unroutedM = sumDistanceM(
      unroutedSpans.filter(
        ({ routeDistanceM }) =>
          routeDistanceM >= (from?.routeDistanceM ?? 0) && routeDistanceM <= (to?.routeDistanceM ?? Infinity),
      ),
    );
    const includesReturn = !to && requiresReturn;
    return { from, to, includesReturn, distanceM: (endM - startM + unroutedM) * (includesReturn ? 2 : 1) };
  };
}

/** The longest drive between mapped stations that may sell `fuelType`. */
export function findLongestFuelGap(
  stops: readonly RouteStop[],
  route: Route,
  fuelType?: VehicleFuelType | null,
): FuelGap {
  const measureGap = createGapMeasurer(stops, route);
  const stations = route.services.filter((service) => sellsFuel(service, fuelType));
  return [null, ...stations]
    .map((from, index) => measureGap(from, stations[index] ?? null))
    .reduce((longest, gap) => (gap.distanceM > longest.distanceM ? gap : longest));
}

/**
 * The fewest stations at which a vehicle that starts with a full tank must refuel to keep its reserve. Empty without
 * a range.
 */
export function listFuelStops(
  stops: readonly RouteStop[],
  route: Route,
  { fuelType, fuelRangeKm }: Pick<Profile, 'fuelType' | 'fuelRangeKm'>,
): RouteService[] {
  if (fuelRangeKm === null) return [];
  const measureGap = createGapMeasurer(stops, route);
  const stations = route.services.filter((service) => sellsFuel(service, fuelType));
  const fuelStops: RouteService[] = [];
  for (const [index, station] of stations.entries()) {
    const distanceWithoutStopM =
      measureGap(fuelStops.at(-1) ?? null, station).distanceM +
      measureGap(station, stations[index + 1] ?? null).distanceM;
    if (distanceWithoutStopM > fuelRangeKm * 1000 * (1 - RESERVE_FRACTION)) fuelStops.push(station);
  }
  return fuelStops;
}

/** True for the title that `composePoiTitle` gives a station without a name, such as "Fuel in Wiluna". */
export function isUnnamedStation({ name }: { name: string }): boolean {
  return /^Fuel($| in | near | [\d,]+ km )/.test(name);
}

function formatStationPhrase(station: RouteService): string {
  return isUnnamedStation(station) ? station.name.replace('Fuel', 'the fuel') : station.name;
}

export function describeFuelGap({ from, to, includesReturn }: FuelGap): string {
  if (!from && !to)
    return `No fuel is mapped on this route${includesReturn ? ', so this counts the drive back' : ''}.`;
  if (from?.poiId && from.poiId === to?.poiId) return `From ${formatStationPhrase(from)} and back to it.`;
  return `From ${from ? formatStationPhrase(from) : 'the start'} to ${to ? formatStationPhrase(to) : 'the end'}${includesReturn ? ' and back' : ''}.`;
}

export function exceedsFuelRange({ distanceM }: FuelGap, fuelRangeKm: number | null): boolean {
  return fuelRangeKm !== null && distanceM > fuelRangeKm * 1000;
}
