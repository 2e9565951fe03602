import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { poiParamsSchema } from '@saltbush/core/api/pois';
import { formatBytes } from '@saltbush/core/format/units';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { getErrorCode } from '../operator-error';

const MULTIPART_LIMITS = { files: 1, fileSize: LIMITS.photoBytes, fields: 20, fieldSize: 1000 };

export const uploadFormSchema = z
  .object({
    file: z
      .instanceof(Buffer, { error: 'Attach the photo as the multipart field "file"' })
      .meta({ type: 'string', format: 'binary' }),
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

/** Reads a multipart body into an object for `uploadFormSchema`. An empty field counts as absent. */
export async function readUploadForm(request: Pick<FastifyRequest, 'parts'>): Promise<unknown> {
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    throw getErrorCode(error) === 'FST_REQ_FILE_TOO_LARGE'
      ? new HttpError(413, 'photo_too_large', `A photo is limited to ${formatBytes(LIMITS.photoBytes)}.`)
      : new HttpError(
          400,
          'invalid_request',
          'Send complete multipart form data with one photo in the field "file".',
        );
  }
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
