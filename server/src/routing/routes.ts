import { errorResponseSchema } from '@saltbush/core/api/common';
import { routeErrorDetailsSchema, routeRequestSchema, routeResponseSchema } from '@saltbush/core/api/routing';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { calculateRoute, routingWorkers } from './service';

/** Per process, counting requests that are running and those that wait for the engine. */
export const MAX_PENDING_ROUTES = 64;

export function registerRoutingRoutes(app: App, context: ServerContext): void {
  app.addHook('onListen', async () => void routingWorkers.startThread());
  let pendingCount = 0;

  app.post(
    '/route',
    {
      schema: {
        summary: 'Route through ordered stops',
        body: routeRequestSchema,
        response: {
          200: routeResponseSchema,
          422: errorResponseSchema.extend(routeErrorDetailsSchema.shape),
        },
      },
    },
    async (request, reply) => {
      if (pendingCount >= MAX_PENDING_ROUTES) {
        throw new HttpError(
          429,
          'routing_busy',
          `The server is at its limit of ${MAX_PENDING_ROUTES} routes at once. Try again in a moment.`,
        );
      }
      const controller = new AbortController();
      reply.raw.once('close', () => controller.abort());
      pendingCount++;
      try {
        const json = await calculateRoute(context, request.body, controller.signal);
        // Fastify sends a buffer as it is, without the response schema.
        return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
      } finally {
        pendingCount--;
      }
    },
  );
}
