import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ChunkFile } from '@saltbush/core/offline/chunk-format';
import { listStyleAssetPaths, readStyleAsset } from '../tiles/style-assets';

/** The chunk that every region needs: low zooms, glyphs, sprites, and nationwide towns, fuel and hospitals. */
export const BASE_CHUNK_ID = 'base/0/0/0';

/** A constant, because rendering every glyph to measure it would delay a size estimate by seconds. */
const STYLE_FILES_BYTES = 1_200_000;

async function readStyleFile(path: string): Promise<ChunkFile> {
  const bytes = await readStyleAsset(path);
  if (!bytes) throw new Error(`No style asset has the path ${path}`);
  return { path, bytes };
}

/** Glyphs and sprites belong to the server release. The fingerprint changes when it adds or resizes an icon. */
export async function describeStyleFiles(): Promise<{ fingerprint: string; sizeBytes: number }> {
  const { bytes } = await readStyleFile('sprites/map.json');
  return { fingerprint: Buffer.from(bytes).toString(), sizeBytes: STYLE_FILES_BYTES };
}

export async function readStyleFiles(): Promise<ChunkFile[]> {
  const files: ChunkFile[] = [];
  for (const path of listStyleAssetPaths()) {
    files.push(await readStyleFile(path));
    await yieldToEventLoop();
  }
  return files;
}
