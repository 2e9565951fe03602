import { readFile } from 'node:fs/promises';
import {
  entitlementListSchema,
  INCLUDED_PRODUCTS,
  productIdSchema,
  productListSchema,
} from '@saltbush/core/api/products';
import { z } from 'zod';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { openProductArchive, PRODUCT_CACHE_CONTROL, requireProductAccess } from './product-access';
import { listEntitlements } from './entitlement-repository';
import { getProductFilePath, listPaidProducts, requirePaidProduct } from './repository';

const productParamsSchema = z.object({ productId: productIdSchema });
const tileIndexSchema = z.coerce.number().int().nonnegative();
const tileParamsSchema = productParamsSchema.extend({
  z: tileIndexSchema.max(24),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export async function registerProductRoutes(app: App, context: ServerContext): Promise<void> {
  app.get(
    '/products',
    {
      schema: {
        summary: 'The included maps and those sold by subscription',
        response: { 200: productListSchema },
      },
    },
    async () => ({ items: [...INCLUDED_PRODUCTS, ...(await listPaidProducts(context))], nextCursor: null }),
  );

  app.get(
    '/products/:productId/preview',
    { schema: { summary: 'A public JPEG sample of a paid map', params: productParamsSchema } },
    async (request, reply) => {
      const product = await requirePaidProduct(context, request.params.productId);
      const image = await readFile(getProductFilePath(context, product, 'jpg'));
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=2592000').send(image);
    },
  );

  app.get(
    '/entitlements',
    {
      schema: {
        summary: 'The account’s entitlements, with the server’s time',
        response: { 200: entitlementListSchema },
      },
    },
    async (request, reply) => {
      const user = await requireUser(context, request);
      reply.header('cache-control', 'no-store');
      const serverTime = context.getTime().toISOString();
      return { items: await listEntitlements(context, user.id), nextCursor: null, serverTime };
    },
  );

  app.get(
    '/tiles/product-:productId/:z/:x/:y',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'A raster tile of a paid map; needs an active entitlement',
        params: tileParamsSchema,
      },
    },
    async (request, reply) => {
      const { productId, z: zoom, x, y } = request.params;
      const product = await requireProductAccess(context, request, productId);
      const etag = `"${product.raster.version}"`;
      reply.headers({ 'cache-control': PRODUCT_CACHE_CONTROL, etag });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      const archive = await openProductArchive(context, product);
      const tile = await archive.readTile(zoom, x, y);
      return tile ? reply.type(archive.header.contentType).send(tile) : reply.status(204).send();
    },
  );
}
