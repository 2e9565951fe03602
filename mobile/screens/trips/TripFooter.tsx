import { type ReactElement, useState } from 'react';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useStartFollowing } from '../../lib/following/use-start-following';
import { useActiveRecording, useStartRecording } from '../../lib/recording/use-recording';
import type { StoredLine } from '../../lib/trips/line-repository';
import type { TrackFilter } from '../../lib/trips/track-repository';
import type { TripGeometry } from './use-trip-geometry';
import type { TripSelection } from './use-trip-selection';

/** A trip with more lines offers each on the line's own page. */
const MAX_LISTED_LINE_COUNT = 3;

interface FollowChoice extends Omit<MenuAction, 'onPress'> {
  target: { kind: 'plan' | 'track' } & TrackFilter;
  isReversed: boolean;
}

function listDirections(
  target: FollowChoice['target'],
  subject: string,
  isRecorded: boolean,
): FollowChoice[] {
  const title = `Follow ${subject}`;
  return [
    {
      target,
      isReversed: false,
      title,
      icon: target.kind === 'plan' ? 'trail-sign-outline' : 'analytics-outline',
    },
    isRecorded
      ? { target, isReversed: true, title: `${title} back`, icon: 'arrow-undo-outline' }
      : { target, isReversed: true, title: `${title} in reverse`, icon: 'swap-vertical' },
  ];
}

function listFollowChoices(
  { plan, track, namedLines }: TripGeometry,
  { day, line, summary }: TripSelection,
): FollowChoice[] {
  const listLineDirections = ({ id, name, isRecorded }: StoredLine): FollowChoice[] =>
    listDirections({ kind: 'track', lineId: id }, `“${name}”`, isRecorded);
  if ((day || line) && summary?.lines.length === 0) return [];
  if (day) return listDirections({ kind: 'track', date: day.date }, `day ${day.ordinal}`, true);
  if (line) return listLineDirections(line);
  const linesToFollow = namedLines.filter(({ isRecorded }) => !isRecorded);
  return [
    ...(plan ? listDirections({ kind: 'plan' }, 'the plan', false) : []),
    ...(linesToFollow.length <= MAX_LISTED_LINE_COUNT ? linesToFollow.flatMap(listLineDirections) : []),
    ...(track.lines.length > 0 ? listDirections({ kind: 'track' }, 'the track', true) : []),
  ];
}

interface Props {
  tripId: string;
  geometry: TripGeometry;
  selection: TripSelection;
}

export function TripFooter({ tripId, geometry, selection }: Props): ReactElement {
  const startFollowing = useStartFollowing();
  const { mutate: startRecording, isPending } = useStartRecording(() => tripId);
  const isActive = useActiveRecording()?.tripId === tripId;
  const [isChoosing, setIsChoosing] = useState(false);
  const hasTrack = geometry.track.lines.length > 0;
  const isWholeTrip = !selection.day && !selection.line;
  const followActions = listFollowChoices(geometry, selection).map(
    ({ target, isReversed, ...action }): MenuAction => ({
      ...action,
      onPress: () => startFollowing({ ...target, tripId }, { isReversed }),
    }),
  );
  return (
    <>
      {isActive && <RecordingBar />}
      <Row gap="sm">
        {!isWholeTrip && (
          <Button label="Whole trip" icon="map-outline" fill onPress={() => selection.selectPart({})} />
        )}
        {followActions.length > 0 && (
          <Button
            label="Follow"
            icon="navigate-outline"
            variant={isWholeTrip ? 'outlined' : 'filled'}
            fill
            onPress={() => setIsChoosing(true)}
          />
        )}
        {isWholeTrip && !isActive && (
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
