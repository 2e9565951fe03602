import { useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { OwnPhotoList } from '../../components/photos/OwnPhotoList';
import { UploadStatus } from '../../components/photos/UploadStatus';
import { OwnEditCard } from '../../components/pois/OwnEditCard';
import { OwnReviewCard } from '../../components/reviews/OwnReviewCard';
import { NextPageButton } from '../../components/submissions/NextPageButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel, StatePanel } from '../../components/ui/StatePanel';
import { useSession } from '../../lib/auth/use-session';
import { describeError } from '../../lib/feedback/errors';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { usePoiPhotos } from '../../lib/photos/use-photos';
import { useEditStatusRefresh, useOwnEdits } from '../../lib/pois/queries';
import { useOwnReviews, useSentReviewRefresh } from '../../lib/reviews/queries';

const PAGE_SIZE = 10;

function PagedCards({ label, children }: { label: string; children: ReactElement[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {children.slice(0, visibleCount)}
      {children.length > visibleCount && (
        <Button label={label} onPress={() => setVisibleCount(visibleCount * 2)} />
      )}
    </>
  );
}

function ContributionList(): ReactNode {
  const openTab = useOpenTab();
  const reviews = useOwnReviews()?.current ?? [];
  const reviewQuery = useSentReviewRefresh();
  const edits = useOwnEdits() ?? [];
  useEditStatusRefresh(edits);
  const { photos, query: photoQuery } = usePoiPhotos(null);
  const error = reviewQuery.error ?? photoQuery.error;
  const refetchLists = (): void => void Promise.all([reviewQuery.refetch(), photoQuery.refetch()]);

  if (reviews.length + photos.length + edits.length === 0) {
    if (error) return <ErrorPanel error={error} onRetry={refetchLists} />;
    if (reviewQuery.isPending || photoQuery.isPending) return <SkeletonRows />;
    return (
      <StatePanel
        icon="star-outline"
        title="No contributions yet"
        message="Open a place you’ve been to and tell others what it’s like."
        action={{ label: 'Open the map', onPress: () => openTab('/') }}
      />
    );
  }
  return (
    <>
      {error && (
        <Notice
          title="This list may be incomplete"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: refetchLists }}
        />
      )}
      {reviews.length > 0 && (
        <Section title="Reviews">
          <PagedCards label="Show more reviews">
            {reviews.map((review) => (
              <OwnReviewCard key={review.poiId} review={review} showsPoi />
            ))}
          </PagedCards>
        </Section>
      )}
      {edits.length > 0 && (
        <Section title="Places and corrections">
          <PagedCards label="Show more places">
            {edits.map((edit) => (
              <OwnEditCard key={edit.id} edit={edit} showsPoi />
            ))}
          </PagedCards>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Photos">
          <UploadStatus photos={photos} />
          <OwnPhotoList photos={photos} />
          <NextPageButton label="Show more photos" query={photoQuery} />
        </Section>
      )}
    </>
  );
}

export function ContributionsScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen title="My contributions">
      {useSession().user ? (
        <ContributionList />
      ) : (
        <StatePanel
          icon="person-outline"
          title="Sign in to see yours"
          message="Your reviews, photos and places are kept with your account."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
    </Screen>
  );
}
