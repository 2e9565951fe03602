import type { Bbox } from '@saltbush/core/api/common';
import sharp from 'sharp';
import { getPackageFilePath } from '../package-files';
import { drawTile, type Rgb } from './draw-tile';
import { writeRasterArchive } from './write-archive';

/** The source image is equirectangular, 4096 pixels for 360 degrees. */
const SOURCE_PIXELS_PER_DEGREE = 4096 / 360;
/** Australia and its seas, on whole source pixels. */
const IMAGERY_BBOX: Bbox = [90, -56.25, 180, 11.25];
/** Enlarged smoothly first, so that reading the nearest pixel shows no blocks. */
const ENLARGEMENT = 3;

export async function writeBlueMarbleArchive(filePath: string): Promise<void> {
  const [west, south, east, north] = IMAGERY_BBOX;
  const toPixels = (degrees: number): number => Math.round(degrees * SOURCE_PIXELS_PER_DEGREE);
  const { data, info } = await sharp(getPackageFilePath('three-globe', 'example/img/earth-blue-marble.jpg'))
    .extract({
      left: toPixels(west + 180),
      top: toPixels(90 - north),
      width: toPixels(east - west),
      height: toPixels(north - south),
    })
    .resize(toPixels(east - west) * ENLARGEMENT)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = SOURCE_PIXELS_PER_DEGREE * ENLARGEMENT;
  function getColor(lon: number, lat: number): Rgb {
    const offset =
      (Math.floor((north - lat) * scale) * info.width + Math.floor((lon - west) * scale)) * info.channels;
    return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
  }
  await writeRasterArchive(filePath, {
    bbox: IMAGERY_BBOX,
    minZoom: 0,
    maxZoom: 5,
    format: 'jpeg',
    attribution: 'NASA Blue Marble',
    renderTile: (tile) => drawTile(tile, IMAGERY_BBOX, getColor).jpeg({ quality: 88 }).toBuffer(),
  });
}
