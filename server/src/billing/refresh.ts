import type { StorageContext } from '../context';
import type { ReceiptVerifiers } from './receipt-verifiers';

// SKELETON
export async function refreshEntitlements(
  _context: StorageContext,
  _verifiers: ReceiptVerifiers,
): Promise<void> {}
