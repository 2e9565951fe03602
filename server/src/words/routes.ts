import { wordsRequestSchema, wordsResponseSchema } from '@saltbush/core/api/words';
import { HttpError } from '../http/errors';
import type { App } from '../http/server';
import { encodeWords } from './codec';

export function registerWordRoutes(app: App): void {
  app.get(
    '/geo/words',
    {
      schema: {
        summary: 'Get the three-word address of a position',
        querystring: wordsRequestSchema,
        response: { 200: wordsResponseSchema },
      },
    },
    (request) => {
      const threeWords = encodeWords(request.query);
      if (!threeWords) throw new HttpError(422, 'outside_australia', 'Saltbush words cover Australia only.');
      return { threeWords };
    },
  );
}
