import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TripDetailScreen } from '../../screens/trips/TripDetailScreen';

export default function TripRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TripDetailScreen key={id} tripId={id} />;
}
