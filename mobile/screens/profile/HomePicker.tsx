import type { Home } from '@saltbush/core/api/account';
import { createStop } from '@saltbush/core/routing/plan';
import { createStopFromResult } from '@saltbush/core/search/result-stop';
import type { ReactElement } from 'react';
import type { MenuAction } from '../../components/ui/ActionMenu';
import { requestPosition } from '../../lib/location/request-position';
import { removeHome, saveHome } from '../../lib/profile/home';
import { useProfile } from '../../lib/profile/use-profile';
import { useRuntime } from '../../lib/runtime/context';
import { PlacePicker } from '../search/PlacePicker';

interface Props {
  /** Called after `onClose`, once Home is stored. */
  onSaved?: (home: Home) => void;
  onClose: () => void;
}

export function HomePicker({ onSaved, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const savedHome = useProfile().profile.home;
  const { showError } = runtime.feedback;

  async function selectHome({ lat, lon, label }: Home): Promise<void> {
    const home = { lat, lon, label };
    await saveHome(runtime, home);
    onSaved?.(home);
  }

  async function saveCurrentPosition(): Promise<void> {
    const position = await requestPosition(runtime);
    if (position) await selectHome(createStop('point', position));
  }

  const removeAction: MenuAction = {
    title: 'Remove Home',
    subtitle: savedHome?.label,
    icon: 'trash-outline',
    tone: 'error',
    onPress: () => void removeHome(runtime).catch(showError),
  };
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
        ...(savedHome ? [removeAction] : []),
      ]}
      onSelect={(result) => void selectHome(createStopFromResult(result)).catch(showError)}
      onClose={onClose}
    />
  );
}
