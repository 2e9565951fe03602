import { idSchema } from '@saltbush/core/api/common';
import {
  homeZoneListSchema,
  homeZoneUpdateSchema,
  NOT_SHARED_MESSAGE,
  sharedTripSchema,
  shareLinkSchema,
  shareRequestSchema,
  shareStatusSchema,
  zoneTripListSchema,
} from '@saltbush/core/api/sharing';
import { deriveId } from '@saltbush/core/sync/merge';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { compressContent, sendContent, type StoredContent } from '../http/stored-content';
import { disableCaching } from '../submissions/caching';
import { registerAppLinkRoutes } from './app-links';
import { listHomeZones, listZoneTrips, setZoneEnabled } from './home-zones';
import { readShareStatus, revokeShare, shareTrip } from './links';
import { loadShareableTrip } from './read-shared-trip';
import { findTripByToken, type TripRow } from './repository';

const VIEW_CACHE_BYTES = 30_000_000;

const params = z.object({ id: idSchema.toLowerCase() });

function registerOwnerRoutes(app: App, context: ServerContext): void {
  app.get(
    '/trips/:id/share',
    {
      schema: {
        summary: 'A trip’s link, and what its viewers see',
        params,
        querystring: z.object({ hideStart: z.stringbool().optional() }),
        response: { 200: shareStatusSchema },
      },
    },
    async (request, reply) => {
      const user = await requireUser(context, request);
      reply.header('cache-control', 'no-store');
      return readShareStatus(context, user.id, request.params.id, request.query.hideStart);
    },
  );

  app.post(
    '/trips/:id/share',
    {
      schema: {
        summary: 'Share a trip, or change what its link shows',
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

function registerZoneRoutes(app: App, context: ServerContext): void {
  app.get(
    '/account/privacy-zones',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The zones of the caller’s present and former Homes',
        response: { 200: homeZoneListSchema },
      },
    },
    async (request) => ({
      items: await listHomeZones(context.database, (await requireUser(context, request)).id),
    }),
  );

  app.get(
    '/account/privacy-zones/:id/trips',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The shared trips of which a zone hides a part',
        params,
        response: { 200: zoneTripListSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return { items: await listZoneTrips(context.database, user.id, request.params.id) };
    },
  );

  app.patch(
    '/account/privacy-zones/:id',
    { schema: { summary: 'Switch a former Home’s zone off or on', params, body: homeZoneUpdateSchema } },
    async (request, reply) => {
      const user = await requireUser(context, request);
      await setZoneEnabled(context.database, user.id, request.params.id, request.body.isEnabled);
      return reply.status(204).send();
    },
  );
}

export function registerSharingRoutes(app: App, context: ServerContext): void {
  registerOwnerRoutes(app, context);
  registerZoneRoutes(app, context);
  registerAppLinkRoutes(app, process.env);

  // By ETag. Every view first reads the token and the owner's revision, so no entry is served after a change.
  const views = new LRUCache<string, StoredContent, TripRow>({
    maxSize: VIEW_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ignoreFetchAbort: true,
    async fetchMethod(_etag, _staleValue, { context: trip }) {
      const { zones, redactTrip } = await loadShareableTrip(context.database, trip);
      return compressContent(JSON.stringify(redactTrip(zones)));
    },
  });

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
      // no-cache makes every view revalidate with the server, so a revocation applies immediately.
      const etag = `W/"${deriveId(trip.id, trip.ownerRevision)}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex' });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      const view = await views.forceFetch(etag, { context: trip });
      return sendContent(reply.type('application/json'), view);
    },
  );
}
