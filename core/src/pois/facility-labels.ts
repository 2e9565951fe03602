import { type Facility, facilitySchema, type FuelType, fuelTypeSchema, type PoiDetails } from '../api/pois';

export const TOILET_MAP_CREDIT = {
  title: 'National Public Toilet Map',
  licence: '© Commonwealth of Australia, CC BY 3.0 AU',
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

/** The facilities that travellers look for at each kind of POI, listed even when unknown. */
const EXPECTED_FACILITIES: Partial<Record<string, Facility[]>> = {
  campsite: [...CAMPING_FACILITIES, 'campfires'],
  caravan_park: [...CAMPING_FACILITIES, 'dumpPoint'],
  rest_area: ['toilets', 'drinkingWater', 'picnicTables'],
};

const EXPECTED_FUEL_TYPES: FuelType[] = ['diesel', 'unleaded91', 'premium95', 'lpg'];

export function listRelevantFacilities({
  category,
  kind = category,
  facilities,
  facilityDistancesM = {},
}: PoiDetails): Facility[] {
  return facilitySchema.options.filter(
    (facility) =>
      facility in facilities ||
      facility in facilityDistancesM ||
      EXPECTED_FACILITIES[kind]?.includes(facility),
  );
}

export function listRelevantFuelTypes({ category, fuelTypes }: PoiDetails): FuelType[] {
  return fuelTypeSchema.options.filter(
    (type) => type in fuelTypes || (category === 'fuel' && EXPECTED_FUEL_TYPES.includes(type)),
  );
}

/** The facilities and fuel types to ask about when a POI of `kind` is added. */
export function listExpectedFlags(kind: string): (Facility | FuelType)[] {
  return kind === 'fuel' ? EXPECTED_FUEL_TYPES : (EXPECTED_FACILITIES[kind] ?? []);
}
