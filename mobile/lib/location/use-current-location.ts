import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/context';
import type { LocationAccess } from '../services/location-provider';
import { getLocationTracker, type LocationState } from './location-tracker';
import { requestLocationAccess } from './request-access';

interface CurrentLocation extends LocationState {
  permission: LocationAccess['permission'];
  /** Prompts if needed; when denied, shows the settings prompt and resolves to false. */
  requestAccess: () => Promise<boolean>;
}

/** Watches the position while mounted. It never prompts for permission. */
export function useCurrentLocation(): CurrentLocation {
  const runtime = useRuntime();
  const { store, addObserver } = getLocationTracker(runtime);
  useEffect(() => addObserver(), [addObserver]);
  const state = useStore(store);
  const requestAccess = useCallback(() => requestLocationAccess(runtime, 'display'), [runtime]);
  return { ...state, permission: state.access?.permission ?? 'undetermined', requestAccess };
}
