import { idSchema, textSchema } from '@saltbush/core/api/common';
import { DAY_MS } from '@saltbush/core/format/dates';
import { getTermEnd } from '@saltbush/core/products/subscription-status';
import type { ReceiptVerifiers } from '@saltbush/server/billing/receipt-verifiers';
import type { ReceiptVerifier, StoreSubscription } from '@saltbush/server/billing/store-subscription';
import type { ServerContext } from '@saltbush/server/context';
import type { App } from '@saltbush/server/http/server';
import { sql } from 'kysely';
import { z } from 'zod';

const PURCHASES_PATH = '/dev/store/:accountId/purchases';
const params = z.object({ accountId: idSchema });

/** The store's records, separate from the app's tables. They persist across restarts, as a real store's do. */
const STORE_SCHEMA = sql`
  CREATE SCHEMA IF NOT EXISTS fake_store;
  CREATE TABLE IF NOT EXISTS fake_store.purchases (
    purchase_id text PRIMARY KEY DEFAULT 'fake-' || gen_random_uuid(),
    account_id uuid NOT NULL,
    store_product_id text NOT NULL,
    starts_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    refunded_at timestamptz,
    UNIQUE (account_id, store_product_id)
  )`;

function registerStoreRoutes(app: App, { database, getTime }: ServerContext): void {
  app.addHook('onReady', async () => void (await STORE_SCHEMA.execute(database)));

  async function listPurchases(accountId: string): Promise<unknown[]> {
    const { rows } = await sql`
      SELECT store_product_id, purchase_id AS receipt FROM fake_store.purchases WHERE account_id = ${accountId}
    `.execute(database);
    return rows;
  }

  app.get(PURCHASES_PATH, { schema: { hide: true, params } }, (request) =>
    listPurchases(request.params.accountId),
  );

  app.post(
    PURCHASES_PATH,
    { schema: { hide: true, params, body: z.object({ storeProductId: textSchema }) } },
    async ({ params: { accountId }, body }) => {
      await sql`
      INSERT INTO fake_store.purchases (account_id, store_product_id, starts_at, expires_at)
      VALUES (${accountId}, ${body.storeProductId}, ${getTime()}, ${getTermEnd(getTime())})
      ON CONFLICT (account_id, store_product_id) DO UPDATE SET expires_at = excluded.expires_at, refunded_at = NULL
    `.execute(database);
      return listPurchases(accountId);
    },
  );

  const termSchema = z.object({
    remainingDays: z.number().min(-999).max(999),
    isRefunded: z.boolean().optional(),
  });
  app.patch(
    PURCHASES_PATH,
    { schema: { hide: true, params, body: termSchema } },
    async ({ params: { accountId }, body }) => {
      const endTime = new Date(getTime().getTime() + body.remainingDays * DAY_MS);
      await sql`
      UPDATE fake_store.purchases SET expires_at = ${endTime}, refunded_at = ${body.isRefunded ? endTime : null}
      WHERE account_id = ${accountId}
    `.execute(database);
      return listPurchases(accountId);
    },
  );
}

/** An app store for development. Each route returns the account's purchases. */
export function createFakeStore(context: ServerContext): {
  receiptVerifiers: ReceiptVerifiers;
  registerRoutes: (app: App) => void;
} {
  const verifier: ReceiptVerifier = {
    async findSubscription(receipt, storeProductId) {
      const { rows } = await sql<StoreSubscription>`
        SELECT * FROM fake_store.purchases WHERE purchase_id = ${receipt} AND store_product_id = ${storeProductId}
      `.execute(context.database);
      return rows[0] ?? null;
    },
  };
  return {
    receiptVerifiers: { apple: verifier, google: verifier },
    registerRoutes: (app) => registerStoreRoutes(app, context),
  };
}
