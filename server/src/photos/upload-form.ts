import { writeFile } from 'node:fs/promises';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { poiParamsSchema } from '@saltbush/core/api/pois';
import { formatBytes } from '@saltbush/core/format/units';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { PhotoFile } from './images';

const MULTIPART_LIMITS = { files: 1, fileSize: LIMITS.photoBytes, fields: 20, fieldSize: 1000 };

/** A class, so that no text or JSON field can name a path. */
class UploadedFile {
  constructor(readonly path: string) {}
}

export const uploadFormSchema = z
  .object({
    file: z
      .instanceof(UploadedFile, { error: 'Attach the photo as the multipart field "file"' })
      .meta({ type: 'string', format: 'binary' })
      .transform(({ path }): PhotoFile => path),
    id: idSchema.optional().describe('Makes a retry safe: a known id returns the stored photo.'),
    poiId: poiParamsSchema.shape.id.optional(),
    tripId: idSchema.optional(),
    lat: z.coerce.number().pipe(latitudeSchema).optional(),
    lon: z.coerce.number().pipe(longitudeSchema).optional(),
    takenAt: timestampSchema
      .transform((timestamp) => new Date(timestamp).toISOString())
      .pipe(timestampSchema)
      .optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'Give both lat and lon, or neither');
export type UploadForm = z.infer<typeof uploadFormSchema>;

/**
 * Reads a multipart body into an object for `uploadFormSchema`. An empty field counts as absent. The file is
 * streamed to `uploadPath`, so that slow uploads hold no memory.
 */
export async function readUploadForm(
  request: Pick<FastifyRequest, 'parts'>,
  uploadPath: string,
): Promise<unknown> {
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      entries.push([part.fieldname, part.type === 'file' ? new UploadedFile(uploadPath) : part.value]);
      if (part.type !== 'file') continue;
      await writeFile(uploadPath, part.file);
      if (part.file.truncated)
        throw new HttpError(
          413,
          'photo_too_large',
          `A photo is limited to ${formatBytes(LIMITS.photoBytes)}.`,
        );
    }
  } catch (error) {
    const isWriteError = error instanceof Error && 'syscall' in error && error.syscall !== 'read';
    if (error instanceof HttpError || isWriteError) throw error;
    throw new HttpError(
      400,
      'invalid_request',
      'Send complete multipart form data with one photo in the field "file".',
    );
  }
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
