import type { PushRequest, PushResponse } from '@saltbush/core/api/sync';
import { applyPush } from '@saltbush/core/sync/apply-push';
import type { StorageContext } from '../context';
import { listSkippedRanges } from '../sync-storage/revisions';
import { withSyncStore } from '../sync-storage/sync-store';

export function pushChanges(
  { database, getTime }: StorageContext,
  ownerId: string,
  request: PushRequest,
): Promise<PushResponse> {
  return database.transaction().execute(async (transaction) => ({
    ...(await withSyncStore(transaction, ownerId, getTime(), (store) => applyPush(store, request))),
    skippedRanges: await listSkippedRanges(transaction, ownerId, Number(request.since ?? 0)),
  }));
}
