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
      /** The end of the paid period, whether or not it was refunded. */
      expiresAt: string;
      refundedAt: string | null;
      /** Null, as is `purchaseId`, for an entitlement with source `web`. */
      billingProvider: BillingProvider | null;
      purchaseId: string | null;
      checkedAt: string;
    };
  }
}
