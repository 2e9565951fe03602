import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type OwnReview, useDeleteReview } from '../../lib/reviews/use-reviews';
import { describeRejection, StatusBadge, type SubmissionStatus } from '../submissions/StatusBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ReviewBody } from './ReviewBody';

function getReviewState(review: OwnReview): { status: SubmissionStatus; note: string | null } {
  if (!('id' in review)) {
    return review.sendError
      ? { status: 'failed', note: review.sendError }
      : { status: 'local', note: 'It will be sent once you’re signed in with a connection.' };
  }
  const notes = {
    pending: 'Only you can see this until a moderator approves it.',
    rejected: describeRejection(review.rejectionReason),
    approved: null,
  };
  return { status: review.status, note: notes[review.status] };
}

/** With `showsPoi`, the card is titled with its POI and links to it. */
export function OwnReviewCard({ review, showsPoi }: { review: OwnReview; showsPoi?: boolean }): ReactElement {
  const router = useRouter();
  const deleteReview = useDeleteReview();
  const { status, note } = getReviewState(review);
  const title = showsPoi ? review.poiName : 'Your review';
  return (
    <Card role="article" aria-label={title} padding="lg" gap="md">
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <StatusBadge status={status} />
      </Row>
      <ReviewBody review={review} />
      {note ? (
        <Text
          variant="small"
          color={status === 'rejected' || status === 'failed' ? 'error' : 'textSecondary'}
        >
          {note}
        </Text>
      ) : null}
      <Row gap="sm" wrap>
        {showsPoi && <Button fill label="View place" onPress={() => router.push(`/pois/${review.poiId}`)} />}
        <Button
          fill
          label="Edit"
          accessibilityLabel="Edit review"
          onPress={() => router.push(`/pois/${review.poiId}/review`)}
        />
        <Button fill label="Delete" accessibilityLabel="Delete review" onPress={() => deleteReview(review)} />
      </Row>
    </Card>
  );
}
