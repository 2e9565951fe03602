import type { Palette } from './palettes';
import {
  defineGradient,
  drawEllipse,
  drawGlow,
  fillPath,
  HORIZON_Y,
  type Point,
  type Random,
  repeatShape,
  strokePath,
  transformShapes,
  WIDTH,
} from './svg';

const SOUTHERN_CROSS: Point[] = [
  [0, -62],
  [-12, 70],
  [-52, -6],
  [44, -16],
  [22, 18],
];

function drawStars({ light }: Palette, random: Random): string {
  const drawStar = (position: Point): string => {
    const radius = 0.7 + random(0, 1) ** 5 * 2;
    return drawEllipse(position, radius, radius, '#FFFFFF', random(0.3, 1));
  };
  const galaxy = [
    repeatShape(9, (index) =>
      drawGlow(
        [index * 190, 220 + random(-25, 25)],
        300,
        random(90, 170),
        index % 2 ? light : '#D9A6E8',
        0.3,
      ),
    ),
    repeatShape(600, () => drawStar([random(0, WIDTH), 220 + random(-70, 70) + random(-70, 70)])),
  ];
  const cross = SOUTHERN_CROSS.map(
    (star) => drawGlow(star, 20, 20, light, 0.9) + drawEllipse(star, 3.4, 3.4, '#FFFFFF'),
  );
  return [
    `<g transform="rotate(-24 750 220)">${galaxy.join('')}</g>`,
    repeatShape(320, () => drawStar([random(0, WIDTH), random(0, HORIZON_Y)])),
    transformShapes([random(420, 540), 130], 0.9, cross),
  ].join('');
}

function drawCloud({ light }: Palette, random: Random): string {
  const bands = repeatShape(4, (index) => {
    const width = random(160, 380);
    return fillPath(
      `M${random(-200, 0)} ${index * 11} q${width * 0.4} ${-random(24, 52)} ${width} 0 q${-width / 2} 9 ${-width} 0`,
      light,
      0.24,
    );
  });
  return transformShapes([random(0, WIDTH), random(60, 300)], random(0.6, 1.4), [bands]);
}

function drawBirds({ shadow }: Palette, random: Random): string {
  const flockX = random(500, 950);
  return repeatShape(6, (index) =>
    transformShapes([flockX + index * 34, 200 - index * 9 + random(-22, 22)], random(0.6, 1), [
      strokePath('M-13 -3q8 -6 13 3q5 -9 13 -4', shadow, 2.4, 0.75),
    ]),
  );
}

export function drawSky(palette: Palette, random: Random): string {
  const { sky, light, sunY } = palette;
  const background =
    defineGradient('sky', 0, HORIZON_Y - 120, sky) + fillPath(`M0 0H${WIDTH}V${HORIZON_Y}H0`, 'url(#sky)');
  if (sunY === null) return background + drawStars(palette, random);
  const sun: Point = [random(380, 520), sunY];
  return [
    background,
    drawGlow(sun, 520, 380, light, 0.85),
    drawEllipse(sun, 46, 46, light),
    repeatShape(5, () => drawCloud(palette, random)),
    drawBirds(palette, random),
  ].join('');
}
