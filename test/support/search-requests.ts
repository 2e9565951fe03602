import { SEARCH_GROUPS } from '@saltbush/core/api/search';
import { sortResults } from '@saltbush/core/search/scored-results';

/** An array value is sent as a comma-separated list. */
export async function requestSearch(server, query) {
  const response = await server.sendRequest('GET', `/search?${new URLSearchParams(query)}`);
  if (response.statusCode !== 200)
    throw new Error(`GET /search returned ${response.statusCode} for ${JSON.stringify(query)}`);
  return response.json();
}

/** The results of every group, best first. */
export function listResults(response) {
  return sortResults(SEARCH_GROUPS.flatMap((group) => response[group]));
}

export function getTopResult(response) {
  return listResults(response)[0];
}
