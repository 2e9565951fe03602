import { z } from 'zod';

/** PostgreSQL text and jsonb cannot store U+0000 or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** The base of every string that a client supplies. */
export const textSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a character that cannot be stored');

export const idSchema = z.guid();
/** An id derived from an OpenStreetMap type and id, such as `n123`, `w45` or `r6`. */
export const osmIdSchema = z.string().regex(/^[nwr]\d{1,16}$/);
/** An OpenStreetMap id; `t` and a National Public Toilet Map id; or `u` and the id of the edit that added the POI. */
export const poiIdSchema = z.string().regex(/^([nwrt]\d{1,16}|u[\da-f-]{36})$/);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => timestamp >= '1900' && timestamp < '9999', 'Year must be between 1900 and 9998');
export const dateSchema = z.iso.date().refine((date) => date >= '1900', 'Year must be 1900 or later');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** GeoJSON order: [lon, lat]. */
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Position = z.infer<typeof positionSchema>;

/** [minLon, minLat, maxLon, maxLat] */
export const bboxSchema = z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]);
export type Bbox = z.infer<typeof bboxSchema>;

function isPosition(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  const lon: unknown = value[0];
  const lat: unknown = value[1];
  return typeof lon === 'number' && typeof lat === 'number' && Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  // Without a JIT, `z.array(positionSchema)` takes 0.25 s on a route across the country.
  coordinates: z
    .custom<Position[]>(
      (value) => Array.isArray(value) && value.every(isPosition),
      'Expected [lon, lat] positions',
    )
    .meta({ type: 'array', items: { type: 'array', items: { type: 'number' }, minItems: 2, maxItems: 2 } }),
});

export const errorResponseSchema = z.looseObject({ code: z.string(), message: z.string() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
