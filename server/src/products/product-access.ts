import type { FastifyRequest } from 'fastify';
import { requireUser } from '../auth/sessions';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { openCachedRasterArchive, type RasterArchive } from '../raster/archive';
import { listEntitlements } from './entitlement-repository';
import { getProductFilePath, type PaidProduct, requirePaidProduct } from './repository';

/** `no-cache` makes the client revalidate, so every use of a cached response passes the entitlement check. */
export const PRODUCT_CACHE_CONTROL = 'private, no-cache';

/**
 * Throws 401 without a session, 404 for an unknown `productId` and 403 without an active entitlement. Call it before
 * reading any cache or returning 304.
 */
export async function requireProductAccess(
  context: StorageContext,
  request: Pick<FastifyRequest, 'headers'>,
  productId: string,
): Promise<PaidProduct> {
  const user = await requireUser(context, request);
  const product = await requirePaidProduct(context, productId);
  const entitlements = await listEntitlements(context, user.id);
  if (
    !entitlements.some((entitlement) => entitlement.productId === productId && entitlement.state === 'active')
  )
    throw new HttpError(403, 'subscription_required', `${product.name} needs a current subscription.`);
  return product;
}

export function openProductArchive(context: StorageContext, product: PaidProduct): Promise<RasterArchive> {
  return openCachedRasterArchive(getProductFilePath(context, product, 'pmtiles'));
}
