import type { PoiRatingSummary } from '../api/pois';

export const RATINGS = [1, 2, 3, 4, 5] as const;

export function computeRatingSummary(
  countsByRating: Partial<Record<number, number>>,
  verified: boolean,
): PoiRatingSummary {
  const ratingDistribution = RATINGS.map((rating) => countsByRating[rating] ?? 0);
  const ratingCount = ratingDistribution.reduce((sum, count) => sum + count, 0);
  const starCount = ratingDistribution.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { verified, ratingAvg: ratingCount && starCount / ratingCount, ratingCount, ratingDistribution };
}
