import type { Bbox } from '../api/common';
import type { DownloadScope } from '../api/offline';

export type RegionState = 'queued' | 'downloading' | 'ready' | 'failed' | 'outdated';

/** What a traveller asks to download. */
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
}

export function isRegionActive({ state }: Pick<OfflineRegion, 'state'>): boolean {
  return state === 'queued' || state === 'downloading';
}
