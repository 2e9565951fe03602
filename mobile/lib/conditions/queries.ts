import type { LatLon } from '@saltbush/core/api/common';
import type { ConditionReportRequest, ConditionSource, RoadCondition } from '@saltbush/core/api/conditions';
import type { SearchResult } from '@saltbush/core/api/search';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../auth/use-session';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { useLocalQuery } from '../runtime/use-local-query';
import { useSearch } from '../search/use-search';
import { readSetting } from '../settings/settings';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';
import {
  CONDITION_TABLE_NAMES,
  type HazardDraft,
  listConditions,
  listOwnReports,
  OWN_REPORT_TABLE_NAMES,
  type OwnReport,
  queueHazardReport,
  queueReport,
  type ReportDraft,
  sentReports,
  withdrawReport,
} from './reports';
import {
  CLOSURES_UPDATED_SETTING,
  type PublishedConditions,
  readPublishedConditions,
  refreshConditions,
} from './repository';

const REFRESH_INTERVAL_MS = 300_000;
const STATION_RADIUS_M = 1000;

/** Screens read conditions from the device, so a slow connection does not delay them; this refreshes them in the background. */
function useConditionRefresh(): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'conditions'],
    queryFn: () => refreshConditions(runtime).then(() => null),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useUpdateConditions(): UseMutationResult<unknown, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => refreshConditions(runtime) });
}

/** Every condition that applies to this traveller, their undecided reports included. Undefined while loading. */
export function useConditions(): readonly RoadCondition[] | undefined {
  useConditionRefresh();
  return useLocalQuery({ queryKey: ['conditions'], tableNames: CONDITION_TABLE_NAMES, read: listConditions })
    .data;
}

export function usePublishedConditions(): PublishedConditions | undefined {
  useConditionRefresh();
  return useLocalQuery({
    queryKey: ['publishedConditions'],
    tableNames: ['conditionPartitions'],
    read: readPublishedConditions,
  }).data;
}

/** `updatedAt` is the time of the last successful refresh. */
export function useConditionStatus(): { updatedAt: string | null; sources: ConditionSource[] } | undefined {
  const sources = usePublishedConditions()?.sources;
  const { data: updatedAt } = useLocalQuery({
    queryKey: ['conditionsUpdatedAt'],
    tableNames: ['settings'],
    read: (database) => readSetting(database, CLOSURES_UPDATED_SETTING),
  });
  return sources && updatedAt !== undefined ? { updatedAt, sources } : undefined;
}

/** The traveller's own reports, newest first: from the device, with their status refreshed when online. */
export function useOwnReports(): OwnReport[] | undefined {
  const runtime = useRuntime();
  useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'conditionReports'],
    queryFn: () => sentReports.refreshItems(runtime).then(() => null),
    enabled: Boolean(useSession().token),
    staleTime: 0,
  });
  return useLocalQuery({
    queryKey: ['conditionReports'],
    tableNames: OWN_REPORT_TABLE_NAMES,
    read: listOwnReports,
  }).data;
}

function describeSavedReport({ session, connectivity }: Runtime): string {
  if (!session.store.getState().token) return 'Report saved for your routes. Sign in to share it.';
  return connectivity.store.getState().isOnline
    ? 'Thanks. Others see your report once a moderator approves it.'
    : 'Report saved. It sends when you’re back online.';
}

export function useSendReport(
  onSaved?: () => void,
): UseMutationResult<ConditionReportRequest, Error, HazardDraft | ReportDraft> {
  const runtime = useRuntime();
  const { showToast, showError } = runtime.feedback;
  return useMutation({
    mutationFn: (draft) =>
      'point' in draft ? queueHazardReport(runtime, draft) : queueReport(runtime, draft),
    onSuccess(report) {
      const action = { label: 'Undo', onPress: () => void withdrawReport(runtime, report).catch(showError) };
      showToast({ message: describeSavedReport(runtime), tone: 'success', action });
      onSaved?.();
    },
  });
}

export function useWithdrawReport(): UseMutationResult<void, Error, ConditionReportRequest> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(report) {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: 'Delete your report?',
        message: 'It stops applying to your routes, and no one else will see it.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await withdrawReport(runtime, report);
    },
  });
}

/** The nearest fuel station within about STATION_RADIUS_M of the point. */
export function useNearestStation({ lat, lon }: LatLon): SearchResult | undefined {
  const request = useMemo(
    () => ({ q: 'fuel', bbox: createBboxAround({ lat, lon }, STATION_RADIUS_M) }),
    [lat, lon],
  );
  return [...(useSearch(request).data?.response.pois ?? [])]
    .filter(({ category }) => category === 'fuel')
    .sort(
      (first, second) => measureDistanceM({ lat, lon }, first) - measureDistanceM({ lat, lon }, second),
    )[0];
}
