import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '../../lib/services/photo-viewer';

export function PhotoViewer({
  sources,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      // iOS cannot present the Delete or Report dialog while a fade is running.
      animationType="none"
      images={sources}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      FooterComponent={({ imageIndex }) => renderFooter(imageIndex)}
    />
  );
}
