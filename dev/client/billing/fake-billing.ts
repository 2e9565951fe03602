import { NetworkError } from '@saltbush/mobile/lib/api/errors';
import type { Billing, StorePurchase } from '@saltbush/mobile/lib/services/billing';
import type { Services } from '@saltbush/mobile/lib/services/services';
import { createStore } from 'zustand/vanilla';

const SAMPLE_PRICE = '$29.99';

/** The outcome of the next purchase. The dev control sets it. */
export const purchaseOutcomeStore = createStore<'purchased' | 'cancelled' | 'pending' | 'refused'>(
  () => 'purchased',
);

/** Calls the fake store of dev/server/fake-store.ts, and resolves to the account's purchases. */
export async function requestPurchases(
  services: Services,
  accountId: string,
  method: 'GET' | 'POST' | 'PATCH',
  body?: object,
): Promise<StorePurchase[]> {
  const content = body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await services
    .fetch(`${services.apiUrl}/dev/store/${accountId}/purchases`, { method, ...content })
    .catch((error: unknown) => Promise.reject(new NetworkError(error)));
  if (!response.ok) throw new Error(`The fake store returned status ${response.status}`);
  return response.json();
}

export function createFakeBilling(services: Services): Billing {
  return {
    provider: 'apple',
    listProducts: async (storeProductIds) =>
      storeProductIds.map((storeProductId) => ({ storeProductId, formattedPrice: SAMPLE_PRICE })),
    async purchase(storeProductId, accountId) {
      const outcome = purchaseOutcomeStore.getState();
      if (outcome === 'cancelled') return { outcome };
      const purchases =
        outcome === 'refused' ? [] : await requestPurchases(services, accountId, 'POST', { storeProductId });
      // A pending payment clears immediately, so the next restore finds it.
      if (outcome === 'pending') return { outcome };
      const purchase = purchases.find((candidate) => candidate.storeProductId === storeProductId);
      return { outcome: 'purchased', receipt: purchase?.receipt ?? 'fake-unpaid' };
    },
    restore: (accountId) => requestPurchases(services, accountId, 'GET'),
  };
}
