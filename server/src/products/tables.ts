import type { BillingProvider, ProductRaster } from '@saltbush/core/api/products';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    products: {
      id: string;
      name: string;
      description: string;
      appleProductId: string | null;
      googleProductId: string | null;
      raster: JSONColumnType<ProductRaster>;
    };
    entitlements: {
      id: Generated<string>;
      userId: string;
      productId: string;
      startsAt: string;
      expiresAt: string;
      isRefunded: Generated<boolean>;
      /** Null, as is `purchaseId`, for an entitlement with source `web`. */
      billingProvider: BillingProvider | null;
      purchaseId: string | null;
      checkedAt: string;
    };
  }
}
