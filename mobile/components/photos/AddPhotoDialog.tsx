import type { ReactElement } from 'react';
import type { PhotoTarget } from '../../lib/photos/repository';
import { useAddPhotos } from '../../lib/photos/use-add-photos';
import { StaleFixNotice } from '../location/StaleFixNotice';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Stays open under the picker, because iOS cannot present one while a modal is being dismissed. */
export function AddPhotoDialog({
  target,
  onClose,
}: {
  target: PhotoTarget;
  onClose: () => void;
}): ReactElement {
  const { pickPhotos, progress } = useAddPhotos(target, onClose);
  return (
    <Dialog
      title="Add photo"
      subtitle={'poiId' in target ? 'Everyone can see it once a moderator approves it.' : null}
      onClose={onClose}
    >
      <StaleFixNotice />
      {progress ? (
        <Column gap="sm">
          <Text>{`Saving ${progress.completedCount + 1} of ${progress.totalCount}`}</Text>
          <ProgressBar label="Saving photos" progress={progress.completedCount / progress.totalCount} />
        </Column>
      ) : (
        <RowGroup>
          <ListRow icon="camera-outline" title="Take a photo" onPress={() => pickPhotos('camera')} />
          <ListRow icon="images-outline" title="Choose from library" onPress={() => pickPhotos('library')} />
        </RowGroup>
      )}
    </Dialog>
  );
}
