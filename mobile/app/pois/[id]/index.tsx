import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PoiLoader } from '../../../screens/pois/PoiLoader';
import { PoiDetailScreen } from '../../../screens/pois/PoiDetailScreen';

export default function PoiDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PoiLoader key={id} poiId={id}>
      {(poi) => <PoiDetailScreen poi={poi} />}
    </PoiLoader>
  );
}
