import { type Review, type ReviewOrder, reviewSchema } from '@saltbush/core/api/reviews';
import { sortReviews } from '@saltbush/core/reviews/order';
import { type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { useSession } from '../auth/use-session';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { useBlockedAuthors } from '../submissions/blocked-authors';
import { COMMUNITY_QUERY_KEY, usePagedQuery } from '../submissions/use-paged-query';
import { readOfflineReviews } from './offline-store';
import { type QueuedReview, reviewOutbox } from './outbox';

const PAGE_SIZE = 5;

export type OwnReview = Review | QueuedReview;

interface PoiReviews {
  ownReview: OwnReview | undefined;
  /** Other travellers' reviews: the downloaded ones until the server answers. */
  reviews: Review[];
  query: UseInfiniteQueryResult<Review[]>;
}

function useQueuedReviews(): QueuedReview[] {
  return (
    useLocalQuery({ queryKey: ['reviewOutbox'], tableNames: ['outbox'], read: reviewOutbox.listItems })
      .data ?? []
  );
}

export function usePoiReviews(poiId: string, order: ReviewOrder = 'newest'): PoiReviews {
  const ownUserId = useSession().lastUser?.id;
  const { blockedIds } = useBlockedAuthors();
  const queuedReview = useQueuedReviews().find((review) => review.poiId === poiId);
  const query = usePagedQuery({
    path: `/pois/${poiId}/reviews`,
    query: { order, limit: PAGE_SIZE },
    keepsPreviousItems: true,
    itemSchema: reviewSchema,
  });
  const { data: downloadedReviews = [] } = useLocalQuery({
    queryKey: ['reviews', poiId],
    tableNames: ['poiCommunity'],
    read: (database) => readOfflineReviews(database, poiId),
  });
  const reviews = query.data ?? sortReviews(downloadedReviews, order);
  return {
    ownReview: queuedReview ?? reviews.find(({ userId }) => userId === ownUserId),
    reviews: reviews.filter(({ userId }) => userId !== ownUserId && !blockedIds.has(userId)),
    query,
  };
}

/** Unsent reviews first; each hides the server's earlier version. */
export function useOwnReviews(): { reviews: OwnReview[]; query: UseInfiniteQueryResult<Review[]> } {
  const queuedReviews = useQueuedReviews();
  const query = usePagedQuery({ path: '/account/reviews', itemSchema: reviewSchema });
  const sentReviews = query.data?.filter(
    ({ poiId }) => !queuedReviews.some((queued) => queued.poiId === poiId),
  );
  return { reviews: [...queuedReviews, ...(sentReviews ?? [])], query };
}

/** Asks before deleting. */
export function useDeleteReview(): (review: OwnReview) => void {
  const { api, database, feedback, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(review: OwnReview) {
      const isConfirmed = await feedback.requestConfirmation({
        title: 'id' in review ? 'Delete your review?' : 'Delete your unsent review?',
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await ('id' in review
        ? api.requestNoContent(`/account/reviews/${review.id}`, { method: 'DELETE' })
        : reviewOutbox.cancelItem(database, review));
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  }).mutate;
}
