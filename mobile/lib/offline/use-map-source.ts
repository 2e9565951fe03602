import { AUSTRALIA_BBOX } from '@saltbush/core/geo/bbox';
import { createMaskLabelOverlay, createMaskOverlay } from '@saltbush/core/map-style/coverage-overlays';
import type { MapOverlay, MapSource } from '@saltbush/core/map-style/types';
import { type CellId, getTileRange } from '@saltbush/core/offline/cells';
import { measureCoverage, selectTileSource } from '@saltbush/core/offline/tile-source';
import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useConnectivity } from '../runtime/use-connectivity';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import type { Viewport } from '../services/map-renderer';
import { useTheme } from '../theme/theme';
import { useInstalledCells } from './use-installed-chunks';

/** Panning along the edge of a download must not reload the style at every step. */
const REMOTE_SWITCH_DELAY_MS = 400;
/** Labels sit on tiles this many zooms below the camera, which are 128 to 256 points wide. */
const LABEL_ZOOM_OFFSET = 2;

export interface MapSourceState {
  source: MapSource;
  /** The map to draw: the requested one, or touring where only that can be had without a good connection. */
  drawnProductId: string;
  /** Changes when a download finishes, so that a renderer can drop the tiles it has cached. */
  revision: number;
  /** The "Not downloaded" mask and its labels; empty while the server can fill the gaps. */
  overlays: readonly MapOverlay[];
  /** The mask covers the whole viewport. */
  isViewportMasked: boolean;
}

function useMaskOverlays(viewport: Viewport | null, cells: ReadonlySet<CellId> | undefined): MapOverlay[] {
  const { colorScheme } = useTheme();
  const zoom = Math.floor(viewport?.zoom ?? 0) + LABEL_ZOOM_OFFSET;
  const { minX, minY, maxX, maxY } = getTileRange(viewport?.bbox ?? AUSTRALIA_BBOX, zoom);
  const mask = useMemo(() => cells && createMaskOverlay(cells, colorScheme), [cells, colorScheme]);
  return useMemo(
    () =>
      cells && mask
        ? [mask, createMaskLabelOverlay(cells, { minX, minY, maxX, maxY }, zoom, colorScheme)]
        : [],
    [cells, mask, minX, minY, maxX, maxY, zoom, colorScheme],
  );
}

/** The time of the latest completed download, in epoch seconds. */
function useDownloadRevision(): number | undefined {
  return useLocalQuery({
    queryKey: ['downloadRevision'],
    tableNames: ['offlineRegions'],
    read: (database) =>
      database.selectRow<{ revision: number }>(
        'SELECT IFNULL(max(unixepoch(downloadedAt)), 0) AS revision FROM offlineRegions',
      ),
  }).data?.revision;
}

/** Chooses between downloaded and remote tiles for `viewport`. Null until the downloads have been read. */
export function useMapSource(viewport: Viewport | null, productId: string): MapSourceState | null {
  const runtime = useRuntime();
  const { apiUrl, chunkStorage } = runtime.services;
  const connectivity = useConnectivity();
  const productCells = useInstalledCells(productId);
  const touringCells = useInstalledCells('touring');
  const revision = useDownloadRevision();
  const bbox = viewport?.bbox ?? AUSTRALIA_BBOX;

  const isInView = (cells: ReadonlySet<CellId> | undefined): boolean =>
    cells !== undefined && measureCoverage(bbox, cells) !== 'none';
  const shouldFallBack =
    !connectivity.isResponsive &&
    !isInView(productCells) &&
    (!connectivity.isOnline || Boolean(touringCells?.size));
  const cells = shouldFallBack ? touringCells : productCells;

  const prefersLocal = cells !== undefined && selectTileSource(bbox, cells, connectivity) === 'local';
  const [wasLocal] = useDebounce(prefersLocal, REMOTE_SWITCH_DELAY_MS);
  const isLocal = prefersLocal || (wasLocal && Boolean(cells?.size));
  const isMasked = prefersLocal && !connectivity.isResponsive;
  const overlays = useMaskOverlays(viewport, isMasked ? cells : undefined);
  const rootUrl = isLocal ? chunkStorage.getRootUrl(revision ?? 0) : apiUrl;
  const source = useMemo(() => ({ rootUrl, isLocal }), [rootUrl, isLocal]);
  // Remote tiles now replace downloaded ones, so confirm that the last good probe still holds.
  const isBypassingDownloads = !prefersLocal && isInView(touringCells);
  useEffect(() => {
    if (isBypassingDownloads) runtime.connectivity.requestProbe();
  }, [isBypassingDownloads, runtime]);

  if (!productCells || !touringCells || revision === undefined) return null;
  return {
    source,
    drawnProductId: shouldFallBack ? 'touring' : productId,
    revision,
    overlays,
    isViewportMasked: isMasked && !isInView(cells),
  };
}
