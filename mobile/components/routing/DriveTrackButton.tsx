import type { Track } from '@saltbush/core/api/tracks';
import type { ReactElement } from 'react';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { Button } from '../ui/Button';

/** Hidden for a street, and for a track that the public cannot drive. */
export function DriveTrackButton({ track, isPart }: { track: Track; isPart: boolean }): ReactElement | null {
  const { driveTrack } = useOpenPlanner();
  return track.profile?.steeringPolyline ? (
    <Button
      icon="trail-sign-outline"
      label={isPart ? 'Drive this part' : 'Drive this track'}
      onPress={() => driveTrack(track)}
    />
  ) : null;
}
