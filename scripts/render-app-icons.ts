// Renders the PNG files in mobile/assets from icon.svg. Run with `npm run icons` after editing it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BACKGROUND_COLOR = '#AD5A33';

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.92, cornerFraction: 0 },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.66, cornerFraction: 0 },
  { fileName: 'splash-icon.png', sizePx: 512, markScale: 0.82, cornerFraction: 0.5 },
  { fileName: 'favicon.png', sizePx: 256, markScale: 0.92, cornerFraction: 0.23 },
];

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../mobile/assets/${fileName}`, import.meta.url));
}

for (const { fileName, sizePx, markScale, cornerFraction } of ICONS) {
  const background = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="${sizePx * cornerFraction}" fill="${BACKGROUND_COLOR}"/></svg>`;
  const mark = await sharp(getAssetPath('icon.svg'))
    .resize(Math.round(sizePx * markScale))
    .toBuffer();
  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(getAssetPath(fileName));
}
