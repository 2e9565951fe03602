import type { Environment } from '../config';

// SKELETON
export type ReceiptVerifiers = Partial<Record<'apple' | 'google', unknown>>;

export function createStoreVerifiers(_environment: Environment): ReceiptVerifiers {
  return {};
}
