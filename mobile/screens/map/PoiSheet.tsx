import type { LatLon } from '@saltbush/core/api/common';

// SKELETON
export function PoiSheet(_props: { id: string; point: LatLon; onClose: () => void }): null {
  return null;
}
