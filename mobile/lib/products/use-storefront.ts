import type { MapProduct } from '@saltbush/core/api/products';
import { formatCount } from '@saltbush/core/format/units';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { type PurchaseOutcome, purchaseProduct, restorePurchases } from './purchases';
import { refreshCatalogue } from './refresh';

/** Refreshes the device's catalogue on mount, on sign-in and on reconnecting. */
export function useCatalogueRefresh(): UseQueryResult<null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: () => refreshCatalogue(runtime).then(() => null),
    staleTime: 0,
  });
}

/** The store's formatted price, or null when it does not sell `product`. */
export function useStorePrice(product: MapProduct): UseQueryResult<string | null> {
  const { billing } = useRuntime().services;
  const storeProductId = billing.provider && product.storeProductIds[billing.provider];
  return useQuery({
    queryKey: ['storePrice', storeProductId],
    async queryFn() {
      const [offer] = storeProductId ? await billing.listProducts([storeProductId]) : [];
      return offer?.formattedPrice ?? null;
    },
  });
}

/** The mutation's variable is the account id. */
export function usePurchase(product: MapProduct): UseMutationResult<PurchaseOutcome, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (accountId) => purchaseProduct(runtime, product, accountId),
    meta: { hasInlineError: true },
    onSuccess(outcome) {
      if (outcome === 'subscribed')
        runtime.feedback.showToast({ message: `${product.name} is unlocked`, tone: 'success' });
    },
  });
}

/** The mutation's variable is the account id. */
export function useRestorePurchases(): UseMutationResult<number, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (accountId) => restorePurchases(runtime, accountId),
    onSuccess: (activeCount) =>
      runtime.feedback.showToast(
        activeCount > 0
          ? { message: `${formatCount(activeCount, 'subscription')} restored`, tone: 'success' }
          : { message: 'The store has no current subscriptions to restore' },
      ),
  });
}
