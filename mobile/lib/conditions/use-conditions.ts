import type { ConditionQuery, MappedCondition } from '@saltbush/core/api/conditions';
import { useQuery } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { listStoredConditions, refreshConditions } from './repository';

const REFRESH_INTERVAL_MS = 300_000;

/**
 * The conditions that match `query`, undefined while loading. They are read from the device, so a weak
 * connection delays nothing, and refreshed from the server behind that.
 */
export function useConditions(query: ConditionQuery): MappedCondition[] | undefined {
  const runtime = useRuntime();
  useQuery({
    queryKey: ['conditions', query],
    queryFn: () => refreshConditions(runtime, query).then(() => null),
    enabled: Boolean(query.bboxes?.length || query.trackIds?.length),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return useLocalQuery({
    queryKey: ['conditions', query],
    tableNames: ['trackConditions'],
    read: (database) => listStoredConditions(database, query),
  }).data;
}
