import { type ReactElement, useEffect, useState } from 'react';
import { NetworkError } from '../../lib/api/errors';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import type { PoiPhotos } from '../../lib/photos/use-photos';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { RADII } from '../../lib/theme/tokens';
import { describePhotoProblem } from '../photos/photo-status';
import { PhotoStrip, THUMBNAIL_SIZE } from '../photos/PhotoStrip';
import { UploadStatus } from '../photos/UploadStatus';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';

/** The request continues after this, and its photos replace the notice. */
const RESPONSE_TIMEOUT_MS = 4_000;

interface Props extends PoiPhotos {
  onAdd: () => void;
  onReport: (submission: PublicSubmission) => void;
}

function GalleryState({ photos, query, onAdd }: Props): ReactElement | null {
  const { isOnline } = useConnectivity();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasTimedOut(query.isPending),
      query.isPending ? RESPONSE_TIMEOUT_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [query.isPending]);
  if (!isOnline || query.error instanceof NetworkError || (hasTimedOut && query.isPending)) {
    return <Notice icon="cloud-offline-outline" message="Photos need a connection" />;
  }
  if (query.error) {
    return (
      <Notice
        tone="error"
        message="Photos didn’t load."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (photos.length > 0) return null;
  if (query.isPending) return <Skeleton height={THUMBNAIL_SIZE.height} radius={RADII.button} />;
  return (
    <Card>
      <ListRow
        icon="camera-outline"
        title="No photos yet"
        subtitle="Show others what it’s like here."
        minHeight={76}
        onPress={onAdd}
      />
    </Card>
  );
}

export function PoiPhotoSection(props: Props): ReactElement {
  const { photos, query, onReport } = props;
  const rejections = new Set(
    photos
      .filter(({ status }) => status === 'rejected')
      .flatMap((photo) => describePhotoProblem(photo) ?? []),
  );
  return (
    <Section title="Photos">
      {photos.length > 0 && (
        <PhotoStrip
          photos={photos}
          onReport={onReport}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        />
      )}
      <GalleryState {...props} />
      <UploadStatus photos={photos} />
      {[...rejections].map((message) => (
        <Notice key={message} tone="error" title="Your photo was rejected" message={message} />
      ))}
    </Section>
  );
}
