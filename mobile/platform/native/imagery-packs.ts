import type { ImageryPacks } from '../../lib/services/imagery-packs';

// SKELETON
export function createImageryPacks(): ImageryPacks {
  return {};
}
