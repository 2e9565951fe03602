import type { Billing } from '../../lib/services/billing';

/** The app has no store client, because one needs a native billing library. */
export function createBilling(): Billing {
  return {
    provider: null,
    listProducts: async () => [],
    purchase: async () => ({ outcome: 'unavailable' }),
    restore: async () => [],
  };
}
