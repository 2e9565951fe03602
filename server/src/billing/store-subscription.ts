/** A subscription as its store reports it. */
export interface StoreSubscription {
  /** Constant across renewals, and itself valid as a receipt. */
  purchaseId: string;
  /** The user id that the app attached to the purchase. */
  accountId: string | null;
  startsAt: string;
  /** The end of access, including any grace period. */
  expiresAt: string;
  /** Null when the current period is not refunded; undefined when the store's response does not specify it. */
  refundedAt: string | null | undefined;
  /** An earlier purchase that this one supersedes. */
  replacedPurchaseId?: string;
  /** Present while the store awaits confirmation that access was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /**
   * Queries the store for `receipt`. Resolves to null when it has no such subscription to `storeProductId`, and to
   * 'pending' before the first payment. Rejects when the store returns no valid response.
   */
  findSubscription: (
    receipt: string,
    storeProductId: string,
  ) => Promise<StoreSubscription | 'pending' | null>;
}
