import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE products (
      id text PRIMARY KEY,
      name text NOT NULL,
      description text NOT NULL,
      apple_product_id text UNIQUE,
      google_product_id text UNIQUE,
      raster jsonb NOT NULL
    );

    CREATE TABLE entitlements (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      product_id text NOT NULL REFERENCES products,
      starts_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      refunded_at timestamptz,
      billing_provider text CHECK (billing_provider IN ('apple', 'google')),
      purchase_id text,
      checked_at timestamptz NOT NULL,
      UNIQUE (billing_provider, purchase_id),
      CHECK ((billing_provider IS NULL) = (purchase_id IS NULL))
    );
    CREATE INDEX ON entitlements (user_id, product_id);
    CREATE UNIQUE INDEX entitlements_web ON entitlements (user_id, product_id) WHERE billing_provider IS NULL;
  `.execute(database);
}
