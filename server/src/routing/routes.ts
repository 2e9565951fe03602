import { errorResponseSchema } from '@saltbush/core/api/common';
import { routeRefusalSchema, routeRequestSchema, routeResponseSchema } from '@saltbush/core/api/routing';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { openRoadGraph } from './engine';
import { calculateRoute } from './service';
import { loadValhalla } from './valhalla';

/** Per process, counting requests that are running and those that wait for the engine. */
export const MAX_PENDING_ROUTES = 64;

export async function registerRoutingRoutes(
  app: App,
  context: ServerContext,
  openGraph = openRoadGraph,
): Promise<void> {
  const valhalla = await loadValhalla();
  if ('unavailableReason' in valhalla) app.log.warn(valhalla.unavailableReason);
  let pendingCount = 0;

  app.post(
    '/route',
    {
      schema: {
        summary: 'Route through ordered stops',
        body: routeRequestSchema,
        response: { 200: routeResponseSchema, 422: errorResponseSchema.extend(routeRefusalSchema.shape) },
      },
      // Validating every coordinate on the way out takes a tenth of a 1,000 km request.
      serializerCompiler: () => (response) => JSON.stringify(response),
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
      reply.raw.once('close', () =>
        controller.abort(new HttpError(499, 'request_cancelled', 'The request was cancelled.')),
      );
      pendingCount++;
      try {
        return await calculateRoute(context, openGraph, request.body, controller.signal);
      } finally {
        pendingCount--;
      }
    },
  );
}
