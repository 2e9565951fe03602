import { intersectsBbox } from '@saltbush/core/geo/bbox';
import { isImageryOverzoomed } from '@saltbush/core/map-style/sources';
import { useRouter } from 'expo-router';
import { useDebounce } from 'use-debounce';
import type { NoticeProps } from '../../components/ui/Notice';
import { type BaseMap, TOURING_PRODUCT, useBaseMap } from '../../lib/layers/use-base-map';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import type { Viewport } from '../../lib/services/map-renderer';
import type { MapFeature, MapFeatureInput } from './map-feature';

/** At launch the map falls back until the first probe completes, which is too brief for a notice. */
const FALLBACK_NOTICE_DELAY_MS = 1000;

function findCoverageNotice(baseMap: BaseMap, viewport: Viewport): NoticeProps | null {
  if (isImageryOverzoomed(baseMap, viewport.zoom))
    return { message: 'Low-resolution imagery', icon: 'image-outline' };
  const { raster } = baseMap.product;
  if (!raster || intersectsBbox(raster.bbox, viewport.bbox)) return null;
  return { message: `${baseMap.chosenProduct?.name} doesn’t cover this area`, icon: 'map-outline' };
}

/** The notice for a map that differs from the selected one. */
export function useLayersFeature({ viewport }: MapFeatureInput): MapFeature {
  const router = useRouter();
  const baseMap = useBaseMap(viewport);
  const { isOnline } = useConnectivity();
  const { updateChoice } = useLayerChoice();
  const isFallback = baseMap !== null && baseMap.product.id !== baseMap.selectedProduct.id;
  const [wasFallback] = useDebounce(isFallback, FALLBACK_NOTICE_DELAY_MS);
  if (!baseMap || !viewport) return {};

  const { chosenProduct } = baseMap;
  const chooseTouring = (): void => updateChoice(() => ({ productId: TOURING_PRODUCT.id }));
  if (baseMap.isServerEmpty && !baseMap.source.isLocal) {
    return {
      notice: {
        title: 'No map on this server yet',
        message: 'You can still record trips and save waypoints.',
        icon: 'map-outline',
      },
    };
  }
  if (chosenProduct?.isLocked) {
    return {
      notice: {
        message: `${chosenProduct.name} is locked – showing Touring`,
        icon: 'lock-closed-outline',
        action: { label: 'Unlock', onPress: () => router.push('/subscriptions') },
        onDismiss: chooseTouring,
      },
    };
  }
  if (chosenProduct?.raster && isFallback && wasFallback && isOnline && !baseMap.isRasterServed) {
    return {
      notice: {
        message: `Sign in to see ${chosenProduct.name} beyond your downloads`,
        icon: 'person-outline',
        action: { label: 'Sign in', onPress: () => router.push('/sign-in') },
        onDismiss: chooseTouring,
      },
    };
  }
  if (chosenProduct && isFallback && wasFallback) {
    const reason = chosenProduct.offlineCapable ? 'isn’t downloaded here' : 'needs a connection';
    return {
      notice: {
        message: `${chosenProduct.name} ${reason} – showing Touring`,
        icon: 'cloud-offline-outline',
        action: { label: 'Keep Touring', onPress: chooseTouring },
      },
    };
  }
  return { notice: findCoverageNotice(baseMap, viewport) };
}
