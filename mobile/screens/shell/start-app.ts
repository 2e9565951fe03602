import { startTokenRevocation } from '../../lib/auth/retired-token';
import { startUserRefresh } from '../../lib/auth/user-refresh';
import { startConditionOutbox } from '../../lib/conditions/startup';
import { startOfflineMaintenance } from '../../lib/offline/startup';
import { startPhotoRecovery } from '../../lib/photos/startup';
import { startEntitlementMonitor } from '../../lib/products/startup';
import { startRecordingMonitor } from '../../lib/recording/startup';
import { startReviewOutbox } from '../../lib/reviews/startup';
import type { Runtime } from '../../lib/runtime/runtime';
import type { Unsubscribe } from '../../lib/services/device-status';
import { restoreThemePreference } from '../../lib/settings/theme-setting';
import { startSyncScheduler } from '../../lib/sync/startup';
import { startWaypointWordLookup } from '../../lib/waypoints/startup';

const BACKGROUND_TASKS = [
  startRecordingMonitor,
  startUserRefresh,
  startTokenRevocation,
  startEntitlementMonitor,
  startOfflineMaintenance,
  startPhotoRecovery,
  startSyncScheduler,
  startReviewOutbox,
  startConditionOutbox,
  startWaypointWordLookup,
];

/** Opens the device database and loads what the first frame needs. */
export async function restoreDeviceState(runtime: Runtime): Promise<void> {
  await restoreThemePreference(runtime);
  // A keychain failure must not keep a traveller from their maps; the token is read again at the next launch.
  await runtime.session.restoreSession().catch(runtime.feedback.showError);
}

export function startBackgroundTasks(runtime: Runtime): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
