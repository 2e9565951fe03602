import { photoSchema } from '@saltbush/core/api/photos';
import {
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
} from '@saltbush/core/api/sync';
import { tripSchema } from '@saltbush/core/api/trips';
import { DEFINITIONS, mapCollections } from '@saltbush/core/sync/collections';
import { z } from 'zod';

/** A record that cannot be stored fails its response: skipping it would move the cursor past it. */
function createListSchema(isStorable: (record: Record<string, unknown>) => boolean): z.ZodType {
  return z.array(z.looseObject({}).refine(isStorable));
}

/** Records are stored unparsed, so that fields and values unknown to this release are available after an update. */
const RECORD_LISTS_SHAPE = mapCollections((collection) =>
  createListSchema(
    (record) =>
      Object.keys(DEFINITIONS[collection].columns).every((name) => name in record) &&
      (collection !== 'trips' || tripSchema.shape.state.safeParse(record.state).success),
  ),
);

export const storablePullSchema = pullResponseSchema.extend({
  ...RECORD_LISTS_SHAPE,
  photos: createListSchema((photo) => photoSchema.safeParse(photo).success),
}) as z.ZodType as z.ZodType<PullResponse>;

export const storablePushSchema = pushResponseSchema.extend({
  records: pushResponseSchema.shape.records.extend(RECORD_LISTS_SHAPE),
}) as z.ZodType as z.ZodType<PushResponse>;
