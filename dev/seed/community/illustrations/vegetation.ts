import type { Palette } from './palettes';
import {
  drawEllipse,
  fillPath,
  HEIGHT,
  HORIZON_Y,
  mixColors,
  type Point,
  type Random,
  repeatShape,
  strokePath,
  transformShapes,
  WIDTH,
} from './svg';

const BRANCH_DEPTH = 4;

function drawLeafCluster([x, y]: Point, { foliage, shadow, light }: Palette, random: Random): string {
  const tones = [mixColors(foliage, shadow, 0.5), foliage, mixColors(foliage, light, 0.22)];
  return tones
    .map((tone, layer) =>
      repeatShape(11 - layer * 2, () => {
        const offsetX = random(-46, 46);
        const center: Point = [x + offsetX - layer * 5, y + offsetX ** 2 / 110 + random(-8, 8) - layer * 11];
        return drawEllipse(center, random(10, 24 - layer * 3), random(6, 13 - layer * 2), tone);
      }),
    )
    .join('');
}

/** A river red gum, about 480 px high at scale 1. */
export function drawGumTree(base: Point, scale: number, palette: Palette, random: Random): string {
  const { bark, shadow } = palette;
  const shadedLimbs: string[] = [];
  const litLimbs: string[] = [];
  const leaves: string[] = [];

  function addBranch([x, y]: Point, angle: number, length: number, width: number, depth: number): void {
    const end: Point = [x + Math.sin(angle) * length, y - Math.cos(angle) * length];
    const bend: Point = [(x + end[0]) / 2 + random(-0.2, 0.2) * length, (y + end[1]) / 2];
    const createOutline = (left: number, right: number): string =>
      `M${x + left} ${y + width * 0.2}Q${bend[0] + left * 0.7} ${bend[1]} ${end[0] + left * 0.62} ${end[1]}H${end[0] + right * 0.62}Q${bend[0] + right * 0.7} ${bend[1]} ${x + right} ${y + width * 0.2}`;
    shadedLimbs.push(fillPath(createOutline(-width / 2, width / 2), mixColors(bark, shadow, 0.5)));
    litLimbs.push(fillPath(createOutline(-width / 2, width * 0.12), bark));
    if (depth === BRANCH_DEPTH || (depth === BRANCH_DEPTH - 1 && random(0, 1) < 0.4))
      leaves.push(drawLeafCluster(end, palette, random));
    if (depth === BRANCH_DEPTH) return;
    for (const side of [-1, 1])
      addBranch(
        end,
        angle * 0.7 + side * random(0.25, 0.7),
        length * random(0.6, 0.92),
        width * 0.62,
        depth + 1,
      );
  }

  addBranch([0, 0], random(-0.15, 0.15), 150, 54, 0);
  return transformShapes(base, scale, [
    drawEllipse([60, 12], 150, 13, shadow, 0.3),
    ...shadedLimbs,
    ...litLimbs,
    ...leaves,
  ]);
}

function drawSaltbush({ foliage, light, shadow }: Palette, random: Random): string {
  const drawLobes = (y: number, color: string): string =>
    repeatShape(5, (index) =>
      drawEllipse(
        [index * 11 - 22 + y / 4, y + Math.abs(index - 2) * 4],
        random(8, 13),
        random(6, 10),
        color,
      ),
    );
  return (
    drawEllipse([12, 4], 42, 6, shadow, 0.25) +
    drawLobes(-10, mixColors(foliage, shadow, 0.35)) +
    drawLobes(-18, mixColors(foliage, light, 0.2))
  );
}

function drawGrassTuft({ ground, light }: Palette, random: Random): string {
  const blades = repeatShape(
    11,
    (index) =>
      `M${index - 5} 0q${index - 5} -16 ${(index - 5) * 5} ${Math.abs(index - 5) * 2 - random(22, 34)}`,
  );
  return strokePath(blades, mixColors(ground, light, 0.4), 1.6);
}

/** Scrub across the plain, larger towards the viewer. */
export function drawScrub(palette: Palette, random: Random): string {
  const plantCount = 130;
  return repeatShape(plantCount, (index) => {
    const perspectiveScale = (index / plantCount) ** 2.6;
    const position: Point = [random(0, WIDTH), HORIZON_Y + 14 + perspectiveScale * (HEIGHT - HORIZON_Y)];
    return transformShapes(position, (0.18 + perspectiveScale * 1.7) * random(0.7, 1.2), [
      (index % 3 ? drawSaltbush : drawGrassTuft)(palette, random),
    ]);
  });
}

/** Cypress pines and mallee along the foot of the range. */
export function drawTreeLine({ foliage, shadow, haze }: Palette, random: Random): string {
  return repeatShape(150, (index) => {
    const color = mixColors(mixColors(foliage, shadow, 0.4), haze, 0.4 - index / 420);
    const pathData =
      index % 3 ? 'M-22 0q-4 -14 10 -15q8 -13 20 -3q16 0 14 18z' : 'M-9 0q-1 -20 9 -42q10 22 9 42z';
    return transformShapes([random(0, WIDTH), HORIZON_Y + 3 + index / 12], random(0.35, 0.95), [
      fillPath(pathData, color),
    ]);
  });
}
