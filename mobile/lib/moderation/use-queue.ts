import {
  type DecisionRequest,
  type QueueItem,
  queueItemSchema,
  type SubmissionKind,
  type Suspension,
  suspensionSchema,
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

export function useSuspensions(): UseInfiniteQueryResult<Suspension[]> {
  return usePagedQuery({ path: '/moderation/suspensions', itemSchema: suspensionSchema });
}

export function useSuspendAuthor({
  authorId,
  authorName,
}: QueueItem): UseMutationResult<void, Error, string> {
  const { api, feedback, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (reason) =>
      api.requestNoContent(`/moderation/suspensions/${authorId}`, { method: 'PUT', body: { reason } }),
    onSuccess: () => feedback.showToast({ message: `Suspended ${authorName}`, tone: 'success' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}

export function useLiftSuspension(): UseMutationResult<void, Error, Suspension> {
  const { api, feedback, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ authorId }) =>
      api.requestNoContent(`/moderation/suspensions/${authorId}`, { method: 'DELETE' }),
    onSuccess: (_result, { authorName }) =>
      feedback.showToast({ message: `${authorName} can post again`, tone: 'success' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}
