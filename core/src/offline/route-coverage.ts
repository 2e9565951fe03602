import type { CellId } from './cells';
import type { OfflineRegion } from './region';

export interface RouteCoverage {
  /** The corridor, in order of travel. */
  cells: CellId[];
  missingCells: CellId[];
  percentage: number;
}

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

/**
 * The last unfinished region in `regions` that the corridor `cells` depends on. Undefined when the corridor is
 * complete, and when the unfinished regions would leave some of `missingCells` uncovered.
 */
export function findPendingRegion<Region extends Pick<OfflineRegion, 'cells' | 'downloadedAt'>>(
  { cells, missingCells, percentage }: RouteCoverage,
  regions: readonly Region[],
): Region | undefined {
  if (percentage === 100) return undefined;
  const corridor = new Set(cells);
  const unfinishedRegions = regions.filter(
    (region) => !region.downloadedAt && region.cells.some((cell) => corridor.has(cell)),
  );
  const pendingCells = new Set(unfinishedRegions.flatMap((region) => region.cells));
  return missingCells.every((cell) => pendingCells.has(cell)) ? unfinishedRegions.at(-1) : undefined;
}
