import { type PoiCategory, poiCategorySchema } from '../api/enums';
import type { PoiDetails } from '../api/pois';
import { POI_CATEGORY_LABELS } from '../format/labels';

/** Every kind of POI. A kind that is not itself a category belongs to `other`. */
export const POI_KIND_LABELS = {
  campsite: POI_CATEGORY_LABELS.campsite.singular,
  caravan_park: POI_CATEGORY_LABELS.caravan_park.singular,
  fuel: POI_CATEGORY_LABELS.fuel.singular,
  water: 'Drinking water',
  dump_point: POI_CATEGORY_LABELS.dump_point.singular,
  toilets: 'Toilets',
  rest_area: 'Rest area',
  lookout: POI_CATEGORY_LABELS.lookout.singular,
  national_park: POI_CATEGORY_LABELS.national_park.singular,
  showers: 'Showers',
  picnic_site: 'Picnic area',
  hut: 'Hut',
  repairs: 'Vehicle repairs',
  tyres: 'Tyres',
  groceries: 'Groceries',
  gas: 'Gas bottles',
  pub: 'Pub',
  police: 'Police',
  hospital: 'Hospital',
  clinic: 'Clinic',
  pharmacy: 'Pharmacy',
  visitor_centre: 'Visitor centre',
  phone: 'Public phone',
  boat_ramp: 'Boat ramp',
  airstrip: 'Airstrip',
};
export type PoiKind = keyof typeof POI_KIND_LABELS;
export const POI_KINDS = Object.keys(POI_KIND_LABELS) as PoiKind[];

/** Every download holds the POIs of these kinds for the whole country. */
export const NATIONWIDE_POI_KINDS: readonly string[] = ['fuel', 'hospital'] satisfies PoiKind[];
export const CAMP_KINDS: readonly string[] = ['campsite', 'caravan_park'] satisfies PoiKind[];

export function getPoiCategory(kind: string): PoiCategory {
  return poiCategorySchema.options.find((category) => category === kind) ?? 'other';
}

/** A kind from a newer server has the label of `other`. */
export function getPoiKindLabel(kind: string): string {
  return POI_KIND_LABELS[kind as PoiKind] ?? POI_CATEGORY_LABELS.other.singular;
}

/** A map that release 1.0 imported has only the label of each kind. */
export function getPoiKind({ kind, kindLabel, category }: PoiDetails): string {
  return kind ?? POI_KINDS.find((candidate) => POI_KIND_LABELS[candidate] === kindLabel) ?? category;
}
