import type { MapProduct } from '@saltbush/core/api/products';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import { isPermanentError } from '../submissions/permanent-error';
import { receiptOutbox } from './receipts';
import { refreshCatalogue } from './refresh';
import { readCatalogue } from './repository';

/** `unconfirmed`: paid for, but the server was not reached; the receipt is sent again in the background. */
export type PurchaseOutcome = 'subscribed' | 'unconfirmed' | 'pending' | 'cancelled' | 'unavailable';

/** Rejects with the server's message when the receipt is not accepted. */
export async function purchaseProduct(
  runtime: Runtime,
  product: MapProduct,
  accountId: string,
): Promise<PurchaseOutcome> {
  const { provider: billingProvider, purchase } = runtime.services.billing;
  const storeProductId = billingProvider && product.storeProductIds[billingProvider];
  if (!storeProductId) return 'unavailable';
  const result = await purchase(storeProductId, accountId);
  if (result.outcome !== 'purchased') return result.outcome;
  const entitlement = await receiptOutbox
    .submitItem(runtime, {
      billingProvider,
      productId: product.id,
      receipt: result.receipt,
    })
    .catch((error: unknown) => {
      if (isPermanentError(error)) throw error;
      return null;
    });
  if (!entitlement) return 'unconfirmed';
  if (entitlement.state !== 'active')
    throw new UserFacingError(`The store reports this subscription as ${entitlement.state}.`);
  return 'subscribed';
}

/** Verifies each of the store's purchases and resolves to the number that are active. One failure does not stop the rest. */
export async function restorePurchases(runtime: Runtime, accountId: string): Promise<number> {
  const { provider: billingProvider, restore } = runtime.services.billing;
  await refreshCatalogue(runtime);
  if (!billingProvider) return 0;
  const { paidProducts } = await readCatalogue(runtime.database);
  const submissions = (await restore(accountId)).flatMap(({ storeProductId, receipt }) =>
    paidProducts
      .filter(({ storeProductIds }) => storeProductIds[billingProvider] === storeProductId)
      .map(({ id }) => receiptOutbox.submitItem(runtime, { billingProvider, productId: id, receipt })),
  );
  await Promise.allSettled(submissions);
  return (await Promise.all(submissions)).filter(({ state }) => state === 'active').length;
}
