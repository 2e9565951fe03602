import type { PhotoStorage } from '../../lib/services/photo-storage';

// SKELETON
export function createPhotoStorage(): PhotoStorage {
  return {};
}
