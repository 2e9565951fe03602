import type { RouteStop } from '@saltbush/core/api/routing';
import { createStop } from '@saltbush/core/routing/plan';
import { createStopFromResult } from '@saltbush/core/search/result-stop';
import type { ReactElement } from 'react';
import { requestPosition } from '../../lib/location/request-position';
import { useProfile } from '../../lib/profile/use-profile';
import { useRuntime } from '../../lib/runtime/context';
import { PlacePicker } from '../search/PlacePicker';

interface Props {
  title: string;
  onSelect: (stop: RouteStop) => void;
  onSetHome: () => void;
  onChooseOnMap: () => void;
  onClose: () => void;
}

export function StopPicker({ title, onSelect, onSetHome, onChooseOnMap, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const {
    profile: { home },
    isLoaded,
  } = useProfile();

  async function selectCurrentLocation(): Promise<void> {
    const position = await requestPosition(runtime);
    if (position) onSelect(createStop('location', position));
  }

  return (
    <PlacePicker
      title={title}
      shortcuts={[
        {
          title: 'Current location',
          icon: 'locate-outline',
          onPress: () => void selectCurrentLocation().catch(runtime.feedback.showError),
        },
        {
          title: 'Home',
          subtitle: home?.label ?? 'Set it once, then it’s one tap',
          icon: 'home-outline',
          disabled: !isLoaded,
          onPress: () => (home ? onSelect(createStop('home', home)) : onSetHome()),
        },
        { title: 'Choose on the map', icon: 'map-outline', onPress: onChooseOnMap },
      ]}
      onSelect={(result) => onSelect(createStopFromResult(result))}
      onClose={onClose}
    />
  );
}
