import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SharedTripScreen } from '../../screens/sharing/SharedTripScreen';

export default function SharedTripRoute(): ReactElement {
  return <SharedTripScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
