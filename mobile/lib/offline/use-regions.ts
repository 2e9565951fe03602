import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useProducts } from '../products/use-products';
import { listRegions } from './region-repository';

export interface RegionListing extends OfflineRegion {
  productName: string;
}

interface RegionsQuery {
  /** Newest first, without the regions of locked products. */
  data: RegionListing[] | undefined;
  hiddenCount: number;
  error: unknown;
  refetch: () => unknown;
}

/** Every region, hidden ones included. */
export function useStoredRegions(): UseQueryResult<OfflineRegion[]> {
  return useLocalQuery({ queryKey: ['offlineRegions'], tableNames: ['offlineRegions'], read: listRegions });
}

export function useRegions(): RegionsQuery {
  const { products, isLoaded } = useProducts();
  const { data: regions, error, refetch } = useStoredRegions();
  if (!regions || !isLoaded) return { data: undefined, hiddenCount: 0, error, refetch };
  const listings = regions.flatMap((region) => {
    const product = products.find(({ id, isLocked }) => id === region.productId && !isLocked);
    return product ? { ...region, productName: product.name } : [];
  });
  return { data: listings.reverse(), hiddenCount: regions.length - listings.length, error, refetch };
}
