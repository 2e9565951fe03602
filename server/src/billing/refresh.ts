import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import { listPaidProducts } from '../products/repository';
import type { ReceiptVerifiers } from './receipt-verifiers';
import { listDuePurchases, saveSubscription } from './repository';

const CONCURRENT_REQUESTS = 4;

/** Fetches renewals and refunds. A purchase that cannot be checked keeps its entitlement and delays no other. */
export async function refreshEntitlements(
  context: StorageContext,
  verifiers: ReceiptVerifiers,
): Promise<void> {
  const products = await listPaidProducts(context);
  const limit = pLimit(CONCURRENT_REQUESTS);
  const results = await Promise.allSettled(
    (await listDuePurchases(context)).map(({ purchaseId, ...claim }) =>
      limit(async () => {
        const storeProductId = products.find(({ id }) => id === claim.productId)?.storeProductIds[
          claim.billingProvider
        ];
        const subscription =
          storeProductId &&
          (await verifiers[claim.billingProvider]?.findSubscription(purchaseId, storeProductId));
        if (!subscription || subscription === 'pending') return;
        await saveSubscription(context, claim, subscription);
        await subscription.acknowledgePurchase?.();
      }),
    ),
  );
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0)
    throw new Error(`${errors.length} of ${results.length} purchases could not be checked`, {
      cause: errors[0],
    });
}
