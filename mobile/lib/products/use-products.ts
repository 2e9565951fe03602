import { useQuery } from '@tanstack/react-query';
import type { MapProduct } from '@saltbush/core/api/products';
import { useRuntime } from '../runtime/context';
import { listProducts, PRODUCT_TABLE_NAMES, type ProductListing, toProductListings } from './repository';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;
const INCLUDED_LISTINGS = toProductListings({ paidProducts: [], entitlements: [] }, 0);

/**
 * Every product with its lock state, read from the device. `products` holds only the included ones
 * until `isLoaded`, and keeps its identity while nothing in it changes.
 */
export function useProducts(): { products: ProductListing[]; isLoaded: boolean } {
  const { database, services } = useRuntime();
  const { data } = useQuery({
    queryKey: ['local', 'products'],
    queryFn: () => listProducts(database, services.getTimeMs()),
    meta: { tableNames: PRODUCT_TABLE_NAMES },
    // An entitlement also expires with no write to the database.
    refetchInterval: EXPIRY_CHECK_INTERVAL_MS,
  });
  return { products: data ?? INCLUDED_LISTINGS, isLoaded: data !== undefined };
}

/** The address of a paid product's sample image; null for an included product. */
export function getProductPreviewUrl(apiUrl: string, { id, raster }: MapProduct): string | null {
  return raster && `${apiUrl}/products/${id}/preview?v=${raster.version}`;
}
