import { projectToWorld } from '@saltbush/core/geo/mercator';
import sharp, { type OverlayOptions } from 'sharp';
import type { RasterArchive } from './archive';

const PREVIEW_SIZE_PX = { width: 768, height: 512 };
const TILE_SIZE_PX = 256;
const MAX_PREVIEW_ZOOM = 11;

/** Renders the centre of the archive's bounds as a JPEG. */
export async function renderPreview({ header, readTile }: RasterArchive): Promise<Buffer> {
  const { width, height } = PREVIEW_SIZE_PX;
  const [minLon, minLat, maxLon, maxLat] = header.bbox;
  const zoom = Math.max(header.minZoom, Math.min(header.maxZoom, MAX_PREVIEW_ZOOM));
  const centre = projectToWorld({ lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 });
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const left = Math.max(0, Math.round(centre.x * worldSizePx - width / 2));
  const top = Math.max(0, Math.round(centre.y * worldSizePx - height / 2));
  const overlays: OverlayOptions[] = [];
  for (let y = Math.floor(top / TILE_SIZE_PX); y * TILE_SIZE_PX < top + height; y++) {
    for (let x = Math.floor(left / TILE_SIZE_PX); x * TILE_SIZE_PX < left + width; x++) {
      const tile = await readTile(zoom, x, y);
      if (!tile) continue;
      const input = await sharp(tile).resize(TILE_SIZE_PX, TILE_SIZE_PX).png().toBuffer();
      overlays.push({ input, left: x * TILE_SIZE_PX - left, top: y * TILE_SIZE_PX - top });
    }
  }
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(overlays)
    .jpeg({ quality: 82 })
    .toBuffer();
}
