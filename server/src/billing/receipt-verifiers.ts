import type { BillingProvider } from '@saltbush/core/api/products';
import type { Environment } from '../config';
import { createAppStoreVerifier } from './app-store';
import { createGooglePlayVerifier } from './google-play';
import type { ReceiptVerifier } from './store-subscription';

/** The receipts of a provider that has no verifier are rejected. */
export type ReceiptVerifiers = Partial<Record<BillingProvider, ReceiptVerifier>>;

/** A store is configured once any of its variables is set, and its other required variables must then be valid. */
export function createStoreVerifiers(environment: Environment): ReceiptVerifiers {
  const hasVariable = (prefix: string): boolean =>
    Object.entries(environment).some(([name, value]) => value && name.startsWith(prefix));
  return {
    ...(hasVariable('APP_STORE_') && { apple: createAppStoreVerifier(environment) }),
    ...(hasVariable('GOOGLE_PLAY_') && { google: createGooglePlayVerifier(environment) }),
  };
}
