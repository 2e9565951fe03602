import type { Palette } from './palettes';
import {
  defineGradient,
  drawEllipse,
  drawGlow,
  fillPath,
  HEIGHT,
  HORIZON_Y,
  mixColors,
  type Point,
  type Random,
  repeatShape,
  strokePath,
  transformShapes,
} from './svg';
import { drawGumTree } from './vegetation';

const FIRE_COLOR = '#FF9A3C';
const CANVAS_COLOR = '#3E9488';
const LAMP_COLOR = '#FFDE8A';

/** An S-shaped band from the horizon to the bottom edge, between two lateral offsets. */
function createWindingBand(left: number, right: number): string {
  const createPoints = (offset: number): string[] =>
    (
      [
        [800, 0.04],
        [560, 0.12],
        [640, 0.2],
        [800, 0.3],
        [1000, 0.44],
        [820, 0.68],
        [560, 1],
      ] as const
    ).map(
      ([x, perspectiveScale]) =>
        `${x + offset * perspectiveScale} ${HORIZON_Y + (HEIGHT - HORIZON_Y) * perspectiveScale}`,
    );
  const [start, ...leftCurve] = createPoints(left);
  const [corner, ...rightCurve] = createPoints(right).reverse();
  return `M${start}C${leftCurve.join(' ')}L${corner}C${rightCurve.join(' ')}Z`;
}

function drawVehicle(position: Point, scale: number, { bark, shadow, haze, rock }: Palette): string {
  const drawWheel = (x: number): string =>
    drawEllipse([x, -20], 27, 27, mixColors(bark, shadow, 0.7)) +
    drawEllipse([x, -16], 22, 22, shadow) +
    drawEllipse([x, -16], 9, 9, bark);
  return transformShapes(position, scale, [
    drawEllipse([14, 5], 135, 10, shadow, 0.4),
    fillPath('M-118 -76h14v46h-14z', shadow),
    fillPath('M-106 -22v-74q0 -8 8 -8h126l22 38l52 5q7 1 7 9v30z', bark),
    fillPath('M-106 -40h215v18h-215z', shadow, 0.3),
    strokePath('M-104 -52H106', rock, 4),
    fillPath('M-96 -95h36v28h-36zM-54 -95h34v28h-34zM-14 -95h37l16 28h-53z', mixColors(haze, shadow, 0.65)),
    strokePath('M-100 -111H24M-90 -111v6M14 -111v6M54 -62l-20 -44h6M108 -26h9v-32', shadow, 4),
    strokePath('M-86 -122h56', rock, 17),
    drawWheel(-62),
    drawWheel(68),
  ]);
}

function drawTrack(palette: Palette, random: Random): string {
  const { ground, light, shadow } = palette;
  return [
    fillPath(createWindingBand(-400, 400), mixColors(ground, light, 0.32)),
    fillPath(createWindingBand(-220, -130) + createWindingBand(130, 220), shadow, 0.14),
    repeatShape(4, (index) => drawGlow([740 - index * 50, 676 - index * 14], 110, 50, light, 0.5)),
    drawVehicle([815, 706], 0.72, palette),
    drawGumTree([random(150, 260), 800], 1, palette, random),
  ].join('');
}

function drawCreek(palette: Palette, random: Random): string {
  const { sky, ground, light, shadow, bark } = palette;
  const water = createWindingBand(-520, 520);
  const ripples = repeatShape(90, () =>
    strokePath(
      `M${random(100, 1200)} ${random(HORIZON_Y, HEIGHT)}h${random(20, 110)}`,
      light,
      random(1.5, 3.5),
      random(0.15, 0.5),
    ),
  );
  const stones = repeatShape(14, (index) =>
    transformShapes([random(1060, 1230) - index * 4, 790 + index * 15], random(0.5, 1.3), [
      fillPath('M-34 0q2 -26 30 -28q32 0 40 28q-34 8 -70 0', mixColors(bark, shadow, 0.62)),
      fillPath('M-34 0q2 -26 30 -28q14 0 22 6q-30 0 -52 22', mixColors(bark, ground, 0.5)),
    ]),
  );
  return [
    fillPath(createWindingBand(-660, 660), mixColors(ground, light, 0.35)),
    defineGradient('water', HORIZON_Y, HEIGHT, sky.toReversed()),
    fillPath(water, 'url(#water)'),
    `<clipPath id="banks">${fillPath(water, light)}</clipPath><g clip-path="url(#banks)">${ripples}</g>`,
    drawGumTree([470, 640], 0.42, palette, random),
    stones,
    drawGumTree([random(200, 300), 760], 1.15, palette, random),
    drawGumTree([random(1360, 1440), 880], 1.4, palette, random),
  ].join('');
}

function drawCampfire(position: Point, { shadow }: Palette, random: Random): string {
  return transformShapes(position, 1, [
    drawGlow([0, 0], 330, 90, FIRE_COLOR, 0.75),
    drawGlow([0, -26], 130, 130, FIRE_COLOR, 0.6),
    strokePath('M-28 4l54 -12M28 4l-54 -12', shadow, 8),
    fillPath(
      'M0 -4c-30 -2 -22 -28 -13 -40c2 8 5 10 7 10c-3 -14 2 -26 10 -34c0 20 18 26 16 46q-2 17 -20 18',
      FIRE_COLOR,
    ),
    fillPath('M0 -5c-16 -4 -8 -18 2 -30c2 12 16 26 -2 30', LAMP_COLOR),
    repeatShape(12, (index) =>
      drawEllipse([random(-14, 18) + index, -66 - index * 8], 1.6, 1.6, LAMP_COLOR, 1 - index / 14),
    ),
  ]);
}

function drawCamp(palette: Palette, random: Random): string {
  const { ground, light, shadow } = palette;
  const tent = transformShapes([600, 668], 0.95, [
    drawEllipse([10, 2], 150, 11, shadow, 0.35),
    fillPath('M-130 -8l66 -92l104 -14l-62 116z', mixColors(CANVAS_COLOR, shadow, 0.4)),
    fillPath('M-22 2l62 -116l72 114z', CANVAS_COLOR),
    fillPath('M14 1q20 -40 26 -92q8 52 34 91z', LAMP_COLOR),
    strokePath('M40 -114L160 4M-64 -100L-168 -2', light, 1.4, 0.6),
  ]);
  return [
    drawEllipse([770, 680], 400, 58, mixColors(ground, light, 0.14)),
    drawVehicle([960, 662], 0.85, palette),
    tent,
    drawCampfire([780, 706], palette, random),
    drawGumTree([random(170, 290), 750], 1.15, palette, random),
    drawGumTree([random(1280, 1400), 660], 0.55, palette, random),
  ].join('');
}

function drawWindmill(palette: Palette, random: Random): string {
  const { shadow, bark } = palette;
  const steel = mixColors(bark, shadow, 0.3);
  const blades = repeatShape(
    18,
    (index) =>
      `<g transform="rotate(${index * 20})">${fillPath('M-2 -24l-8 -56h19l-4 56z', index % 2 ? bark : steel)}</g>`,
  );
  const windmill = transformShapes([640, 720], 1.1, [
    drawEllipse([110, 2], 210, 12, shadow, 0.3),
    strokePath(
      'M-48 0L-5 -320H5L48 0M-48 0L37 -80H-37L27 -155H-27L18 -222H-18L10 -280M48 0L-37 -80M37 -80L-27 -155M27 -155L-18 -222M0 -330H100',
      shadow,
      3.5,
    ),
    fillPath('M88 -340l64 -20v58l-64 -18z', steel),
    transformShapes([0, -330], 1, [
      blades,
      strokePath('M-56 0a56 56 0 1 0 0 -1M-56 0H56M0 -56V56', shadow, 2),
      drawEllipse([0, 0], 9, 9, shadow),
    ]),
    fillPath('M100 0v-84l75 -18l75 18v84q-75 12 -150 0', steel),
    fillPath('M200 5v-101l50 12v84z', shadow, 0.3),
    repeatShape(8, (index) => strokePath(`M101 ${index * 10 - 82}q74 10 148 0`, shadow, 1.5, 0.3)),
  ]);
  return windmill + drawGumTree([random(1250, 1380), 700], 0.7, palette, random);
}

export const FOREGROUNDS = { track: drawTrack, creek: drawCreek, camp: drawCamp, windmill: drawWindmill };
