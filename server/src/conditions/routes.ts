import { osmIdSchema } from '@saltbush/core/api/common';
import {
  conditionPageSchema,
  conditionQuerySchema,
  conditionReportPageSchema,
  conditionReportRequestSchema,
  conditionReportSchema,
  trackWithConditionSchema,
} from '@saltbush/core/api/conditions';
import { z } from 'zod';
import { enforceHourlyLimit } from '../auth/rate-limit';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { requireMapVersion } from '../map-data/versions';
import { createTrackNotFoundError } from '../tracks/repository';
import { disableCaching } from '../submissions/caching';
import { requireAuthor } from '../submissions/posting-access';
import { listOwnReports, submitReport } from './reports';
import { findTrackWithCondition, listMappedConditions } from './repository';

const MAX_REPORTS_PER_HOUR = 100;

export async function registerConditionRoutes(app: App, context: ServerContext): Promise<void> {
  app.get(
    '/tracks/:id',
    {
      schema: {
        summary: 'A track with its condition, access notes and geometry',
        params: z.object({ id: osmIdSchema }),
        response: { 200: trackWithConditionSchema },
      },
    },
    async ({ params }) => {
      const track = await findTrackWithCondition(
        context.database,
        await requireMapVersion(context),
        params.id,
      );
      if (!track) throw createTrackNotFoundError();
      return track;
    },
  );

  app.post(
    '/conditions/query',
    {
      schema: {
        summary: 'The current condition of each reported track, by area or track id',
        body: conditionQuerySchema,
        response: { 200: conditionPageSchema },
      },
    },
    async ({ body }) => ({
      items: await listMappedConditions(context.database, await requireMapVersion(context), body),
      nextCursor: null,
    }),
  );

  app.post(
    '/conditions/reports',
    {
      schema: {
        summary: 'Report the condition of a track, for moderation',
        body: conditionReportRequestSchema,
        response: { 200: conditionReportSchema },
      },
    },
    async (request) => {
      const user = await requireAuthor(context, request);
      await enforceHourlyLimit(context, `condition-report:${user.id}`, MAX_REPORTS_PER_HOUR);
      return submitReport(context, user.id, request.body);
    },
  );

  app.get(
    '/conditions/reports',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The recent condition reports of the signed-in user',
        response: { 200: conditionReportPageSchema },
      },
    },
    async (request) => ({
      items: await listOwnReports(context, (await requireUser(context, request)).id),
      nextCursor: null,
    }),
  );
}
