import { z } from 'zod';
import { idSchema, latLonSchema, poiIdSchema, textSchema, timestampSchema } from './common';
import { moderationStatusSchema } from './enums';
import { LIMITS } from './limits';
import { poiRatingSummarySchema } from './pois';

const RATING_MESSAGE = 'Choose from 1 to 5 stars';

export const reviewInputSchema = z.object({
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
  text: textSchema.trim().max(LIMITS.reviewTextLength, 'A review is limited to 2,000 characters').default(''),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  poiId: poiIdSchema,
  poiName: z.string(),
  userId: idSchema,
  authorName: z.string(),
  authorVehicle: z.string().nullable(),
  rating: z.int(),
  text: z.string(),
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
});
export type PoiCommunity = z.infer<typeof poiCommunitySchema>;
