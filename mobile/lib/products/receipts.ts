import { entitlementSchema, verifyRequestSchema } from '@saltbush/core/api/products';
import { defineOutbox } from '../outbox/outbox';
import { refreshCatalogue } from './refresh';

/** A receipt is stored until it is verified, so that a connection failure loses no payment. */
export const receiptOutbox = defineOutbox({
  kind: 'receipt',
  schema: verifyRequestSchema,
  getKey: ({ productId, receipt }) => `${productId} ${receipt}`,
  isUnlisted: true,
  async send({ runtime, api }, request) {
    const entitlement = await api.requestJson('/entitlements/verify', entitlementSchema, { body: request });
    await refreshCatalogue(runtime);
    return entitlement;
  },
});
