import type { Track } from '@saltbush/core/api/tracks';
import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import type { ReactElement } from 'react';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { DRAFT_SETTING } from '../../lib/routing/draft';
import { useAvoidStretch } from '../../lib/routing/queries';
import { useSetting } from '../../lib/settings/use-setting';
import { Button } from '../ui/Button';

/** Excludes `track` from the planner's plan and opens it. Hidden while the planner is empty. */
export function AvoidTrackButton({ track }: { track: Track }): ReactElement | null {
  const openTab = useOpenTab();
  const draft = useSetting(DRAFT_SETTING).value;
  const { mutate: avoidStretch } = useAvoidStretch(() => openTab('/plan'));
  return draft.tripId || draft.stops.some(Boolean) ? (
    <Button
      icon="ban-outline"
      label="Avoid this road"
      onPress={() => avoidStretch(createAvoidedStretch(track.id, getTrackTitle(track)))}
    />
  ) : null;
}
