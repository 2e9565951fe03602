import { z } from 'zod';
import { bboxSchema, createPageSchema, osmIdSchema } from './common';
import { difficultySchema, roadAccessSchema, surfaceSchema } from './enums';

/** `GET /tracks` lists the tracks within about this distance of a point. */
export const NEARBY_TRACKS_RADIUS_M = 400;

/** Adjoining roads of one name, or one unnamed road. */
export const trackSchema = z.object({
  id: osmIdSchema,
  name: z.string().nullable(),
  /** The surface of the greatest length. */
  surface: surfaceSchema,
  /** Every surface that some section has. */
  surfaces: z.array(surfaceSchema),
  isSurfaceInferred: z.boolean(),
  /** That of the hardest section. Null when no section is rated, or some are not and the rest are easy. */
  difficulty: difficultySchema.nullable(),
  lengthM: z.number(),
  /** Every kind of access that some section has. */
  accessTypes: z.array(roadAccessSchema),
  /** Seasonal closures, gates and crossings, in the traveller's words. */
  notes: z.array(z.string()),
  town: z.string().nullable(),
  bbox: bboxSchema,
  /** Encoded polylines with 5 decimal places. */
  polylines: z.array(z.string()),
});
export type Track = z.infer<typeof trackSchema>;

export const trackPageSchema = createPageSchema(trackSchema);
