import type { OfflineRegion } from '@saltbush/core/offline/region';
import { useMemo } from 'react';
import { useLocalQuery } from '../database/use-local-query';
import { useProducts } from '../products/use-products';
import { listRegions } from './region-repository';

export interface RegionListing extends OfflineRegion {
  productName: string;
}

interface RegionsQuery {
  /** Newest first, without the regions of locked products. */
  data: RegionListing[] | undefined;
  hiddenRegionIds: string[];
  error: unknown;
  refetch: () => unknown;
}

export function useRegions(): RegionsQuery {
  const { products, isLoaded } = useProducts();
  const {
    data: regions,
    error,
    refetch,
  } = useLocalQuery({ queryKey: ['offlineRegions'], tableNames: ['offlineRegions'], read: listRegions });
  const listings = useMemo(() => {
    if (!regions || !isLoaded) return { data: undefined, hiddenRegionIds: [] };
    const data: RegionListing[] = [];
    const hiddenRegionIds: string[] = [];
    for (const region of regions) {
      const product = products.find(({ id, isLocked }) => id === region.productId && !isLocked);
      if (product) data.unshift({ ...region, productName: product.name });
      else hiddenRegionIds.push(region.id);
    }
    return { data, hiddenRegionIds };
  }, [regions, products, isLoaded]);
  return { ...listings, error, refetch };
}
