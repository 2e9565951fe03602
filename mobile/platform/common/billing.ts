import type { Billing } from '../../lib/services/billing';

// SKELETON
export function createBilling(): Billing {
  return {};
}
