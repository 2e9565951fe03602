import {
  type DecisionRequest,
  type QueueCounts,
  queueCountsSchema,
  type QueueItem,
  queueItemSchema,
  revisionSchema,
  type SubmissionKind,
  type Suspension,
  suspensionSchema,
} from '@saltbush/core/api/moderation';
import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ApiError } from '../api/errors';
import { useSession } from '../auth/use-session';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY, usePagedQuery } from '../submissions/use-paged-query';

const QUEUE_PATH = '/moderation/queue';

export function useModerationQueue(kind: SubmissionKind | null): UseInfiniteQueryResult<QueueItem[]> {
  return usePagedQuery({ path: QUEUE_PATH, query: { kind }, itemSchema: queueItemSchema });
}

type Decision = Omit<DecisionRequest, 'revision'>;

interface DecisionControls {
  /** The decision that this card has made and can undo. */
  decision: Decision['decision'] | null;
  isPending: boolean;
  /** Null undoes `decision`. */
  sendDecision: UseMutationResult<void, Error, Decision | null>['mutate'];
}

/**
 * A decided item stays in the loaded queue, so that the other cards do not shift between taps. The queue reloads
 * after an error, so that an edited item shows its new content.
 */
export function useDecision({ id, revision: loadedRevision }: QueueItem): DecisionControls {
  const { api, queryClient } = useRuntime();
  const [revision, setRevision] = useState(loadedRevision);
  const [decision, setDecision] = useState<DecisionControls['decision']>(null);
  const { mutate: sendDecision, isPending } = useMutation({
    async mutationFn(request: Decision | null) {
      const options = { body: { ...request, revision } };
      if (request) await api.requestNoContent(`/moderation/${id}`, options);
      else setRevision((await api.requestJson(`/moderation/${id}/undo`, revisionSchema, options)).revision);
      setDecision(request?.decision ?? null);
    },
    onSettled: (_result, error) =>
      queryClient.invalidateQueries({
        queryKey: COMMUNITY_QUERY_KEY,
        predicate: ({ queryKey }) => error instanceof ApiError || !queryKey.includes(QUEUE_PATH),
      }),
  });
  return { decision, isPending, sendDecision };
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

export function useDeleteSuspension(): UseMutationResult<void, Error, Suspension> {
  const { api, feedback, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ authorId }) =>
      api.requestNoContent(`/moderation/suspensions/${authorId}`, { method: 'DELETE' }),
    onSuccess: (_result, { authorName }) =>
      feedback.showToast({ message: `${authorName} can post again`, tone: 'success' }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  });
}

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
