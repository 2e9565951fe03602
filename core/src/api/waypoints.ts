import type { z } from 'zod';
import { idSchema, latLonSchema, textSchema, timestampSchema } from './common';
import { recordNameSchema, syncedRecordSchema } from './trips';

export const WAYPOINT_NOTE_LENGTH = 10_000;

export const waypointSchema = syncedRecordSchema.extend({
  ...latLonSchema.shape,
  tripId: idSchema.nullable(),
  name: recordNameSchema,
  note: textSchema.max(WAYPOINT_NOTE_LENGTH, 'A note is limited to 10,000 characters'),
  threeWords: textSchema.max(80).nullable(),
  createdAt: timestampSchema,
});
export type Waypoint = z.infer<typeof waypointSchema>;
