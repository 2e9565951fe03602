import { NOT_SHARED_MESSAGE } from '@saltbush/core/api/sharing';
import type { ReactElement } from 'react';
import { StatePanel } from '../../components/ui/StatePanel';
import { useOpenTab } from '../../lib/navigation/use-open-tab';

export function NotSharedPanel(): ReactElement {
  const openTab = useOpenTab();
  return (
    <StatePanel
      icon="unlink-outline"
      title={NOT_SHARED_MESSAGE}
      message="The link was turned off, or wasn’t copied whole. Ask the traveller for a new one."
      action={{ label: 'Open the map', onPress: () => openTab('/') }}
    />
  );
}
