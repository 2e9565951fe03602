import type { Vehicle } from '@saltbush/core/api/vehicle';
import {
  describeVehicleRules,
  formatVehicleSpecifications,
  formatVehicleType,
} from '@saltbush/core/roads/vehicle-text';
import { type ReactElement, useState } from 'react';
import { playHaptic } from '../../lib/feedback/haptics';
import { useProfile, useUpdateProfile } from '../../lib/profile/use-profile';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VehicleDetailsDialog } from './VehicleDetailsDialog';

type Preset = Required<Pick<Vehicle, 'capability' | 'towing'>>;

/** None has a height or a weight, because a guessed figure could pass a limit that the real one exceeds. */
const PRESETS: Preset[] = [
  { capability: 'two_wheel_drive', towing: 'none' },
  { capability: 'all_wheel_drive', towing: 'none' },
  { capability: 'four_wheel_drive', towing: 'none' },
  { capability: 'modified_four_wheel_drive', towing: 'none' },
  { capability: 'four_wheel_drive', towing: 'camper' },
  { capability: 'four_wheel_drive', towing: 'caravan' },
];

export function getVehicleIcon({ capability, towing }: Vehicle): IconName {
  if (towing === 'caravan') return { material: 'caravan' };
  if (towing === 'camper') return { material: 'truck-trailer' };
  if (capability === 'modified_four_wheel_drive') return { material: 'car-lifted-pickup' };
  if (capability === 'four_wheel_drive') return { material: 'car-pickup' };
  return { material: capability === 'all_wheel_drive' ? 'car-estate' : 'car-side' };
}

function PresetTile({
  preset,
  isSelected,
  onPress,
}: {
  preset: Preset;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const label = formatVehicleType(preset) ?? '';
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={getVehicleIcon(preset)} size={36} color={color} />
      <Text variant="smallStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Choosing a preset saves it and closes the dialog. */
export function VehicleDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { profile } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  if (isEditingDetails) return <VehicleDetailsDialog onClose={onClose} />;

  function selectPreset(preset: Preset): void {
    playHaptic('selection');
    updateProfile(preset, { onSuccess: onClose });
  }

  return (
    <Dialog title="My vehicle" subtitle={profile.vehicle} onClose={onClose}>
      <Column gap="sm">
        <Row role="radiogroup" aria-label="Vehicle type" gap="sm" align="stretch" wrap>
          {PRESETS.map((preset, index) => (
            <PresetTile
              key={index}
              preset={preset}
              isSelected={formatVehicleType(preset) === formatVehicleType(profile)}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </Row>
        <Text variant="small" color="textSecondary">
          {describeVehicleRules(profile)}
        </Text>
      </Column>
      <RowGroup>
        <ListRow
          icon="options-outline"
          title="Vehicle details"
          subtitle={formatVehicleSpecifications(profile) || 'Fuel range, height and weight'}
          onPress={() => setIsEditingDetails(true)}
        />
      </RowGroup>
      {formatVehicleType(profile) && (
        <Button
          variant="text"
          label="Clear vehicle type"
          onPress={() => selectPreset({ capability: null, towing: null })}
        />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: SPACING.md,
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
