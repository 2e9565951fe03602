import path from 'node:path';
import type { MapProduct, ProductRaster } from '@saltbush/core/api/products';
import type { Selectable } from 'kysely';
import type { StorageContext } from '../context';
import type { Tables } from '../database/tables';
import { HttpError } from '../http/errors';

/** A product that is sold, as opposed to an included one. */
export interface PaidProduct extends MapProduct {
  raster: ProductRaster;
}

/** An omitted field keeps the value of the product being replaced. */
export interface ProductDetails extends Pick<MapProduct, 'id' | 'name'> {
  description?: string;
  appleProductId?: string;
  googleProductId?: string;
}

function toProduct({ appleProductId, googleProductId, ...row }: Selectable<Tables['products']>): PaidProduct {
  return {
    ...row,
    kind: 'raster',
    offlineCapable: true,
    included: false,
    storeProductIds: {
      ...(appleProductId && { apple: appleProductId }),
      ...(googleProductId && { google: googleProductId }),
    },
  };
}

export async function listPaidProducts({ database }: StorageContext): Promise<PaidProduct[]> {
  return (await database.selectFrom('products').selectAll().orderBy('name').execute()).map(toProduct);
}

export async function findPaidProduct(
  { database }: StorageContext,
  productId: string,
): Promise<PaidProduct | null> {
  const row = await database
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .executeTakeFirst();
  return row ? toProduct(row) : null;
}

export async function requirePaidProduct(context: StorageContext, productId: string): Promise<PaidProduct> {
  const product = await findPaidProduct(context, productId);
  if (!product) throw new HttpError(404, 'product_not_found', 'That map is not on sale.');
  return product;
}

export async function saveProduct(
  { database }: StorageContext,
  details: ProductDetails,
  raster: ProductRaster,
): Promise<void> {
  const columns = { ...details, raster: JSON.stringify(raster) };
  await database
    .insertInto('products')
    .values({ ...columns, description: details.description ?? '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Files are named by content hash, so a path's content never changes. */
export function getProductFilePath(
  { config }: StorageContext,
  { id, raster }: Pick<PaidProduct, 'id' | 'raster'>,
  extension: 'pmtiles' | 'jpg',
): string {
  return path.join(config.dataDirectory, 'products', id, `${raster.version}.${extension}`);
}
