import type { PoiCategory } from '@saltbush/core/api/enums';
import type { MapOverlay } from '@saltbush/core/map-style/types';
import type { NoticeProps } from '../../components/ui/Notice';
import type { MapSelection } from '../../lib/map/main-map-store';
import type { Viewport } from '../../lib/services/map-renderer';

export interface MapFeatureInput {
  viewport: Viewport | null;
  selection: MapSelection | null;
  isDriving: boolean;
}

/** What one feature adds to the Map tab. */
export interface MapFeature {
  overlays?: readonly MapOverlay[];
  /** The categories whose base map markers `overlays` replace. */
  hiddenPoiCategories?: readonly PoiCategory[];
  /** The Map tab shows one notice at a time. */
  notice?: NoticeProps | null;
}
