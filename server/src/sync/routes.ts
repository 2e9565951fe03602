import {
  pointsRequestSchema,
  pointsResponseSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@saltbush/core/api/sync';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { pullChanges, pullPoints } from './pull';
import { pushChanges } from './push';

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.post(
    '/sync/push',
    {
      schema: {
        summary: 'Store records and track points, with a result for each',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async (request) => pushChanges(context, (await requireUser(context, request)).id, request.body),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'One page of the records changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async (request, reply) => {
      const user = await requireUser(context, request);
      reply.header('cache-control', 'no-store');
      return pullChanges(context.database, user.id, request.query.since);
    },
  );

  app.post(
    '/sync/points',
    {
      schema: {
        summary: 'One page of the track points that a device lacks',
        body: pointsRequestSchema,
        response: { 200: pointsResponseSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return { ranges: await pullPoints(context.database, user.id, request.body.ranges) };
    },
  );
}
