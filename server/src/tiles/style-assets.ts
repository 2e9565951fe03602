import { MAP_FONTS } from '@saltbush/core/map-style/types';
import { formatGlyphRange, GLYPH_RANGE_SIZE, renderGlyphRange } from './glyphs';
import { renderSpriteIndex, renderSpriteSheet } from './sprites';

const SPRITE_SUFFIXES = { '': 1, '@2x': 2, '@3x': 3 };

function createAssetRenderers(): Map<string, () => Promise<Uint8Array>> {
  const renderers = new Map<string, () => Promise<Uint8Array>>();
  for (const [suffix, pixelRatio] of Object.entries(SPRITE_SUFFIXES)) {
    renderers.set(`sprites/map${suffix}.json`, () => renderSpriteIndex(pixelRatio));
    renderers.set(`sprites/map${suffix}.png`, () => renderSpriteSheet(pixelRatio));
  }
  // All 256 ranges exist, because Mapbox drops a tile's symbols when one that it requests is missing.
  for (const fontName of Object.values(MAP_FONTS)) {
    for (let start = 0; start <= 0xffff; start += GLYPH_RANGE_SIZE) {
      renderers.set(`glyphs/${fontName}/${formatGlyphRange(start)}.pbf`, () =>
        renderGlyphRange(fontName, start),
      );
    }
  }
  return renderers;
}

const assetRenderers = createAssetRenderers();
const renderedAssets = new Map<string, Uint8Array>();

/** Every glyph and sprite file, relative to a `MapSource` root. */
export function listStyleAssetPaths(): string[] {
  return [...assetRenderers.keys()];
}

/** Renders the file on first use. Returns null for a path that `listStyleAssetPaths` does not list. */
export async function readStyleAsset(assetPath: string): Promise<Uint8Array | null> {
  const content = renderedAssets.get(assetPath) ?? (await assetRenderers.get(assetPath)?.());
  if (content) renderedAssets.set(assetPath, content);
  return content ?? null;
}
