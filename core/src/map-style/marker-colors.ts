import type { PoiCategory } from '../api/enums';

export const POI_CATEGORY_COLORS: Record<PoiCategory, string> = {
  campsite: '#0F766E',
  caravan_park: '#2563EB',
  water: '#0284C7',
  fuel: '#EA580C',
  dump_point: '#A16207',
  lookout: '#A855F7',
  national_park: '#15803D',
  other: '#64748B',
};

/** Colours of what the app draws over any base map. */
export const OVERLAY_COLORS = {
  route: '#00A7FF',
  routeCasing: '#06456B',
  routeDimmed: '#7F9BB0',
  unrouted: '#6B7280',
  recording: '#C4552A',
  line: '#A13FD4',
  selection: '#AD5A33',
  highlight: '#FFE11A',
  position: '#2563EB',
  ring: '#FFFFFF',
  label: '#111412',
} as const;

export const CONDITION_COLORS = { open: '#15803D', caution: '#E8960C', closed: '#DC2626' } as const;

/** Colours of sprite images, which are the same on light and dark maps. */
export const SYMBOL_COLORS = {
  ink: '#2B2420',
  peak: '#7A4E26',
  shield: '#1D6440',
  shieldText: '#FFE680',
  restriction: '#B3372F',
  ford: '#2C7DB0',
  mediumRating: '#1565C0',
} as const;
