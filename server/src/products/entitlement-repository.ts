import type { Entitlement } from '@saltbush/core/api/products';
import type { Selectable } from 'kysely';
import type { StorageContext } from '../context';
import type { Tables } from '../database/tables';

export function toEntitlement(row: Selectable<Tables['entitlements']>, now: Date): Entitlement {
  const { id, userId, productId, startsAt, expiresAt, refundedAt } = row;
  const termState = Date.parse(expiresAt) > now.getTime() ? 'active' : 'expired';
  return {
    id,
    userId,
    productId,
    startsAt,
    expiresAt: refundedAt && refundedAt < expiresAt ? refundedAt : expiresAt,
    source: row.billingProvider ? 'store' : 'web',
    state: refundedAt ? 'refunded' : termState,
  };
}

export async function listEntitlements(
  { database, getTime }: StorageContext,
  userId: string,
): Promise<Entitlement[]> {
  const rows = await database
    .selectFrom('entitlements')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map((row) => toEntitlement(row, getTime()));
}

/** Creates the account's one entitlement to `productId` with source `web`, or replaces its `expiresAt`. */
export async function grantEntitlement(
  { database, getTime }: StorageContext,
  { userId, productId, expiresAt }: Pick<Entitlement, 'userId' | 'productId' | 'expiresAt'>,
): Promise<Entitlement> {
  const now = getTime();
  const row = await database
    .insertInto('entitlements')
    .values({ userId, productId, startsAt: now.toISOString(), expiresAt, checkedAt: now.toISOString() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'productId'])
        .where('billingProvider', 'is', null)
        .doUpdateSet({ expiresAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toEntitlement(row, now);
}
