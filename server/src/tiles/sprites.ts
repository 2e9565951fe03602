import potpack from 'potpack';
import sharp from 'sharp';
import { loadSpriteImages, type SpriteImage } from './sprite-images';

const GUTTER_PX = 2;

interface SpriteLayout {
  width: number;
  height: number;
  images: (SpriteImage & { name: string; x: number; y: number })[];
}

async function layOutSprite(): Promise<SpriteLayout> {
  const images = Object.entries(await loadSpriteImages()).map(([name, image]) => ({
    ...image,
    name,
    x: 0,
    y: 0,
    w: image.width + GUTTER_PX,
    h: image.height + GUTTER_PX,
  }));
  // potpack sets x and y in place.
  const { w: width, h: height } = potpack(images);
  return { width, height, images };
}

export async function renderSpriteIndex(pixelRatio: number): Promise<Uint8Array> {
  const entries = (await layOutSprite()).images.map(({ name, x, y, width, height }) => [
    name,
    {
      x: x * pixelRatio,
      y: y * pixelRatio,
      width: width * pixelRatio,
      height: height * pixelRatio,
      pixelRatio,
    },
  ]);
  return Buffer.from(JSON.stringify(Object.fromEntries(entries)));
}

export async function renderSpriteSheet(pixelRatio: number): Promise<Uint8Array> {
  const { width, height, images } = await layOutSprite();
  const groups = images.map(({ x, y, content }) => `<g transform="translate(${x} ${y})">${content}</g>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * pixelRatio}" height="${height * pixelRatio}">${groups.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
