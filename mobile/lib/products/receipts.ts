import { type Entitlement, entitlementSchema, type VerifyRequest } from '@saltbush/core/api/products';
import { ApiError, isTransientError } from '../api/errors';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import type { Runtime } from '../runtime/runtime';
import { refreshCatalogue } from './refresh';

/** True when sending the receipt again cannot change the answer. */
export function isReceiptRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    error.status !== 401 &&
    error.code !== 'purchase_pending'
  );
}

/** Verifies a receipt and updates the device's entitlements. It is stored until then, so a payment survives a lost signal. */
export async function submitReceipt(runtime: Runtime, request: VerifyRequest): Promise<Entitlement> {
  const { api, database } = runtime;
  const { billingProvider, productId, receipt } = request;
  const deleteReceipt = (): Promise<number> =>
    database.runStatement(
      `DELETE FROM unverifiedReceipts WHERE ownerId = ${ACTIVE_OWNER_SQL} AND receipt = ?`,
      [receipt],
    );
  await database.runStatement(
    `INSERT OR IGNORE INTO unverifiedReceipts (ownerId, billingProvider, productId, receipt)
     VALUES (${ACTIVE_OWNER_SQL}, ?, ?, ?)`,
    [billingProvider, productId, receipt],
  );
  try {
    const entitlement = await api.requestJson('/entitlements/verify', entitlementSchema, { body: request });
    await refreshCatalogue(runtime);
    await deleteReceipt();
    return entitlement;
  } catch (error) {
    if (isReceiptRefusal(error)) await deleteReceipt();
    throw error;
  }
}

export async function resubmitReceipts(runtime: Runtime): Promise<void> {
  const requests = await runtime.database.selectRows<VerifyRequest>(
    `SELECT billingProvider, productId, receipt FROM unverifiedReceipts WHERE ownerId = ${ACTIVE_OWNER_SQL}`,
  );
  await Promise.all(
    requests.map((request) =>
      submitReceipt(runtime, request).catch((error: unknown) => {
        if (!isReceiptRefusal(error)) throw error;
        runtime.feedback.showError(error);
      }),
    ),
  );
}
