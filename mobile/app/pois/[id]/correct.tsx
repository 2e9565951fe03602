import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceFormScreen } from '../../../screens/pois/PlaceFormScreen';
import { PoiLoader } from '../../../screens/pois/PoiLoader';

export default function CorrectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PoiLoader key={id} poiId={id}>
      {(poi) => <PlaceFormScreen subject={poi} />}
    </PoiLoader>
  );
}
