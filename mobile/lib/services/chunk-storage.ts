import type { ChunkFile } from '@saltbush/core/offline/chunk-format';

/** The downloaded tiles, glyphs and sprites, stored by relative path where the map renderer can read them. */
export interface ChunkStorage {
  /** The URL under which the renderer finds the files. A new `revision` must make it drop cached tiles. */
  getRootUrl: (revision: number) => string;
  /** Replaces each file whole, so that no reader sees a partly written one. A first install has no readers yet. */
  writeFiles: (files: readonly ChunkFile[], options?: { isFirstInstall?: boolean }) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Ignores paths that do not exist. */
  deleteFiles: (paths: readonly string[]) => Promise<void>;
  getFreeBytes: () => Promise<number>;
  computeSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
}
