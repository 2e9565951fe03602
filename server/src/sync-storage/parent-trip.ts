import { resolveLiveTrip } from '@saltbush/core/sync/conflict-copies';
import type { Database } from '../database/connection';
import { lockOwner } from './revisions';
import { createSyncStore } from './sync-store';

/**
 * Returns the trip that new content for `tripId` goes into: itself, or its conflict copy when it is
 * deleted. Returns null when `ownerId` has no such trip. The owner stays locked until `transaction` ends.
 */
export async function resolveParentTripId(
  transaction: Database,
  ownerId: string,
  tripId: string,
  now: Date,
): Promise<string | null> {
  await lockOwner(transaction, ownerId);
  const store = createSyncStore(transaction, ownerId, now);
  const trip = await store.findRecord('trips', tripId);
  return trip?.ownerId === ownerId ? (await resolveLiveTrip({ store }, trip)).id : null;
}
