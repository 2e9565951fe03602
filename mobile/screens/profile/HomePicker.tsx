import type { Home } from '@saltbush/core/api/account';
import { createStop } from '@saltbush/core/routing/plan';
import { createStopFromResult } from '@saltbush/core/search/result-stop';
import type { ReactElement } from 'react';
import { requestPosition } from '../../lib/location/request-position';
import { updateProfile } from '../../lib/profile/repository';
import { useRuntime } from '../../lib/runtime/context';
import { getTimestamp } from '../../lib/runtime/runtime';
import { PlacePicker } from '../search/PlacePicker';

interface Props {
  /** Called after `onClose`, once Home is stored. */
  onSaved?: (home: Home) => void;
  onClose: () => void;
}

export function HomePicker({ onSaved, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const { showError, showToast } = runtime.feedback;

  async function saveHome({ lat, lon, label }: Home): Promise<void> {
    const home = { lat, lon, label };
    await updateProfile(runtime.database, { home }, getTimestamp(runtime));
    showToast({ message: 'Home saved', tone: 'success' });
    onSaved?.(home);
  }

  async function saveCurrentPosition(): Promise<void> {
    const position = await requestPosition(runtime);
    if (position) await saveHome(createStop('point', position));
  }

  return (
    <PlacePicker
      title="Where is Home?"
      shortcuts={[
        {
          title: 'I’m at home now',
          subtitle: 'Use your current location',
          icon: 'locate-outline',
          onPress: () => void saveCurrentPosition().catch(showError),
        },
      ]}
      onSelect={(result) => void saveHome(createStopFromResult(result)).catch(showError)}
      onClose={onClose}
    />
  );
}
