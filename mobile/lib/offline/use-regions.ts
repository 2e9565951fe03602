import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import type { ProductListing } from '../products/repository';
import { useProducts } from '../products/use-products';
import { listRegions } from './region-repository';

export interface RegionListing extends OfflineRegion {
  productName: string;
}

/** The regions of a product that the active account cannot use. */
export interface HiddenRegionGroup {
  productId: string;
  /** Undefined when the server no longer offers it. */
  product: ProductListing | undefined;
  regions: OfflineRegion[];
}

interface RegionsQuery {
  /** Newest first, without the regions of locked products. */
  data: RegionListing[] | undefined;
  hiddenGroups: HiddenRegionGroup[];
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
  if (!regions || !isLoaded) return { data: undefined, hiddenGroups: [], error, refetch };
  const findProduct = (productId: string): ProductListing | undefined =>
    products.find(({ id }) => id === productId);
  const listings = regions.flatMap((region) => {
    const product = findProduct(region.productId);
    return product && !product.isLocked ? { ...region, productName: product.name } : [];
  });
  const hiddenGroups = [...new Set(regions.map(({ productId }) => productId))]
    .map((productId) => ({
      productId,
      product: findProduct(productId),
      regions: regions.filter((region) => region.productId === productId),
    }))
    .filter(({ product }) => product?.isLocked ?? true);
  return { data: listings.reverse(), hiddenGroups, error, refetch };
}
