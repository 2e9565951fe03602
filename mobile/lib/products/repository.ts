import {
  type EntitlementList,
  INCLUDED_PRODUCTS,
  type MapProduct,
  mapProductSchema,
} from '@saltbush/core/api/products';
import {
  type EntitlementTerm,
  FILE_RETENTION_MS,
  getSubscriptionStatus,
  isSubscribed,
  selectLatestEntitlements,
  type SubscriptionStatus,
} from '@saltbush/core/products/subscription-status';
import type { SqlExecutor } from '../database/database';
import { ENTITLED_OWNER_SQL } from '../database/ownership';

export const PRODUCT_TABLE_NAMES = ['products', 'entitlements'] as const;

/** A product with the active account's access to it. */
export interface ProductListing extends MapProduct {
  isLocked: boolean;
  status: SubscriptionStatus;
  /** Null when the account never had an entitlement. */
  expiresAt: string | null;
}

interface EntitlementRow extends EntitlementTerm {
  productId: string;
  /** Server time. */
  checkedAt: string;
  /** How far the device clock was ahead of `checkedAt`; 0 if it was behind. */
  clockLeadMs: number;
}

interface Catalogue {
  paidProducts: MapProduct[];
  entitlements: EntitlementRow[];
}

export async function readCatalogue(executor: SqlExecutor): Promise<Catalogue> {
  const rows = await executor.selectRows<{ productJson: string }>(
    'SELECT productJson FROM products ORDER BY rowid',
  );
  return {
    paidProducts: rows.map(({ productJson }) => mapProductSchema.parse(JSON.parse(productJson))),
    entitlements: await executor.selectRows(
      `SELECT * FROM entitlements WHERE ownerId = ${ENTITLED_OWNER_SQL}`,
    ),
  };
}

/** Included products first. `deviceTimeMs` is corrected, so that a fast device clock locks nothing early. */
export function toProductListings(
  { paidProducts, entitlements }: Catalogue,
  deviceTimeMs: number,
): ProductListing[] {
  return [...INCLUDED_PRODUCTS, ...paidProducts].map((product) => {
    const entitlement = entitlements.find(({ productId }) => productId === product.id);
    const status = getSubscriptionStatus(entitlement, deviceTimeMs - (entitlement?.clockLeadMs ?? 0));
    const isLocked = !product.included && !isSubscribed(status);
    return { ...product, status, isLocked, expiresAt: entitlement?.expiresAt ?? null };
  });
}

export async function listProducts(executor: SqlExecutor, deviceTimeMs: number): Promise<ProductListing[]> {
  return toProductListings(await readCatalogue(executor), deviceTimeMs);
}

/**
 * Paid products whose downloads may be deleted: no account on this device has an entitlement that, by server time, is
 * current or ended less than FILE_RETENTION_MS ago. The device clock is not used.
 */
export async function listDeletableProductIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM products WHERE id NOT IN
       (SELECT productId FROM entitlements WHERE unixepoch(checkedAt) - unixepoch(expiresAt) <= ?)`,
    [FILE_RETENTION_MS / 1000],
  );
  return rows.map(({ id }) => id);
}

export async function saveProducts(executor: SqlExecutor, products: readonly MapProduct[]): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM products');
    await transaction.runStatement(
      `INSERT INTO products (id, productJson) SELECT value ->> 'id', value FROM json_each(?)`,
      [JSON.stringify(products.filter(({ included }) => !included))],
    );
  });
}

/** Stores the server's response for `ownerId`. A row from a later response is never overwritten. */
export async function saveEntitlements(
  executor: SqlExecutor,
  ownerId: string,
  { items, serverTime }: EntitlementList,
  deviceTimeMs: number,
): Promise<void> {
  const clockLeadMs = Math.max(0, deviceTimeMs - Date.parse(serverTime));
  await executor.runTransaction(async (transaction) => {
    // An entitlement that the server no longer lists ends now, which starts its retention period.
    await transaction.runStatement(
      `UPDATE entitlements SET state = 'expired', expiresAt = min(expiresAt, ?), checkedAt = ?
       WHERE ownerId = ? AND checkedAt <= ?`,
      [serverTime, serverTime, ownerId, serverTime],
    );
    await transaction.runStatement(
      `INSERT INTO entitlements (ownerId, productId, state, expiresAt, checkedAt, clockLeadMs)
       SELECT ?, value ->> 'productId', value ->> 'state', value ->> 'expiresAt', ?, ? FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET state = excluded.state, expiresAt = excluded.expiresAt,
         checkedAt = excluded.checkedAt, clockLeadMs = excluded.clockLeadMs
       WHERE checkedAt <= excluded.checkedAt`,
      [ownerId, serverTime, clockLeadMs, JSON.stringify(selectLatestEntitlements(items))],
    );
  });
}
