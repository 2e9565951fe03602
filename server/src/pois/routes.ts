import { createPageSchema } from '@saltbush/core/api/common';
import { photoSchema } from '@saltbush/core/api/photos';
import { poiParamsSchema, poiSchema } from '@saltbush/core/api/pois';
import { findRequestUser, requireModerator } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { listPoiPhotos } from '../photos/repository';
import { disableCaching } from '../submissions/caching';
import { pageQuerySchema } from '../submissions/pagination';
import { requirePoiDetails } from '../submissions/poi-details';
import { requirePoi, setPoiVerified } from './repository';

export function registerPoiRoutes(app: App, context: ServerContext): void {
  app.get(
    '/pois/:id',
    {
      onRequest: disableCaching,
      schema: { summary: 'A point of interest', params: poiParamsSchema, response: { 200: poiSchema } },
    },
    (request) => requirePoi(context, request.params.id),
  );

  app.get(
    '/pois/:id/photos',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The approved photos of a POI and the caller’s own, newest first',
        params: poiParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    async (request) => {
      const viewer = await findRequestUser(context, request);
      const poi = await requirePoiDetails(context, request.params.id);
      return listPoiPhotos(context.database, poi.id, viewer?.id ?? null, request.query);
    },
  );

  app.put(
    '/pois/:id/verified',
    {
      schema: {
        summary: 'Set or clear “Verified” (moderators)',
        params: poiParamsSchema,
        body: poiSchema.pick({ verified: true }),
        response: { 200: poiSchema },
      },
    },
    async (request) => {
      const moderator = await requireModerator(context, request);
      const poi = await requirePoi(context, request.params.id);
      await setPoiVerified(context, poi.id, moderator.id, request.body.verified);
      return { ...poi, ...request.body };
    },
  );
}
