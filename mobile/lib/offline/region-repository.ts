import { getCellsBbox } from '@saltbush/core/offline/cells';
import type { OfflineRegion, RegionRequest, RegionState } from '@saltbush/core/offline/region';
import type { SqlExecutor } from '../database/database';
import { MAP_ZOOM_RANGE } from '../services/map-renderer';

type RegionRow = Omit<
  OfflineRegion,
  'tilesetIds' | 'cells' | 'bbox' | 'needsStorage' | 'retainedTilesetIds'
> & {
  retainedTilesetIdsJson: string;
  tilesetIdsJson: string;
  cellsJson: string;
  bboxJson: string;
  needsStorage: number;
};

export type RegionChanges = Partial<
  Pick<
    OfflineRegion,
    | 'name'
    | 'sizeBytes'
    | 'state'
    | 'progress'
    | 'downloadedAt'
    | 'errorMessage'
    | 'needsStorage'
    | 'tilesetIds'
    | 'retainedTilesetIds'
  >
>;

export const BACKBONE_ID = 'backbone';

/** Every region and the backbone, oldest first. */
export async function listDownloads(executor: SqlExecutor): Promise<OfflineRegion[]> {
  const rows = await executor.selectRows<RegionRow>('SELECT * FROM offlineRegions ORDER BY rowid');
  return rows.map(
    ({ tilesetIdsJson, retainedTilesetIdsJson, cellsJson, bboxJson, needsStorage, ...columns }) => ({
      ...columns,
      tilesetIds: JSON.parse(tilesetIdsJson),
      retainedTilesetIds: JSON.parse(retainedTilesetIdsJson),
      cells: JSON.parse(cellsJson),
      bbox: JSON.parse(bboxJson),
      needsStorage: needsStorage === 1,
    }),
  );
}

/** Every region, hidden ones included, oldest first. */
export async function listRegions(executor: SqlExecutor): Promise<OfflineRegion[]> {
  return (await listDownloads(executor)).filter(({ id }) => id !== BACKBONE_ID);
}

export async function insertRegion(
  executor: SqlExecutor,
  {
    id,
    name,
    productId,
    tilesetIds,
    cells,
    sizeBytes,
  }: RegionRequest & Pick<OfflineRegion, 'id' | 'sizeBytes'>,
): Promise<void> {
  const jsonValues = [tilesetIds, cells, getCellsBbox(cells)].map((value) => JSON.stringify(value));
  await executor.runStatement(
    `INSERT INTO offlineRegions (id, name, productId, tilesetIdsJson, cellsJson, bboxJson, minZoom, maxZoom, sizeBytes)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, productId, ...jsonValues, MAP_ZOOM_RANGE.min, MAP_ZOOM_RANGE.max, sizeBytes],
  );
}

/** With `fromStates`, changes the region only while it is in one of them, so a late write cannot undo a cancellation. */
export async function updateRegion(
  executor: SqlExecutor,
  id: string,
  changes: RegionChanges,
  fromStates?: readonly RegionState[],
): Promise<boolean> {
  const assignments = Object.entries(changes).map(
    ([name, value]) => `${name}${Array.isArray(value) ? 'Json' : ''} = ?`,
  );
  const values = Object.values(changes).map((value) => {
    if (Array.isArray(value)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
  const stateCondition = fromStates ? `AND state IN (${fromStates.map(() => '?').join(', ')})` : '';
  const statement = `UPDATE offlineRegions SET ${assignments.join(', ')} WHERE id = ? ${stateCondition}`;
  return (await executor.runStatement(statement, [...values, id, ...(fromStates ?? [])])) > 0;
}

export async function deleteRegionRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM offlineRegions WHERE id = ?', [id]);
}
