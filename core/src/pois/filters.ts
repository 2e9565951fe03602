import { type Facility, type PoiDetails, type PoiFacts, type PoiFilter, poiFilterSchema } from '../api/pois';
import { CAMP_KINDS } from './kinds';

const MIN_TOP_RATING = 4;

export const FILTER_LABELS: Record<PoiFilter, string> = {
  free: 'Free',
  dogs: 'Dogs',
  toilets: 'Toilets',
  water: 'Water',
  showers: 'Showers',
  caravans: 'Caravans',
  diesel: 'Diesel',
  topRated: `Rated ${MIN_TOP_RATING}+`,
};

/** A facility that is mapped beside a camp counts, unless the camp itself is known to lack it. */
export function computePoiFacts(poi: PoiDetails, ratingAvg?: number): PoiFacts {
  const { kind = poi.category, facilities, facilityDistancesM = {}, fuelTypes, hasFee } = poi;
  const hasFacility = (facility: Facility, providerKind?: string): boolean | undefined =>
    facilities[facility] ?? (facility in facilityDistancesM || kind === providerKind || undefined);
  const facts: PoiFacts = {
    free: hasFee === null ? undefined : !hasFee,
    dogs: hasFacility('dogs'),
    toilets: hasFacility('toilets', 'toilets'),
    water: hasFacility('drinkingWater', 'water'),
    showers: hasFacility('showers', 'showers'),
    caravans: hasFacility('caravans', 'caravan_park'),
    dumpPoint: hasFacility('dumpPoint'),
    diesel: fuelTypes.diesel,
    lpg: fuelTypes.lpg,
    // Ratings are displayed to one decimal place, so 3.96 counts as 4.
    topRated: ratingAvg === undefined ? undefined : Number(ratingAvg.toFixed(1)) >= MIN_TOP_RATING,
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
}

/** False when any of `filters` is known to fail; otherwise undefined when any is unknown. */
export function matchFilters(
  facts: PoiFacts | undefined,
  filters: readonly PoiFilter[],
): boolean | undefined {
  const values = filters.map((filter) => facts?.[filter]);
  if (values.includes(false)) return false;
  return values.includes(undefined) ? undefined : true;
}

/** The saved filters that apply to a search for `kinds`: `diesel` to fuel, and the others to camps. */
export function listApplicableFilters(kinds: readonly string[]): PoiFilter[] {
  const hasCamps = kinds.some((kind) => CAMP_KINDS.includes(kind));
  return poiFilterSchema.options.filter((filter) =>
    filter === 'diesel' ? kinds.includes('fuel') : hasCamps,
  );
}
