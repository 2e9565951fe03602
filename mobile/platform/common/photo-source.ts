import type { PhotoSource } from '../../lib/services/photo-source';

// SKELETON
export function createPhotoSource(): PhotoSource {
  return {};
}
