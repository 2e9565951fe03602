import type { LatLon } from '@saltbush/core/api/common';
import { getCellsCenter, toCellId } from '@saltbush/core/offline/cells';
import { parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { strFromU8, strToU8 } from 'fflate';
import { type RefObject, useId } from 'react';
import { findLargestCellChunk } from '../offline/chunk-repository';
import { useRuntime } from '../runtime/context';
import { useLocalQuery } from '../runtime/use-local-query';
import type { MapRendererHandle } from '../services/map-renderer';
import type { Services } from '../services/services';

const TEST_TILE_PATH = 'tiles/device-check/0/0/0';
const RENDER_POLL_INTERVAL_MS = 500;
const RENDER_TIMEOUT_MS = 15_000;

/** Runs `runCheck` once for each mount. Undefined while it runs, and false if it rejects. */
function useCheck(runCheck: (signal: AbortSignal) => Promise<boolean>, enabled = true): boolean | undefined {
  const { data, isError } = useQuery({
    queryKey: ['local', 'deviceCheck', useId()],
    queryFn: ({ signal }) => runCheck(signal),
    staleTime: Infinity,
    gcTime: 0,
    enabled,
  });
  return isError ? false : data;
}

async function checkTileStorage({ chunkStorage, createId }: Services): Promise<boolean> {
  const content = createId();
  await chunkStorage.writeFiles([{ path: TEST_TILE_PATH, bytes: strToU8(content) }]);
  const bytes = await chunkStorage.readFile(TEST_TILE_PATH);
  await chunkStorage.deleteFiles([TEST_TILE_PATH]);
  return bytes !== null && strFromU8(bytes) === content;
}

export function useStorageCheck(): boolean | undefined {
  const { services } = useRuntime();
  return useCheck(() => checkTileStorage(services));
}

/** A downloaded point at which the map has something to draw, or null without downloads. */
export function useDownloadedPoint(): UseQueryResult<LatLon | null> {
  return useLocalQuery({
    queryKey: ['downloadedPoint'],
    tableNames: ['offlineChunks'],
    async read(database) {
      const chunk = await findLargestCellChunk(database);
      if (!chunk) return null;
      const { x, y } = parseChunkId(chunk.id);
      return chunk.lat !== null && chunk.lon !== null
        ? { lat: chunk.lat, lon: chunk.lon }
        : getCellsCenter([toCellId(x, y)]);
    },
  });
}

/** Whether the renderer draws any feature within RENDER_TIMEOUT_MS of `isMounted` becoming true. */
export function useRenderCheck(
  rendererRef: RefObject<MapRendererHandle | null>,
  isMounted: boolean,
): boolean | undefined {
  return useCheck(async (signal) => {
    let isDrawn = false;
    for (let elapsedMs = 0; elapsedMs < RENDER_TIMEOUT_MS; elapsedMs += RENDER_POLL_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, RENDER_POLL_INTERVAL_MS));
      if (isDrawn || signal.aborted) break;
      // Not awaited: a Mapbox query never settles on a view that failed to start.
      rendererRef.current?.countRenderedFeatures().then((count) => (isDrawn ||= count > 0), console.warn);
    }
    return isDrawn;
  }, isMounted);
}
