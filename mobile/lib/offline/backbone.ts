import { BACKBONE_TILESET_ID } from '@saltbush/core/offline/chunk-ids';
import type { OfflineRegion, RegionRequest } from '@saltbush/core/offline/region';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { useLocalQuery } from '../runtime/use-local-query';
import { readSetting, type Setting } from '../settings/settings';
import { BACKBONE_ID, listDownloads } from './region-repository';

/** The nationwide roads are downloaded as a region without cells, so they share the queue, retries and updates. */
export const BACKBONE_REQUEST: RegionRequest = {
  name: 'Nationwide roads',
  productId: 'touring',
  tilesetIds: [BACKBONE_TILESET_ID],
  cells: [],
};

/** Set when the traveller removes the backbone, so that the next map download does not queue it again. */
export const BACKBONE_DECLINED_SETTING: Setting<boolean> = {
  key: 'isBackboneDeclined',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
};

export interface BackboneStatus {
  download: OfflineRegion | null;
  /** False after a download from a server whose map has no routing graph. */
  isInstalled: boolean;
  /** The next map download also queues the backbone. */
  isDue: boolean;
}

export async function readBackboneStatus(executor: SqlExecutor): Promise<BackboneStatus> {
  const download = (await listDownloads(executor)).find(({ id }) => id === BACKBONE_ID) ?? null;
  const isEmpty = Boolean(download?.downloadedAt) && download?.sizeBytes === 0;
  return {
    download,
    isInstalled: Boolean(download?.downloadedAt) && !isEmpty,
    isDue: (!download || isEmpty) && !(await readSetting(executor, BACKBONE_DECLINED_SETTING)),
  };
}

export function useBackboneStatus(): BackboneStatus | undefined {
  return useLocalQuery({
    queryKey: ['backbone'],
    tableNames: ['offlineRegions', 'settings'],
    read: readBackboneStatus,
  }).data;
}
