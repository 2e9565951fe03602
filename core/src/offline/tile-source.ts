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

/**
 * A style reads either from the device or from the server, never both. A slow server is used only by a
 * device with no downloads, so a weak connection never draws less than airplane mode does.
 */
export function selectTileSource(
  viewport: Bbox,
  installedCells: ReadonlySet<CellId>,
  { isOnline, isResponsive }: { isOnline: boolean; isResponsive: boolean },
): 'local' | 'remote' {
  if (measureCoverage(viewport, installedCells) === 'full') return 'local';
  return isResponsive || (isOnline && installedCells.size === 0) ? 'remote' : 'local';
}
