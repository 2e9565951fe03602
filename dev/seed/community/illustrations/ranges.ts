import { createNoise2D } from 'simplex-noise';
import type { Palette } from './palettes';
import {
  defineGradient,
  drawPolygon,
  HORIZON_Y,
  mixColors,
  type Point,
  type Random,
  repeatShape,
  strokePath,
  WIDTH,
} from './svg';

const STEP_PX = 10;

interface Range {
  heightPx: number;
  wavelengthPx: number;
  /** From 0 (no haze) to 1 (only the haze colour). */
  hazeFraction: number;
  /** The range tapers away from this x, when given. */
  summitX?: number;
}

function createSkyline({ heightPx, wavelengthPx, summitX }: Range, random: Random): Point[] {
  const sampleNoise = createNoise2D(() => random(0, 1));
  return Array.from({ length: WIDTH / STEP_PX + 1 }, (_value, index) => {
    const x = index * STEP_PX;
    // Tilted strata give a long slope on one side of each peak and a scarp on the other.
    const phase = (x / wavelengthPx + 0.3 * sampleNoise(x / 900, 5) + 9.3) % 1;
    const tooth = phase < 0.7 ? phase / 0.7 : (1 - phase) / 0.3;
    const taper = summitX === undefined ? 1 : 0.22 + 0.78 * Math.exp(-(((x - summitX) / 430) ** 2));
    const profile =
      0.68 +
      0.26 * tooth +
      0.12 * sampleNoise(x / 520, 0) +
      0.025 * sampleNoise(x / 60, 9) +
      0.008 * sampleNoise(x / 14, 3);
    return [x, HORIZON_Y - heightPx * taper * profile];
  });
}

/** A jagged line from `top` down to the horizon. */
function createSpur([x, y]: Point, slope: number, random: Random): Point[] {
  const drop = HORIZON_Y + 10 - y;
  return [0.14, 0.3, 0.45, 0.62, 0.8, 1].map((fraction, index) => [
    x + drop * (slope * fraction + (index % 2 ? 1 : -1) * random(0.01, 0.08)),
    y + drop * fraction,
  ]);
}

/** Shades the side of each peak that faces away from the sun. */
function drawShadedFaces(skyline: Point[], color: string, opacity: number, random: Random): string {
  return skyline
    .map((peak, index) => {
      const neighbors = skyline.slice(Math.max(0, index - 4), index + 5);
      if (neighbors.some(([, y]) => y < peak[1])) return '';
      const shoulder: Point = [peak[0] + (HORIZON_Y - peak[1]) * 0.2, peak[1]];
      return drawPolygon(
        [
          peak,
          ...createSpur(peak, random(-0.15, 0.15), random),
          ...createSpur(shoulder, 0.42, random).reverse(),
          shoulder,
        ],
        color,
        opacity,
      );
    })
    .join('');
}

function drawRange(id: string, range: Range, { rock, haze, light, shadow }: Palette, random: Random): string {
  const skyline = createSkyline(range, random);
  const outline: Point[] = [...skyline, [WIDTH, HORIZON_Y + 10], [0, HORIZON_Y + 10]];
  const color = mixColors(rock, haze, range.hazeFraction);
  const opacityFraction = 1 - range.hazeFraction;
  const strata = repeatShape(6, (index) => {
    const band = skyline.map(([x, y]) => [x - index * 12, y + (HORIZON_Y - y) * (0.07 + index * 0.065)]);
    return strokePath(
      `M${band.join(' ')}`,
      index % 2 ? shadow : light,
      random(3, 9),
      opacityFraction * (0.24 - index * 0.03),
    );
  });
  return [
    defineGradient(id, HORIZON_Y - range.heightPx, HORIZON_Y, [
      mixColors(color, light, 0.1),
      color,
      mixColors(color, haze, 0.6),
    ]),
    `<clipPath id="${id}-outline">${drawPolygon(outline, color)}</clipPath>`,
    drawPolygon(outline, `url(#${id})`),
    `<g clip-path="url(#${id}-outline)">${strata}${drawShadedFaces(skyline, shadow, opacityFraction * 0.4, random)}</g>`,
  ].join('');
}

export function drawRanges(palette: Palette, random: Random): string {
  const distantPalette = { ...palette, rock: palette.shadow };
  const foothillPalette = { ...palette, rock: mixColors(palette.rock, palette.shadow, 0.45) };
  return [
    drawRange('far', { heightPx: 190, wavelengthPx: 380, hazeFraction: 0.88 }, distantPalette, random),
    drawRange('middle', { heightPx: 145, wavelengthPx: 290, hazeFraction: 0.7 }, distantPalette, random),
    drawRange(
      'main',
      {
        heightPx: random(290, 360),
        wavelengthPx: random(170, 270),
        hazeFraction: 0.05,
        summitX: random(850, 1100),
      },
      palette,
      random,
    ),
    drawRange(
      'foothills',
      { heightPx: 85, wavelengthPx: 420, hazeFraction: 0.25, summitX: random(100, 500) },
      foothillPalette,
      random,
    ),
  ].join('');
}
