import type { PushRequest, PushResponse } from '@saltbush/core/api/sync';
import { applyPush } from '@saltbush/core/sync/apply-push';
import type { StorageContext } from '../context';
import { lockOwner } from '../trips/revisions';
import { createSyncStore } from '../trips/sync-store';

export function pushChanges(
  { database, getTime }: StorageContext,
  ownerId: string,
  request: PushRequest,
): Promise<PushResponse> {
  return database.transaction().execute(async (transaction) => {
    const latestRevision = await lockOwner(transaction, ownerId);
    return applyPush(createSyncStore(transaction, ownerId, getTime()), request, latestRevision);
  });
}
