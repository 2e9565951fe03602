import type { Bbox } from '@saltbush/core/api/common';
import { AUSTRALIA_BBOX } from '@saltbush/core/geo/bbox';
import { createMaskLabelOverlay, createMaskOverlay } from '@saltbush/core/map-style/coverage-overlays';
import type { MapOverlay, MapSource } from '@saltbush/core/map-style/types';
import { CELL_ZOOM, type CellId, getTileRange } from '@saltbush/core/offline/cells';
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
/** Labels are placed on tiles this many zooms below the camera, which are 128 to 256 points wide. */
const LABEL_ZOOM_OFFSET = 2;

export interface MapSourceState {
  source: MapSource;
  /** The device, where the server cannot supply the map's raster; otherwise `source`. */
  rasterSource: MapSource;
  /** The map to draw: the requested one, or touring where only that is available without a responsive server. */
  drawnProductId: string;
  /** Changes when a download finishes, so that a renderer can drop the tiles it has cached. */
  revision: number;
  /** The "Not downloaded" mask and its labels; empty while the server can fill the gaps. */
  overlays: readonly MapOverlay[];
  /** The mask covers the whole viewport. */
  isViewportMasked: boolean;
}

function widenBbox([west, south, east, north]: Bbox): Bbox {
  const margin = (east - west) / 2;
  return [west - margin, south - margin, east + margin, north + margin];
}

function useMaskOverlays(viewport: Viewport | null, cells: ReadonlySet<CellId> | undefined): MapOverlay[] {
  const { colorScheme } = useTheme();
  const zoom = Math.floor(viewport?.zoom ?? 0) + LABEL_ZOOM_OFFSET;
  const { minX, minY, maxX, maxY } = getTileRange(viewport?.bbox ?? AUSTRALIA_BBOX, zoom);
  // From CELL_ZOOM the device has no tiles outside `cells`, so there are no labels to cover.
  const placement = (viewport?.zoom ?? 0) >= CELL_ZOOM ? 'under_labels' : 'over_labels';
  const mask = useMemo(
    () => cells && createMaskOverlay(cells, colorScheme, placement),
    [cells, colorScheme, placement],
  );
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

/**
 * Probes the server whenever the viewport needs other tiles of `productId`, so that stalled requests are detected
 * within one probe. A null `viewport` disables probing.
 */
function useTileProbe(viewport: Viewport | null, productId: string): void {
  const { connectivity } = useRuntime();
  // Raster sources switch zoom half a level earlier than vector sources, and their tiles can be half the size.
  const requestKey =
    viewport &&
    JSON.stringify([
      productId,
      getTileRange(viewport.bbox, Math.round(viewport.zoom) + 1),
      Math.floor(viewport.zoom),
    ]);
  useEffect(() => {
    if (requestKey) connectivity.requestProbe();
  }, [requestKey, connectivity]);
}

/** Chooses between downloaded and remote tiles for `viewport`. Null until the downloads have been read. */
export function useMapSource(
  viewport: Viewport | null,
  productId: string,
  isRasterServed = true,
): MapSourceState | null {
  const { apiUrl, chunkStorage } = useRuntime().services;
  const connectivity = useConnectivity();
  const productCells = useInstalledCells(productId);
  const touringCells = useInstalledCells('touring');
  const revision = useDownloadRevision();
  const bbox = viewport?.bbox ?? AUSTRALIA_BBOX;

  const choice =
    productCells &&
    touringCells &&
    selectTileSource({ ...connectivity, viewport: bbox, productCells, touringCells, isRasterServed });
  const prefersLocal = choice?.isLocal ?? false;
  const [wasLocal] = useDebounce(prefersLocal, REMOTE_SWITCH_DELAY_MS);
  const isMasked = prefersLocal && !connectivity.isResponsive;
  // Below CELL_ZOOM every route is clipped against the mask, so it is omitted until a pan could reveal it.
  const isNearEdge = touringCells !== undefined && measureCoverage(widenBbox(bbox), touringCells) !== 'full';
  const overlays = useMaskOverlays(viewport, isMasked && isNearEdge ? touringCells : undefined);
  const hasDownloadInView = touringCells !== undefined && measureCoverage(bbox, touringCells) !== 'none';
  useTileProbe(!prefersLocal && hasDownloadInView ? viewport : null, productId);

  if (!choice || revision === undefined) return null;
  const localSource = { rootUrl: chunkStorage.getRootUrl(revision), isLocal: true };
  const isLocal = prefersLocal || (wasLocal && touringCells.size > 0);
  const source = isLocal ? localSource : { rootUrl: apiUrl, isLocal };
  return {
    source,
    rasterSource: isRasterServed ? source : localSource,
    drawnProductId: choice.isFallback ? 'touring' : productId,
    revision,
    overlays,
    isViewportMasked: isMasked && !hasDownloadInView,
  };
}
