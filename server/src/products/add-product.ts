import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { INCLUDED_PRODUCTS } from '@saltbush/core/api/products';
import { writeFileAtomically } from '../files';
import type { StorageContext } from '../context';
import { OperatorError } from '../operator-error';
import { openRasterArchive } from '../raster/archive';
import { renderPreview } from '../raster/preview';
import {
  findPaidProduct,
  getProductFilePath,
  listPaidProducts,
  type PaidProduct,
  type ProductDetails,
  requirePaidProduct,
  saveProduct,
} from './repository';

async function assertIdsAreUnique(context: StorageContext, details: ProductDetails): Promise<void> {
  if (INCLUDED_PRODUCTS.some(({ id }) => id === details.id))
    throw new OperatorError(`The id "${details.id}" belongs to an included map. Choose another.`);
  for (const { id, storeProductIds } of await listPaidProducts(context)) {
    const isAppleIdTaken = details.appleProductId && details.appleProductId === storeProductIds.apple;
    const isGoogleIdTaken = details.googleProductId && details.googleProductId === storeProductIds.google;
    if (id !== details.id && (isAppleIdTaken || isGoogleIdTaken))
      throw new OperatorError(
        `Product "${id}" already has that ${isAppleIdTaken ? 'Apple' : 'Google'} product id.`,
      );
  }
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(filePath)) hash.update(bytes);
  return hash.digest('hex').slice(0, 16);
}

/** Copies the archive into DATA_DIR and registers it. An existing id gets the new edition and keeps its entitlements. */
export async function addProduct(
  context: StorageContext,
  archivePath: string,
  details: ProductDetails,
): Promise<PaidProduct> {
  await assertIdsAreUnique(context, details);
  const archive = await openRasterArchive(archivePath);
  const { contentType, ...header } = archive.header;
  const edition = { id: details.id, raster: { ...header, version: await hashFile(archivePath) } };
  await writeFileAtomically(getProductFilePath(context, edition, 'jpg'), await renderPreview(archive));
  await writeFileAtomically(getProductFilePath(context, edition, 'pmtiles'), createReadStream(archivePath));

  const previous = await findPaidProduct(context, details.id);
  await saveProduct(context, details, edition.raster);
  if (previous && previous.raster.version !== edition.raster.version) {
    for (const extension of ['pmtiles', 'jpg'] as const)
      await rm(getProductFilePath(context, previous, extension), { force: true });
  }
  return requirePaidProduct(context, details.id);
}
