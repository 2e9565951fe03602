import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type OwnReview, useDeleteReview } from '../../lib/reviews/queries';
import { OwnSubmissionCard } from '../submissions/OwnSubmissionCard';
import { Button } from '../ui/Button';
import { ReviewBody } from './ReviewBody';

/** With `showsPoi`, the card is titled with its POI and links to it. */
export function OwnReviewCard({ review, showsPoi }: { review: OwnReview; showsPoi?: boolean }): ReactElement {
  const router = useRouter();
  const deleteReview = useDeleteReview();
  return (
    <OwnSubmissionCard
      title={showsPoi ? review.poiName : 'Your review'}
      submission={review}
      actions={
        <>
          {showsPoi && (
            <Button fill label="View place" onPress={() => router.push(`/pois/${review.poiId}`)} />
          )}
          <Button
            fill
            label="Edit"
            accessibilityLabel="Edit review"
            onPress={() => router.push(`/pois/${review.poiId}/review`)}
          />
          <Button
            fill
            label="Delete"
            accessibilityLabel="Delete review"
            onPress={() => deleteReview(review)}
          />
        </>
      }
    >
      <ReviewBody review={review} />
    </OwnSubmissionCard>
  );
}
