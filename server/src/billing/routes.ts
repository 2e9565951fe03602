import type { ServerContext } from '../context';
import type { App } from '../http/server';
import type { ReceiptVerifiers } from './receipt-verifiers';

// SKELETON
export async function registerBillingRoutes(
  _app: App,
  _context: ServerContext,
  _verifiers: ReceiptVerifiers,
): Promise<void> {}
