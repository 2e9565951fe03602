import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PoiLoader } from '../../../screens/pois/PoiLoader';
import { ReviewScreen } from '../../../screens/reviews/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PoiLoader key={id} poiId={id}>
      {(poi) => <ReviewScreen poi={poi} />}
    </PoiLoader>
  );
}
