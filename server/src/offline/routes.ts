import { textSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import {
  communityDataSchema,
  communityRequestSchema,
  manifestRequestSchema,
  manifestSchema,
  namedAreaPageSchema,
} from '@saltbush/core/api/offline';
import { wordsRequestSchema } from '@saltbush/core/api/words';
import { getCellBbox } from '@saltbush/core/offline/cells';
import { CHUNK_FORMAT_VERSION } from '@saltbush/core/offline/chunk-format';
import { queryConditions } from '../conditions/service';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { requireMapVersion } from '../map-data/versions';
import { listPoiCommunity } from '../reviews/community';
import { registerChunkRoute } from './chunk-route';
import { readManifest } from './manifest';
import { searchNamedAreas, suggestNamedAreas } from './named-areas';

const areaQuerySchema = wordsRequestSchema
  .partial()
  .extend({ q: textSchema.trim().max(LIMITS.searchTextLength).optional() });

export async function registerOfflineRoutes(app: App, context: ServerContext): Promise<void> {
  registerChunkRoute(app, context);

  app.post(
    '/offline/manifest',
    {
      schema: {
        summary: 'The fingerprint and estimated size of each chunk of a region',
        body: manifestRequestSchema,
        response: { 200: manifestSchema },
      },
    },
    async ({ body }) => ({
      formatVersion: CHUNK_FORMAT_VERSION,
      chunks: await readManifest(context, await requireMapVersion(context), body),
    }),
  );

  app.post(
    '/offline/community',
    {
      schema: {
        summary: 'Track conditions, ratings and recent approved reviews in some cells',
        body: communityRequestSchema,
        response: { 200: communityDataSchema },
      },
    },
    async ({ body }) => {
      const map = await requireMapVersion(context);
      const bboxes = body.cells.map(getCellBbox);
      return {
        conditions: body.excludesConditions ? [] : (await queryConditions(context, { bboxes })).items,
        pois: await listPoiCommunity(context, map, bboxes),
      };
    },
  );

  app.get(
    '/offline/areas',
    {
      schema: {
        summary: 'States, national parks and towns to download, by name or near a point',
        querystring: areaQuerySchema,
        response: { 200: namedAreaPageSchema },
      },
    },
    async ({ query: { q: text, lat, lon } }) => {
      const map = await requireMapVersion(context);
      const point = lat === undefined || lon === undefined ? null : { lat, lon };
      const items = await (text
        ? searchNamedAreas(context.database, map, text)
        : suggestNamedAreas(context.database, map, point));
      return { items, nextCursor: null };
    },
  );
}
