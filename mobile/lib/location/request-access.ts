import type { Runtime } from '../runtime/runtime';
import type { LocationAccess } from '../services/location-provider';
import { getLocationTracker, isPermissionGranted } from './location-tracker';

type Purpose = 'display' | 'recording';

interface AccessProblem {
  title: string;
  message: string;
}

export function findAccessProblem(
  { services }: Runtime,
  access: LocationAccess,
  purpose: Purpose,
): AccessProblem | null {
  if (!access.isServiceEnabled) {
    return {
      title: 'Location is switched off',
      message: 'Turn on location services in your device’s Settings.',
    };
  }
  if (!isPermissionGranted(access)) {
    const settingsName = services.locationProvider.openSettings ? 'Settings' : 'your browser’s site settings';
    return {
      title: 'Turn on location',
      message: `Saltbush isn’t allowed to see where you are. Allow location in ${settingsName}. The map works without it.`,
    };
  }
  if (purpose === 'recording' && !access.isPrecise) {
    return {
      title: 'Turn on precise location',
      message: 'An approximate position is too rough to record a track. Allow precise location in Settings.',
    };
  }
  return null;
}

/** Asks the system for permission. If `purpose` still lacks access, shows the settings prompt and resolves to false. */
export async function requestLocationAccess(runtime: Runtime, purpose: Purpose): Promise<boolean> {
  const { requestPermission, openSettings } = runtime.services.locationProvider;
  const { refreshAccess } = getLocationTracker(runtime);
  if (!isPermissionGranted(await refreshAccess())) await requestPermission('whileUsing');
  const problem = findAccessProblem(runtime, await refreshAccess(), purpose);
  if (!problem) return true;
  const isConfirmed = await runtime.feedback.requestConfirmation({
    ...problem,
    confirmLabel: openSettings ? 'Open Settings' : 'Try again',
    cancelLabel: 'Not now',
  });
  if (!isConfirmed) return false;
  if (!openSettings) return requestLocationAccess(runtime, purpose);
  await openSettings();
  return false;
}

/** Explains background location before the system asks for it, which Google Play requires. */
export async function offerBackgroundAccess(runtime: Runtime): Promise<void> {
  const { refreshAccess } = getLocationTracker(runtime);
  if (!(await refreshAccess()).canRequestAlways) return;
  const isConfirmed = await runtime.feedback.requestConfirmation({
    title: 'Record with the screen off?',
    message:
      'Allow location “Always” and Saltbush keeps recording your track when the app is hidden. It uses your location in the background only while you record.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  if (!isConfirmed) return;
  await runtime.services.locationProvider.requestPermission('always');
  await refreshAccess();
}
