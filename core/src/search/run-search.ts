import { type Bbox, type LatLon, latLonSchema } from '../api/common';
import type { SearchRequest, SearchResponse, SearchResult } from '../api/search';
import type { DecodedWords } from '../api/words';
import { measureDistanceM } from '../geo/distance';
import { searchAddress } from './address-search';
import { createPointResult, searchCoordinates, searchCoordinateText } from './coordinate-search';
import { createResponse, type ScoredResults, toResult } from './scored-results';
import { NEAR_RADIUS_M, searchNames } from './name-search';
import { splitWords } from './normalize';
import { parseCoordinatePair } from './parse-coordinates';
import { parseHouseNumber, parseThreeWords, splitNearClause, splitPastedText } from './parse-query';
import type { Scope } from './ranking';
import { findByName } from './retrieval';
import { cacheLookups, type SearchIndex } from './search-index';
import { resolveNearPlace } from './towns';

interface SearchSource {
  index: SearchIndex;
  decodeWords: (words: string[]) => DecodedWords | Promise<DecodedWords>;
}

function parsePoint(text: string): LatLon | null {
  return latLonSchema.safeParse(parseCoordinatePair(text)).data ?? null;
}

async function searchThreeWords(
  { index, decodeWords }: SearchSource,
  words: string[],
  scope: Scope,
): Promise<ScoredResults> {
  const decoded = await decodeWords(words);
  if ('point' in decoded) return { results: [createPointResult('words', words.join('.'), decoded.point)] };
  // The only fallback is a name typed with full stops. An inexact match could be an unrelated place.
  const results = (await findByName(index, { words: splitWords(words.join(' ')), scope }))
    .filter((match) => match.isExact)
    .map(toResult);
  return results.length > 0
    ? { results }
    : { results, notice: { code: 'invalid_words', message: decoded.errorMessage } };
}

async function searchSubject(
  source: SearchSource,
  text: string,
  scope: Scope,
  isWholeText = true,
): Promise<ScoredResults> {
  const words = splitWords(text);
  const address = parseHouseNumber(text);
  if (address) {
    // A name can start with a number too, as 80 Mile Beach does.
    const names = (await findByName(source.index, { words, scope })).map(toResult);
    const scored = await searchAddress(source.index, address.houseNumber, address.streetText, scope);
    if (scored.results.length > 0)
      return names.length > 0 ? { results: [...scored.results, ...names] } : scored;
  }
  const nameResults = await searchNames(source.index, words, scope);
  const { results } = nameResults;
  if (results.length > 0 || nameResults.filters?.length || !isWholeText) return nameResults;

  if (words.length === 3 && 'point' in (await source.decodeWords(words))) {
    const message = 'No place has that name. Saltbush words are written with full stops.';
    return { results, notice: { code: 'possible_words', message, suggestion: words.join('.') } };
  }
  for (const part of splitPastedText(text)) {
    const scored = await searchSubject(source, part, scope, false);
    if (scored.results.length > 0) return scored;
  }
  return nameResults;
}

async function searchNearPlace(
  source: SearchSource,
  text: string,
  place: SearchResult,
  { savedFilters }: Scope,
): Promise<ScoredResults> {
  const scope = { origin: place, radiusM: NEAR_RADIUS_M, savedFilters };
  return { ...(await searchSubject(source, text, scope)), near: place };
}

/** The circle that encloses `bbox`. */
function createAreaScope(bbox: Bbox): Scope {
  const [west, south, east, north] = bbox;
  const origin = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const radiusM = Math.max(...[south, north].map((lat) => measureDistanceM(origin, { lat, lon: east })));
  return { origin, radiusM, bbox };
}

async function collectResults(
  source: SearchSource,
  { q, near = '', origin = '', filters, bbox }: SearchRequest,
): Promise<ScoredResults> {
  const text = q
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const nearPoint = parsePoint(near);
  const scope = {
    origin: nearPoint ?? parsePoint(origin),
    ...(bbox && createAreaScope(bbox)),
    savedFilters: filters,
  };
  const threeWords = parseThreeWords(text);
  if (threeWords) return searchThreeWords(source, threeWords, scope);
  const { subjectText, townText } = splitNearClause(text);
  const nearCoordinates = subjectText ? parseCoordinatePair(townText) : null;
  if (nearCoordinates) {
    const scored = searchCoordinates(nearCoordinates);
    const nearResults =
      scored.results[0] && (await searchNearPlace(source, subjectText, scored.results[0], scope));
    // A message such as "bogged near -31.5 138.6" has no subject to find.
    return nearResults?.results.length || nearResults?.kinds ? nearResults : scored;
  }
  const coordinateResults = searchCoordinateText(text);
  if (coordinateResults) return coordinateResults;

  const placeName = townText || (nearPoint ? '' : near.trim());
  if (!placeName) return searchSubject(source, subjectText, scope);
  // A name can contain the word, as in "Bush camp near Blinman".
  const names = townText
    ? (await findByName(source.index, { words: splitWords(text), scope }))
        .filter((match) => match.isExact)
        .map(toResult)
    : [];
  const place = await resolveNearPlace(source.index, splitWords(placeName), scope);
  if (!place) {
    const message = `No town called “${placeName}” was found. Check the spelling or try a larger town.`;
    return names.length > 0 ? { results: names } : { results: [], notice: { code: 'unknown_town', message } };
  }
  if (!subjectText) return { results: [place], near: place };
  const scored = await searchNearPlace(source, subjectText, place, scope);
  return { ...scored, results: [...scored.results, ...names] };
}

/** The whole search, identical on the server and on the device apart from `source`. */
export async function runSearch(source: SearchSource, request: SearchRequest): Promise<SearchResponse> {
  return createResponse(
    await collectResults({ ...source, index: cacheLookups(source.index) }, request),
    request.bbox,
  );
}
