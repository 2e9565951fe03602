import { poiCategorySchema } from '@saltbush/core/api/enums';
import { MAP_FONTS } from '@saltbush/core/map-style/types';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { formatGlyphRange } from './glyphs';
import { listStyleAssetPaths, readStyleAsset } from './style-assets';

function readGlyphField(field, glyph, pbf) {
  const name = { 1: 'codePoint', 2: 'bitmap', 3: 'width', 4: 'height' }[field];
  if (name) glyph[name] = name === 'bitmap' ? pbf.readBytes() : pbf.readVarint();
}

async function readGlyphs(fontName, rangeStart) {
  const glyphs = [];
  const pbf = new PbfReader(await readStyleAsset(`glyphs/${fontName}/${formatGlyphRange(rangeStart)}.pbf`));
  pbf.readFields(() =>
    pbf.readMessage((field) => field === 3 && glyphs.push(pbf.readMessage(readGlyphField, {}))),
  );
  return glyphs;
}

it.each([
  ['ṟ', MAP_FONTS.bold],
  ['’', MAP_FONTS.italic],
  ['ŋ', MAP_FONTS.regular],
])('renders %s in %s as a buffered distance field', async (character, fontName) => {
  const codePoint = character.codePointAt(0);
  const { bitmap, width, height } = (await readGlyphs(fontName, codePoint & ~255)).find(
    (glyph) => glyph.codePoint === codePoint,
  );
  expect(bitmap).toHaveLength((width + 6) * (height + 6));
  // The outline lies at 191.
  expect(Math.max(...bitmap)).toBeGreaterThan(200);
  expect(bitmap[0]).toBeLessThan(130);
});

it('lists all 256 ranges of each font, header-only where empty, and no other file', async () => {
  expect(listStyleAssetPaths().filter((assetPath) => assetPath.startsWith('glyphs/'))).toHaveLength(3 * 256);
  expect(await readGlyphs(MAP_FONTS.regular, 0xff00)).toEqual([]);
  expect(await readStyleAsset('glyphs/Arial/0-255.pbf')).toBeNull();
});

it('draws every image that the sprite index lists', async () => {
  const index = JSON.parse(await readStyleAsset('sprites/map@2x.json'));
  const overlayNames = [
    'pin',
    'waypoint',
    'heading-cone',
    'photo',
    'condition-open',
    'condition-caution',
    'condition-closed',
  ];
  expect(Object.keys(index)).toEqual(
    expect.arrayContaining([
      ...overlayNames,
      ...poiCategorySchema.options.map((category) => `poi-${category}`),
    ]),
  );
  const sheet = await readStyleAsset('sprites/map@2x.png');
  for (const [name, { x, y, width, height }] of Object.entries(index)) {
    const alphas = await sharp(sheet)
      .extract({ left: x, top: y, width, height })
      .extractChannel('alpha')
      .raw()
      .toBuffer();
    expect(
      alphas.some((alpha) => alpha > 128),
      name,
    ).toBe(true);
  }
});
