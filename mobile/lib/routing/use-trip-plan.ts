import type { Plan } from '@saltbush/core/routing/plan';
import type { UseQueryResult } from '@tanstack/react-query';
import { CONDITION_TABLE_NAMES } from '../conditions/reports';
import { useLocalQuery } from '../runtime/use-local-query';
import { readTripPlan } from './plan-repository';

export function useTripPlan(tripId: string | null): UseQueryResult<Plan | null> {
  return useLocalQuery({
    queryKey: ['tripPlan', tripId],
    tableNames: ['routePlans', 'profiles', 'poiCommunity', ...CONDITION_TABLE_NAMES],
    read: async (database) => (tripId ? readTripPlan(database, tripId) : null),
  });
}
