import {
  type HomeZone,
  homeZoneListSchema,
  type SharedTrip,
  shareLinkSchema,
  type ShareRequest,
  type ShareStatus,
  shareStatusSchema,
  type ZoneTrip,
  zoneTripListSchema,
} from '@saltbush/core/api/sharing';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { updateProfile } from '../profile/repository';
import { useRuntime } from '../runtime/context';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { getSyncEngine } from '../sync/engine';
import { revokeShareLink, saveShareToken } from '../trips/share-link';
import { type CopyOutcome, copySharedTrip, fetchSharedTrip } from './shared-trip';

const REFRESH_INTERVAL_MS = 30_000;
const ZONES_PATH = '/account/privacy-zones';
const ZONES_QUERY_KEY = ['homeZones'];

function syncRecords(runtime: Runtime): Promise<void> {
  return getSyncEngine(runtime).runSync({ isManual: true, skipsPhotos: true });
}

/** The data is null once the link is revoked. A completed trip is polled only while it shows a position. */
export function useSharedTrip(token: string): UseQueryResult<SharedTrip | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['sharedTrip', token],
    queryFn: ({ signal }) => fetchSharedTrip(api, token, signal),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && (data.state !== 'completed' || data.lastPosition) ? REFRESH_INTERVAL_MS : false,
  });
}

export function useCopySharedTrip(
  token: string,
): UseMutationResult<CopyOutcome, Error, { allowsDuplicate: boolean }> {
  const runtime = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (options) => copySharedTrip(runtime, token, options),
  });
}

/** Loads after a sync, so it describes what this device holds. `hideStart` previews that choice. */
export function useShareStatus(tripId: string, hideStart: boolean | undefined): UseQueryResult<ShareStatus> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['shareStatus', tripId, hideStart],
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      await syncRecords(runtime);
      return runtime.api.requestJson(`/trips/${tripId}/share`, shareStatusSchema, {
        query: { hideStart },
        signal,
      });
    },
  });
}

/** Creates the link, or changes what it shows. */
export function useShareTrip(tripId: string): UseMutationResult<void, Error, ShareRequest> {
  const { api, database, queryClient } = useRuntime();
  return useMutation({
    // A request that completed after a revocation would create a new link.
    scope: { id: tripId },
    async mutationFn(body) {
      const { token } = await api.requestJson(`/trips/${tripId}/share`, shareLinkSchema, { body });
      await saveShareToken(database, tripId, token);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['shareStatus', tripId] }),
  });
}

export function useRevokeShare(tripId: string): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ scope: { id: tripId }, mutationFn: () => revokeShareLink(runtime, tripId) });
}

export function useHomeZones(): UseQueryResult<HomeZone[]> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ZONES_QUERY_KEY,
    gcTime: 0,
    async queryFn({ signal }) {
      await syncRecords(runtime);
      return (await runtime.api.requestJson(ZONES_PATH, homeZoneListSchema, { signal })).items;
    },
  });
}

/**
 * Takes `isEnabled`. Switching off first passes the affected trips to `requestConfirmation`, and removes
 * Home when `zone` is its zone.
 */
export function useSetZoneEnabled(
  zone: HomeZone,
  requestConfirmation: (trips: ZoneTrip[]) => Promise<boolean>,
): UseMutationResult<void, Error, boolean> {
  const runtime = useRuntime();
  const { api, database, queryClient } = runtime;
  const path = `${ZONES_PATH}/${zone.id}`;
  return useMutation({
    async mutationFn(isEnabled) {
      if (!isEnabled) {
        const { items } = await api.requestJson(`${path}/trips`, zoneTripListSchema);
        if (!(await requestConfirmation(items))) return;
        if (zone.isCurrent) await updateProfile(database, { home: null }, getTimestamp(runtime));
        await syncRecords(runtime);
      }
      await api.requestNoContent(path, { method: 'PATCH', body: { isEnabled } });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ZONES_QUERY_KEY }),
  });
}
