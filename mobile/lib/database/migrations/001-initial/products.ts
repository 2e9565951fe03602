export const PRODUCTS_SCHEMA = `
  CREATE TABLE products (id TEXT PRIMARY KEY, productJson TEXT NOT NULL);

  -- Each account's latest entitlement to a product, as the server reported it at checkedAt (server time).
  CREATE TABLE entitlements (
    ownerId TEXT NOT NULL,
    productId TEXT NOT NULL,
    state TEXT NOT NULL,
    expiresAt TEXT NOT NULL,
    checkedAt TEXT NOT NULL,
    clockLeadMs INTEGER NOT NULL,
    PRIMARY KEY (ownerId, productId)
  );

  CREATE TABLE unverifiedReceipts (
    ownerId TEXT NOT NULL,
    billingProvider TEXT NOT NULL,
    productId TEXT NOT NULL,
    receipt TEXT NOT NULL,
    PRIMARY KEY (ownerId, receipt)
  );`;
