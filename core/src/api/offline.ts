import { z } from 'zod';
import { CELL_GRID_SIZE } from '../offline/cells';
import { bboxSchema, createPageSchema } from './common';
import { CONDITION_QUERY_LIMITS, mappedConditionSchema } from './conditions';
import { poiCommunitySchema } from './reviews';

/** Exceeds the cell count of Australia's bounding box. */
export const MAX_REGION_CELL_COUNT = 5_000;

const cellsSchema = z
  .array(
    z
      .int()
      .min(0)
      .lt(CELL_GRID_SIZE ** 2),
  )
  .max(MAX_REGION_CELL_COUNT);

export const chunkTilesetIdSchema = z
  .string()
  .regex(/^(base|backbone|contours|hillshade|imagery|product-[a-z0-9_-]{1,40})$/);

export const manifestRequestSchema = z.object({
  tilesetIds: z.array(chunkTilesetIdSchema).min(1).max(8),
  cells: cellsSchema,
});
/** The tilesets and cells that a download covers. */
export type DownloadScope = z.infer<typeof manifestRequestSchema>;

const manifestEntrySchema = z.object({
  id: z.string(),
  /** Changes when the chunk's source data does. */
  fingerprint: z.string(),
  /** The estimated size on the device. */
  sizeBytes: z.number(),
  /** The number of tracks in a cell's base chunk; absent where it is unknown. */
  trackCount: z.number().nullish(),
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** Chunks without data are omitted. */
export const manifestSchema = z.object({ formatVersion: z.int(), chunks: z.array(manifestEntrySchema) });

export const communityRequestSchema = z.object({
  cells: cellsSchema.max(CONDITION_QUERY_LIMITS.bboxCount),
  /** For a caller that uses POST /conditions/changes. */
  excludesConditions: z.boolean().optional(),
});
export const communityDataSchema = z.object({
  conditions: z.array(mappedConditionSchema),
  pois: z.array(poiCommunitySchema),
});

const namedAreaSchema = z.object({
  id: z.string(),
  kind: z.enum(['town', 'park', 'state']),
  name: z.string(),
  state: z.string().nullable(),
  bbox: bboxSchema,
  cells: cellsSchema,
});
export type NamedArea = z.infer<typeof namedAreaSchema>;
export const namedAreaPageSchema = createPageSchema(namedAreaSchema);

export const TOWN_AREA_RADIUS_M = 50_000;
