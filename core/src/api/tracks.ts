import { z } from 'zod';
import { bboxSchema, createPageSchema, osmIdSchema } from './common';
import { difficultySchema, poiCategorySchema, roadAccessSchema, surfaceSchema } from './enums';

/** `GET /tracks` lists the tracks within about this distance of a point. */
export const NEARBY_TRACKS_RADIUS_M = 400;

const trackObstructionSchema = z.object({
  kind: z.enum(['locked_gate', 'private_road', 'unconnected']),
  lengthM: z.number(),
});
/** The part of a track that is not private itself, but that no public road leads to. */
export type TrackObstruction = z.infer<typeof trackObstructionSchema>;

const trackEndSchema = z.object({
  kind: z.enum(['road', 'locked_gate', 'private_road', 'dead_end']),
  /** With the kind `road`: the most important public road there. */
  road: z.object({ id: osmIdSchema, name: z.string().nullable(), surface: surfaceSchema }).optional(),
  /** "12 km NE of Hawker" */
  locality: z.string().optional(),
});
export type TrackEnd = z.infer<typeof trackEndSchema>;

const trackCampSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  category: poiCategorySchema,
  distanceM: z.number(),
});
export type TrackCamp = z.infer<typeof trackCampSchema>;

const trackProfileSchema = z.object({
  ends: z.array(trackEndSchema).length(2),
  surfaceRuns: z.array(z.object({ surface: surfaceSchema, distanceM: z.number() })),
  /** At equal intervals; empty without elevation data. */
  elevationsM: z.array(z.number()),
  /** An encoded polyline of evenly spaced points that keep a route on it. */
  steeringPolyline: z.string().optional(),
  /** Within 1 km. */
  camps: z.array(trackCampSchema),
});
/** A track's longest unbroken part that the public can drive. Distances run from its first end. */
export type TrackProfile = z.infer<typeof trackProfileSchema>;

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
  obstruction: trackObstructionSchema.optional(),
  /** Absent for streets, short tracks and tracks that cannot be driven. */
  profile: trackProfileSchema.optional(),
  /** The time to drive `profile`, or without one every part that can be driven. */
  durationS: z.number().optional(),
});
export type Track = z.infer<typeof trackSchema>;

export const trackPageSchema = createPageSchema(trackSchema);
