import type { Viewport } from '../../lib/services/map-renderer';

// SKELETON
export function LayerSheet(_props: { viewport: Viewport | null; onClose: () => void }): null {
  return null;
}
