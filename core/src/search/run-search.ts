import { type LatLon, latLonSchema } from '../api/common';
import type { SearchRequest, SearchResponse, SearchResult } from '../api/search';
import type { DecodedWords } from '../api/words';
import { searchAddress } from './address-search';
import { createPointResult, searchCoordinates, searchCoordinateText } from './coordinate-search';
import { createResponse, type Findings, toResult } from './findings';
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
): Promise<Findings> {
  const decoded = await decodeWords(words);
  if ('point' in decoded) return { results: [createPointResult('words', words.join('.'), decoded.point)] };
  // Only a name typed with full stops is accepted in its place. Anything looser would be a guess.
  const results = (await findByName(index, { words: splitWords(words.join(' ')), scope }))
    .filter((match) => match.isExact)
    .map(toResult);
  return results.length > 0
    ? { results }
    : { results, notice: { code: 'invalid_words', message: decoded.refusal } };
}

async function searchSubject(
  source: SearchSource,
  text: string,
  scope: Scope,
  isWholeText = true,
): Promise<Findings> {
  const words = splitWords(text);
  const address = parseHouseNumber(text);
  if (address) {
    // A name can start with a number too, as 80 Mile Beach does.
    const names = (await findByName(source.index, { words, scope })).map(toResult);
    const findings = await searchAddress(source.index, address.houseNumber, address.streetText, scope);
    if (findings.results.length > 0)
      return names.length > 0 ? { results: [...findings.results, ...names] } : findings;
  }
  const results = await searchNames(source.index, words, scope);
  if (results.length > 0 || !isWholeText) return { results };

  if (words.length === 3 && 'point' in (await source.decodeWords(words))) {
    const message = 'No place has that name. Saltbush words are written with full stops.';
    return { results, notice: { code: 'possible_words', message, suggestion: words.join('.') } };
  }
  for (const part of splitPastedText(text)) {
    const findings = await searchSubject(source, part, scope, false);
    if (findings.results.length > 0) return findings;
  }
  return { results };
}

async function searchNearPlace(source: SearchSource, text: string, place: SearchResult): Promise<Findings> {
  return { ...(await searchSubject(source, text, { origin: place, radiusM: NEAR_RADIUS_M })), near: place };
}

async function collectFindings(
  source: SearchSource,
  { q, near = '', origin = '' }: SearchRequest,
): Promise<Findings> {
  const text = q
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const nearPoint = parsePoint(near);
  const scope = { origin: nearPoint ?? parsePoint(origin) };
  const threeWords = parseThreeWords(text);
  if (threeWords) return searchThreeWords(source, threeWords, scope);
  const { subjectText, townText } = splitNearClause(text);
  const nearCoordinates = subjectText ? parseCoordinatePair(townText) : null;
  if (nearCoordinates) {
    const findings = searchCoordinates(nearCoordinates);
    return findings.results[0] ? searchNearPlace(source, subjectText, findings.results[0]) : findings;
  }
  const coordinateFindings = searchCoordinateText(text);
  if (coordinateFindings) return coordinateFindings;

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
  const findings = await searchNearPlace(source, subjectText, place);
  return { ...findings, results: [...findings.results, ...names] };
}

/** The whole search, identical on the server and on the device apart from `source`. */
export async function runSearch(source: SearchSource, request: SearchRequest): Promise<SearchResponse> {
  return createResponse(await collectFindings({ ...source, index: cacheLookups(source.index) }, request));
}
