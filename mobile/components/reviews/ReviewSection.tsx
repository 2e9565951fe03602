import type { Poi } from '@saltbush/core/api/pois';
import type { ReviewOrder } from '@saltbush/core/api/reviews';
import { isSameReview } from '@saltbush/core/reviews/versions';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { NetworkError } from '../../lib/api/errors';
import { useDiscardGuard } from '../../lib/runtime/use-discard-guard';
import { createDraftSetting } from '../../lib/reviews/outbox';
import { useOwnReviews, usePoiReviews } from '../../lib/reviews/queries';
import { useSetting } from '../../lib/settings/use-setting';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { NextPageButton } from '../submissions/NextPageButton';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SkeletonRows } from '../ui/Skeleton';
import { OwnReviewCard } from './OwnReviewCard';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

const ORDER_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
] as const;

export function ReviewSection({
  poi,
  onReport,
}: {
  poi: Poi;
  onReport: (submission: PublicSubmission) => void;
}): ReactElement {
  const router = useRouter();
  const [order, setOrder] = useState<ReviewOrder>('newest');
  const { reviews, query } = usePoiReviews(poi.id, order);
  const ownReview = useOwnReviews(poi.id)?.current[0];
  const { value: draft, updateValue: updateDraft } = useSetting(createDraftSetting(poi.id));
  const discardDraft = useDiscardGuard(Boolean(draft?.text), () => updateDraft(() => null));
  const openForm = (): void => router.push(`/pois/${poi.id}/review`);
  const loadError = poi.ratingCount > 0 && !query.data ? query.error : null;
  return (
    <Section title="Reviews">
      {poi.ratingCount > 0 && <RatingSummary summary={poi} />}
      {draft && !(ownReview && isSameReview(draft, ownReview)) ? (
        <Notice
          tone="accent"
          icon="create-outline"
          message="You have an unfinished review."
          action={{ label: 'Continue', onPress: openForm }}
          onDismiss={discardDraft}
        />
      ) : null}
      {ownReview && <OwnReviewCard review={ownReview} />}
      {poi.ratingCount === 0 && !ownReview && (
        <Card>
          <ListRow
            icon="star-outline"
            title="No reviews yet"
            subtitle="Been here? Tell the next traveller what to expect."
            minHeight={76}
            onPress={openForm}
          />
        </Card>
      )}
      {poi.ratingCount > 1 && (
        <SegmentedControl label="Review order" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
      )}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} onReport={onReport} />
      ))}
      {query.isPending && poi.ratingCount > 0 && reviews.length === 0 && <SkeletonRows />}
      {loadError instanceof NetworkError
        ? reviews.length < poi.ratingCount && (
            <Notice icon="cloud-offline-outline" message="More reviews need a connection." />
          )
        : loadError && (
            <Notice
              tone="error"
              message="Reviews didn’t load."
              action={{ label: 'Try again', onPress: query.refetch }}
            />
          )}
      <NextPageButton label="Show more reviews" query={query} />
    </Section>
  );
}
