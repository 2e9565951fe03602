import { z } from 'zod';
import { latitudeSchema, type LatLon, longitudeSchema } from './common';

// z.coerce would read an empty parameter as 0.
const numberTextSchema = z.string().trim().min(1).transform(Number);

export const wordsRequestSchema = z.object({
  lat: numberTextSchema.pipe(latitudeSchema),
  lon: numberTextSchema.pipe(longitudeSchema),
});

export const wordsResponseSchema = z.object({ threeWords: z.string() });

/** `errorMessage` is the user-facing reason why the words decode to no position. */
export type DecodedWords = { point: LatLon } | { errorMessage: string };
