import path from 'node:path';
import { mapMetadataSchema } from '@saltbush/core/api/map-data';
import { MAP_TILESET_IDS, type MapTilesetId, RENDERED_TILESETS } from '@saltbush/core/map-style/tilesets';
import type { TileCoordinates } from '@saltbush/core/offline/cells';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { sendContent } from '../http/stored-content';
import { getImageryPath, type MapVersion, requireMapVersion } from '../map-data/versions';
import { openCachedRasterArchive } from '../raster/archive';
import { readCachedStyleAsset, readCachedTile } from './tile-cache';

const VERSION_TTL_MS = 1_000;
const UNLIMITED_ROUTE = { config: { rateLimit: false }, logLevel: 'warn', compress: false } as const;
const ASSET_CONTENT_TYPES: Record<string, string> = {
  '.json': 'application/json',
  '.png': 'image/png',
  '.pbf': 'application/x-protobuf',
};

const tileIndexSchema = z.coerce.number().int().nonnegative();
const tileParamsSchema = z
  .object({ z: tileIndexSchema.max(24), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2^z');

async function sendStyleAsset(reply: FastifyReply, assetPath: string): Promise<FastifyReply> {
  const content = await readCachedStyleAsset(assetPath);
  const contentType = ASSET_CONTENT_TYPES[path.extname(assetPath)];
  if (!content || !contentType)
    throw new HttpError(404, 'not_found', 'There is no such glyph range or sprite.');
  return sendContent(reply.type(contentType).header('cache-control', 'public, max-age=86400'), content);
}

async function sendTile(
  reply: FastifyReply,
  context: ServerContext,
  map: MapVersion,
  tilesetId: MapTilesetId,
  tile: TileCoordinates,
): Promise<FastifyReply> {
  if (tilesetId !== 'imagery') {
    const content = await readCachedTile(context, map, tilesetId, tile);
    if (content) return sendContent(reply.type(RENDERED_TILESETS[tilesetId].contentType), content);
  } else if (map.metadata.imagery) {
    const archive = await openCachedRasterArchive(getImageryPath(map));
    const image = await archive.readTile(tile.z, tile.x, tile.y);
    if (image) return reply.type(archive.header.contentType).send(image);
  }
  return reply.status(204).send();
}

export async function registerTileRoutes(app: App, context: ServerContext): Promise<void> {
  // A superseded version stays readable, so a request that names a recently current one needs no query.
  const recentVersions = new LRUCache<string, MapVersion>({ max: 2, ttl: VERSION_TTL_MS });
  // A map requests its tiles in bursts, which share one query.
  let pendingVersion: Promise<MapVersion> | undefined;
  async function readMapVersion(): Promise<MapVersion> {
    const map = await (pendingVersion ??= requireMapVersion(context).finally(
      () => (pendingVersion = undefined),
    ));
    recentVersions.set(map.id, map);
    return map;
  }

  app.get(
    '/map/metadata',
    {
      schema: {
        summary: 'The current map data version; 404 before the first import',
        response: { 200: mapMetadataSchema },
      },
    },
    async (_request, reply) =>
      reply.header('cache-control', 'no-cache').send((await requireMapVersion(context)).metadata),
  );

  for (const tilesetId of MAP_TILESET_IDS) {
    const schema = {
      summary: `A tile of the ${tilesetId} tileset; 204 where it is empty`,
      params: tileParamsSchema,
      querystring: z.object({
        v: z.string().optional().describe('The map data version, which makes the response immutable'),
      }),
    };
    app.get(
      `/tiles/${tilesetId}/:z/:x/:y`,
      { ...UNLIMITED_ROUTE, schema },
      async ({ params, query, headers }, reply) => {
        const map = recentVersions.get(query.v ?? '') ?? (await readMapVersion());
        const etag = `W/"${map.id}"`;
        reply.headers({
          etag,
          'cache-control': query.v === map.id ? 'public, max-age=31536000, immutable' : 'public, no-cache',
        });
        if (headers['if-none-match'] === etag) return reply.status(304).send();
        return sendTile(reply, context, map, tilesetId, params);
      },
    );
  }

  app.get(
    '/glyphs/:font/:fileName',
    {
      ...UNLIMITED_ROUTE,
      schema: {
        summary: 'A glyph range, such as NotoSans-Regular/0-255.pbf',
        params: z.object({ font: z.string(), fileName: z.string() }),
      },
    },
    ({ params }, reply) => sendStyleAsset(reply, `glyphs/${params.font}/${params.fileName}`),
  );
  app.get(
    '/sprites/:fileName',
    {
      ...UNLIMITED_ROUTE,
      schema: {
        summary: 'The sprite sheet or its index, such as map@2x.png',
        params: z.object({ fileName: z.string() }),
      },
    },
    ({ params }, reply) => sendStyleAsset(reply, `sprites/${params.fileName}`),
  );
}
