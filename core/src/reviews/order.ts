import type { Review, ReviewOrder } from '../api/reviews';

const RATING_WEIGHTS: Record<ReviewOrder, number> = { newest: 0, highest: 1, lowest: -1 };

/** Reviews are listed by descending rank, then newest first. */
export function getReviewRank({ rating }: Review, order: ReviewOrder): number {
  return rating * RATING_WEIGHTS[order];
}

export function sortReviews(reviews: readonly Review[], order: ReviewOrder): Review[] {
  return [...reviews].sort(
    (first, second) =>
      getReviewRank(second, order) - getReviewRank(first, order) ||
      Date.parse(second.submittedAt) - Date.parse(first.submittedAt),
  );
}
