import type { Track } from '@saltbush/core/api/tracks';
import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { avoidStretch, DRAFT_SETTING } from '../../lib/routing/draft';
import { useRuntime } from '../../lib/runtime/context';
import { useSetting } from '../../lib/settings/use-setting';
import { Button } from '../ui/Button';

/** Excludes `track` from the planner's plan and opens it. Hidden while the planner is empty. */
export function AvoidTrackButton({ track }: { track: Track }): ReactElement | null {
  const runtime = useRuntime();
  const openTab = useOpenTab();
  const draft = useSetting(DRAFT_SETTING).value;
  const { mutate: avoidTrack } = useMutation({
    mutationFn: () => avoidStretch(runtime, createAvoidedStretch(track.id, getTrackTitle(track))),
    onSuccess: () => openTab('/plan'),
  });
  return draft.tripId || draft.stops.some(Boolean) ? (
    <Button icon="ban-outline" label="Avoid this road" onPress={() => avoidTrack()} />
  ) : null;
}
