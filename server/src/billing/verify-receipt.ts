import type { Entitlement, VerifyRequest } from '@saltbush/core/api/products';
import type { FastifyBaseLogger } from 'fastify';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { requirePaidProduct } from '../products/repository';
import type { ReceiptVerifiers } from './receipt-verifiers';
import { isPurchasedByOtherUser, saveSubscription } from './repository';

export async function verifyReceipt(
  context: StorageContext,
  verifiers: ReceiptVerifiers,
  { receipt, ...claim }: VerifyRequest & { userId: string },
  logger: FastifyBaseLogger,
): Promise<Entitlement> {
  const storeProductId = (await requirePaidProduct(context, claim.productId)).storeProductIds[
    claim.billingProvider
  ];
  const verifier = verifiers[claim.billingProvider];
  if (!verifier || !storeProductId)
    throw new HttpError(422, 'store_not_configured', 'This map is not sold through that store.');

  const subscription = await verifier.findSubscription(receipt, storeProductId).catch((error: unknown) => {
    logger.error(error, `Receipt verification with provider ${claim.billingProvider} failed`);
    throw new HttpError(503, 'store_unavailable', 'The store isn’t answering. Try again in a few minutes.');
  });
  if (!subscription)
    throw new HttpError(
      422,
      'receipt_refused',
      'The store didn’t confirm this purchase, so the map stays locked.',
    );
  if (subscription === 'pending')
    throw new HttpError(409, 'purchase_pending', 'The store is still waiting for payment.');

  const entitlement = (await isPurchasedByOtherUser(context, subscription, claim.userId))
    ? null
    : await saveSubscription(context, claim, subscription);
  if (!entitlement)
    throw new HttpError(
      409,
      'purchase_owned',
      'This purchase belongs to another Saltbush account. Sign in with that one.',
    );
  // The scheduled check repeats a failed acknowledgement well within the store's three days.
  await subscription
    .acknowledgePurchase?.()
    .catch((error: unknown) =>
      logger.error(error, `Acknowledgement of entitlement ${entitlement.id} failed`),
    );
  return entitlement;
}
