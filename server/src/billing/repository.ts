import { idSchema } from '@saltbush/core/api/common';
import type { BillingProvider, Entitlement } from '@saltbush/core/api/products';
import { DAY_MS } from '@saltbush/core/format/dates';
import { type NotNull, sql } from 'kysely';
import type { StorageContext } from '../context';
import { toEntitlement } from '../products/entitlement-repository';
import type { StoreSubscription } from './store-subscription';

/** Within this many days of expiry, on either side, a purchase is checked on every run; otherwise daily. */
const RENEWAL_WINDOW_DAYS = 2;
/** Longer than a store's billing retry, account hold or pause. A later return needs "Restore purchases". */
const LAPSED_CHECK_DAYS = 120;

export interface PurchaseClaim {
  userId: string;
  productId: string;
  billingProvider: BillingProvider;
}

/** False also when the account that made the purchase has been deleted, so that a new account can restore it. */
export async function isPurchasedByOtherUser(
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
  // A refund that the store no longer lists is kept until a later period is paid for.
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

export function listDuePurchases({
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
