import type { LatLon } from '@saltbush/core/api/common';

// SKELETON
export function DroppedPinSheet(_props: { point: LatLon; onClose: () => void }): null {
  return null;
}
