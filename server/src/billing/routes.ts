import { entitlementSchema, verifyRequestSchema } from '@saltbush/core/api/products';
import { enforceHourlyLimit } from '../auth/rate-limit';
import { requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import type { ReceiptVerifiers } from './receipt-verifiers';
import { verifyReceipt } from './verify-receipt';

/** Each verification counts towards the store API's quota. */
const MAX_VERIFICATIONS_PER_HOUR = 60;

export async function registerBillingRoutes(
  app: App,
  context: ServerContext,
  verifiers: ReceiptVerifiers,
): Promise<void> {
  app.post(
    '/entitlements/verify',
    {
      schema: {
        summary: 'Check a receipt with its store and record the entitlement',
        body: verifyRequestSchema,
        response: { 200: entitlementSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      await enforceHourlyLimit(context, `verify-receipt:${user.id}`, MAX_VERIFICATIONS_PER_HOUR);
      return verifyReceipt(context, verifiers, { ...request.body, userId: user.id }, request.log);
    },
  );
}
