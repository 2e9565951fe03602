import type { LatLon } from '@saltbush/core/api/common';

// SKELETON
export function TrackSheet(_props: { id: string; point: LatLon; onClose: () => void }): null {
  return null;
}
