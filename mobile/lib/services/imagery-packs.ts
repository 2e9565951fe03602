import type { Bbox } from '@saltbush/core/api/common';

export interface PackProgress {
  isComplete: boolean;
  completedCount: number;
  requiredCount: number;
  sizeBytes: number;
}

export interface PackRequest {
  name: string;
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
  onProgress: (progress: PackProgress) => void;
  onError: (message: string) => void;
}

/** Mapbox offline packs of Mapbox Satellite, whose terms rule out our own downloader. */
export interface ImageryPacks {
  /** Resolves once the download has started. Rejects when a pack of that name exists. */
  createPack: (request: PackRequest) => Promise<void>;
  listPackNames: () => Promise<string[]>;
  /** Stops the pack's download, if any, and deletes it. Ignores an unknown `name`. */
  deletePack: (name: string) => Promise<void>;
}
