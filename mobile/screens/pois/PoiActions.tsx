import type { PoiDetails } from '@saltbush/core/api/pois';
import { isUnapprovedPoi } from '@saltbush/core/pois/edits';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { AddToTripDialog } from './AddToTripDialog';

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().tile}>
      <Icon name={icon} color="accentText" />
      <Text variant="smallStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PoiActions({ poi, onAddPhoto }: { poi: PoiDetails; onAddPhoto: () => void }): ReactElement {
  const router = useRouter();
  const [isAddingToTrip, setIsAddingToTrip] = useState(false);
  return (
    <Column gap="sm">
      <Button
        label="Navigate"
        icon="navigate"
        variant="filled"
        isLarge
        onPress={() => router.push(`/pois/${poi.id}/navigate`)}
      />
      <Row gap="sm" align="stretch">
        <ActionTile icon="add-circle-outline" label="Add to trip" onPress={() => setIsAddingToTrip(true)} />
        {!isUnapprovedPoi(poi) && (
          <>
            <ActionTile
              icon="star-outline"
              label="Write review"
              onPress={() => router.push(`/pois/${poi.id}/review`)}
            />
            <ActionTile icon="camera-outline" label="Add photo" onPress={onAddPhoto} />
          </>
        )}
      </Row>
      {isAddingToTrip && <AddToTripDialog poi={poi} onClose={() => setIsAddingToTrip(false)} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
