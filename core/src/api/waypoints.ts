import { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { recordNameSchema, recordNoteSchema, syncedRecordSchema } from './trips';

export const SYMBOL_LENGTH = 80;

export const waypointTypeSchema = z.enum(['camp', 'water', 'fuel', 'hazard', 'gate', 'lookout', 'other']);
export type WaypointType = z.infer<typeof waypointTypeSchema>;

export const waypointSchema = syncedRecordSchema.extend({
  ...latLonSchema.shape,
  tripId: idSchema.nullable(),
  name: recordNameSchema,
  note: recordNoteSchema,
  threeWords: textSchema.max(80).nullable(),
  createdAt: timestampSchema,
  type: waypointTypeSchema.default('other'),
  /** Omitted when its trip is shared. */
  isPrivate: z.boolean().default(false),
  /** Height above sea level. */
  altM: z.number().nullable().default(null),
  /** The icon's name in the file that it was imported from. */
  symbol: textSchema.max(SYMBOL_LENGTH).default(''),
  /** False when `createdAt` is only the time of an import or a copy. */
  hasTime: z.boolean().default(true),
});
export type Waypoint = z.infer<typeof waypointSchema>;
