import { idSchema } from '@saltbush/core/api/common';
import type { BillingProvider, Entitlement } from '@saltbush/core/api/products';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { toEntitlement } from '../products/entitlements';
import type { StoreSubscription } from './store-subscription';

export interface PurchaseClaim {
  userId: string;
  productId: string;
  billingProvider: BillingProvider;
}

/** False also when the account that made the purchase has been deleted, so that a new account can restore it. */
export async function isBoughtByAnotherUser(
  { database }: StorageContext,
  { accountId }: StoreSubscription,
  userId: string,
): Promise<boolean> {
  const buyerId = idSchema.safeParse(accountId).data;
  if (!buyerId) return false;
  const buyer = await database.selectFrom('users').select('id').where('id', '=', buyerId).executeTakeFirst();
  return buyer !== undefined && buyer.id !== userId;
}

/** Creates or updates the purchase's one entitlement. Returns null, changing nothing, when another user holds it. */
export async function saveSubscription(
  { database, getTime }: StorageContext,
  { userId, productId, billingProvider }: PurchaseClaim,
  { purchaseId, startsAt, expiresAt, refundedAt, replacedPurchaseId }: StoreSubscription,
): Promise<Entitlement | null> {
  const checkedAt = getTime().toISOString();
  // A refund that the store no longer lists stands until a later period is paid for.
  const previousRefund = sql<
    string | null
  >`CASE WHEN excluded.expires_at <= entitlements.expires_at THEN entitlements.refunded_at END`;
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('entitlements')
      .values({ userId, productId, billingProvider, purchaseId, startsAt, expiresAt, refundedAt, checkedAt })
      .onConflict((conflict) =>
        conflict
          .columns(['billingProvider', 'purchaseId'])
          .doUpdateSet({
            productId,
            expiresAt,
            checkedAt,
            refundedAt: refundedAt === undefined ? previousRefund : refundedAt,
          })
          .where('entitlements.userId', '=', userId),
      )
      .returningAll()
      .executeTakeFirst();
    if (row && replacedPurchaseId) {
      await transaction
        .updateTable('entitlements')
        .set({ expiresAt: sql`least(expires_at, ${startsAt})` })
        .where('billingProvider', '=', billingProvider)
        .where('purchaseId', '=', replacedPurchaseId)
        .execute();
    }
    return row ? toEntitlement(row, getTime()) : null;
  });
}
