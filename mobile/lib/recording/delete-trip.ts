import { getTimestamp, type Runtime } from '../runtime/runtime';
import { updateTrip } from '../trips/repository';
import { getRecorder } from './recorder';

/** Soft-deletes a trip, first stopping its recording, and offers Undo. */
export async function deleteTrip(runtime: Runtime, tripId: string): Promise<void> {
  const { database, feedback } = runtime;
  const setDeleted = (deleted: boolean): Promise<void> =>
    updateTrip(database, tripId, { deleted }, getTimestamp(runtime));
  const recorder = getRecorder(runtime);
  if (recorder.store.getState()?.tripId === tripId) await recorder.stopRecording();
  await setDeleted(true);
  feedback.showToast({
    message: 'Trip deleted',
    action: { label: 'Undo', onPress: () => void setDeleted(false).catch(feedback.showError) },
  });
}
