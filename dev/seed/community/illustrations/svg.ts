export const WIDTH = 1500;
export const HEIGHT = 1000;
export const HORIZON_Y = 560;

export type Point = [x: number, y: number];
/** Returns a number in [min, max). */
export type Random = (min: number, max: number) => number;

/** A Lehmer generator, so that a seed always gives the same picture. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_103_515_245 + 12_345) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** Interpolates between two #rrggbb colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start = 0, end = 0] = [from, to].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

export function drawPolygon(points: Point[], fill: string, opacity = 1): string {
  return `<polygon points="${points.join(' ')}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawEllipse(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function fillPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformShapes([x, y]: Point, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

/** A vertical gradient with evenly spaced stops, for use as `url(#id)`. */
export function defineGradient(id: string, topY: number, bottomY: number, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${topY}" y2="${bottomY}">${stops.join('')}</linearGradient>`;
}

export function drawGlow(
  center: Point,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): string {
  const id = `glow${color.slice(1)}`;
  const stops = repeatShape(
    6,
    (index) => `<stop offset="${index / 5}" stop-color="${color}" stop-opacity="${(1 - index / 5) ** 2}"/>`,
  );
  return `<radialGradient id="${id}">${stops}</radialGradient>${drawEllipse(center, radiusX, radiusY, `url(#${id})`, opacity)}`;
}
