import { DAY_MS } from '@saltbush/core/format/dates';
import type { NotNull } from 'kysely';
import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import { listPaidProducts } from '../products/repository';
import type { ReceiptVerifiers } from './receipt-verifiers';
import { type PurchaseClaim, saveSubscription } from './repository';

const CONCURRENT_REQUESTS = 4;
/** Within this many days of expiry, on either side, a purchase is checked on every run; otherwise daily. */
const RENEWAL_WINDOW_DAYS = 2;
/** Longer than a store's billing retry, account hold or pause. A later return needs "Restore purchases". */
const LAPSED_CHECK_DAYS = 120;

function listDuePurchases({
  database,
  getTime,
}: StorageContext): Promise<(PurchaseClaim & { purchaseId: string })[]> {
  const offsetByDays = (dayCount: number): string =>
    new Date(getTime().getTime() + dayCount * DAY_MS).toISOString();
  return database
    .selectFrom('entitlements')
    .select(['userId', 'productId', 'billingProvider', 'purchaseId'])
    .where('billingProvider', 'is not', null)
    .where('expiresAt', '>', offsetByDays(-LAPSED_CHECK_DAYS))
    .where((builder) =>
      builder
        .between('expiresAt', offsetByDays(-RENEWAL_WINDOW_DAYS), offsetByDays(RENEWAL_WINDOW_DAYS))
        .or('checkedAt', '<', offsetByDays(-1)),
    )
    .orderBy('checkedAt')
    .$narrowType<{ billingProvider: NotNull; purchaseId: NotNull }>()
    .execute();
}

/** Picks up renewals and refunds. A purchase that cannot be checked keeps its entitlement and delays no other. */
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
