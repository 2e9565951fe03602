import { idSchema } from '@saltbush/core/api/common';
import {
  NOT_SHARED_MESSAGE,
  sharedTripSchema,
  shareLinkSchema,
  shareRequestSchema,
  shareStatusSchema,
} from '@saltbush/core/api/sharing';
import { deriveId } from '@saltbush/core/sync/merge';
import { z } from 'zod';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { registerAppLinkRoutes } from './app-links';
import { findTripByToken, readShareStatus, revokeShare, shareTrip } from './links';
import { readSharedTrip } from './read-shared-trip';

const params = z.object({ id: idSchema.toLowerCase() });

function registerOwnerRoutes(app: App, context: ServerContext): void {
  app.get(
    '/trips/:id/share',
    {
      schema: {
        summary: 'A trip’s link, and what its viewers see',
        params,
        response: { 200: shareStatusSchema },
      },
    },
    async (request, reply) => {
      const user = await requireUser(context, request);
      reply.header('cache-control', 'no-store');
      return readShareStatus(context, user.id, request.params.id);
    },
  );

  app.post(
    '/trips/:id/share',
    {
      schema: {
        summary: 'Share a trip, or change whether its start is hidden',
        params,
        body: shareRequestSchema.nullish(),
        response: { 200: shareLinkSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return shareTrip(context, user.id, request.params.id, request.body ?? {});
    },
  );

  app.delete(
    '/trips/:id/share',
    { schema: { summary: 'Revoke a trip’s link', params } },
    async (request, reply) => {
      const user = await requireUser(context, request);
      await revokeShare(context, user.id, request.params.id);
      return reply.status(204).send();
    },
  );
}

export function registerSharingRoutes(app: App, context: ServerContext): void {
  registerOwnerRoutes(app, context);
  registerAppLinkRoutes(app, process.env);

  app.get(
    '/shared/:token',
    {
      schema: {
        summary: 'A shared trip, without its privacy zones',
        params: z.object({ token: z.string() }),
        response: { 200: sharedTripSchema, 304: z.undefined() },
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const trip = /^[\w-]+$/.test(token) ? await findTripByToken(context.database, token) : undefined;
      if (!trip) throw new HttpError(404, 'trip_not_shared', NOT_SHARED_MESSAGE);
      // no-cache makes every view ask the server, so a revocation applies at once.
      const etag = `W/"${deriveId(trip.id, trip.ownerRevision)}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex' });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      return readSharedTrip(context.database, trip);
    },
  );
}
