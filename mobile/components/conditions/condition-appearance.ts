import type { Effect, HazardKind, RoadCondition } from '@saltbush/core/api/conditions';
import { getSeverity } from '@saltbush/core/conditions/condition-rules';
import type { Tone } from '../../lib/theme/colors';
import type { IconName } from '../ui/Icon';

const SEVERITY_TONES = { open: 'success', caution: 'warning', closed: 'error' } as const;

const EFFECT_ICONS: Record<Effect, IconName> = {
  closed: 'remove-circle-outline',
  four_wheel_drive_only: { material: 'car-lifted-pickup' },
  no_towing: { material: 'caravan' },
  load_limit: { material: 'weight' },
  caution: 'warning-outline',
  open: 'checkmark-circle-outline',
};

export const HAZARD_ICONS: Record<HazardKind, IconName> = {
  washout: { material: 'landslide-outline' },
  deep_water: { material: 'waves' },
  boggy: { material: 'car-traction-control' },
  soft_sand: { material: 'grain' },
  corrugations: { material: 'sine-wave' },
  tree_down: { material: 'tree-outline' },
  locked_gate: { material: 'gate' },
  road_blocked: { material: 'boom-gate-outline' },
  no_fuel: { material: 'gas-station-off-outline' },
};

export function getConditionAppearance(condition: Pick<RoadCondition, 'effect' | 'hazard'>): {
  tone: Tone;
  icon: IconName;
} {
  const { effect, hazard } = condition;
  return {
    tone: SEVERITY_TONES[getSeverity(condition)],
    icon: hazard ? HAZARD_ICONS[hazard] : EFFECT_ICONS[effect],
  };
}
