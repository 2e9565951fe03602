import { type QueueCounts, queueCountsSchema } from '@saltbush/core/api/moderation';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '../auth/use-session';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';

/** Undefined until loaded, and for anyone but a moderator. Refreshed when the screen gains focus. */
export function useQueueCounts(): QueueCounts | undefined {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const isModerator = useSession().user?.role === 'moderator';
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'queueCounts'],
    queryFn: ({ signal }) => api.requestJson('/moderation/counts', queueCountsSchema, { signal }),
    staleTime: 0,
    enabled: isFocused && isModerator,
  }).data;
}

export function usePendingCount(): number | undefined {
  const counts = useQueueCounts();
  return counts && Object.values(counts).reduce((sum, count) => sum + count);
}
