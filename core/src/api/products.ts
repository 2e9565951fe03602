import { z } from 'zod';
import { bboxSchema, createPageSchema, idSchema, textSchema, timestampSchema } from './common';

/** Part of URLs and of directory names on the device. */
export const productIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,39}$/, 'Use 1 to 40 lower-case letters, digits, hyphens or underscores');

const billingProviderSchema = z.enum(['apple', 'google']);
export type BillingProvider = z.infer<typeof billingProviderSchema>;

const productRasterSchema = z.object({
  /** A hash of the archive, so it changes whenever a tile does. */
  version: z.string(),
  minZoom: z.int(),
  maxZoom: z.int(),
  bbox: bboxSchema,
  tileSizePx: z.int(),
  attribution: z.string(),
});
export type ProductRaster = z.infer<typeof productRasterSchema>;

export const mapProductSchema = z.object({
  id: productIdSchema,
  name: z.string(),
  description: z.string(),
  kind: z.enum(['explorer', 'touring', 'hybrid', 'satellite', 'raster', 'extra']),
  offlineCapable: z.boolean(),
  included: z.boolean(),
  /** Null for an included product. */
  raster: productRasterSchema.nullable(),
  storeProductIds: z.partialRecord(billingProviderSchema, z.string()),
});
export type MapProduct = z.infer<typeof mapProductSchema>;

export const productListSchema = createPageSchema(mapProductSchema);

export const INCLUDED_PRODUCTS: readonly MapProduct[] = (
  [
    ['touring', 'Touring', 'The topographic atlas of roads, tracks and camps.'],
    ['explorer', 'Explorer', 'Detailed terrain with walking tracks.'],
    ['satellite', 'Satellite', 'The country as seen from above.'],
    ['hybrid', 'Hybrid', 'Imagery under roads, tracks and names.'],
  ] as const
).map(([kind, name, description]) => ({
  id: kind,
  name,
  description,
  kind,
  offlineCapable: kind !== 'explorer',
  included: true,
  raster: null,
  storeProductIds: {},
}));

export const entitlementSchema = z.object({
  id: idSchema,
  userId: idSchema,
  productId: productIdSchema,
  startsAt: timestampSchema,
  /** For a refunded entitlement, the time of the refund. */
  expiresAt: timestampSchema,
  source: z.enum(['store', 'web']),
  state: z.enum(['active', 'expired', 'refunded']),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementListSchema = createPageSchema(entitlementSchema).extend({
  serverTime: timestampSchema,
});
export type EntitlementList = z.infer<typeof entitlementListSchema>;

export const verifyRequestSchema = z.object({
  billingProvider: billingProviderSchema,
  productId: productIdSchema,
  /** Apple: the signed transaction or its id. Google: the purchase token. */
  receipt: textSchema.min(1).max(20_000),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
