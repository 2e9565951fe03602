import { z } from 'zod';
import { POI_KINDS } from '../pois/kinds';
import { dateSchema, idSchema, latLonSchema, poiIdSchema, textSchema, timestampSchema } from './common';
import { moderationStatusSchema } from './enums';
import { LIMITS } from './limits';
import { type Facility, facilitySchema, type FuelType, fuelTypeSchema, poiDetailsSchema } from './pois';

const flagShape = Object.fromEntries(
  [...facilitySchema.options, ...fuelTypeSchema.options].map((flag) => [flag, z.boolean()]),
) as Record<Facility | FuelType, z.ZodBoolean>;

const shortTextSchema = textSchema
  .trim()
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer`);

/** The fields of a POI that travellers can set. An empty `charge` or `phone` removes it. */
export const poiChangesSchema = z
  .object({
    name: z.string(),
    position: latLonSchema,
    isClosed: z.boolean(),
    hasFee: z.boolean(),
    charge: z.string(),
    phone: z.string(),
    ...flagShape,
  })
  .partial();
export type PoiChanges = z.infer<typeof poiChangesSchema>;

/** The rules for typed text, which mapped values need not meet. */
export const POI_TEXT_SHAPE = {
  name: shortTextSchema.min(1, 'Enter a name'),
  charge: shortTextSchema,
  phone: z
    .string()
    .trim()
    .regex(/^(\+?(?=(\D*\d){6})[\d ().-]{6,20})?$/, 'Enter a phone number, such as 08 8648 4006'),
};

export const poiEditInputSchema = z
  .object({
    id: idSchema,
    poiId: poiIdSchema.optional().describe('The POI to correct'),
    kind: z.enum(POI_KINDS).optional().describe('The kind of POI to add. Its id becomes "u" and `id`'),
    changes: z.strictObject({ ...poiChangesSchema.shape, ...POI_TEXT_SHAPE }).partial(),
    observedOn: dateSchema,
  })
  .refine(({ poiId, kind }) => !poiId !== !kind, 'Expected either poiId or kind')
  .refine(({ changes }) => Object.keys(changes).length > 0, 'Expected at least one change')
  .refine(
    ({ kind, changes }) => !kind || (changes.name && changes.position),
    'A new place needs a name and a position',
  );
export type PoiEditInput = z.infer<typeof poiEditInputSchema>;

const poiSurroundingsSchema = poiDetailsSchema.pick({
  threeWords: true,
  town: true,
  state: true,
  accessRoad: true,
  nearby: true,
  facilityDistancesM: true,
  parkName: true,
});
export type PoiSurroundings = z.infer<typeof poiSurroundingsSchema>;

/** What an approved edit makes public. It names no author. */
export const publicPoiEditSchema = z.object({
  /** Set on the edit that added the POI. */
  kind: z.string().nullish(),
  changes: poiChangesSchema,
  observedOn: dateSchema,
  /** Computed by the server for `changes.position`. */
  surroundings: poiSurroundingsSchema.nullish(),
});
export type PublicPoiEdit = z.infer<typeof publicPoiEditSchema>;

export const poiEditSchema = publicPoiEditSchema.extend({
  id: idSchema,
  poiId: poiIdSchema,
  poiName: z.string(),
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  revision: z.int(),
  submittedAt: timestampSchema,
});
export type PoiEdit = z.infer<typeof poiEditSchema>;

/** Where the map differs from its tiles. `vacated` is the mapped position of a POI that has moved. */
const editMarkerSchema = latLonSchema.extend({
  id: poiIdSchema,
  name: z.string(),
  kind: z.string(),
  state: z.enum(['open', 'closed', 'vacated']),
});
export type EditMarker = z.infer<typeof editMarkerSchema>;
export const editMarkerListSchema = z.object({ items: z.array(editMarkerSchema) });
