import type { Poi } from '@saltbush/core/api/pois';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { StationConditions } from '../../components/conditions/ConditionList';
import { FacilitySection } from '../../components/pois/FacilitySection';
import { KeyFacts } from '../../components/pois/KeyFacts';
import { RatingLine } from '../../components/pois/RatingLine';
import { ReportDialog } from '../../components/submissions/ReportDialog';
import { Text } from '../../components/ui/Text';
import { usePoiPhotos } from '../../lib/photos/use-photos';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { useSignedInAction } from '../../lib/submissions/use-signed-in-action';
import { useIsWideLayout } from '../../lib/theme/theme';

const MIN_WINDOW_HEIGHT_FOR_PHOTOS = 760;

/** The body of the map's POI sheet. It shows more where the window has room. */
export function PoiPreview({ poi }: { poi: Poi }): ReactElement {
  const { photos } = usePoiPhotos(poi.id);
  const runSignedIn = useSignedInAction();
  const [reportedPhoto, setReportedPhoto] = useState<PublicSubmission | null>(null);
  const isWide = useIsWideLayout();
  const isTall = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PHOTOS;
  return (
    <>
      <RatingLine poi={poi} />
      {(isTall || isWide) && photos.length > 0 && (
        <PhotoStrip photos={photos} onReport={(photo) => runSignedIn(() => setReportedPhoto(photo))} />
      )}
      {reportedPhoto && <ReportDialog submission={reportedPhoto} onClose={() => setReportedPhoto(null)} />}
      {poi.category === 'fuel' && <StationConditions poiId={poi.id} />}
      <KeyFacts poi={poi} />
      {isWide && (
        <>
          <Text>{poi.description}</Text>
          <FacilitySection poi={poi} />
        </>
      )}
    </>
  );
}
