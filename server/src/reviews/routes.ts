import { createPageSchema } from '@saltbush/core/api/common';
import { poiParamsSchema } from '@saltbush/core/api/pois';
import {
  reviewOrderSchema,
  reviewRequestSchema,
  reviewSchema,
  submissionKeySchema,
} from '@saltbush/core/api/reviews';
import { z } from 'zod';
import { findRequestUser, requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { disableCaching } from '../submissions/caching';
import { pageQuerySchema } from '../submissions/pagination';
import { requirePoiDetails } from '../submissions/poi-details';
import { requireAuthor } from '../submissions/posting-access';
import { deleteReview, listOwnReviews, listPoiReviews, retractSubmission, saveReview } from './repository';

export function registerReviewRoutes(app: App, context: ServerContext): void {
  app.get(
    '/pois/:id/reviews',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The approved reviews of a POI, after the caller’s own',
        params: poiParamsSchema,
        querystring: pageQuerySchema.extend({ order: reviewOrderSchema.default('newest') }),
        response: { 200: createPageSchema(reviewSchema) },
      },
    },
    async (request) => {
      const viewer = await findRequestUser(context, request);
      const poi = await requirePoiDetails(context, request.params.id);
      return listPoiReviews(context.database, poi.id, viewer?.id ?? null, request.query);
    },
  );

  app.post(
    '/pois/:id/reviews',
    {
      schema: {
        summary: 'Submit the caller’s review of a POI, replacing any earlier one',
        params: poiParamsSchema,
        body: reviewRequestSchema,
        response: { 200: reviewSchema },
      },
    },
    async (request) => {
      const user = await requireAuthor(context, request);
      const { body } = request;
      const review = await saveReview(
        context,
        user.id,
        await requirePoiDetails(context, request.params.id),
        body,
      );
      if (review.rating === body.rating && review.text === body.text) return review;
      throw new HttpError(
        409,
        'review_changed',
        'You already have a different review of this place. Choose Edit to see both.',
      );
    },
  );

  app.get(
    '/account/reviews',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The caller’s reviews, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reviewSchema) },
      },
    },
    async (request) =>
      listOwnReviews(context.database, (await requireUser(context, request)).id, request.query),
  );

  app.delete(
    '/account/review-submissions/:key',
    {
      schema: {
        summary: 'Undo the review request that had this submissionKey, restoring what it replaced',
        params: z.object({ key: submissionKeySchema }),
      },
    },
    async (request, reply) => {
      await retractSubmission(context.database, (await requireUser(context, request)).id, request.params.key);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/account/reviews/:id',
    { schema: { summary: 'Delete one of the caller’s reviews', params: reviewSchema.pick({ id: true }) } },
    async (request, reply) => {
      const user = await requireUser(context, request);
      if (!(await deleteReview(context.database, user.id, request.params.id))) {
        throw new HttpError(404, 'review_not_found', 'That review no longer exists.');
      }
      return reply.status(204).send();
    },
  );
}
