import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, poiIdSchema, timestampSchema } from './common';
import { moderationStatusSchema } from './enums';

/** The longest edge of each stored image. */
export const PHOTO_EDGES_PX = { full: 2048, thumbnail: 480 } as const;

/** Error codes of an upload that will succeed once the account, or the server's disk, has space. */
export const PHOTO_STORAGE_CODES = { quotaExceeded: 'photo_quota_exceeded', diskFull: 'disk_full' } as const;

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** An uploaded photo. `revision` comes from its owner's sync sequence. */
export const photoSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  authorName: z.string(),
  poiId: poiIdSchema.nullable(),
  poiName: z.string().nullable(),
  tripId: idSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  takenAt: timestampSchema,
  remoteKey: z.string(),
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  revision: z.int(),
  deleted: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
