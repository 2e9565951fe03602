import type { Plan } from '@saltbush/core/routing/plan';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { readTripPlan, SERVICE_TABLE_NAMES } from './plan-repository';

export function useTripPlan(tripId: string | null): UseQueryResult<Plan | null> {
  return useLocalQuery({
    queryKey: ['tripPlan', tripId],
    tableNames: ['routePlans', 'profiles', ...SERVICE_TABLE_NAMES],
    read: async (database) => (tripId ? readTripPlan(database, tripId) : null),
  });
}
