import { idSchema, osmIdSchema } from '@saltbush/core/api/common';
import {
  conditionChangesRequestSchema,
  conditionChangesSchema,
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
import { disableCaching } from '../submissions/caching';
import { requireAuthor } from '../submissions/posting-access';
import { submitReport, withdrawReport } from './reports';
import { listOwnReports } from './repository';
import { listConditionChanges, queryConditions, requireTrackWithCondition } from './service';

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
    ({ params }) => requireTrackWithCondition(context, params.id),
  );

  app.post(
    '/conditions/query',
    {
      schema: {
        summary: 'The current conditions, by area or track id',
        body: conditionQuerySchema,
        response: { 200: conditionPageSchema },
      },
    },
    ({ body }) => queryConditions(context, body),
  );

  app.post(
    '/conditions/changes',
    {
      schema: {
        summary: 'The partitions of the nationwide condition list that differ from those of `digests`',
        body: conditionChangesRequestSchema,
        response: { 200: conditionChangesSchema },
      },
    },
    ({ body }) => listConditionChanges(context, body.digests),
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
      items: await listOwnReports(context.database, (await requireUser(context, request)).id),
      nextCursor: null,
    }),
  );

  app.delete(
    '/conditions/reports/:id',
    {
      schema: {
        summary: 'Withdraw one of the caller’s reports, unless it is approved',
        params: z.object({ id: idSchema }),
      },
    },
    async (request, reply) => {
      await withdrawReport(context, (await requireUser(context, request)).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
