import type { Bbox } from '../api/common';
import { CELL_ZOOM, type CellId, getCellTile, getTileRange, toCellId } from './cells';
import { listChunkIds, parseChunkId } from './chunk-ids';

type Coverage = 'full' | 'partial' | 'none';

/** The cells that `installedChunkIds` can draw at every zoom in all of `tilesetIds`. */
export function listInstalledCells(
  installedChunkIds: readonly string[],
  tilesetIds: readonly string[],
): Set<CellId> {
  const installedIds = new Set(installedChunkIds);
  const candidates = installedChunkIds
    .map(parseChunkId)
    .filter(({ tilesetId, z }) => z === CELL_ZOOM && tilesetId === tilesetIds[0])
    .map(({ x, y }) => toCellId(x, y));
  return new Set(
    candidates.filter((cell) => listChunkIds(tilesetIds, [cell]).every((id) => installedIds.has(id))),
  );
}

export function measureCoverage(viewport: Bbox, installedCells: ReadonlySet<CellId>): Coverage {
  const { minX, minY, maxX, maxY } = getTileRange(viewport, CELL_ZOOM);
  const coveredCount = [...installedCells]
    .map(getCellTile)
    .filter(({ x, y }) => x >= minX && x <= maxX && y >= minY && y <= maxY).length;
  if (coveredCount === 0) return 'none';
  return coveredCount === (maxX - minX + 1) * (maxY - minY + 1) ? 'full' : 'partial';
}

interface SourceInput {
  viewport: Bbox;
  /** The cells in which the selected map is downloaded: a subset of `touringCells`. */
  productCells: ReadonlySet<CellId>;
  touringCells: ReadonlySet<CellId>;
  isOnline: boolean;
  isResponsive: boolean;
  /** False when the server lacks the selected map's raster, or would reject the request without a session. */
  isRasterServed: boolean;
}

interface SourceChoice {
  /** The whole style reads from the device. */
  isLocal: boolean;
  /** Touring is drawn, because no raster of the selected map is available for the viewport. */
  isFallback: boolean;
}

/** A slow server is used only by a device with no downloads, so a weak connection never draws less than airplane mode does. */
export function selectTileSource({
  viewport,
  productCells,
  touringCells,
  isOnline,
  isResponsive,
  isRasterServed,
}: SourceInput): SourceChoice {
  const isServerUsable = isResponsive || (isOnline && touringCells.size === 0);
  const isFallback =
    !(isServerUsable && isRasterServed) && measureCoverage(viewport, productCells) === 'none';
  const isCovered = measureCoverage(viewport, isFallback ? touringCells : productCells) === 'full';
  return { isLocal: isCovered || !isServerUsable, isFallback };
}
