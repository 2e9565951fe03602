import type { Bbox } from '../api/common';
import { type DownloadScope, type NamedArea, TOWN_AREA_RADIUS_M } from '../api/offline';
import { formatOffset } from '../format/coordinates';
import { containsPoint } from '../geo/bbox';
import { measureDistanceM } from '../geo/distance';
import { type CellId, getCellsBbox, getCellsCenter } from './cells';

export type RegionState = 'queued' | 'downloading' | 'ready' | 'failed' | 'outdated';

/** The scope of a download request. */
export interface RegionRequest extends DownloadScope {
  name: string;
  productId: string;
}

export interface OfflineRegion extends RegionRequest {
  id: string;
  /** The envelope of `cells`. */
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
  /** Estimated until the download completes. It includes chunks that other regions share. */
  sizeBytes: number;
  state: RegionState;
  /** From 0 to 1. */
  progress: number;
  /** When a download last completed, so it is set throughout an update. */
  downloadedAt: string | null;
  /** Why the region failed, or why it is queued again. */
  errorMessage: string | null;
  /** The region failed for lack of storage, and resumes once there is enough. */
  needsStorage: boolean;
  /** Tilesets of which the device keeps content that the server no longer has. */
  retainedTilesetIds: string[];
}

export function isRegionActive({ state }: Pick<OfflineRegion, 'state'>): boolean {
  return state === 'queued' || state === 'downloading';
}

/** The region that `request` repeats: the same map of the same cells, or of fewer under the same name. */
export function findRepeatedRegion(
  request: RegionRequest,
  regions: readonly OfflineRegion[],
): OfflineRegion | undefined {
  return regions.find(({ productId, name, cells }) => {
    if (productId !== request.productId) return false;
    const regionCells = new Set(cells);
    const isSameArea = name === request.name || regionCells.size === request.cells.length;
    return isSameArea && request.cells.every((cell) => regionCells.has(cell));
  });
}

export function getAreaTitle({ kind, name }: NamedArea): string {
  return kind === 'town' ? `Around ${name}` : name;
}

/** Names a drawn box after `nearestTown`, with the distance and direction from a town that lies well outside it. */
export function getBoxTitle(cells: readonly CellId[], nearestTown: NamedArea | undefined): string {
  const [bbox, center] = nearestTown ? [getCellsBbox(cells), getCellsCenter(cells)] : [];
  if (!nearestTown || !bbox || !center) return 'Selected area';
  const [west, south, east, north] = nearestTown.bbox;
  const town = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const isNear = containsPoint(bbox, town) || measureDistanceM(town, center) <= TOWN_AREA_RADIUS_M;
  return isNear ? getAreaTitle(nearestTown) : `${formatOffset(town, center)} of ${nearestTown.name}`;
}
