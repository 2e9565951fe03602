import type { ReviewInput } from '../api/reviews';

export type ReviewVersion = Pick<ReviewInput, 'rating' | 'text'>;

export function isSameVersion(first: ReviewVersion, second: ReviewVersion): boolean {
  return first.rating === second.rating && first.text.trim() === second.text.trim();
}

export function isSameReview(first: ReviewInput, second: ReviewInput): boolean {
  return isSameVersion(first, second) && first.visitedMonth === second.visitedMonth;
}
