import type { MAP_FONTS } from '@saltbush/core/map-style/types';
import opentype from 'opentype.js';
import { PbfWriter } from 'pbf';
import { renderGlyphBitmap } from './glyph-bitmap';
import { readPackageFile } from './package-files';

type FontName = (typeof MAP_FONTS)[keyof typeof MAP_FONTS];

export const GLYPH_RANGE_SIZE = 256;
const FONT_SIZE_PX = 24;
/** The format measures a glyph's top from Noto Sans's ascender. */
const ASCENDER_PX = 26;

/** The medium weight is more legible than the regular in glare and under a halo. */
const FONT_FILES: Record<FontName, string> = {
  'NotoSans-Regular': '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
  'NotoSans-Bold': '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  'NotoSans-Italic': '@expo-google-fonts/noto-sans/500Medium_Italic/NotoSans_500Medium_Italic.ttf',
};

/** Every download carries these, so they are limited to what Australian names use: Uluṟu, K’gari, Yolŋu. */
const CODE_POINT_RANGES = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x2b9, 0x2bc], // modifier apostrophes
  [0x300, 0x332], // combining accents and underlines
  [0x1e00, 0x1eff], // Latin Extended Additional
  [0x2000, 0x203a], // General Punctuation
] as const;

function writeGlyph({ codePoint, font }: { codePoint: number; font: opentype.Font }, pbf: PbfWriter): void {
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
  const bitmap = renderGlyphBitmap(glyph.getPath(0, 0, FONT_SIZE_PX));
  pbf.writeVarintField(1, codePoint);
  if (bitmap) pbf.writeBytesField(2, new Uint8Array(bitmap.distances));
  pbf.writeVarintField(3, bitmap?.width ?? 0);
  pbf.writeVarintField(4, bitmap?.height ?? 0);
  pbf.writeSVarintField(5, bitmap?.left ?? 0);
  pbf.writeSVarintField(6, (bitmap?.top ?? 0) - ASCENDER_PX);
  pbf.writeVarintField(7, Math.round(((glyph.advanceWidth ?? 0) * FONT_SIZE_PX) / font.unitsPerEm));
}

export function formatGlyphRange(rangeStart: number): string {
  return `${rangeStart}-${rangeStart + GLYPH_RANGE_SIZE - 1}`;
}

/** Encodes one range as Mapbox's glyphs.proto. A range with no supported character holds only its header. */
export async function renderGlyphRange(fontName: FontName, rangeStart: number): Promise<Uint8Array> {
  const codePoints = Array.from({ length: GLYPH_RANGE_SIZE }, (_value, index) => rangeStart + index).filter(
    (codePoint) => CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last),
  );
  const font =
    codePoints.length > 0 &&
    opentype.parse(new Uint8Array(await readPackageFile(FONT_FILES[fontName])).buffer);
  const pbf = new PbfWriter();
  pbf.writeMessage(
    1,
    () => {
      pbf.writeStringField(1, fontName);
      pbf.writeStringField(2, formatGlyphRange(rangeStart));
      for (const codePoint of codePoints) {
        if (font && font.hasChar(String.fromCodePoint(codePoint)))
          pbf.writeMessage(3, writeGlyph, { codePoint, font });
      }
    },
    null,
  );
  return pbf.finish();
}
