import type { PushRequest, PushResponse } from '@saltbush/core/api/sync';
import { applyPush } from '@saltbush/core/sync/apply-push';
import type { StorageContext } from '../context';
import { listSkippedRanges, lockOwner } from '../sync-storage/revisions';
import { createSyncStore } from '../sync-storage/sync-store';

export function pushChanges(
  { database, getTime }: StorageContext,
  ownerId: string,
  request: PushRequest,
): Promise<PushResponse> {
  return database.transaction().execute(async (transaction) => {
    const latestRevision = await lockOwner(transaction, ownerId);
    return {
      ...(await applyPush(createSyncStore(transaction, ownerId, getTime()), request, latestRevision)),
      skippedRanges: await listSkippedRanges(transaction, ownerId, Number(request.since ?? 0)),
    };
  });
}
