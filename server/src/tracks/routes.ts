import { NEARBY_TRACKS_RADIUS_M, trackPageSchema } from '@saltbush/core/api/tracks';
import { wordsRequestSchema } from '@saltbush/core/api/words';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { requireMapVersion } from '../map-data/versions';
import { listTracks } from './repository';

/** `GET /tracks/:id` includes the track's condition, so conditions/routes.ts registers it. */
export async function registerTrackRoutes(app: App, context: ServerContext): Promise<void> {
  app.get(
    '/tracks',
    {
      schema: {
        summary: 'The roads and tracks around a point',
        querystring: wordsRequestSchema,
        response: { 200: trackPageSchema },
      },
    },
    async ({ query }) => {
      const bbox = createBboxAround(query, NEARBY_TRACKS_RADIUS_M);
      return {
        items: await listTracks(context.database, await requireMapVersion(context), bbox),
        nextCursor: null,
      };
    },
  );
}
