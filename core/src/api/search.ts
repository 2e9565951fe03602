import { z } from 'zod';
import { bboxSchema, type LatLon, latLonSchema, textSchema } from './common';
import { difficultySchema, poiCategorySchema } from './enums';
import { LIMITS } from './limits';
import { poiFactsSchema, poiFilterSchema } from './pois';

export const SEARCH_GROUPS = ['towns', 'tracks', 'pois', 'places'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export const searchResultSchema = latLonSchema.extend({
  /** The POI id in `pois`, and the longest part's track id for a track or street. */
  id: z.string(),
  name: z.string(),
  group: z.enum(SEARCH_GROUPS),
  /** A town's, POI's or place's kind, a track's surface, or `street`, `address`, `coordinates`, `words` or `waypoint`. */
  kind: z.string(),
  category: poiCategorySchema.optional(),
  town: z.string().optional(),
  state: z.string().optional(),
  /** The extent, length and parts of a track or street. */
  bbox: bboxSchema.optional(),
  lengthM: z.number().optional(),
  trackIds: z.array(z.string()).optional(),
  /** Present on the tracks that a search for 4WD tracks lists; null when no part is rated. */
  difficulty: difficultySchema.nullish(),
  /** The house number is not mapped, so the position is an estimate on the street. */
  isApproximate: z.boolean().optional(),
  facts: poiFactsSchema.optional(),
  /** Absent for a POI without approved reviews. */
  ratingAvg: z.number().optional(),
  isClosed: z.boolean().optional(),
  /** The POI fails none of the response's `filters`, but its value for at least one is unknown. */
  isUnconfirmed: z.boolean().optional(),
  /** Higher is better. Comparable between the groups of one response. */
  score: z.number().optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** One row of the search index, on the server and in offline chunks. */
export interface SearchRow extends Omit<SearchResult, 'isApproximate' | 'isUnconfirmed' | 'score'> {
  /** A ranking weight: doubling it offsets doubling the distance. A street has 1. */
  prominence: number;
  /** Other names, brands and postcodes. */
  aliases?: string[];
  /** One point of a road in each town or suburb that it crosses, when there are several. */
  sections?: (LatLon & { town: string })[];
  /** Mapped house numbers separated by spaces, and their positions as an encoded polyline. */
  houses?: { numbers: string; polyline: string };
  /** On the device, the row as downloaded, when ratings or edits have been applied to this one. */
  mappedRow?: SearchRow;
}

export const SEARCH_LIMIT_MESSAGE = `Search text is limited to ${LIMITS.searchTextLength} characters`;
const searchTextSchema = textSchema.max(LIMITS.searchTextLength, SEARCH_LIMIT_MESSAGE);

const splitList = (text: string): string[] => text.split(',').flatMap((item) => item.trim() || []);

/** A query parameter of the form "west,south,east,north". */
export const bboxParameterSchema = z
  .string()
  .transform((text): unknown => splitList(text).map(Number))
  .pipe(
    bboxSchema.refine(
      ([west, south, east, north]) => west <= east && south <= north,
      'Expected west,south,east,north',
    ),
  );

export const searchRequestSchema = z.object({
  q: searchTextSchema,
  near: searchTextSchema
    .optional()
    .describe('A town name, which filters results, or "lat,lon", which ranks them'),
  origin: searchTextSchema
    .optional()
    .describe('"lat,lon" of the caller; chooses between towns that share the name in `near`'),
  filters: z
    .string()
    .transform((text): unknown => splitList(text))
    .pipe(z.array(poiFilterSchema))
    .optional()
    .describe(
      `Any of ${poiFilterSchema.options.join(',')}. diesel applies to a search for fuel, and the rest to camps`,
    ),
  bbox: bboxParameterSchema
    .optional()
    .describe('"west,south,east,north"; limits the POIs to that area, and returns up to 200'),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const searchNoticeSchema = z.object({
  code: z.enum([
    'unknown_town',
    'invalid_coordinates',
    'outside_australia',
    'invalid_words',
    'possible_words',
    'street_not_found',
  ]),
  message: z.string(),
  /** Search text that the caller may have meant. */
  suggestion: z.string().optional(),
});
export type SearchNotice = z.infer<typeof searchNoticeSchema>;

export const searchResponseSchema = z.object({
  tracks: z.array(searchResultSchema),
  places: z.array(searchResultSchema),
  pois: z.array(searchResultSchema),
  towns: z.array(searchResultSchema),
  /** The town or place that `near` or the text named. */
  near: searchResultSchema.nullable(),
  notice: searchNoticeSchema.nullable(),
  /** The POI kinds that the text named, as "servo" names `fuel`. */
  kinds: z.array(z.string()),
  /** The filters that were applied, from the text and from the request. */
  filters: z.array(poiFilterSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
