import type { ReceiptVerifiers } from '@saltbush/server/billing/receipt-verifiers';
import type { ServerContext } from '@saltbush/server/context';
import type { App } from '@saltbush/server/http/server';

// SKELETON
export function createFakeStore(_context: ServerContext): {
  receiptVerifiers: ReceiptVerifiers;
  registerRoutes: (app: App) => void;
} {
  return { receiptVerifiers: {}, registerRoutes: () => undefined };
}
