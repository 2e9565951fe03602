import { projectToWorld } from '@saltbush/core/geo/mercator';
import sharp, { type OverlayOptions } from 'sharp';
import type { RasterArchive } from './archive';

const COLUMN_COUNT = 3;
const ROW_COUNT = 2;
const CELL_SIZE_PX = 256;
const MAX_PREVIEW_ZOOM = 11;

/** Renders the six tiles nearest the centre of the archive's bounds as one JPEG. */
export async function renderPreview({ header, readTile }: RasterArchive): Promise<Buffer> {
  const [minLon, minLat, maxLon, maxLat] = header.bbox;
  const zoom = Math.max(header.minZoom, Math.min(header.maxZoom, MAX_PREVIEW_ZOOM));
  const centre = projectToWorld({ lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 });
  const firstX = Math.max(0, Math.round(centre.x * 2 ** zoom - COLUMN_COUNT / 2));
  const firstY = Math.max(0, Math.round(centre.y * 2 ** zoom - ROW_COUNT / 2));
  const overlays: OverlayOptions[] = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const tile = await readTile(zoom, firstX + column, firstY + row);
      if (!tile) continue;
      const input = await sharp(tile).resize(CELL_SIZE_PX, CELL_SIZE_PX).png().toBuffer();
      overlays.push({ input, left: column * CELL_SIZE_PX, top: row * CELL_SIZE_PX });
    }
  }
  const size = { width: COLUMN_COUNT * CELL_SIZE_PX, height: ROW_COUNT * CELL_SIZE_PX };
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(overlays)
    .jpeg({ quality: 82 })
    .toBuffer();
}
