import type { ManifestEntry } from '@saltbush/core/api/offline';
import type { CellId } from '@saltbush/core/offline/cells';
import { getDeviceTilesetIds } from '@saltbush/core/offline/mapbox-packs';
import { listInstalledCells } from '@saltbush/core/offline/tile-source';
import { useMemo } from 'react';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { listInstalledChunks } from './chunk-repository';

export function useInstalledChunks(): ManifestEntry[] | undefined {
  return useLocalQuery({
    queryKey: ['offlineChunks'],
    tableNames: ['offlineChunks'],
    read: listInstalledChunks,
  }).data;
}

/** The cells in which `productId` can be drawn offline; undefined while loading. */
export function useInstalledCells(productId: string): ReadonlySet<CellId> | undefined {
  const hasMapboxImagery = useRuntime().services.imageryPacks !== null;
  const { data: cells } = useLocalQuery({
    queryKey: ['offlineCells', productId],
    tableNames: ['offlineChunks'],
    async read(database) {
      if (productId === 'explorer') return [];
      const chunkIds = (await listInstalledChunks(database)).map(({ id }) => id);
      return [...listInstalledCells(chunkIds, getDeviceTilesetIds(productId, hasMapboxImagery))];
    },
  });
  return useMemo(() => cells && new Set(cells), [cells]);
}
