import type { Position } from '@saltbush/core/api/common';
import { listCorridorCells } from '@saltbush/core/offline/cells';
import { measureCorridorPercentage, type RouteCoverage } from '@saltbush/core/offline/route-coverage';
import { useMemo } from 'react';
import { useInstalledCells } from './use-installed-chunks';
import { useStoredRegions } from './use-regions';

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
