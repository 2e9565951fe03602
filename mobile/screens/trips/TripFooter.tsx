import { type ReactElement, useState } from 'react';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useStartFollowing } from '../../lib/following/use-start-following';
import { useActiveRecording, useStartRecording } from '../../lib/recording/use-recording';
import type { TripGeometry } from './use-trip-geometry';

const FOLLOW_CHOICES = [
  { kind: 'plan', isReversed: false, title: 'Follow the plan', icon: 'trail-sign-outline' },
  { kind: 'plan', isReversed: true, title: 'Follow the plan in reverse', icon: 'swap-vertical' },
  { kind: 'track', isReversed: false, title: 'Follow the track', icon: 'analytics-outline' },
  { kind: 'track', isReversed: true, title: 'Follow the track back', icon: 'arrow-undo-outline' },
] as const;

export function TripFooter({
  tripId,
  geometry: { plan, track },
}: {
  tripId: string;
  geometry: TripGeometry;
}): ReactElement {
  const startFollowing = useStartFollowing();
  const { mutate: startRecording, isPending } = useStartRecording(() => tripId);
  const isActive = useActiveRecording()?.tripId === tripId;
  const [isChoosing, setIsChoosing] = useState(false);
  const hasTrack = track.lines.length > 0;
  const followActions = FOLLOW_CHOICES.filter(({ kind }) => (kind === 'plan' ? plan : hasTrack)).map(
    ({ kind, isReversed, ...action }): MenuAction => ({
      ...action,
      onPress: () => startFollowing({ kind, tripId }, { isReversed }),
    }),
  );
  return (
    <>
      {isActive && <RecordingBar />}
      <Row gap="sm">
        {followActions.length > 0 && (
          <Button label="Follow" icon="navigate-outline" fill onPress={() => setIsChoosing(true)} />
        )}
        {!isActive && (
          <Button
            label={hasTrack ? 'Record more' : 'Record'}
            icon="radio-button-on"
            variant="filled"
            fill
            isBusy={isPending}
            onPress={startRecording}
          />
        )}
      </Row>
      {isChoosing && (
        <ActionMenu title="Follow this trip" actions={followActions} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
