import type { Condition } from '@saltbush/core/api/conditions';
import type { Tone } from '../../lib/theme/colors';
import type { IconName } from '../ui/Icon';

export const CONDITION_APPEARANCE: Record<Condition, { tone: Tone; icon: IconName }> = {
  open: { tone: 'success', icon: 'checkmark-circle-outline' },
  caution: { tone: 'warning', icon: 'warning-outline' },
  closed: { tone: 'error', icon: 'remove-circle-outline' },
};
