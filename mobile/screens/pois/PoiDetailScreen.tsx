import type { NearbyKind, NearbyPlace, Poi } from '@saltbush/core/api/pois';
import { isUnapprovedPoi } from '@saltbush/core/pois/edits';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddPhotoDialog } from '../../components/photos/AddPhotoDialog';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { AboutSection } from '../../components/pois/AboutSection';
import { CorrectionSection } from '../../components/pois/CorrectionSection';
import { StationConditions } from '../../components/conditions/ConditionList';
import { FacilitySection } from '../../components/pois/FacilitySection';
import { KeyFacts } from '../../components/pois/KeyFacts';
import { NearbySection } from '../../components/pois/NearbySection';
import { PoiPhotoSection } from '../../components/pois/PoiPhotoSection';
import { SourceSection } from '../../components/pois/SourceSection';
import { ReviewSection } from '../../components/reviews/ReviewSection';
import { ReportDialog } from '../../components/submissions/ReportDialog';
import { Column, Row } from '../../components/ui/Layout';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { usePoiPhotos } from '../../lib/photos/use-photos';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { useSignedInAction } from '../../lib/submissions/use-signed-in-action';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { LocationSection } from './LocationSection';
import { usePageLayout } from './page-layout';
import { PoiActions } from './PoiActions';
import { PoiHeader } from './PoiHeader';
import { MapHero, PhotoHero } from './PoiHero';

const MAP_ZOOM = 13;
/** The scroll offset, as a fraction of the hero's height, at which the title reaches the header. */
const HEADER_THRESHOLD = 0.5;

type OpenDialog = { kind: 'gallery' | 'addPhoto' } | { kind: 'report'; submission: PublicSubmission };

export function PoiDetailScreen({ poi }: { poi: Poi }): ReactElement {
  const router = useRouter();
  const showOnMap = useShowOnMap();
  const runSignedIn = useSignedInAction();
  const { bottom } = useSafeAreaInsets();
  const { hasTwoColumns, heroHeight, columnStyle } = usePageLayout();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { photos, query } = usePoiPhotos(poi.id);
  const publicPhotos = photos.filter(({ status }) => status === 'approved');
  const photoCount = query.isPending || query.hasNextPage ? poi.photoCount : publicPhotos.length;
  const heroKind = photoCount > 0 ? 'photo' : 'map';

  const isPublic = !isUnapprovedPoi(poi);
  const point = { lat: poi.lat, lon: poi.lon };
  const showPoiOnMap = (): void =>
    showOnMap({ center: point, zoom: MAP_ZOOM }, { kind: 'poi', id: poi.id, point });
  const closeDialog = (): void => setDialog(null);
  const addPhoto = (): void => runSignedIn(() => setDialog({ kind: 'addPhoto' }));
  const reportItem = (submission: PublicSubmission): void =>
    runSignedIn(() => setDialog({ kind: 'report', submission }));
  const openNearby = (kind: NearbyKind, place: NearbyPlace): void =>
    kind === 'town' ? showOnMap({ center: place, zoom: MAP_ZOOM }) : router.push(`/pois/${place.id}`);

  const summary = (
    <Column gap="lg">
      <PoiActions poi={poi} onAddPhoto={addPhoto} />
      {!isPublic && <CorrectionSection poi={poi} />}
      {poi.category === 'fuel' && <StationConditions poiId={poi.id} />}
      <KeyFacts poi={poi} />
    </Column>
  );
  const location = <LocationSection poi={poi} hasMap={heroKind === 'photo'} onShowOnMap={showPoiOnMap} />;
  const surroundings = (
    <>
      <NearbySection poi={poi} onOpen={openNearby} />
      <SourceSection poi={poi} />
    </>
  );

  return (
    <Column fill>
      <PoiHeader poi={poi} backdrop={isScrolled ? 'page' : heroKind} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > heroHeight * HEADER_THRESHOLD)
        }
        contentContainerStyle={{ paddingBottom: bottom + SPACING.xxl }}
      >
        {heroKind === 'photo' ? (
          <PhotoHero
            poi={poi}
            photo={publicPhotos[0]}
            photoCount={photoCount}
            onPress={() => setDialog({ kind: 'gallery' })}
          />
        ) : (
          <MapHero poi={poi} onPress={showPoiOnMap} />
        )}
        <Row align="flex-start" style={[columnStyle, styles.columns]}>
          <Column fill gap="xl" style={styles.mainColumn}>
            {!hasTwoColumns && summary}
            <FacilitySection poi={poi} />
            <AboutSection poi={poi} />
            {isPublic && <CorrectionSection poi={poi} />}
            {isPublic && (
              <PoiPhotoSection photos={photos} query={query} onAdd={addPhoto} onReport={reportItem} />
            )}
            {!hasTwoColumns && location}
            {isPublic && <ReviewSection poi={poi} onReport={reportItem} />}
            {!hasTwoColumns && surroundings}
          </Column>
          {hasTwoColumns && (
            <Column gap="xl" style={styles.sideColumn}>
              {summary}
              {location}
              {surroundings}
            </Column>
          )}
        </Row>
      </ScrollView>
      {dialog?.kind === 'gallery' && (
        <PhotoGallery photos={publicPhotos} initialIndex={0} onReport={reportItem} onClose={closeDialog} />
      )}
      {dialog?.kind === 'addPhoto' && (
        <AddPhotoDialog target={{ poiId: poi.id, poiName: poi.name }} onClose={closeDialog} />
      )}
      {dialog?.kind === 'report' && <ReportDialog submission={dialog.submission} onClose={closeDialog} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: 0 },
  mainColumn: { paddingHorizontal: SPACING.lg },
  sideColumn: { width: SIZES.sidePanel, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
