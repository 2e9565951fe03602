import { createHash } from 'node:crypto';
import type { ChunkFile } from '@saltbush/core/offline/chunk-format';
import { listStyleAssetPaths, readStyleAsset } from '../tiles/style-assets';
import { FILE_OVERHEAD_BYTES } from './archive-manifest';

/** The chunk that every region needs: low zooms, glyphs, sprites, and nationwide towns, fuel and hospitals. */
export const BASE_CHUNK_ID = 'base/0/0/0';

interface StyleFiles {
  files: ChunkFile[];
  fingerprint: string;
  sizeBytes: number;
}

let styleFiles: StyleFiles | undefined;

/** Every glyph range and sprite sheet. They belong to the server release, not to a map data version. */
export async function readStyleFiles(): Promise<StyleFiles> {
  if (styleFiles) return styleFiles;
  const hash = createHash('md5');
  const files: ChunkFile[] = [];
  for (const path of listStyleAssetPaths()) {
    const bytes = await readStyleAsset(path);
    if (!bytes) throw new Error(`Style asset ${path} is listed but has no content`);
    hash.update(bytes);
    files.push({ path, bytes });
  }
  const sizeBytes = files.reduce((total, { bytes }) => total + bytes.length + FILE_OVERHEAD_BYTES, 0);
  return (styleFiles = { files, fingerprint: hash.digest('hex'), sizeBytes });
}
