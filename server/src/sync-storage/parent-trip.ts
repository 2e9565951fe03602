import { resolveLiveTrip } from '@saltbush/core/sync/conflict-copies';
import type { Database } from '../database/connection';
import { withSyncStore } from './sync-store';

/**
 * Returns the trip that new content for `tripId` goes into: itself, or its conflict copy when it is
 * deleted. Returns null when `ownerId` has no such trip. The owner stays locked until `transaction` ends.
 */
export function resolveParentTripId(
  transaction: Database,
  ownerId: string,
  tripId: string,
  now: Date,
): Promise<string | null> {
  return withSyncStore(transaction, ownerId, now, async (store) => {
    const trip = await store.findRecord('trips', tripId.toLowerCase());
    return trip?.ownerId === ownerId ? (await resolveLiveTrip({ store }, trip)).id : null;
  });
}
