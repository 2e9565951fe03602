import type { Position } from '@saltbush/core/api/common';
import { type CellId, listCorridorCells } from '@saltbush/core/offline/cells';
import { measureCorridorPercentage } from '@saltbush/core/offline/route-coverage';
import { useMemo } from 'react';
import { useInstalledCells } from './use-installed-chunks';
import { useStoredRegions } from './use-regions';

export interface RouteCoverage {
  /** The corridor, in order of travel. */
  cells: CellId[];
  missingCells: CellId[];
  percentage: number;
}

/** How much of the corridor along `lines` is on this device. Null while loading, and for no lines. */
export function useRouteCoverage(lines: readonly (readonly Position[])[]): RouteCoverage | null {
  const installedCells = useInstalledCells('touring');
  const cells = useMemo(() => listCorridorCells(lines), [lines]);
  const regions = useStoredRegions().data;
  if (!installedCells || !regions || cells.length === 0) return null;
  const missingCells = cells.filter((cell) => !installedCells.has(cell));
  return {
    cells,
    missingCells,
    percentage: measureCorridorPercentage(cells, installedCells, regions),
  };
}
