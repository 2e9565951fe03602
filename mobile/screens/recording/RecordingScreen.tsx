import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { LiveStatisticsTiles } from '../../components/recording/LiveStatisticsTiles';
import { useRecordingProblem, useRecordingWarnings } from '../../components/recording/use-recording-notices';
import { TRIP_STATE_BADGES } from '../../components/trips/trip-states';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { StatePanel } from '../../components/ui/StatePanel';
import { useRuntime } from '../../lib/runtime/context';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import type { RecordingSession } from '../../lib/recording/recording-session';
import {
  useLiveStatistics,
  useRecordingSession,
  useStartRecording,
  useStopRecording,
  useStoredRecording,
  useTogglePause,
} from '../../lib/recording/use-recording';
import { readTrip } from '../../lib/trips/repository';
import { RecordingActions } from './RecordingActions';
import { RecordingMap } from './RecordingMap';

function SignalBadge({ session }: { session: RecordingSession }): ReactElement {
  const { signal } = useLiveStatistics(session);
  const accuracy = `±${Math.ceil(signal?.accuracyM ?? 0)} m`;
  return (
    <Row padding="sm" style={{ flexShrink: 1 }}>
      {!signal ? (
        <Badge tone="warning" icon="time-outline" label="Waiting for GPS" />
      ) : signal.canResolveWalk ? (
        <Badge tone="success" icon="navigate" label={`GPS ${accuracy}`} />
      ) : (
        <Badge tone="warning" icon="navigate-outline" label={`GPS ${accuracy}, may miss a walk`} />
      )}
    </Row>
  );
}

interface ActiveRecordingProps {
  session: RecordingSession;
  isStopping: boolean;
  onStop: () => void;
}

function ActiveRecording({ session, isStopping, onStop }: ActiveRecordingProps): ReactElement {
  const { mutate: togglePause, isPending: isToggling } = useTogglePause();
  const problem = useRecordingProblem();
  const warnings = useRecordingWarnings();
  const isPaused = session.status === 'paused';
  useKeepAwake(!isPaused);
  return (
    <Screen
      title={TRIP_STATE_BADGES[session.status].label}
      actions={!isPaused && <SignalBadge session={session} />}
      footer={
        <Row gap="sm">
          <Button label="Stop" icon="stop" isLarge fill isBusy={isStopping} onPress={onStop} />
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            variant="filled"
            isLarge
            fill
            disabled={isToggling || isStopping}
            onPress={togglePause}
          />
        </Row>
      }
    >
      <Column gap="sm" style={{ flexGrow: 1 }}>
        {problem && <Notice {...problem} />}
        <LiveStatisticsTiles session={session} />
        <RecordingActions tripId={session.tripId} />
        {warnings.map((warning) => (
          <Notice key={warning.message} {...warning} />
        ))}
        <RecordingMap tripId={session.tripId} />
      </Column>
    </Screen>
  );
}

function NotRecordingPanel(): ReactElement {
  const { mutate: startRecording, isPending } = useStartRecording();
  // After a launch straight into this screen, a stored recording takes a moment to restore.
  const { data: storedRecording, isError } = useStoredRecording();
  if (storedRecording !== null && !isError) return <SkeletonRows />;
  return (
    <StatePanel
      icon="radio-button-on"
      title="Not recording"
      message="Record your track as you travel. It needs GPS, but no signal."
      action={{ label: 'Record', isBusy: isPending, onPress: startRecording }}
    />
  );
}

export function RecordingScreen(): ReactElement {
  const router = useRouter();
  const session = useRecordingSession();
  const { mutate: stopRecording, isPending: isStopping, data: completedTripId } = useStopRecording();
  const { database, feedback } = useRuntime();

  async function openTrip(tripId: string | null): Promise<void> {
    if (!tripId) return;
    // dismissTo returns to a Trip Detail beneath this screen, and otherwise replaces this screen.
    if (await readTrip(database, tripId)) return router.dismissTo(`/trips/${tripId}`);
    feedback.showToast({ message: 'Trip saved for the account that started it', tone: 'success' });
    router.dismissTo('/');
  }

  if (session) {
    const onStop = (): void => stopRecording(undefined, { onSuccess: openTrip });
    return <ActiveRecording session={session} isStopping={isStopping} onStop={onStop} />;
  }
  return (
    <Screen title="Recording">
      {isStopping || completedTripId ? <SkeletonRows /> : <NotRecordingPanel />}
    </Screen>
  );
}
