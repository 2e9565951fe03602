import type { LatLon } from '@saltbush/core/api/common';
import { type ReactElement, useState } from 'react';
import { AddPhotoDialog } from '../../components/photos/AddPhotoDialog';
import { NotesDialog } from '../../components/trips/NotesDialog';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { WaypointDialog } from '../../components/waypoints/WaypointDialog';
import { describeStaleFix } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useRuntime } from '../../lib/runtime/context';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { useTrip } from '../../lib/trips/use-trips';

type OpenDialog = { kind: 'photo' | 'note' } | { kind: 'waypoint'; point: LatLon; warning: string | null };

function ActionButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().button}>
      <Icon name={icon} size={24} color="accentText" />
      <Text
        variant="smallStrong"
        color="accentText"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function RecordingActions({ tripId }: { tripId: string }): ReactElement {
  const { feedback, services } = useRuntime();
  const location = useCurrentLocation();
  const { data: trip } = useTrip(tripId);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  function openWaypointDialog(): void {
    const { fix, hasNoSignal } = location;
    const warning = describeStaleFix(location, services.getTimeMs());
    if (fix && !hasNoSignal) setDialog({ kind: 'waypoint', point: { lat: fix.lat, lon: fix.lon }, warning });
    else feedback.showToast({ message: 'No GPS position. Press and hold the map to place a waypoint.' });
  }

  return (
    <>
      {trip === null ? (
        <Notice message="This recording is being saved to the account that started it. Sign in to that account to add to it." />
      ) : (
        <Row gap="sm" align="stretch">
          <ActionButton label="Add waypoint" icon="flag-outline" onPress={openWaypointDialog} />
          <ActionButton
            label="Add photo"
            icon="camera-outline"
            onPress={() => setDialog({ kind: 'photo' })}
          />
          <ActionButton label="Add note" icon="create-outline" onPress={() => setDialog({ kind: 'note' })} />
        </Row>
      )}
      {dialog?.kind === 'waypoint' && (
        <WaypointDialog
          waypoint={{ ...dialog.point, tripId }}
          positionWarning={dialog.warning}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'photo' && <AddPhotoDialog target={{ tripId }} onClose={closeDialog} />}
      {dialog?.kind === 'note' && <NotesDialog tripId={tripId} onClose={closeDialog} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: 68,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
}));
