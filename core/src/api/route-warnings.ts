import { z } from 'zod';
import { bboxSchema, dateSchema, osmIdSchema, textSchema } from './common';

/** Listed, and returned, most serious first. */
export const WARNING_CODES = [
  'preference_unmet',
  'closure_ignored',
  'closure_avoided',
  'stop_outside_road_network',
  'stop_roads_not_downloaded',
  'caution',
  'seasonal_closure',
  'permit_required',
  'four_wheel_drive',
  'access_unconfirmed',
  'barrier',
  'water_crossing',
  'ferry',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

export function isWarningCode(code: string): code is WarningCode {
  return WARNING_CODES.includes(code as WarningCode);
}

const quantitySchema = z.int32().nonnegative();
const rangeEndSchema = z.string().regex(/^(\d{4}-)?(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** Both ends are inclusive. With `MM-DD` ends it recurs every year, and `start > end` spans the new year. */
const dateRangeSchema = z.object({ start: rangeEndSchema, end: rangeEndSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

/** An unbroken part of the route, on one road, that a summary warning covers. */
const warningRoadSchema = z.object({
  name: textSchema.nullable(),
  routeDistanceM: quantitySchema,
  distanceM: quantitySchema,
  isSurfaceInferred: z.boolean().optional(),
  /** Fords that the route has not crossed earlier. */
  fordCount: quantitySchema.optional(),
});
export type WarningRoad = z.infer<typeof warningRoadSchema>;

/**
 * A code with its parameters, formatted by `describeWarning`. `code` and `kind` are open sets, so that a plan from a
 * later release still parses.
 */
export const routeWarningSchema = z.object({
  code: textSchema.describe(`One of ${WARNING_CODES.join(', ')}. Later releases may add others.`),
  /** The variant of `code`. */
  kind: textSchema.optional(),
  /** Road distance from the start of the route to where it first applies. Absent in plans of release 1.0. */
  routeDistanceM: quantitySchema.optional(),
  distanceM: quantitySchema.optional(),
  stopIndex: quantitySchema.optional(),
  trackId: osmIdSchema.optional(),
  roadName: textSchema.optional(),
  roads: z.array(warningRoadSchema).optional(),
  /** Of the closed stretch that the route goes around, or of where it meets a condition on part of a track. */
  bbox: bboxSchema.optional(),
  observedOn: dateSchema.optional(),
  note: textSchema.optional(),
  /** These five describe a `RoadCondition`. `effect` and `hazard` are open sets. */
  conditionId: textSchema.optional(),
  effect: textSchema.optional(),
  hazard: textSchema.optional(),
  maxWeightKg: z.number().optional(),
  authority: textSchema.optional(),
  closedDates: dateRangeSchema.optional(),
  /** With kind `closing_soon`: the days until `closedDates`, and the driving time to the end of the road. */
  openDayCount: quantitySchema.optional(),
  drivingTimeS: quantitySchema.optional(),
  /** An access rule that gives no dates, as tagged. */
  condition: textSchema.optional(),
  /** POST /route returns both. A plan stores them only for a warning that cannot be formatted from its parameters. */
  title: textSchema.optional(),
  message: textSchema.optional(),
});
export type RouteWarning = z.infer<typeof routeWarningSchema>;

export const formattedWarningSchema = routeWarningSchema.required({ title: true, message: true });
export type FormattedWarning = z.infer<typeof formattedWarningSchema>;
