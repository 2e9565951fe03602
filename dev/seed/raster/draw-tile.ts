import type { Bbox } from '@saltbush/core/api/common';
import { unprojectFromWorld } from '@saltbush/core/geo/mercator';
import sharp, { type Sharp } from 'sharp';
import type { TileIndex } from './write-archive';

const TILE_SIZE_PX = 256;

export type Rgb = [number, number, number];

/** Draws a Web Mercator tile pixel by pixel. It is transparent outside `bbox`. */
export function drawTile(
  { z, x, y }: TileIndex,
  bbox: Bbox,
  getColor: (lon: number, lat: number) => Rgb,
): Sharp {
  const diagonal = Array.from({ length: TILE_SIZE_PX }, (_value, index) => {
    const offset = (index + 0.5) / TILE_SIZE_PX;
    return unprojectFromWorld({ x: (x + offset) / 2 ** z, y: (y + offset) / 2 ** z });
  });
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * 4);
  diagonal.forEach(({ lat }, row) => {
    if (lat < bbox[1] || lat > bbox[3]) return;
    diagonal.forEach(({ lon }, column) => {
      if (lon < bbox[0] || lon > bbox[2]) return;
      const offset = (row * TILE_SIZE_PX + column) * 4;
      const color = getColor(lon, lat);
      for (let channel = 0; channel < 3; channel++) pixels[offset + channel] = color[channel]!;
      pixels[offset + 3] = 255;
    });
  });
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } });
}
