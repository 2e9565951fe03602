import {
  shareLinkSchema,
  type ShareRequest,
  type ShareStatus,
  shareStatusSchema,
} from '@saltbush/core/api/sharing';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { getSyncEngine } from '../sync/engine';

interface TripSharing {
  /** Loads after a sync, so it describes what this device holds. */
  statusQuery: UseQueryResult<ShareStatus>;
  shareMutation: UseMutationResult<void, Error, ShareRequest>;
  revokeMutation: UseMutationResult<void, Error, void>;
}

export function useTripSharing(tripId: string): TripSharing {
  const runtime = useRuntime();
  const { api, database, queryClient } = runtime;
  const path = `/trips/${tripId}/share`;
  const queryKey = ['shareStatus', tripId];

  async function storeChanges(changes: Pick<ShareStatus, 'link'> & Partial<ShareStatus>): Promise<void> {
    queryClient.setQueryData<ShareStatus>(queryKey, (status) => status && { ...status, ...changes });
    await database.runStatement('UPDATE trips SET shareToken = ? WHERE id = ?', [
      changes.link?.token ?? null,
      tripId,
    ]);
  }

  return {
    statusQuery: useQuery({
      queryKey,
      gcTime: 0,
      async queryFn({ signal }) {
        await getSyncEngine(runtime).runSync({ isManual: true, skipsPhotos: true });
        return api.requestJson(path, shareStatusSchema, { signal });
      },
    }),
    shareMutation: useMutation({
      async mutationFn({ hideStart }) {
        const link = await api.requestJson(path, shareLinkSchema, { body: { hideStart } });
        await storeChanges({ link, ...(hideStart !== undefined && { hidesStart: hideStart }) });
      },
    }),
    revokeMutation: useMutation({
      async mutationFn() {
        await api.requestNoContent(path, { method: 'DELETE' });
        await storeChanges({ link: null });
      },
    }),
  };
}
