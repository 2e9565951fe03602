import { createPageSchema } from '@saltbush/core/api/common';
import { photoSchema } from '@saltbush/core/api/photos';
import { editMarkerListSchema, poiEditInputSchema, poiEditSchema } from '@saltbush/core/api/poi-edits';
import { poiParamsSchema, poiSchema } from '@saltbush/core/api/pois';
import { bboxParameterSchema } from '@saltbush/core/api/search';
import { z } from 'zod';
import { findRequestUser, requireModerator, requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { requireMapVersion } from '../map-data/versions';
import { listPoiPhotos } from '../photos/repository';
import { disableCaching } from '../submissions/caching';
import { pageQuerySchema } from '../submissions/pagination';
import { requirePoiDetails } from '../submissions/poi-details';
import { requireAuthor } from '../submissions/posting-access';
import { listMarkersInBbox, listOwnPoiEdits } from './edit-repository';
import { savePoiEdit, withdrawPoiEdit } from './edit-service';
import { requirePoi, setPoiVerified } from './repository';

function registerEditRoutes(app: App, context: ServerContext): void {
  app.post(
    '/poi-edits',
    {
      schema: {
        summary: 'Add a POI, or correct one, pending moderation',
        body: poiEditInputSchema,
        response: { 200: poiEditSchema },
      },
    },
    async (request) => savePoiEdit(context, (await requireAuthor(context, request)).id, request.body),
  );

  app.get(
    '/poi-edits/markers',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The POIs in an area that travellers have added, moved, renamed or closed',
        querystring: z.object({ bbox: bboxParameterSchema }),
        response: { 200: editMarkerListSchema },
      },
    },
    async ({ query }) => ({
      items: await listMarkersInBbox(context.database, await requireMapVersion(context), query.bbox),
    }),
  );

  app.get(
    '/account/poi-edits',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The caller’s edits of POIs, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(poiEditSchema) },
      },
    },
    async (request) =>
      listOwnPoiEdits(context.database, (await requireUser(context, request)).id, request.query),
  );

  app.delete(
    '/account/poi-edits/:id',
    {
      schema: { summary: 'Withdraw an edit that is not approved', params: poiEditSchema.pick({ id: true }) },
    },
    async (request, reply) => {
      await withdrawPoiEdit(context, (await requireUser(context, request)).id, request.params.id);
      return reply.status(204).send();
    },
  );
}

export function registerPoiRoutes(app: App, context: ServerContext): void {
  registerEditRoutes(app, context);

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
