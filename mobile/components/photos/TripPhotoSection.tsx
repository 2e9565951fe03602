import { type ReactElement, useState } from 'react';
import { useTripPhotos } from '../../lib/photos/use-photos';
import { useTrip } from '../../lib/trips/use-trips';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AddPhotoDialog } from './AddPhotoDialog';
import { PhotoStrip } from './PhotoStrip';
import { UploadStatus } from './UploadStatus';

export function TripPhotoSection({ tripId }: { tripId: string }): ReactElement {
  const photos = useTripPhotos(tripId);
  const isShared = Boolean(useTrip(tripId).data?.shareToken);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Photos" action={{ label: 'Add photo', onPress: () => setIsAdding(true) }}>
      {photos.length > 0 ? (
        <PhotoStrip photos={photos} isPrivate={!isShared} />
      ) : (
        <Text color="textSecondary">No photos yet.</Text>
      )}
      <UploadStatus photos={photos} />
      {isAdding && <AddPhotoDialog target={{ tripId }} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
