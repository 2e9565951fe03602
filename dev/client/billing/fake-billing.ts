import type { Billing } from '@saltbush/mobile/lib/services/billing';
import type { Services } from '@saltbush/mobile/lib/services/services';

// SKELETON
export function createFakeBilling(services: Services): Billing {
  return services.billing;
}
