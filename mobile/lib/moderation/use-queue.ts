import {
  type DecisionRequest,
  type QueueItem,
  queueItemSchema,
  type SubmissionKind,
} from '@saltbush/core/api/moderation';
import { type UseInfiniteQueryResult, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY, usePagedQuery } from '../submissions/use-paged-query';

export function useQueue(kind: SubmissionKind | null): UseInfiniteQueryResult<QueueItem[]> {
  return usePagedQuery({ path: '/moderation/queue', query: { kind }, itemSchema: queueItemSchema });
}

/** The queue reloads after a refusal too, so that an edited item shows its new content. */
export function useDecision({
  id,
  revision,
}: QueueItem): UseMutationResult<void, Error, Omit<DecisionRequest, 'revision'>> {
  const { api, feedback, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => api.requestNoContent(`/moderation/${id}`, { body: { ...request, revision } }),
    onSuccess: (_result, { decision }) =>
      feedback.showToast({ message: decision === 'approve' ? 'Approved' : 'Rejected', tone: 'success' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}
