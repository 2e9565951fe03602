import { startTokenRevocation } from '../../lib/auth/retired-token';
import { startUserRefresh } from '../../lib/auth/user-refresh';
import { reportOutbox, startReportRefresh } from '../../lib/conditions/reports';
import { startOfflineMaintenance } from '../../lib/offline/startup';
import { startPhotoRecovery } from '../../lib/photos/startup';
import { editOutbox, sentEdits } from '../../lib/pois/own-edits';
import { receiptOutbox } from '../../lib/products/receipts';
import { startEntitlementMonitor } from '../../lib/products/startup';
import { startRecordingMonitor } from '../../lib/recording/startup';
import { reviewOutbox, sentReviews } from '../../lib/reviews/outbox';
import type { Runtime } from '../../lib/runtime/runtime';
import type { Unsubscribe } from '../../lib/services/device-status';
import { restoreThemePreference } from '../../lib/settings/theme-setting';
import { getSyncLauncher } from '../../lib/sync/startup';
import { startImportCleanup } from '../../lib/trip-files/trip-importer';
import { startRecordingNaming } from '../../lib/trip-places/recording-names';
import { startWaypointWordLookup } from '../../lib/waypoints/startup';

const BACKGROUND_TASKS = [
  startRecordingMonitor,
  startUserRefresh,
  startTokenRevocation,
  startEntitlementMonitor,
  startOfflineMaintenance,
  startPhotoRecovery,
  receiptOutbox.startSending,
  reviewOutbox.startSending,
  sentReviews.startRefreshing,
  editOutbox.startSending,
  sentEdits.startRefreshing,
  reportOutbox.startSending,
  startReportRefresh,
  startWaypointWordLookup,
  startRecordingNaming,
  startImportCleanup,
];

/** Opens the device database and loads what the first frame needs. */
export async function restoreDeviceState(runtime: Runtime): Promise<void> {
  await restoreThemePreference(runtime);
  // A keychain failure must not block startup; the token is read again at the next launch.
  await getSyncLauncher(runtime).startSync().catch(runtime.feedback.showError);
}

export function startBackgroundTasks(runtime: Runtime): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
