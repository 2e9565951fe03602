import type { Bbox } from '@saltbush/core/api/common';
import { type EditMarker, editMarkerListSchema, type PoiChanges } from '@saltbush/core/api/poi-edits';
import { type Poi, type PoiDetails, poiSchema } from '@saltbush/core/api/pois';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { applyPoiEdits, getAddedPoiId } from '@saltbush/core/pois/edits';
import type { PoiKind } from '@saltbush/core/pois/kinds';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSession } from '../auth/use-session';
import { useConnectivity } from '../runtime/use-connectivity';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';
import { listOfflineEditMarkers, readOfflinePoi } from './repository';
import {
  editOutbox,
  isAwaitingDecision,
  listOwnEdits,
  type OwnEdit,
  sentEdits,
  withdrawEdit,
} from './own-edits';

export interface PoiQuery {
  data: Poi | undefined;
  error: Error | null;
  refetch: () => unknown;
}

const getQueryKey = (poiId: string): string[] => [...COMMUNITY_QUERY_KEY, 'poi', poiId];

const NO_EDITS: OwnEdit[] = [];

/** The traveller's edits of `poiId`, or of every POI, newest first; undefined until loaded. */
export function useOwnEdits(poiId?: string): OwnEdit[] | undefined {
  return useLocalQuery({
    queryKey: ['ownEdits', poiId],
    tableNames: ['outbox', 'ownSubmissions'],
    read: (database) => listOwnEdits(database, poiId),
  }).data;
}

/** `publicPoi` as its editor sees it: with their undecided edits, or built from the edit that added it. */
function applyOwnEdits(poiId: string, publicPoi: Poi | undefined, ownEdits: OwnEdit[]): Poi | undefined {
  const edits = ownEdits.filter((edit) => (edit.kind ? !publicPoi : isAwaitingDecision(edit))).reverse();
  const details = edits.length > 0 && applyPoiEdits({ id: poiId, mapped: publicPoi ?? null, edits });
  return details
    ? { ...computeRatingSummary({}, false), photoCount: 0, ...details, confirmedOn: publicPoi?.confirmedOn }
    : publicPoi;
}

/** The downloaded copy until the server responds, so that a slow connection does not delay rendering. */
export function usePoi(poiId: string): PoiQuery {
  const { api } = useRuntime();
  const local = useLocalQuery({
    queryKey: ['poi', poiId],
    tableNames: ['offlinePois', 'poiCommunity'],
    read: (database) => readOfflinePoi(database, poiId),
  });
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(poiId),
    queryFn: ({ signal }) => api.requestJson(`/pois/${encodeURIComponent(poiId)}`, poiSchema, { signal }),
    staleTime: 0,
  });
  // Signing in resets every server query. A POI is public, and the screen that started the sign-in must stay mounted.
  const [retainedPoi, setRetainedPoi] = useState(data);
  const serverPoi = data ?? (retainedPoi?.id === poiId ? retainedPoi : undefined);
  if (serverPoi !== retainedPoi) setRetainedPoi(serverPoi);
  const ownEdits = useOwnEdits(serverPoi?.id ?? poiId);
  const publicPoi = serverPoi ?? local.data ?? undefined;
  const poi = useMemo(
    () => applyOwnEdits(poiId, publicPoi, ownEdits ?? NO_EDITS),
    [poiId, publicPoi, ownEdits],
  );
  return { data: poi, error: local.isPending || !ownEdits ? null : error, refetch };
}

export function useSetVerified(poiId: string): UseMutationResult<Poi, Error, boolean> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (verified) =>
      api.requestJson(`/pois/${poiId}/verified`, poiSchema, { method: 'PUT', body: { verified } }),
    onSuccess: (poi) => queryClient.setQueryData(getQueryKey(poiId), poi),
  });
}

/** Fetches the moderators' decisions while any of `edits` is pending. */
export function useEditStatusRefresh(edits: OwnEdit[] | undefined): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'sentEdits'],
    queryFn: () => sentEdits.refreshItems(runtime).then(() => null),
    staleTime: 0,
    enabled: Boolean(edits?.some((edit) => 'status' in edit && edit.status === 'pending')),
  });
}

type NewEdit = { changes: PoiChanges } & ({ poi: Pick<PoiDetails, 'id' | 'name'> } | { kind: PoiKind });

/** Puts an edit in the outbox, and resolves to the id of its POI. */
export function useSubmitEdit(): UseMutationResult<string, Error, NewEdit> {
  const { database, services } = useRuntime();
  return useMutation({
    async mutationFn(edit) {
      const id = services.createId();
      const subject =
        'poi' in edit
          ? { poiId: edit.poi.id, poiName: edit.poi.name }
          : { poiId: getAddedPoiId(id), poiName: edit.changes.name ?? '', kind: edit.kind };
      const observedOn = formatIsoDate(services.getTimeMs());
      await editOutbox.enqueueItem(database, { id, changes: edit.changes, observedOn, ...subject });
      return subject.poiId;
    },
  });
}

export function useWithdrawEdit(): UseMutationResult<void, Error, OwnEdit> {
  const runtime = useRuntime();
  const ownerId = useSession().lastUser?.id ?? '';
  return useMutation({
    mutationFn: (edit) =>
      'status' in edit
        ? withdrawEdit({ runtime, ownerId, api: runtime.api }, edit)
        : editOutbox.cancelItem(runtime.database, edit),
    onError: () => runtime.queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}

/** Where approved edits make the map differ from its tiles: the downloaded markers until the server responds. */
export function useEditMarkers(bbox: Bbox | null): EditMarker[] | undefined {
  const { api } = useRuntime();
  const { isOnline } = useConnectivity();
  const local = useLocalQuery({
    queryKey: ['editMarkers', bbox],
    tableNames: ['offlinePois', 'poiCommunity'],
    read: async (database) => (bbox ? listOfflineEditMarkers(database, bbox) : []),
  });
  const server = useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'editMarkers', bbox],
    queryFn: ({ signal }) =>
      api.requestJson('/poi-edits/markers', editMarkerListSchema, { query: { bbox: bbox?.join() }, signal }),
    enabled: isOnline && bbox !== null,
  });
  return server.data?.items ?? local.data;
}
