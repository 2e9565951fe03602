import { LIMITS } from '@saltbush/core/api/limits';
import { PHOTO_EDGES_PX, type PhotoSize } from '@saltbush/core/api/photos';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { HttpError } from '../http/errors';

/** JPEG, PNG and WebP. Checked first, so that no other libvips loader (SVG, TIFF) parses an upload. */
const SUPPORTED_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;
const JPEG_QUALITY = 84;

/** Bounds memory: a progressive 100-megapixel image is decoded whole. */
const limitDecoding = pLimit(2);

function checkSignature(file: Buffer): void {
  const signature = file.toString('latin1', 0, 12);
  if (SUPPORTED_SIGNATURE.test(signature)) return;
  throw new HttpError(
    415,
    'unsupported_image',
    HEIC_SIGNATURE.test(signature)
      ? 'HEIC photos are not supported. Save the photo as a JPEG first.'
      : 'That file is not a JPEG, PNG or WebP photo.',
  );
}

/** sharp omits all metadata from its output, so the EXIF orientation is applied to the pixels. */
function renderJpeg(input: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_EDGES_PX[size], PHOTO_EDGES_PX[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Validates an upload by decoding it, and returns an upright JPEG without metadata for each size. */
export async function renderPhotoImages(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  checkSignature(file);
  try {
    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
    if (width * height > LIMITS.photoPixels) {
      throw new HttpError(
        413,
        'photo_too_large',
        `A photo is limited to ${LIMITS.photoPixels / 1e6} megapixels.`,
      );
    }
    const full = await limitDecoding(() => renderJpeg(file, 'full'));
    return { full, thumbnail: await renderJpeg(full, 'thumbnail') };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(422, 'invalid_image', 'That photo is damaged or incomplete.');
  }
}
