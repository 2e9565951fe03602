import type { Trip } from '@saltbush/core/api/trips';
import type { Tone } from '../../lib/theme/colors';
import type { IconName } from '../ui/Icon';

export const TRIP_STATE_BADGES: Record<Trip['state'], { label: string; tone: Tone; icon: IconName }> = {
  planned: { label: 'Planned', tone: 'neutral', icon: 'trail-sign-outline' },
  recording: { label: 'Recording', tone: 'accent', icon: 'radio-button-on' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
  completed: { label: 'Completed', tone: 'success', icon: 'flag-outline' },
};
