import type { LatLon } from '@saltbush/core/api/common';
import { poiSchema } from '@saltbush/core/api/pois';
import type { AvoidedStretch, Route } from '@saltbush/core/api/routing';
import type { SearchResult } from '@saltbush/core/api/search';
import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import { getPointCell } from '@saltbush/core/offline/cells';
import { getRoadFilePath } from '@saltbush/core/offline/chunk-ids';
import { matchFilters } from '@saltbush/core/pois/filters';
import { getCellFileId } from '@saltbush/core/routing/engine/routing-data';
import type { Plan } from '@saltbush/core/routing/plan';
import {
  type CampSource,
  isCampReachable,
  type ProposedNight,
  proposeNights,
} from '@saltbush/core/routing/split-days';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readOfflinePoi } from '../pois/repository';
import { readProfile } from '../profile/repository';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { useLocalQuery } from '../runtime/use-local-query';
import { findCampsNear } from '../search/find-camps';
import { POI_FILTERS_SETTING } from '../search/poi-filters';
import { useSetting } from '../settings/use-setting';
import { avoidStretch } from './draft';

export const NEARBY_CAMP_RADIUS_M = 100_000;
const VERTEX_SAMPLE_INTERVAL = 10;

/** Camps for the traveller's filters and vehicle, and for what the plan avoids. */
export async function createCampSource(
  runtime: Runtime,
  avoid: Plan['avoid'],
  signal?: AbortSignal,
): Promise<CampSource> {
  const { api, database } = runtime;
  const vehicle = await readProfile(database);
  return {
    async listCamps(point) {
      const camps = signal?.aborted ? [] : await findCampsNear(runtime, point);
      return camps.flatMap((camp) => {
        const isSuitable = matchFilters(camp.facts, vehicle.towing === 'caravan' ? ['caravans'] : []);
        return isSuitable === false ? [] : { ...camp, isUnconfirmed: camp.isUnconfirmed || !isSuitable };
      });
    },
    async isReachable({ id }) {
      const poi =
        (await readOfflinePoi(database, id)) ?? (await api.requestJson(`/pois/${id}`, poiSchema, { signal }));
      return isCampReachable(poi, { vehicle, avoid });
    },
  };
}

export function useProposedNights(
  plan: Plan & { route: Route },
  hours: number,
): UseQueryResult<ProposedNight[]> {
  const runtime = useRuntime();
  const { value: filters, isLoaded } = useSetting(POI_FILTERS_SETTING);
  return useQuery({
    queryKey: ['proposedNights', plan.stops, plan.route.distanceM, hours, filters],
    queryFn: async ({ signal }) =>
      proposeNights(plan, hours * 3600, await createCampSource(runtime, plan.avoid, signal)),
    enabled: isLoaded,
    gcTime: 0,
  });
}

/** The suitable camps within NEARBY_CAMP_RADIUS_M of `point`, nearest first. */
export function useNearbyCamps({ lat, lon }: LatLon, avoid: Plan['avoid']): UseQueryResult<SearchResult[]> {
  const runtime = useRuntime();
  const { value: filters, isLoaded } = useSetting(POI_FILTERS_SETTING);
  return useQuery({
    queryKey: ['nearbyCamps', lat, lon, avoid, filters],
    async queryFn({ signal }) {
      const source = await createCampSource(runtime, avoid, signal);
      const getDistanceM = (camp: LatLon): number => measureDistanceM({ lat, lon }, camp);
      const camps = (await source.listCamps({ lat, lon }))
        .filter((camp) => getDistanceM(camp) <= NEARBY_CAMP_RADIUS_M)
        .sort((first, second) => getDistanceM(first) - getDistanceM(second));
      const reachability = await Promise.all(camps.map(source.isReachable));
      return camps.filter((_camp, index) => reachability[index]);
    },
    enabled: isLoaded,
    gcTime: 0,
  });
}

/** True when the device has the routing graph of the cells that a plan drives through. A download of release 1.0 has none. */
export function useHasRouteRoads({ stops, route }: Plan): boolean {
  const { chunkStorage } = useRuntime().services;
  const paths = useMemo(() => {
    const points = route?.geometry.coordinates
      .filter((_position, index) => index % VERTEX_SAMPLE_INTERVAL === 0)
      .map(toLatLon);
    return [...new Set((points ?? stops).map(getPointCell))].map(getCellFileId).map(getRoadFilePath);
  }, [stops, route]);
  const { data } = useLocalQuery({
    queryKey: ['routeRoads', paths],
    tableNames: ['offlineChunks'],
    read: async () => (await Promise.all(paths.map((path) => chunkStorage.hasFile(path)))).every(Boolean),
  });
  return data ?? false;
}

export function useAvoidStretch(onSuccess: () => void): UseMutationResult<void, Error, AvoidedStretch> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (stretch) => avoidStretch(runtime, stretch), onSuccess });
}
