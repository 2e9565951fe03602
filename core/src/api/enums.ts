import { z } from 'zod';

export const surfaceSchema = z.enum(['sealed', 'unsealed', '4wd']);
export type Surface = z.infer<typeof surfaceSchema>;

export const difficultySchema = z.enum(['easy', 'medium', 'hard']);
export type Difficulty = z.infer<typeof difficultySchema>;

/** `unconfirmed` is a track with no access tag; `destination` is open only to reach a stop on it. */
export const roadAccessSchema = z.enum(['public', 'unconfirmed', 'permit', 'destination', 'private']);
export type RoadAccess = z.infer<typeof roadAccessSchema>;

export const poiCategorySchema = z.enum([
  'campsite',
  'caravan_park',
  'dump_point',
  'lookout',
  'national_park',
  'fuel',
  'water',
  'other',
]);
export type PoiCategory = z.infer<typeof poiCategorySchema>;

export const moderationStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type ModerationStatus = z.infer<typeof moderationStatusSchema>;
