import type { LatLon } from '@saltbush/core/api/common';
import { serviceCategorySchema } from '@saltbush/core/api/routing';
import type { ServiceLocation } from '@saltbush/core/following/course-index';
import type { CourseHazard } from '@saltbush/core/following/hazards';
import { listOneWayHazards } from '@saltbush/core/following/one-way';
import { getRoadFilePath } from '@saltbush/core/offline/chunk-ids';
import { SERVICE_KINDS } from '@saltbush/core/pois/services';
import { GraphStore } from '@saltbush/core/routing/engine/graph-store';
import { getCategoryPhrase } from '@saltbush/core/search/categories';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queueHazardReport } from '../conditions/reports';
import { readProfile } from '../profile/repository';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { findCampsNear, findPoisNear } from '../search/find-camps';
import { POI_FILTERS_SETTING } from '../search/poi-filters';
import { useSetting } from '../settings/use-setting';
import { type Detour, type DetourRequest, findDetour } from './detours';
import { type FollowingState, getRouteFollower } from './route-follower';

/** One-way roads are looked for in the current interval of the course and the next. */
const ONE_WAY_INTERVAL_M = 50_000;
const GRAPH_CACHE_BYTES = 16_000_000;

export function useFollowing(): FollowingState {
  return useStore(getRouteFollower(useRuntime()).store);
}

type FollowerAction =
  'stopFollowing' | 'reverseDirection' | 'skipNextStop' | 'restorePreviousStop' | 'undoLastChange';

export function useFollowerAction(onSuccess?: () => void): UseMutationResult<void, Error, FollowerAction> {
  const follower = getRouteFollower(useRuntime());
  return useMutation({ mutationFn: (action) => follower[action](), onSuccess });
}

/** Takes `detour`, or turns back when it is null. With `reportPoint`, it also reports the road blocked there. */
export function useDetourDecision(
  onSuccess: () => void,
): UseMutationResult<void, Error, { detour: Detour | null; reportPoint: LatLon | null }> {
  const runtime = useRuntime();
  const { takeDetour, reverseDirection } = getRouteFollower(runtime);
  return useMutation({
    async mutationFn({ detour, reportPoint }) {
      await (detour ? takeDetour(detour.route, detour.change) : reverseDirection());
      if (reportPoint)
        await queueHazardReport(runtime, { point: reportPoint, hazard: 'road_blocked', isPassable: false });
    },
    onSuccess,
  });
}

/** Calculated once for each `request`, from where the traveller is then. */
export function useDetour(request: DetourRequest): UseQueryResult<Detour | null> {
  const runtime = useRuntime();
  const { route, progress, revision } = useFollowing();
  return useQuery({
    queryKey: ['detour', revision, request],
    queryFn:
      route && progress
        ? ({ signal }) => findDetour(runtime, { route, progress }, request, signal)
        : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
}

/** Undefined unless the route is followed in reverse. */
export function useOneWayHazards(): CourseHazard[] | undefined {
  const { chunkStorage } = useRuntime().services;
  const { route, progress, revision } = useFollowing();
  const startM = Math.floor((progress?.alongM ?? 0) / ONE_WAY_INTERVAL_M) * ONE_WAY_INTERVAL_M;
  return useQuery({
    queryKey: ['oneWayHazards', revision, startM],
    queryFn:
      route?.isReversed && progress
        ? () =>
            listOneWayHazards(
              route.course,
              { startM, endM: startM + 2 * ONE_WAY_INTERVAL_M },
              new GraphStore((fileId) => chunkStorage.readFile(getRoadFilePath(fileId)), GRAPH_CACHE_BYTES),
            )
        : skipToken,
    staleTime: Infinity,
  }).data;
}

/** Camps near each of `campPoints`, and fuel, water and dump points near each of `servicePoints`. */
async function findServicesNear(
  runtime: Runtime,
  campPoints: LatLon[],
  servicePoints: LatLon[],
): Promise<ServiceLocation[]> {
  const needsDiesel = (await readProfile(runtime.database)).fuelType === 'diesel';
  const searches = [
    ...campPoints.map((point) => findCampsNear(runtime, point)),
    ...servicePoints.flatMap((point) =>
      SERVICE_KINDS.map(async (category) =>
        (await findPoisNear(runtime, getCategoryPhrase([category])!, point)).map((poi) => ({
          ...poi,
          category,
        })),
      ),
    ),
  ];
  return (await Promise.all(searches))
    .flat()
    .filter(({ category, facts }) => !(needsDiesel && category === 'fuel' && facts?.diesel === false))
    .flatMap(({ id, name, lat, lon, isClosed, isUnconfirmed, ...poi }) => {
      const { data: category } = serviceCategorySchema.safeParse(poi.category);
      return category && !isClosed ? { poiId: id, name, lat, lon, category, isUnconfirmed } : [];
    });
}

export function useServicesNear(
  campPoints: LatLon[],
  servicePoints: LatLon[],
): UseQueryResult<ServiceLocation[]> {
  const runtime = useRuntime();
  const { value: filters } = useSetting(POI_FILTERS_SETTING);
  return useQuery({
    queryKey: ['servicesNear', campPoints, servicePoints, filters],
    queryFn: () => findServicesNear(runtime, campPoints, servicePoints),
    placeholderData: keepPreviousData,
  });
}
