import { z } from 'zod';
import type { Runtime } from '../runtime/runtime';
import type { LocationAccess } from '../services/location-provider';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import { getLocationTracker, isPermissionGranted } from './location-tracker';

const ALWAYS_REQUESTED_SETTING: Setting<boolean> = {
  key: 'hasRequestedAlwaysLocation',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
};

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

/** Requests permission from the system. If `purpose` still lacks access, shows the settings prompt and resolves to false. */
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

/** Explains background location before the system prompt, which Google Play requires. */
async function offerAlwaysPermission(runtime: Runtime): Promise<void> {
  const { refreshAccess } = getLocationTracker(runtime);
  if (!(await refreshAccess()).canRequestAlways) return;
  if (await readSetting(runtime.database, ALWAYS_REQUESTED_SETTING)) return;
  const isConfirmed = await runtime.feedback.requestConfirmation({
    title: 'Record with the screen off?',
    message:
      'Allow location “Always” and Saltbush keeps recording your track when the app is hidden. It uses your location in the background only while you record.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  if (!isConfirmed) return;
  await writeSetting(runtime.database, ALWAYS_REQUESTED_SETTING, true);
  await runtime.services.locationProvider.requestPermission('always');
}

/** Requests the optional permissions of a background recording, which starts whether or not they are granted. */
export async function offerBackgroundAccess(runtime: Runtime): Promise<void> {
  const { refreshAccess } = getLocationTracker(runtime);
  if ((await refreshAccess()).isNotificationBlocked)
    await runtime.services.locationProvider.requestPermission('notifications');
  await offerAlwaysPermission(runtime);
  await refreshAccess();
}
