import type { BillingProvider } from '@saltbush/core/api/products';

interface StoreOffer {
  storeProductId: string;
  /** For 12 months, in the store's currency: "$29.99". */
  formattedPrice: string;
}

export interface StorePurchase {
  storeProductId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

type PurchaseResult =
  { outcome: 'purchased'; receipt: string } | { outcome: 'cancelled' | 'pending' | 'unavailable' };

/** An app store. A purchase unlocks nothing until the server has verified its receipt. */
export interface Billing {
  /** Null where purchases are unavailable. */
  provider: BillingProvider | null;
  listProducts: (storeProductIds: string[]) => Promise<StoreOffer[]>;
  /** `accountId` is sent as Apple's `appAccountToken` or Google's obfuscated account id. */
  purchase: (storeProductId: string, accountId: string) => Promise<PurchaseResult>;
  restore: (accountId: string) => Promise<StorePurchase[]>;
}
