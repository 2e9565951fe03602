import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@saltbush/core/api/limits';
import { PHOTO_EDGES_PX, type PhotoSize } from '@saltbush/core/api/photos';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../http/errors';

/** JPEG, PNG and WebP. Checked first, so that no other libvips loader (SVG, TIFF) parses an upload. */
const SUPPORTED_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;
const SIGNATURE_LENGTH = 12;
const JPEG_QUALITY = 84;

/** Three 16-bit samples a pixel, as in a progressive colour JPEG of LIMITS.photoPixels. */
const MAX_DECODER_BYTES = LIMITS.photoPixels * 6;
const LARGE_DECODER_BYTES = 80_000_000;

/** A decode occupies one of libuv's four threads, which file reads and gzip also need. */
const decodeQueues = { small: pLimit(2), large: pLimit(1) };

/** A path, or the file's content. */
export type PhotoFile = string | Buffer;

/** A progressive, interlaced or WebP image is decoded whole. Any other is streamed. */
function estimateDecoderBytes({ width, height, channels, format, depth, isProgressive }: Metadata): number {
  if (format === 'webp') return width * height * 4;
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return isProgressive ? width * height * channels * sampleBytes : 0;
}

async function checkSignature(file: PhotoFile): Promise<void> {
  const bytes =
    typeof file === 'string' ? await buffer(createReadStream(file, { end: SIGNATURE_LENGTH })) : file;
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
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
function renderJpeg(input: PhotoFile, size: PhotoSize): Promise<Buffer> {
  // libvips would cache each decoder with its buffers, which its memory limit does not count. The setting is
  // process-wide, and every worker thread that loads sharp enables it again.
  sharp.cache(false);
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_EDGES_PX[size], PHOTO_EDGES_PX[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Validates an upload by decoding it, and returns an upright JPEG without metadata for each size. */
export async function renderPhotoImages(file: PhotoFile): Promise<Record<PhotoSize, Buffer>> {
  await checkSignature(file);
  try {
    const metadata = await sharp(file, { limitInputPixels: false }).metadata();
    if (metadata.width * metadata.height > LIMITS.photoPixels) {
      throw new HttpError(
        413,
        'photo_too_large',
        `A photo is limited to ${LIMITS.photoPixels / 1e6} megapixels.`,
      );
    }
    const decoderBytes = estimateDecoderBytes(metadata);
    if (decoderBytes > MAX_DECODER_BYTES)
      throw new HttpError(
        413,
        'photo_too_large',
        'That photo is too large in this format. Save it as an RGB JPEG first.',
      );
    const queue = decodeQueues[decoderBytes > LARGE_DECODER_BYTES ? 'large' : 'small'];
    const full = await queue(() => renderJpeg(file, 'full'));
    return { full, thumbnail: await renderJpeg(full, 'thumbnail') };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(422, 'invalid_image', 'That photo is damaged or incomplete.');
  }
}
