import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { findAccessProblem, requestLocationAccess } from '../../lib/location/request-access';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { getRecorder } from '../../lib/recording/recorder';
import { useRecordingSession } from '../../lib/recording/use-recording';
import { useRuntime } from '../../lib/runtime/context';
import type { NoticeProps } from '../ui/Notice';

const SAVE_FAILURE_NOTICE: NoticeProps = {
  tone: 'error',
  title: 'Your track isn’t being saved',
  message: 'This device may be out of storage. Free some space and leave Saltbush running: it will catch up.',
};

/** Why the active recording is not storing a track, if it is not. */
export function useRecordingProblem(): NoticeProps | null {
  const runtime = useRuntime();
  const session = useRecordingSession();
  const { access } = useCurrentLocation();
  if (session && session.saveFailureTimeMs !== null) return SAVE_FAILURE_NOTICE;
  if (session?.status !== 'recording') return null;
  const accessProblem = access && findAccessProblem(runtime, access, 'recording');
  if (accessProblem) {
    const onPress = (): void =>
      void requestLocationAccess(runtime, 'recording').catch(runtime.feedback.showError);
    return {
      tone: 'error',
      title: accessProblem.title,
      message: 'Nothing is being recorded.',
      action: { label: 'Fix', onPress },
    };
  }
  return session.hasNoSignal
    ? { tone: 'error', icon: { material: 'crosshairs-off' }, message: NO_SIGNAL_MESSAGE }
    : null;
}

/** The battery and background-permission warnings. */
export function useRecordingWarnings(): NoticeProps[] {
  const runtime = useRuntime();
  const { showError } = runtime.feedback;
  const { openSettings } = runtime.services.locationProvider;
  const { permission } = useCurrentLocation();
  const warnings: NoticeProps[] = [];
  if (useRecordingSession()?.isBatteryWarningVisible) {
    warnings.push({
      tone: 'warning',
      icon: 'battery-half-outline',
      message: 'Continuous GPS drains the battery. Keep your device on charge.',
      onDismiss: () => void getRecorder(runtime).dismissBatteryWarning().catch(showError),
    });
  }
  if (permission === 'whileUsing') {
    const advice = openSettings ? 'Allow location “Always” to keep it going.' : 'Keep this tab in view.';
    warnings.push({
      icon: 'eye-off-outline',
      message: `Recording stops when the app is hidden. ${advice}`,
      ...(openSettings && {
        action: { label: 'Settings', onPress: () => void openSettings().catch(showError) },
      }),
    });
  }
  return warnings;
}
