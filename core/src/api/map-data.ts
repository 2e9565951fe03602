import { z } from 'zod';
import { bboxSchema, timestampSchema } from './common';

/** Describes one imported map data version. */
export const mapMetadataSchema = z.object({
  version: z.string(),
  importedAt: timestampSchema,
  attribution: z.string(),
  /** The extent of the elevation data, or null when none was imported. */
  terrainBbox: bboxSchema.nullable(),
  imagery: z
    .object({
      minZoom: z.int(),
      maxZoom: z.int(),
      bbox: bboxSchema,
      tileSizePx: z.int(),
      attribution: z.string(),
    })
    .nullable(),
});
export type MapMetadata = z.infer<typeof mapMetadataSchema>;
