import path from 'node:path';
import type { Bbox } from '@saltbush/core/api/common';
import type { StorageContext } from '@saltbush/server/context';
import { addProduct } from '@saltbush/server/products/add-product';
import { SAMPLE_ATTRIBUTION } from '../map/seed-map';
import { drawTile } from '../raster/draw-tile';
import { writeRasterArchive } from '../raster/write-archive';
import { runInTemporaryDirectory } from '../temporary-directory';
import type { HeightSampler } from '../terrain/build-terrain';
import { getReliefColor, getSlopeColor, measureGround } from './terrain-colors';

/** Hawker to Blinman, centred on Wilpena Pound. */
const PRODUCT_BBOX: Bbox = [138.17, -32.13, 138.93, -31.07];

const SAMPLE_PRODUCTS = [
  {
    id: 'shaded-relief',
    name: 'Flinders Shaded Relief',
    description: 'Ridges, gorges and plains from Hawker to Blinman, lit and tinted by height.',
    getColor: getReliefColor,
  },
  {
    id: 'slope',
    name: 'Flinders Slope Steepness',
    description: 'See the climbs before you reach them: green is gentle, yellow 10° and red near 30°.',
    getColor: getSlopeColor,
  },
];

export async function seedProducts(context: StorageContext, sampleHeight: HeightSampler): Promise<void> {
  await runInTemporaryDirectory(async (directory) => {
    for (const { getColor, ...details } of SAMPLE_PRODUCTS) {
      const archivePath = path.join(directory, `${details.id}.pmtiles`);
      await writeRasterArchive(archivePath, {
        bbox: PRODUCT_BBOX,
        minZoom: 5,
        maxZoom: 11,
        format: 'webp',
        attribution: SAMPLE_ATTRIBUTION,
        renderTile: (tile) =>
          drawTile(tile, PRODUCT_BBOX, (lon, lat) => getColor(measureGround(sampleHeight, lon, lat)))
            .webp({ quality: 92, effort: 0 })
            .toBuffer(),
      });
      const storeProductId = `saltbush.${details.id.replaceAll('-', '_')}.yearly`;
      await addProduct(context, archivePath, {
        ...details,
        appleProductId: storeProductId,
        googleProductId: storeProductId,
      });
    }
  });
}
