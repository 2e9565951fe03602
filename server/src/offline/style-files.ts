import { readStyleAsset } from '../tiles/style-assets';

/** The chunk that every region needs: low zooms, glyphs, sprites, and nationwide towns, fuel and hospitals. */
export const BASE_CHUNK_ID = 'base/0/0/0';

/** A constant, because rendering every glyph to measure it would delay a size estimate by seconds. */
const STYLE_FILES_BYTES = 1_200_000;

/** Glyphs and sprites belong to the server release. The fingerprint changes when it adds or resizes an icon. */
export async function describeStyleFiles(): Promise<{ fingerprint: string; sizeBytes: number }> {
  const spriteIndex = await readStyleAsset('sprites/map.json');
  return { fingerprint: Buffer.from(spriteIndex!).toString(), sizeBytes: STYLE_FILES_BYTES };
}
