import { chunkTilesetIdSchema } from '@saltbush/core/api/offline';
import { CHUNK_TOO_LARGE_MESSAGE, MAX_CHUNK_BYTES } from '@saltbush/core/offline/chunk-format';
import { formatChunkId } from '@saltbush/core/offline/chunk-ids';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { sendGzipped } from '../http/stored-content';
import { requireMapVersion } from '../map-data/versions';
import { PRODUCT_CACHE_CONTROL, requireProductAccess } from '../products/product-access';
import { createChunkReader } from './chunk-cache';
import { listManifestEntries } from './manifest';
import { openTileset, parseProductId } from './tilesets';

const indexSchema = z.coerce.number().pipe(z.int().nonnegative());
const paramsSchema = z.object({
  tilesetId: chunkTilesetIdSchema,
  z: indexSchema,
  x: indexSchema,
  y: indexSchema,
  fingerprint: z.string().regex(/^[0-9a-f]{16}$/),
});

export function registerChunkRoute(app: App, context: ServerContext): void {
  const readChunk = createChunkReader(context, app.log);
  app.get(
    '/offline/chunks/:tilesetId/:z/:x/:y/:fingerprint',
    {
      schema: { summary: 'One chunk that the manifest lists', params: paramsSchema },
      config: { rateLimit: false },
      compress: false,
    },
    async (request, reply) => {
      const { params, headers } = request;
      const productId = parseProductId(params.tilesetId);
      if (productId) await requireProductAccess(context, request, productId);
      const map = await requireMapVersion(context);
      const tileset = await openTileset(context, map, params.tilesetId);
      const [entry] = tileset ? await listManifestEntries(tileset, [formatChunkId(params)]) : [];
      if (!tileset || entry?.fingerprint !== params.fingerprint) {
        throw new HttpError(409, 'chunk_outdated', 'The map changed during the download. Try again.');
      }
      if (entry.sizeBytes > MAX_CHUNK_BYTES)
        throw new HttpError(422, 'chunk_too_large', CHUNK_TOO_LARGE_MESSAGE);

      const etag = `W/"${entry.fingerprint}"`;
      reply.headers({
        etag,
        vary: 'accept-encoding',
        'cache-control': productId ? PRODUCT_CACHE_CONTROL : 'public, max-age=31536000, immutable',
      });
      if (headers['if-none-match'] === etag) return reply.status(304).send();
      const chunk = await readChunk(map, tileset, entry);
      return sendGzipped(reply.type('application/octet-stream'), chunk);
    },
  );
}
