import { type ManifestEntry, MAX_REGION_CELL_COUNT, type NamedArea } from '@saltbush/core/api/offline';
import { intersectsBbox } from '@saltbush/core/geo/bbox';
import { TERRAIN_TILESET_IDS } from '@saltbush/core/map-style/tilesets';
import { type CellId, getCellBbox, getCellsCenter } from '@saltbush/core/offline/cells';
import { getDeviceTilesetIds } from '@saltbush/core/offline/mapbox-packs';
import { getAreaTitle, getBoxTitle, type RegionRequest } from '@saltbush/core/offline/region';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { ProductListing } from '../products/repository';
import { useProducts } from '../products/use-products';
import { useRuntime } from '../runtime/context';
import { type DownloadEstimate, useDownloadEstimate } from './use-download-estimate';
import { useNamedAreas } from './use-named-areas';

const ESTIMATE_DELAY_MS = 250;

/** The area picker's selection and its size estimate. */
export interface DownloadDraft {
  request: RegionRequest;
  isOnlineOnly: boolean;
  hasTerrain: boolean;
  /** Undefined while it loads, and whenever it does not describe `request`. */
  estimate: DownloadEstimate | undefined;
  estimateError: unknown;
  validationMessage: string | null;
  retryEstimate: () => void;
  setProductId: (productId: string) => void;
  setHasTerrain: (hasTerrain: boolean) => void;
}

function describeMissingCoverage(
  { cells, tilesetIds }: RegionRequest,
  product?: ProductListing,
  manifest?: ManifestEntry[],
): string | null {
  const productBbox = product?.raster?.bbox;
  if (cells.length > MAX_REGION_CELL_COUNT)
    return 'That area is larger than Australia. Zoom in or draw a smaller box.';
  if (productBbox && !cells.some((cell) => intersectsBbox(productBbox, getCellBbox(cell))))
    return `${product.name} doesn’t cover this area.`;
  const lacksImagery =
    tilesetIds.includes('imagery') && manifest?.every(({ id }) => !id.startsWith('imagery/'));
  return lacksImagery ? 'This server has no satellite imagery.' : null;
}

function useAreaName(cells: CellId[], area: NamedArea | null): string {
  const center = area || cells.length > MAX_REGION_CELL_COUNT ? null : getCellsCenter(cells);
  const nearestTown = useNamedAreas('', center).data?.find(({ kind }) => kind === 'town');
  return area ? getAreaTitle(area) : getBoxTitle(cells, center ? nearestTown : undefined);
}

/** `cells` must keep its identity while it is unchanged. */
export function useDownloadDraft(
  cells: CellId[],
  area: NamedArea | null,
  initialProductId = 'touring',
): DownloadDraft {
  const hasMapboxImagery = useRuntime().services.imageryPacks !== null;
  const [productId, setProductId] = useState(initialProductId);
  const [hasTerrain, setHasTerrain] = useState(true);
  const [settledCells] = useDebounce(cells, ESTIMATE_DELAY_MS);
  const product = useProducts().products.find(({ id }) => id === productId);
  const isOnlineOnly = product?.offlineCapable === false;

  const tilesetIds = [
    ...getDeviceTilesetIds(productId, hasMapboxImagery),
    ...(hasTerrain ? TERRAIN_TILESET_IDS : []),
  ];
  const request = { name: useAreaName(settledCells, area), productId, tilesetIds, cells };
  const canEstimate =
    !isOnlineOnly && cells === settledCells && cells.length > 0 && !describeMissingCoverage(request, product);
  const { data: estimate, error, refetch } = useDownloadEstimate(canEstimate ? { tilesetIds, cells } : null);
  return {
    request,
    isOnlineOnly,
    hasTerrain,
    estimate,
    estimateError: error,
    validationMessage:
      describeMissingCoverage(request, product, estimate?.manifest) ?? estimate?.validationMessage ?? null,
    retryEstimate: () => void refetch(),
    setProductId,
    setHasTerrain,
  };
}
