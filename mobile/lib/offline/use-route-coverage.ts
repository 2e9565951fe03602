import type { Position } from '@saltbush/core/api/common';
import { type CellId, listCorridorCells } from '@saltbush/core/offline/cells';
import { useMemo } from 'react';
import { useInstalledCells } from './use-installed-chunks';

export interface RouteCoverage {
  /** The corridor, in order of travel. */
  cells: CellId[];
  missingCells: CellId[];
  /** Rounded down, so that 100 means the whole corridor. */
  percentage: number;
}

/** How much of the corridor along `lines` is on this device. Null while loading, and for no lines. */
export function useRouteCoverage(lines: readonly (readonly Position[])[]): RouteCoverage | null {
  const installedCells = useInstalledCells('touring');
  const cells = useMemo(() => listCorridorCells(lines), [lines]);
  if (!installedCells || cells.length === 0) return null;
  const missingCells = cells.filter((cell) => !installedCells.has(cell));
  return {
    cells,
    missingCells,
    percentage: Math.floor((100 * (cells.length - missingCells.length)) / cells.length),
  };
}
