import { createPageSchema } from '@saltbush/core/api/common';
import {
  decisionRequestSchema,
  queueCountsSchema,
  queueItemSchema,
  reasonInputSchema,
  revisionSchema,
  submissionKindSchema,
  suspensionSchema,
} from '@saltbush/core/api/moderation';
import { requireModerator, requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { disableCaching } from '../submissions/caching';
import { pageQuerySchema } from '../submissions/pagination';
import { deleteSuspension, listSuspensions } from '../submissions/suspension-repository';
import { countQueueItems } from './repository';
import { decideSubmission, listQueue, reportSubmission, suspendAuthor, undoDecision } from './service';

const params = queueItemSchema.pick({ id: true });

function registerSuspensionRoutes(app: App, context: ServerContext): void {
  const authorParams = suspensionSchema.pick({ authorId: true });

  app.get(
    '/moderation/suspensions',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'Suspended authors, newest first (moderators)',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(suspensionSchema) },
      },
    },
    async (request) => {
      await requireModerator(context, request);
      return listSuspensions(context.database, request.query);
    },
  );

  app.put(
    '/moderation/suspensions/:authorId',
    {
      schema: {
        summary: 'Suspend an author from posting (moderators)',
        params: authorParams,
        body: reasonInputSchema,
      },
    },
    async (request, reply) => {
      const moderator = await requireModerator(context, request);
      await suspendAuthor(context, moderator.id, request.params.authorId, request.body.reason);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/moderation/suspensions/:authorId',
    { schema: { summary: 'Let a suspended author post again (moderators)', params: authorParams } },
    async (request, reply) => {
      await requireModerator(context, request);
      await deleteSuspension(context.database, request.params.authorId);
      return reply.status(204).send();
    },
  );
}

export function registerModerationRoutes(app: App, context: ServerContext): void {
  registerSuspensionRoutes(app, context);

  app.get(
    '/moderation/queue',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'Pending and reported items, oldest first (moderators)',
        querystring: pageQuerySchema.extend({ kind: submissionKindSchema.optional() }),
        response: { 200: createPageSchema(queueItemSchema) },
      },
    },
    async (request) => {
      await requireModerator(context, request);
      return listQueue(context, request.query);
    },
  );

  app.get(
    '/moderation/counts',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The length of the queue by kind (moderators)',
        response: { 200: queueCountsSchema },
      },
    },
    async (request) => {
      await requireModerator(context, request);
      return countQueueItems(context.database);
    },
  );

  app.post(
    '/moderation/:id',
    {
      schema: {
        summary: 'Approve or reject one revision of an item (moderators)',
        params,
        body: decisionRequestSchema,
      },
    },
    async (request, reply) => {
      const moderator = await requireModerator(context, request);
      await decideSubmission(context, moderator.id, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/moderation/:id/undo',
    {
      schema: {
        summary:
          'Undo the decision that was made on `revision`, and get the item’s new revision (moderators)',
        params,
        body: revisionSchema,
        response: { 200: revisionSchema },
      },
    },
    async (request) => {
      await requireModerator(context, request);
      return undoDecision(context, request.params.id, request.body.revision);
    },
  );

  app.post(
    '/moderation/:id/report',
    {
      schema: {
        summary: 'Report an approved item, returning it to the queue',
        params,
        body: reasonInputSchema,
      },
    },
    async (request, reply) => {
      const reporter = await requireUser(context, request);
      await reportSubmission(context, reporter.id, request.params.id, request.body.reason);
      return reply.status(204).send();
    },
  );
}
