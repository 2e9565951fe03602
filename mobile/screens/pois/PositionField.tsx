import type { LatLon } from '@saltbush/core/api/common';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { type ReactElement, useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TravelMap } from '../../components/layers/TravelMap';
import { FormField } from '../../components/ui/FormField';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { takeLatestFix } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { createPinOverlay } from '../../lib/map/point-overlays';
import type { PlaceFormValues } from '../../lib/pois/use-place-form';
import { useRuntime } from '../../lib/runtime/context';
import { RADII } from '../../lib/theme/tokens';

const INITIAL_ZOOM = 14;

/** `position` must be memoised. */
export function PositionField({
  control,
  position,
}: {
  control: Control<PlaceFormValues>;
  position: LatLon | null;
}): ReactElement {
  const { field } = useController({ control, name: 'positionText' });
  const runtime = useRuntime();
  const { fix, hasNoSignal } = useCurrentLocation();
  const [initialPosition] = useState(position);
  const mapProps = useMemo(
    () => ({
      cameraTarget: position && {
        center: position,
        zoom: position === initialPosition ? INITIAL_ZOOM : undefined,
      },
      overlays: [createPinOverlay('place-pin', position)],
    }),
    [position, initialPosition],
  );
  const movePin = (point: LatLon): void => field.onChange(formatDecimalCoordinates(point));
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="positionText"
        label="Position"
        hint="Tap the map to move the pin."
        autoCorrect={false}
        accessory={
          fix &&
          !hasNoSignal && (
            <IconButton
              icon="locate-outline"
              label="Use my position"
              onPress={() => movePin(takeLatestFix(runtime) ?? fix)}
            />
          )
        }
      />
      <View style={styles.map}>
        <TravelMap
          {...mapProps}
          accessibilityLabel="Map of the position"
          onPress={({ point }) => movePin(point)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 220, overflow: 'hidden', borderRadius: RADII.card } });
