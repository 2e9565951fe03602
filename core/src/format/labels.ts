import type { PoiCategory, Surface } from '../api/enums';

export const SURFACE_LABELS: Record<Surface, string> = {
  sealed: 'Sealed',
  unsealed: 'Unsealed',
  '4wd': '4WD',
};

export const POI_CATEGORY_LABELS: Record<PoiCategory, { singular: string; plural: string }> = {
  campsite: { singular: 'Campsite', plural: 'Campsites' },
  caravan_park: { singular: 'Caravan park', plural: 'Caravan parks' },
  dump_point: { singular: 'Dump point', plural: 'Dump points' },
  lookout: { singular: 'Lookout', plural: 'Lookouts' },
  national_park: { singular: 'National park', plural: 'National parks' },
  fuel: { singular: 'Fuel', plural: 'Fuel' },
  water: { singular: 'Water', plural: 'Water' },
  other: { singular: 'Facility', plural: 'Other facilities' },
};
