import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SaveCopyScreen } from '../../screens/sharing/SaveCopyScreen';

export default function SaveCopyRoute(): ReactElement {
  return <SaveCopyScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
