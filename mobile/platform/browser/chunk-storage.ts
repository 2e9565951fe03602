import type { ChunkStorage } from '../../lib/services/chunk-storage';

// SKELETON
export function createChunkStorage(): ChunkStorage {
  return {};
}
