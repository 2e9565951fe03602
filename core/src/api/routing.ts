import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  latLonSchema,
  lineStringSchema,
  osmIdSchema,
  poiIdSchema,
  textSchema,
  timestampSchema,
} from './common';
import { OWN_CONDITION_COUNT, ownConditionSchema } from './conditions';
import { difficultySchema, poiCategorySchema, surfaceSchema } from './enums';
import { LIMITS } from './limits';
import { routeWarningSchema, formattedWarningSchema } from './route-warnings';
import { syncedRecordSchema } from './trips';
import { createEnumWithFallback } from './unknown-values';
import { vehicleFuelTypeSchema, vehicleLimitsSchema, vehicleSchema } from './vehicle';

export const STOP_LABEL_LENGTH = 200;
export const MAX_NIGHT_COUNT = 365;
const AVOIDED_STRETCH_COUNT = 200;
export const STOP_LIMIT_MESSAGE = `A route is limited to ${LIMITS.routeStopCount} stops`;

const quantitySchema = z.int32().nonnegative();
/** An encoded polyline of precision 5. */
const polylineSchema = z.string().regex(/^[?-~]*$/);
const stopLabelSchema = textSchema.max(STOP_LABEL_LENGTH);
/** The ids of closed tracks that the traveller chose to plan through. */
const allowedClosureIdsSchema = z.array(osmIdSchema).max(1000);

export function createStopsSchema<Stop extends z.ZodType>(stopSchema: Stop): z.ZodArray<Stop> {
  return z
    .array(stopSchema)
    .min(2, 'A route needs at least 2 stops')
    .max(LIMITS.routeStopCount, STOP_LIMIT_MESSAGE);
}

export const routeProfileSchema = z.enum(['onroad', 'offroad']);
export type RouteProfile = z.infer<typeof routeProfileSchema>;

export const avoidOptionSchema = z.enum(['unsealed', 'permit', 'water_crossing', 'ferry']);
export type AvoidOption = z.infer<typeof avoidOptionSchema>;

/** The part of a track along `polyline`, or the whole track without one. */
const avoidedStretchSchema = z.object({
  trackId: osmIdSchema,
  name: stopLabelSchema.nullish(),
  polyline: polylineSchema.max(200_000).optional(),
});
export type AvoidedStretch = z.infer<typeof avoidedStretchSchema>;

const avoidSchema = z.array(avoidOptionSchema).max(20);
const avoidedStretchesSchema = z
  .array(avoidedStretchSchema)
  .max(AVOIDED_STRETCH_COUNT, `A plan can avoid up to ${AVOIDED_STRETCH_COUNT} roads`);

const stopOptionsShape = {
  /** Nights at this stop. The legs after it are driven that many days later. */
  nightCount: z.int().min(0).max(MAX_NIGHT_COUNT).optional(),
  /** Overrides the route's profile for the leg that ends at this stop. */
  profile: routeProfileSchema.optional(),
  /** The stop is only a shaping point of the route. Read it with `getStopRole`. */
  isShapingPoint: z.boolean().optional(),
};

/** The fields of a stop that a share link may show. */
export const publicStopSchema = latLonSchema.extend({
  ...stopOptionsShape,
  kind: createEnumWithFallback(
    ['home', 'location', 'poi', 'address', 'town', 'place', 'waypoint', 'point'],
    'point',
  ),
  refId: textSchema.max(100).optional(),
  label: stopLabelSchema,
});

export const stopNoteSchema = textSchema.trim().max(1000, 'A note is limited to 1,000 characters');
const knownStopSchema = publicStopSchema.extend({ note: stopNoteSchema.optional() });
export type RouteStop = z.infer<typeof knownStopSchema>;

const storableValueSchema: z.ZodType = z.lazy(() =>
  z.union([
    textSchema,
    z.number(),
    z.boolean(),
    z.null(),
    z.array(storableValueSchema),
    storableObjectSchema,
  ]),
);
const storableObjectSchema = z.record(textSchema, storableValueSchema.optional());

/** Keeps the fields that a newer release wrote, so that they survive an edit of the plan. */
export const routeStopSchema: z.ZodType<RouteStop, RouteStop> = knownStopSchema
  .loose()
  .refine((stop) => storableObjectSchema.safeParse(stop).success, 'A stop contains invalid text');

export const routeRequestSchema = z.object({
  stops: createStopsSchema(latLonSchema.extend({ ...stopOptionsShape, label: stopLabelSchema.nullish() })),
  profile: routeProfileSchema,
  /** Routes only these legs. The others are returned with `isUnrouted`. */
  legIndexes: z.array(quantitySchema).min(1).max(LIMITS.routeStopCount).optional(),
  /** Defaults to today. */
  departureDate: dateSchema.nullish(),
  allowedClosureIds: allowedClosureIdsSchema.optional(),
  vehicle: vehicleSchema.nullish(),
  /** These and `avoidedStretches` are used only where no other road reaches a stop. */
  avoid: avoidSchema.optional(),
  avoidedStretches: avoidedStretchesSchema.optional(),
  ownConditions: z.array(ownConditionSchema).max(OWN_CONDITION_COUNT).optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** From one stop to the next. The gaps are the straight distances between each stop and the road. */
const routeLegSchema = z.object({
  distanceM: quantitySchema,
  durationS: quantitySchema,
  unsealedM: quantitySchema,
  startGapM: quantitySchema,
  endGapM: quantitySchema,
  /** Inclusive indexes into `geometry.coordinates`. */
  startIndex: quantitySchema,
  endIndex: quantitySchema,
  /** The leg was not requested, or the device had no roads for it. It has no distance or segments. */
  isUnrouted: z.boolean().optional(),
  /** Its contribution to the route's `unreportedM`. */
  unreportedM: quantitySchema.optional(),
  /** The national parks that it enters; absent without any. */
  parkNames: z.array(textSchema).optional(),
  /** The strictest signed limits on it; absent without any. */
  limits: vehicleLimitsSchema.optional(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

/** A stretch of one road with one surface, within one leg. A ferry crossing counts as sealed. */
const routeSegmentSchema = z.object({
  legIndex: quantitySchema,
  name: textSchema.nullable(),
  trackId: osmIdSchema.nullable(),
  surface: surfaceSchema,
  isSurfaceInferred: z.boolean(),
  isFerry: z.boolean(),
  /** Null when unrated. Absent in plans of release 1.0. */
  difficulty: difficultySchema.nullish(),
  distanceM: quantitySchema,
  durationS: quantitySchema,
  startIndex: quantitySchema,
  endIndex: quantitySchema,
});
export type RouteSegment = z.infer<typeof routeSegmentSchema>;

export const serviceCategorySchema = poiCategorySchema.extract([
  'fuel',
  'water',
  'dump_point',
  'campsite',
  'caravan_park',
]);

export const SERVICE_RADIUS_M = 5000;

/** A POI within SERVICE_RADIUS_M of the route. It appears once each time the route passes it. */
const routeServiceSchema = latLonSchema.extend({
  poiId: poiIdSchema,
  name: textSchema,
  town: textSchema.nullable(),
  category: serviceCategorySchema,
  /** Road distance from the start of the route. */
  routeDistanceM: quantitySchema,
  /** Straight distance from the route. */
  offsetM: quantitySchema,
  /** Fuels that a station is mapped as not selling. */
  unsoldFuelTypes: z.array(vehicleFuelTypeSchema).optional(),
});
export type RouteService = z.infer<typeof routeServiceSchema>;

const routeDetailsSchema = z.object({
  legs: z.array(routeLegSchema),
  segments: z.array(routeSegmentSchema),
  warnings: z.array(routeWarningSchema),
  services: z.array(routeServiceSchema),
  /** Evenly spaced; `elevationM` is null outside the elevation data, and the list is empty without any. */
  elevationProfile: z.array(z.object({ distanceM: quantitySchema, elevationM: z.number().nullable() })),
  /** Unsealed distance that had no condition report from the last 30 days when the route was planned. */
  unreportedM: quantitySchema,
  /** Unsealed distance with no difficulty rating. Absent in plans of release 1.0. */
  unratedM: quantitySchema.optional(),
  /** Present when a device calculated the route on downloaded roads. The server never sets it. */
  deviceData: z.object({ closuresUpdatedAt: timestampSchema.nullable() }).optional(),
});

export const routeSchema = routeDetailsSchema.extend({
  distanceM: quantitySchema,
  durationS: quantitySchema,
  /** Includes 4WD tracks. */
  unsealedM: quantitySchema,
  geometry: lineStringSchema,
});
export type Route = z.infer<typeof routeSchema>;

/** The server also returns each segment's OpenStreetMap way ids and each warning's text. The app stores neither. */
export const routeResponseSchema = routeSchema.extend({
  segments: z.array(routeSegmentSchema.extend({ wayIds: z.array(z.int()) })),
  warnings: z.array(formattedWarningSchema),
  unratedM: quantitySchema,
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

/** The fields of a 422 from POST /route, beside `code` and `message`. */
export const routeErrorDetailsSchema = z.object({
  stopIndex: quantitySchema.optional(),
  /** With code `route_closed`: the values to add to `allowedClosureIds` to plan through. */
  closedTrackIds: z.array(osmIdSchema).optional(),
});

/** What the traveller chooses. A null `departureDate` means today. */
export const planOptionsSchema = z.object({
  stops: createStopsSchema(routeStopSchema),
  profile: routeProfileSchema,
  departureDate: dateSchema.nullable(),
  allowedClosureIds: allowedClosureIdsSchema,
  avoid: avoidSchema.default([]),
  avoidedStretches: avoidedStretchesSchema.default([]),
});

/**
 * A trip's saved plan; `id` equals `tripId`. Its fields describe one another, so sync merges it whole.
 * A plan of straight legs has null `details`, `durationS` and `unsealedM`. Read it with `decodePlan`.
 */
export const routePlanSchema = syncedRecordSchema.extend({
  tripId: idSchema,
  ...planOptionsSchema.shape,
  /** Road distance plus the straight length of any unrouted legs. */
  distanceM: quantitySchema,
  durationS: quantitySchema.nullable(),
  unsealedM: quantitySchema.nullable(),
  /** The road geometry; empty without `details`. */
  encodedGeometry: polylineSchema,
  details: routeDetailsSchema.nullable(),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;
