import { z } from 'zod';
import { dateSchema, idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { LIMITS } from './limits';

/** The fields that every synced record carries. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const revisionSchema = z.int().nonnegative();

export const recordNameSchema = textSchema
  .trim()
  .min(1, 'Enter a name')
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer`);

export const tripSchema = syncedRecordSchema.extend({
  name: recordNameSchema,
  notes: textSchema.max(LIMITS.tripNotesLength, 'Notes are limited to 100,000 characters'),
  state: z.enum(['planned', 'recording', 'paused', 'completed']),
  /** When the owner last ended the recordings of other devices, as after losing a phone. */
  recordingsEndedAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
});
export type Trip = z.infer<typeof tripSchema>;

const conflictReasonSchema = z.enum(['edited', 'plan_edited', 'deleted', 'restored']);
export type ConflictReason = z.infer<typeof conflictReasonSchema>;

export const tripServerShape = {
  shareToken: z.string().nullable(),
  /** Set on a conflict copy until it is renamed. */
  conflictReason: conflictReasonSchema.nullable(),
  /** The trip was restored after its purge. A device that holds its content up to this revision sends it again. */
  purgedRevision: revisionSchema.optional(),
};

export const NOTE_LENGTH = 10_000;
export const recordNoteSchema = textSchema.max(NOTE_LENGTH, 'A note is limited to 10,000 characters');

/** Names some of a trip's segments: a line to follow when they have no times, and otherwise a recorded track. */
export const tripLineSchema = syncedRecordSchema.extend({
  tripId: idSchema,
  name: recordNameSchema,
  note: recordNoteSchema,
  segmentIds: z.array(idSchema.toLowerCase()).max(LIMITS.importedSegmentCount),
  /** Hides the segments. It is not `deleted`, because points only append, so the record must last as long as they do. */
  isRemoved: z.boolean(),
});
export type TripLine = z.infer<typeof tripLineSchema>;

/** One sample of a recording segment. `seq` counts from 0 within its segment, without gaps. */
export interface TrackPoint {
  seq: number;
  lat: number;
  lon: number;
  /** Height above sea level. */
  altM: number | null;
  /** Null for imported points. */
  accuracyM: number | null;
  speedMps: number | null;
  /** Epoch milliseconds; null for imported points without a time. */
  t: number | null;
}

/** A point that has no `seq` yet. */
export type TrackSample = Omit<TrackPoint, 'seq'>;

/** Totals within segments. A null value is unknown, because the points have no times or no heights. */
export const trackStatisticsSchema = z.object({
  pointCount: z.int(),
  distanceM: z.number(),
  durationS: z.number().nullable(),
  movingDurationS: z.number(),
  /** The distance covered during `movingDurationS`. */
  movingDistanceM: z.number(),
  ascentM: z.number().nullable(),
  startTimeMs: z.number().nullable(),
  endTimeMs: z.number().nullable(),
});
export type TrackStatistics = z.infer<typeof trackStatisticsSchema>;

export const elevationSampleSchema = z.object({ distanceM: z.number(), elevationM: z.number() });
export type ElevationSample = z.infer<typeof elevationSampleSchema>;

/** One recorded day, from solar midnight to solar midnight. */
export const trackDaySchema = z.object({
  date: dateSchema,
  distanceM: z.number(),
  movingDurationS: z.number(),
  end: latLonSchema,
  /** Indexes into the trip's recorded lines. */
  lineIndexes: z.array(z.int()),
});
export type TrackDay = z.infer<typeof trackDaySchema>;
