import type { PoiCategory } from '../api/enums';
import { type Facility, facilitySchema, type FuelType, fuelTypeSchema, type PoiDetails } from '../api/pois';
import { POI_CATEGORY_LABELS } from '../format/labels';

const OTHER_KIND_LABELS: Partial<Record<string, string>> = {
  rest_area: 'Rest area',
  toilets: 'Toilets',
  picnic_site: 'Picnic area',
  hut: 'Hut',
  hospital: 'Hospital',
};

export const FACILITY_LABELS: Record<Facility, string> = {
  toilets: 'Toilets',
  drinkingWater: 'Drinking water',
  showers: 'Showers',
  power: 'Power',
  campfires: 'Campfires',
  dogs: 'Dogs',
  tents: 'Tents',
  caravans: 'Caravans',
  dumpPoint: 'Dump point',
  barbecue: 'Barbecues',
  picnicTables: 'Picnic tables',
  wheelchair: 'Wheelchair access',
};

export const FUEL_TYPE_LABELS: Record<FuelType, string> = {
  diesel: 'Diesel',
  unleaded91: 'Unleaded 91',
  premium95: 'Premium 95',
  premium98: 'Premium 98',
  e10: 'E10',
  lpg: 'LPG',
  adblue: 'AdBlue',
};

const CAMPING_FACILITIES: Facility[] = [
  'toilets',
  'drinkingWater',
  'showers',
  'power',
  'dogs',
  'tents',
  'caravans',
];

/** The facilities that travellers look for in each category, listed even when unknown. */
const EXPECTED_FACILITIES: Partial<Record<PoiCategory, Facility[]>> = {
  campsite: [...CAMPING_FACILITIES, 'campfires'],
  caravan_park: [...CAMPING_FACILITIES, 'dumpPoint'],
};

const EXPECTED_FUEL_TYPES: FuelType[] = ['diesel', 'unleaded91', 'premium95', 'lpg'];

/** `kind` is the `pois.kind` column. */
export function getPoiKindLabel(category: PoiCategory, kind: string): string {
  if (category === 'water') return 'Drinking water';
  return OTHER_KIND_LABELS[kind] ?? POI_CATEGORY_LABELS[category].singular;
}

export function listRelevantFacilities({ category, facilities }: PoiDetails): Facility[] {
  return facilitySchema.options.filter(
    (facility) => facility in facilities || EXPECTED_FACILITIES[category]?.includes(facility),
  );
}

export function listRelevantFuelTypes({ category, fuelTypes }: PoiDetails): FuelType[] {
  return fuelTypeSchema.options.filter(
    (type) => type in fuelTypes || (category === 'fuel' && EXPECTED_FUEL_TYPES.includes(type)),
  );
}
