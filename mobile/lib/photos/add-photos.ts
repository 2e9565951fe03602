import { latLonSchema } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import { PHOTO_EDGES_PX } from '@saltbush/core/api/photos';
import { formatCount } from '@saltbush/core/format/units';
import { resolveCaptureDetails } from '@saltbush/core/photos/capture-details';
import { z } from 'zod';
import { describeError, isStorageFullError, UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import type { PhotoSource, PickedImage } from '../services/photo-source';
import type { Setting } from '../settings/settings';
import { storePhoto } from './files';
import { photoTargetSchema } from './repository';

const photoRequestSchema = z.object({
  target: photoTargetSchema,
  /** Geotags images that have no position of their own. */
  fix: latLonSchema.extend({ t: z.number() }).nullable(),
  isFromLibrary: z.boolean().optional(),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

/** Set while a picker is open, because Android may end the process before it returns. */
export const OPEN_PHOTO_REQUEST: Setting<PhotoRequest | null> = {
  key: 'openPhotoRequest',
  scope: 'account',
  schema: photoRequestSchema.nullable(),
  defaultValue: null,
};

export async function convertImage(
  photoSource: PhotoSource,
  { uri, width, height, fileName }: PickedImage,
): Promise<string> {
  const label = fileName ?? 'That file';
  if (width * height > LIMITS.photoPixels) {
    throw new UserFacingError(`${label} is over the limit of ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const size = width >= height ? { width: PHOTO_EDGES_PX.full } : { height: PHOTO_EDGES_PX.full };
  try {
    return await photoSource.convertToJpeg(uri, Math.max(width, height) > PHOTO_EDGES_PX.full ? size : null);
  } catch (cause) {
    if (isStorageFullError(cause)) throw cause;
    throw new UserFacingError(`${label} is damaged or in a format this device can’t open. Try a JPEG.`, {
      cause,
    });
  }
}

/** Stores each image as a JPEG and reports the outcome in a toast. One failure does not stop the rest. */
export async function addPhotos(
  runtime: Runtime,
  images: readonly PickedImage[],
  { target, fix, isFromLibrary }: PhotoRequest,
  onProgress?: (completedCount: number) => void,
): Promise<void> {
  const { services, feedback } = runtime;
  const nowMs = services.getTimeMs();
  const errors: unknown[] = [];
  for (const [index, image] of images.entries()) {
    onProgress?.(index);
    try {
      const jpegUri = await convertImage(services.photoSource, image);
      await storePhoto(runtime, jpegUri, {
        ...target,
        ...resolveCaptureDetails(image.exif ?? {}, fix, nowMs, isFromLibrary),
      });
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    const summary = images.length > 1 ? `Added ${images.length - errors.length} of ${images.length}. ` : '';
    feedback.showToast({ message: `${summary}${describeError(errors[0])}`, tone: 'error' });
  } else if (images.length > 0) {
    feedback.showToast({ message: `${formatCount(images.length, 'photo')} added`, tone: 'success' });
  }
}
