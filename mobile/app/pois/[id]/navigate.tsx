import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PoiLoader } from '../../../screens/pois/PoiLoader';
import { NavigateScreen } from '../../../screens/pois/NavigateScreen';

export default function NavigateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PoiLoader key={id} poiId={id}>
      {(poi) => <NavigateScreen poi={poi} />}
    </PoiLoader>
  );
}
