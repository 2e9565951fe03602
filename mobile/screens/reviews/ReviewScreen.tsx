import { LIMITS } from '@saltbush/core/api/limits';
import type { PoiDetails } from '@saltbush/core/api/pois';
import type { ReviewInput } from '@saltbush/core/api/reviews';
import { formatInteger } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StarInput } from '../../components/reviews/Stars';
import { describeRejection } from '../../components/submissions/StatusBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useProfile } from '../../lib/profile/use-profile';
import { createDraftSetting } from '../../lib/reviews/outbox';
import { useReviewForm } from '../../lib/reviews/use-review-form';
import { usePoiReviews } from '../../lib/reviews/use-reviews';
import { useRuntime } from '../../lib/runtime/context';
import { useSetting } from '../../lib/settings/use-setting';

const RATING_LABELS = ['Tap a star to rate', 'Avoid', 'Not great', 'All right', 'Very good', 'Outstanding'];

function ReviewForm({ poi, draft }: { poi: PoiDetails; draft: ReviewInput | null }): ReactElement {
  const router = useRouter();
  const { feedback, connectivity } = useRuntime();
  const { user } = useSession();
  const { profile } = useProfile();
  const { ownReview } = usePoiReviews(poi.id);
  const [initialDraft] = useState(draft);
  const { control, submitReview, isSubmitting } = useReviewForm(poi, initialDraft ?? ownReview, () => {
    const nextStep = connectivity.store.getState().isOnline
      ? 'Others will see it once it’s approved.'
      : 'It will be sent when you’re back online.';
    playHaptic('success');
    feedback.showToast({ message: `Review saved. ${nextStep}`, tone: 'success' });
    if (router.canGoBack()) router.back();
    else router.replace(`/pois/${poi.id}`);
  });
  const { field: rating, fieldState } = useController({ control, name: 'rating' });
  const text = useWatch({ control, name: 'text' }) ?? '';
  const sentReview = ownReview && 'id' in ownReview ? ownReview : null;
  const isUnchanged = sentReview?.rating === rating.value && sentReview.text === text.trim();
  const authorName = profile.displayName ?? user?.displayName;

  return (
    <Screen
      title={ownReview ? 'Edit review' : 'Write review'}
      footer={
        user ? (
          <Button
            label="Submit review"
            variant="filled"
            isBusy={isSubmitting}
            disabled={isUnchanged}
            onPress={submitReview}
          />
        ) : (
          <Button label="Sign in to submit" variant="filled" onPress={() => router.push('/sign-in')} />
        )
      }
    >
      {sentReview?.status === 'rejected' && (
        <Notice
          tone="error"
          title="Change this review to submit it again"
          message={describeRejection(sentReview.rejectionReason)}
        />
      )}
      <Card padding="lg" gap="xs" align="center">
        <Text variant="heading" align="center">
          {poi.name}
        </Text>
        <StarInput value={rating.value} onChange={rating.onChange} />
        <Text
          variant="bodyStrong"
          color={fieldState.error ? 'error' : 'textSecondary'}
          role={fieldState.error && 'alert'}
        >
          {fieldState.error?.message ?? RATING_LABELS[rating.value]}
        </Text>
      </Card>
      <FormField
        control={control}
        name="text"
        label="Your review (optional)"
        placeholder="How was the road in? What should others bring or know?"
        hint={`${formatInteger(text.length)} of ${formatInteger(LIMITS.reviewTextLength)} characters${text && draft?.text === text ? ' · Draft saved' : ''}`}
        multiline
        style={{ minHeight: 170 }}
      />
      <Notice
        message={
          user
            ? `A moderator checks each review and each edit. Yours will be shown as “${authorName}”${profile.vehicle ? ', with your vehicle' : ''}.`
            : 'Your draft is kept on this device while you sign in.'
        }
      />
    </Screen>
  );
}

export function ReviewScreen({ poi }: { poi: PoiDetails }): ReactElement | null {
  const { value: draft, isLoaded } = useSetting(createDraftSetting(poi.id));
  return isLoaded ? <ReviewForm poi={poi} draft={draft} /> : null;
}
