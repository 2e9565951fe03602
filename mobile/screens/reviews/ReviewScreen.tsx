import { LIMITS } from '@saltbush/core/api/limits';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { formatIsoDate, formatMonth } from '@saltbush/core/format/dates';
import { formatInteger } from '@saltbush/core/format/units';
import { isSameReview } from '@saltbush/core/reviews/versions';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { ReviewBody } from '../../components/reviews/ReviewBody';
import { StarInput } from '../../components/reviews/Stars';
import { describeRejection } from '../../components/submissions/StatusBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip, HorizontalList } from '../../components/ui/Chip';
import { FormField } from '../../components/ui/FormField';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useProfile } from '../../lib/profile/use-profile';
import { createDraftSetting } from '../../lib/reviews/outbox';
import { type ReviewSources, useReviewForm } from '../../lib/reviews/use-review-form';
import { useOwnReviews, usePoiReviews } from '../../lib/reviews/queries';
import { useRuntime } from '../../lib/runtime/context';
import { useSetting } from '../../lib/settings/use-setting';

const RATING_LABELS = ['Tap a star to rate', 'Avoid', 'Not great', 'All right', 'Very good', 'Outstanding'];
const VISIT_MONTH_COUNT = 24;

/** The months that can be chosen, newest first, with `selectedMonth` even when it is older. */
function listVisitMonths(nowMs: number, selectedMonth: string | null): string[] {
  const now = new Date(nowMs);
  const months = Array.from({ length: VISIT_MONTH_COUNT }, (_value, index) =>
    formatIsoDate(new Date(now.getFullYear(), now.getMonth() - index)).slice(0, 7),
  );
  return selectedMonth && !months.includes(selectedMonth) ? [selectedMonth, ...months] : months;
}

function ReviewForm({ poi, ...sources }: { poi: PoiDetails } & ReviewSources): ReactElement {
  const { draft, ownReview, sentReview } = sources;
  const router = useRouter();
  const { feedback, connectivity, services } = useRuntime();
  const { user } = useSession();
  const { profile } = useProfile();
  const [initialDraft] = useState(draft);
  const { control, values, unseenReviews, submitReview, isSubmitting } = useReviewForm(
    poi,
    { ...sources, draft: initialDraft },
    () => {
      const nextStep = connectivity.store.getState().isOnline
        ? 'Others will see it once it’s approved.'
        : 'It will be sent when you’re back online.';
      playHaptic('success');
      feedback.showToast({ message: `Review saved. ${nextStep}`, tone: 'success' });
      if (router.canGoBack()) router.back();
      else router.replace(`/pois/${poi.id}`);
    },
  );
  const { field: rating, fieldState } = useController({ control, name: 'rating' });
  const { field: visitedMonth } = useController({ control, name: 'visitedMonth' });
  const { text } = values;
  const authorName = profile.displayName ?? user?.displayName;
  const vehicle = (profile.vehicle ?? user?.vehicle) || null;
  // Resubmitting the same text sends a changed name or vehicle to moderation.
  const isUnchanged =
    sentReview &&
    ownReview &&
    'id' in ownReview &&
    isSameReview(sentReview, values) &&
    sentReview.authorName === authorName &&
    sentReview.authorVehicle === vehicle;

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
      {unseenReviews.map((review) => (
        <Card key={review.submittedAt} role="article" aria-label="Your earlier review" padding="lg" gap="md">
          <Notice
            tone="warning"
            message="You’ve already reviewed this place. Submitting replaces what you wrote:"
          />
          <ReviewBody review={review} />
        </Card>
      ))}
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
      <Column role="group" aria-label="Month of your visit">
        <Text variant="smallStrong" color="textSecondary">
          When were you there? (optional)
        </Text>
        <HorizontalList>
          {listVisitMonths(services.getTimeMs(), values.visitedMonth).map((month) => (
            <Chip
              key={month}
              label={formatMonth(month)}
              isSelected={month === values.visitedMonth}
              onPress={() => visitedMonth.onChange(month === values.visitedMonth ? null : month)}
            />
          ))}
        </HorizontalList>
      </Column>
      <Notice
        message={
          user
            ? `A moderator checks each review and each edit. Yours will be shown as “${authorName}”${vehicle ? ', with your vehicle' : ''}.`
            : 'Your draft is kept on this device while you sign in.'
        }
      />
    </Screen>
  );
}

export function ReviewScreen({ poi }: { poi: PoiDetails }): ReactElement | null {
  const { value: draft, isLoaded } = useSetting(createDraftSetting(poi.id));
  const ownReviews = useOwnReviews(poi.id);
  // The first page of reviews brings the traveller's own up to date.
  usePoiReviews(poi.id);
  if (!isLoaded || !ownReviews) return null;
  return (
    <ReviewForm poi={poi} draft={draft} ownReview={ownReviews.current[0]} sentReview={ownReviews.sent[0]} />
  );
}
