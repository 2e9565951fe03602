import type { CellId } from './cells';
import type { OfflineRegion } from './region';

/**
 * The percentage of `cells` that is installed, rounded down. A cell draws before its terrain and conditions
 * arrive, so the result is 100 only once completed regions hold every cell.
 */
export function measureCorridorPercentage(
  cells: readonly CellId[],
  installedCells: ReadonlySet<CellId>,
  regions: readonly Pick<OfflineRegion, 'cells' | 'downloadedAt'>[],
): number {
  const completedCells = new Set(regions.flatMap((region) => (region.downloadedAt ? region.cells : [])));
  const percentage = Math.floor(
    (100 * cells.filter((cell) => installedCells.has(cell)).length) / cells.length,
  );
  return cells.every((cell) => completedCells.has(cell)) ? percentage : Math.min(99, percentage);
}
