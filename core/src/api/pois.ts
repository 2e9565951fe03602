import { z } from 'zod';
import { dateSchema, latLonSchema, poiIdSchema } from './common';
import { poiCategorySchema, roadAccessSchema, surfaceSchema } from './enums';

export const facilitySchema = z.enum([
  'toilets',
  'drinkingWater',
  'showers',
  'power',
  'campfires',
  'dogs',
  'tents',
  'caravans',
  'dumpPoint',
  'barbecue',
  'picnicTables',
  'wheelchair',
]);
export type Facility = z.infer<typeof facilitySchema>;

export const fuelTypeSchema = z.enum([
  'diesel',
  'unleaded91',
  'premium95',
  'premium98',
  'e10',
  'lpg',
  'adblue',
]);
export type FuelType = z.infer<typeof fuelTypeSchema>;

export const poiFilterSchema = z.enum([
  'free',
  'dogs',
  'toilets',
  'water',
  'showers',
  'caravans',
  'diesel',
  'topRated',
]);
export type PoiFilter = z.infer<typeof poiFilterSchema>;

/** The values that search can select by. An absent key means unknown. */
export const poiFactsSchema = z.partialRecord(
  z.enum([...poiFilterSchema.options, 'dumpPoint', 'lpg']),
  z.boolean(),
);
export type PoiFacts = z.infer<typeof poiFactsSchema>;

/** `distanceM` and `bearingDeg` are measured in a straight line from the POI. */
const nearbyPlaceSchema = latLonSchema.extend({
  id: poiIdSchema,
  name: z.string(),
  distanceM: z.number(),
  bearingDeg: z.number(),
});
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;

export const nearbyKindSchema = z.enum(['town', 'fuel', 'water', 'dump_point']);
export type NearbyKind = z.infer<typeof nearbyKindSchema>;

const accessRoadSchema = z.object({
  name: z.string().nullable(),
  surface: surfaceSchema,
  isSurfaceInferred: z.boolean(),
  access: roadAccessSchema,
  distanceM: z.number(),
});
export type AccessRoad = z.infer<typeof accessRoadSchema>;

/** A POI without its ratings. `isClosed` and `confirmedOn` come only from travellers' edits. */
export const poiDetailsSchema = latLonSchema.extend({
  id: poiIdSchema,
  name: z.string(),
  category: poiCategorySchema,
  /** The category, or a more specific kind such as `rest_area`. Absent in a map that release 1.0 imported. */
  kind: z.string().optional(),
  /** The category's label, or a more specific one such as "Rest area". */
  kindLabel: z.string(),
  /** Empty outside the three-word grid. */
  threeWords: z.string(),
  description: z.string(),
  /** Empty when the map has no towns. */
  town: z.string(),
  state: z.string().nullable(),
  /** An absent key means unknown, here and in `fuelTypes`. */
  facilities: z.partialRecord(facilitySchema, z.boolean()),
  fuelTypes: z.partialRecord(fuelTypeSchema, z.boolean()),
  hasFee: z.boolean().nullable(),
  charge: z.string().nullable(),
  openingHours: z.string().nullable(),
  phone: z.string().nullable(),
  /** Always an http or https URL. */
  website: z.string().nullable(),
  operator: z.string().nullable(),
  /** Set when the source limits who may enter the POI itself. */
  restriction: z.enum(['private', 'permit', 'customers']).nullable(),
  /** Null when no road is mapped nearby. Its `access` is private when a barrier or private road cuts it off. */
  accessRoad: accessRoadSchema.nullable(),
  nearby: z.partialRecord(nearbyKindSchema, nearbyPlaceSchema),
  /** The distance to each separately mapped facility that is close enough to serve a camp. */
  facilityDistancesM: z.partialRecord(facilitySchema, z.number()).optional(),
  /** The park, reserve or forest that contains the POI. */
  parkName: z.string().optional(),
  hasToiletMapData: z.boolean().optional(),
  isClosed: z.boolean().optional(),
  /** By field of `PoiChanges`, the date of the latest edit that set it. */
  confirmedOn: z.record(z.string(), dateSchema).optional(),
});
export type PoiDetails = z.infer<typeof poiDetailsSchema>;

export const poiRatingSummarySchema = z.object({
  verified: z.boolean(),
  /** 0 when `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Approved review counts; index 0 is one star. */
  ratingDistribution: z.array(z.int()).length(5),
});
export type PoiRatingSummary = z.infer<typeof poiRatingSummarySchema>;

export const poiSchema = poiDetailsSchema.extend({ ...poiRatingSummarySchema.shape, photoCount: z.int() });
export type Poi = z.infer<typeof poiSchema>;

export const poiParamsSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
