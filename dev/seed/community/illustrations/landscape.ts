import sharp from 'sharp';
import { FOREGROUNDS } from './foregrounds';
import { PALETTES } from './palettes';
import { drawRanges } from './ranges';
import { drawSky } from './sky';
import { createRandom, defineGradient, fillPath, HEIGHT, HORIZON_Y, mixColors, WIDTH } from './svg';
import { drawScrub, drawTreeLine } from './vegetation';

export type Scene = readonly [foreground: keyof typeof FOREGROUNDS, timeOfDay: keyof typeof PALETTES];

/** Renders an outback landscape as a JPEG. Each scene has its own ranges, trees and sky. */
export function renderLandscape([foreground, timeOfDay]: Scene): Promise<Buffer> {
  const palette = PALETTES[timeOfDay];
  const { ground, haze, shadow } = palette;
  const seed =
    Object.keys(FOREGROUNDS).indexOf(foreground) * 7 + Object.keys(PALETTES).indexOf(timeOfDay) + 1;
  const random = createRandom(seed);
  const shapes = [
    drawSky(palette, random),
    drawRanges(palette, random),
    defineGradient('plain', HORIZON_Y, HEIGHT, [
      mixColors(ground, haze, 0.45),
      ground,
      mixColors(ground, shadow, 0.25),
      mixColors(ground, shadow, 0.55),
    ]),
    fillPath(`M0 ${HORIZON_Y}H${WIDTH}V${HEIGHT}H0`, 'url(#plain)'),
    drawTreeLine(palette, random),
    drawScrub(palette, random),
    FOREGROUNDS[foreground](palette, random),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flop(seed % 2 === 0)
    .jpeg({ quality: 95 })
    .toBuffer();
}
