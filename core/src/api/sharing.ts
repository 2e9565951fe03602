import { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { photoSchema } from './photos';
import { createStopsSchema, publicStopSchema, routePlanSchema } from './routing';
import {
  elevationSampleSchema,
  trackDaySchema,
  trackStatisticsSchema,
  tripLineSchema,
  tripSchema,
} from './trips';
import { waypointSchema } from './waypoints';

export const NOT_SHARED_MESSAGE = 'Trip no longer shared';

const detailTextSchema = textSchema.trim().max(200, 'Use 200 characters or fewer');
const PEOPLE_MESSAGE = 'Enter a number from 1 to 99';

/** The details that an emergency contact would give to police. Empty text and null mean not given. */
export const emergencyDetailsSchema = z.object({
  dueBackAt: timestampSchema.nullable(),
  vehicle: detailTextSchema,
  registration: detailTextSchema,
  peopleCount: z.int(PEOPLE_MESSAGE).min(1, PEOPLE_MESSAGE).max(99, PEOPLE_MESSAGE).nullable(),
  /** A beacon or a satellite phone. */
  communications: detailTextSchema,
  overdueInstructions: textSchema.trim().max(2000, 'Use 2,000 characters or fewer'),
});
export type EmergencyDetails = z.infer<typeof emergencyDetailsSchema>;

/** The owner's optional additions to a link. Each defaults to off, and is reset when the link is revoked. */
const shareOptionsSchema = z.object({
  showsDates: z.boolean(),
  showsLastPosition: z.boolean(),
  emergencyDetails: emergencyDetailsSchema.nullable(),
});
export type ShareOptions = z.infer<typeof shareOptionsSchema>;

/** An absent field keeps its earlier value. */
export const shareRequestSchema = z.object({
  /** Adds a privacy zone at the trip's start. */
  hideStart: z.boolean().optional(),
  /** The photos without a position that viewers may see. */
  includedPhotoIds: z.array(idSchema).optional(),
  /** Shows the plan's departure date, and so the date of each day. */
  showDates: z.boolean().optional(),
  /** Keeps the last position on the link after the recording stops. */
  showLastPosition: z.boolean().optional(),
  /** Null erases them. */
  emergencyDetails: emergencyDetailsSchema.nullish(),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

export function formatShareUrl(origin: string, token: string): string {
  return `${origin}/app/shared/${token}`;
}

/** The status shown to the owner before and while sharing. The counts are of what viewers see. */
export const shareStatusSchema = z.object({
  link: shareLinkSchema.nullable(),
  hasHome: z.boolean(),
  hidesStart: z.boolean(),
  ...shareOptionsSchema.shape,
  hasPlan: z.boolean(),
  trackDistanceM: z.number(),
  lineCount: z.int().default(0),
  waypointCount: z.int(),
  photoCount: z.int(),
  pendingPhotoCount: z.int(),
  /** No zone can be applied to these, so they count above only when included. */
  unlocatedPhotos: z.array(
    photoSchema
      .pick({ id: true, remoteKey: true, takenAt: true, status: true })
      .extend({ isIncluded: z.boolean() }),
  ),
  /** The centres of the zones that apply to the trip. */
  zones: z.array(latLonSchema),
});
export type ShareStatus = z.infer<typeof shareStatusSchema>;

/** The privacy zone of a present or former Home. `lat` and `lon` are its centre. */
const homeZoneSchema = latLonSchema.extend({ id: idSchema, isEnabled: z.boolean(), isCurrent: z.boolean() });
export type HomeZone = z.infer<typeof homeZoneSchema>;
export const homeZoneListSchema = z.object({ items: z.array(homeZoneSchema) });
export const homeZoneUpdateSchema = homeZoneSchema.pick({ isEnabled: true });

const zoneTripSchema = tripSchema.pick({ id: true, name: true });
export type ZoneTrip = z.infer<typeof zoneTripSchema>;
export const zoneTripListSchema = z.object({ items: z.array(zoneTripSchema) });

export const sharedPlanSchema = routePlanSchema
  .omit({ id: true, tripId: true, updatedAt: true, deleted: true })
  .extend({ stops: createStopsSchema(publicStopSchema) });

/** A trip without the content inside its owner's privacy zones. Statistics cover only the remaining content. */
export const sharedTripSchema = tripSchema.pick({ name: true, notes: true, state: true }).extend({
  ownerName: z.string(),
  plan: sharedPlanSchema.nullable(),
  /** What was driven, as encoded polylines of precision 5. */
  encodedTracks: z.array(z.string()),
  days: z.array(trackDaySchema).default([]),
  /** Lines to follow. */
  lines: z
    .array(
      tripLineSchema
        .pick({ id: true, name: true, note: true })
        .extend({ encodedTracks: z.array(z.string()), distanceM: z.number() }),
    )
    .default([]),
  statistics: trackStatisticsSchema,
  elevationProfile: z.array(elevationSampleSchema),
  waypoints: z.array(
    waypointSchema.pick({
      id: true,
      name: true,
      note: true,
      lat: true,
      lon: true,
      threeWords: true,
      type: true,
      altM: true,
      createdAt: true,
      hasTime: true,
    }),
  ),
  photos: z.array(photoSchema.pick({ id: true, remoteKey: true, takenAt: true, lat: true, lon: true })),
  emergencyDetails: emergencyDetailsSchema.nullable().default(null),
  /** Present while the trip is recording or paused, and afterwards if its owner chose that. */
  lastPosition: latLonSchema.extend({ recordedAt: timestampSchema }).nullable(),
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;
