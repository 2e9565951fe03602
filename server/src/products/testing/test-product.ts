import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { writeRasterArchive } from '../../../../dev/seed/raster/write-archive';
import { addProduct } from '../add-product';

/** Writes an archive of plain tiles around Hawker, zoom 6 to 8, into DATA_DIR and returns its path. */
export async function writeTestArchive(context, background = 'tan') {
  const archivePath = path.join(context.config.dataDirectory, `${randomUUID()}.pmtiles`);
  const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background } })
    .png()
    .toBuffer();
  await writeRasterArchive(archivePath, {
    bbox: [138, -32.5, 139, -31],
    minZoom: 6,
    maxZoom: 8,
    format: 'png',
    attribution: '<a href="https://example.com">&copy; Example Maps</a>',
    renderTile: async () => tile,
  });
  return archivePath;
}

/** Registers a product whose store product id is `<id>.yearly` in both stores. */
export async function addTestProduct(context, id) {
  return addProduct(context, await writeTestArchive(context), {
    id,
    name: `Map ${id}`,
    appleProductId: `${id}.yearly`,
    googleProductId: `${id}.yearly`,
  });
}
