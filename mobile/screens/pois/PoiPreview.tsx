import type { PoiDetails } from '@saltbush/core/api/pois';
import type { ReactElement } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { FacilitySection } from '../../components/pois/FacilitySection';
import { Text } from '../../components/ui/Text';
import { usePoiPhotos } from '../../lib/photos/use-photos';

/** What the map's side panel has room for beyond the bottom sheet's summary. */
export function PoiPreview({ poi }: { poi: PoiDetails }): ReactElement {
  const { photos } = usePoiPhotos(poi.id);
  return (
    <>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <Text>{poi.description}</Text>
      <FacilitySection poi={poi} />
    </>
  );
}
