import { searchRequestSchema, searchResponseSchema } from '@saltbush/core/api/search';
import { runSearch } from '@saltbush/core/search/run-search';
import type { SearchIndex } from '@saltbush/core/search/search-index';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { findMapVersion } from '../map-data/versions';
import { decodeWords } from '../words/codec';
import { refreshCommunityRows } from './community-rows';
import { createPostgresIndex } from './postgres-index';

/** Coordinates and three-word addresses work before the first import. */
const EMPTY_INDEX: SearchIndex = {
  countTokens: async (ranges) => ranges.map(() => 0),
  findRows: async () => [],
};

export function registerSearchRoutes(app: App, context: ServerContext): void {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Search names, categories, addresses, coordinates and three-word addresses',
        querystring: searchRequestSchema,
        response: { 200: searchResponseSchema },
      },
    },
    async (request) => {
      const [map] = await Promise.all([findMapVersion(context), refreshCommunityRows(context)]);
      return runSearch(
        { index: map ? createPostgresIndex(context.database, map) : EMPTY_INDEX, decodeWords },
        request.query,
      );
    },
  );
}
