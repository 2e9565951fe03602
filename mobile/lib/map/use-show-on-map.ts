import { useCallback } from 'react';
import { useOpenTab } from '../navigation/use-open-tab';
import { useRuntime } from '../runtime/context';
import type { CameraTarget } from './camera';
import { getMainMapStore, type MapSelection } from './main-map-store';

/** Opens the Map tab on `cameraTarget`, or following the traveller when it is 'position'. */
export function useShowOnMap(): (cameraTarget: CameraTarget | 'position', selection?: MapSelection) => void {
  const store = getMainMapStore(useRuntime());
  const openTab = useOpenTab();
  return useCallback(
    (cameraTarget, selection) => {
      store.getState().showTarget(cameraTarget, selection);
      openTab('/');
    },
    [store, openTab],
  );
}
