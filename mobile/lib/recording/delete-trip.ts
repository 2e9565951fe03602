import { getTimestamp, type Runtime } from '../runtime/runtime';
import { readTrip, updateTrip } from '../trips/repository';
import { revokeShareLink } from '../trips/share-link';
import { getRecorder } from './recorder';

const REVOCATION_TIMEOUT_MS = 8_000;

/** Resolves to a sentence on the link's state. After a failure, the server ends the link when the deletion syncs. */
async function attemptRevocation(runtime: Runtime, tripId: string): Promise<string> {
  if (!runtime.session.store.getState().token) return 'Its link works until you sign in again.';
  const deferredMessage = 'Its link works until you next have signal.';
  if (!runtime.connectivity.store.getState().isOnline) return deferredMessage;
  return revokeShareLink(runtime, tripId, REVOCATION_TIMEOUT_MS).then(
    () => 'Its link no longer works.',
    () => deferredMessage,
  );
}

/** Soft-deletes a trip, first stopping its recording and revoking its link, and offers Undo. */
export async function deleteTrip(runtime: Runtime, tripId: string): Promise<void> {
  const { database, feedback } = runtime;
  const setDeleted = (deleted: boolean): Promise<void> =>
    updateTrip(database, tripId, { deleted }, getTimestamp(runtime));
  const recorder = getRecorder(runtime);
  if (recorder.store.getState()?.tripId === tripId) await recorder.stopRecording();
  const linkMessage =
    (await readTrip(database, tripId))?.shareToken && (await attemptRevocation(runtime, tripId));
  await setDeleted(true);
  feedback.showToast({
    message: linkMessage ? `Trip deleted. ${linkMessage}` : 'Trip deleted',
    action: { label: 'Undo', onPress: () => void setDeleted(false).catch(feedback.showError) },
  });
}
