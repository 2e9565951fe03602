import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '../api/products';
import { DAY_MS } from '../format/dates';

export const SUBSCRIPTION_MONTHS = 12;
const EXPIRY_WARNING_MS = 14 * DAY_MS;
/** How long a product's downloads stay on the device after its entitlement ends. */
export const FILE_RETENTION_MS = 30 * DAY_MS;

export type SubscriptionStatus = 'none' | 'active' | 'expiring' | 'expired' | 'refunded';

export type EntitlementTerm = Pick<Entitlement, 'expiresAt' | 'state'>;

export function getSubscriptionStatus(term: EntitlementTerm | undefined, nowMs: number): SubscriptionStatus {
  if (!term) return 'none';
  if (term.state !== 'active') return term.state;
  const remainingMs = Date.parse(term.expiresAt) - nowMs;
  if (remainingMs <= 0) return 'expired';
  return remainingMs <= EXPIRY_WARNING_MS ? 'expiring' : 'active';
}

export function isSubscribed(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'expiring';
}

/** Keeps, for each product, the entitlement with the latest `expiresAt`. */
export function selectLatestEntitlements(entitlements: readonly Entitlement[]): Entitlement[] {
  const byExpiry = [...entitlements].sort(
    (first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
  );
  return [...new Map(byExpiry.map((entitlement) => [entitlement.productId, entitlement])).values()];
}

export function getTermEnd(start: Date, monthCount = SUBSCRIPTION_MONTHS): string {
  return addMonths(start, monthCount).toISOString();
}
