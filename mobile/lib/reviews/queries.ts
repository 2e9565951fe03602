import { type Review, type ReviewOrder, reviewSchema } from '@saltbush/core/api/reviews';
import { sortReviews } from '@saltbush/core/reviews/order';
import {
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../auth/use-session';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { writeSetting } from '../settings/settings';
import { useBlockedAuthors } from '../submissions/blocked-authors';
import { COMMUNITY_QUERY_KEY, usePagedQuery } from '../submissions/use-paged-query';
import { readOfflineReviews } from './repository';
import { createDraftSetting, deleteSentReview, type QueuedReview, reviewOutbox, sentReviews } from './outbox';

const PAGE_SIZE = 5;

export type OwnReview = Review | QueuedReview;

interface OwnReviews {
  /** Unsent reviews first; each hides the server's earlier version. */
  current: OwnReview[];
  /** The server's reviews as of the last fetch. */
  sent: Review[];
}

/** The traveller's reviews of `poiId`, or of every POI, from the device; undefined until loaded. */
export function useOwnReviews(poiId?: string): OwnReviews | undefined {
  return useLocalQuery({
    queryKey: ['ownReviews', poiId],
    tableNames: ['outbox', 'ownSubmissions'],
    async read(database) {
      const queued = (await reviewOutbox.listItems(database)).filter(
        (review) => !poiId || review.poiId === poiId,
      );
      const sent = await sentReviews.listItems(database, poiId);
      const queuedIds = new Set(queued.map((review) => review.poiId));
      return { current: [...queued, ...sent.filter((review) => !queuedIds.has(review.poiId))], sent };
    },
  }).data;
}

/** Fetches the statuses and texts that `useOwnReviews` reads. */
export function useSentReviewRefresh(): UseQueryResult<null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'sentReviews'],
    queryFn: () => sentReviews.refreshItems(runtime).then(() => null),
    staleTime: 0,
  });
}

/** Other travellers' reviews: the downloaded ones until the server responds. The response also updates the traveller's own. */
export function usePoiReviews(
  poiId: string,
  order: ReviewOrder = 'newest',
): { reviews: Review[]; query: UseInfiniteQueryResult<Review[]> } {
  const runtime = useRuntime();
  const { lastUser } = useSession();
  const { blockedIds } = useBlockedAuthors();
  const query = usePagedQuery({
    path: `/pois/${poiId}/reviews`,
    query: { order, limit: PAGE_SIZE },
    keepsPreviousItems: true,
    itemSchema: reviewSchema,
    async onItems(items, { isFirstPage, viewerId }) {
      if (!isFirstPage || !viewerId) return;
      const ownReviews = items.filter(({ userId }) => userId === viewerId);
      // The page does not wait for this, which can be queued behind a slow refresh.
      sentReviews.replaceItems(runtime, viewerId, { poiId }, ownReviews).catch(runtime.feedback.showError);
    },
  });
  const { data: downloadedReviews = [] } = useLocalQuery({
    queryKey: ['reviews', poiId],
    tableNames: ['poiCommunity'],
    read: (database) => readOfflineReviews(database, poiId),
  });
  const reviews = query.data ?? sortReviews(downloadedReviews, order);
  return {
    reviews: reviews.filter(({ userId }) => userId !== lastUser?.id && !blockedIds.has(userId)),
    query,
  };
}

/** Requests confirmation before deleting. */
export function useDeleteReview(): (review: OwnReview) => void {
  const runtime = useRuntime();
  const { api, database, feedback, queryClient } = runtime;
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
        ? deleteSentReview({ runtime, api, ownerId: review.userId }, review.id)
        : reviewOutbox.cancelItem(database, review));
      await writeSetting(database, createDraftSetting(review.poiId), null);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  }).mutate;
}
