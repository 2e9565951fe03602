import { osmIdSchema } from '@saltbush/core/api/common';
import { NEARBY_TRACKS_RADIUS_M, trackPageSchema, trackSchema } from '@saltbush/core/api/tracks';
import { wordsRequestSchema } from '@saltbush/core/api/words';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { requireMapVersion } from '../map-data/versions';
import { createTrackNotFoundError, findTrack, listTracks } from './repository';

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

  app.get(
    '/tracks/:id',
    {
      schema: {
        summary: 'A track with its access notes and geometry',
        params: z.object({ id: osmIdSchema }),
        response: { 200: trackSchema },
      },
    },
    async ({ params }) => {
      const track = await findTrack(context.database, await requireMapVersion(context), params.id);
      if (!track) throw createTrackNotFoundError();
      return track;
    },
  );
}
