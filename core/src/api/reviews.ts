import { z } from 'zod';
import { idSchema, latLonSchema, poiIdSchema, textSchema, timestampSchema } from './common';
import { moderationStatusSchema } from './enums';
import { LIMITS } from './limits';
import { publicPoiEditSchema } from './poi-edits';
import { poiRatingSummarySchema } from './pois';

const RATING_MESSAGE = 'Choose from 1 to 5 stars';

export const reviewInputSchema = z.object({
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
  text: textSchema.trim().max(LIMITS.reviewTextLength, 'A review is limited to 2,000 characters').default(''),
  visitedMonth: z
    .string()
    .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Expected a month such as 2026-09')
    .nullable()
    .default(null),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const MAX_SEEN_VERSION_COUNT = 10;

export const submissionKeySchema = z.string().regex(/^[\w-]{1,64}$/);

export const reviewRequestSchema = reviewInputSchema.extend({
  submissionKey: submissionKeySchema
    .optional()
    .describe('Identifies this request, so that it can be retracted'),
  seenVersions: z
    .array(z.object({ rating: z.int(), text: textSchema }))
    .max(MAX_SEEN_VERSION_COUNT)
    .optional()
    .describe('When given, an earlier review that equals none of these is kept, and the answer is 409'),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  poiId: poiIdSchema,
  poiName: z.string(),
  userId: idSchema,
  /** The name and vehicle are those that the author had when submitting, which the moderator saw. */
  authorName: z.string(),
  authorVehicle: z.string().nullable(),
  rating: z.int(),
  text: z.string(),
  visitedMonth: z.string().nullable().default(null),
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  /** Increases with each edit and each moderation decision. */
  revision: z.int(),
  createdAt: timestampSchema,
  /** When the current rating and text were submitted. */
  submittedAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewOrderSchema = z.enum(['newest', 'highest', 'lowest']);
export type ReviewOrder = z.infer<typeof reviewOrderSchema>;

/** The mutable public data of one POI, as stored with a downloaded region. */
export const poiCommunitySchema = poiRatingSummarySchema.extend({
  ...latLonSchema.shape,
  poiId: poiIdSchema,
  reviews: z.array(reviewSchema),
  edits: z.array(publicPoiEditSchema).default([]),
  /** The entry is sent whatever the cells, because every download holds its POI. */
  isNationwide: z.boolean().default(false),
});
export type PoiCommunity = z.infer<typeof poiCommunitySchema>;
