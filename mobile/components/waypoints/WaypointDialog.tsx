import type { LatLon } from '@saltbush/core/api/common';
import { waypointSchema, waypointTypeSchema } from '@saltbush/core/api/waypoints';
import { formatDateTime } from '@saltbush/core/format/dates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { fitRecordName, truncateText } from '@saltbush/core/trips/names';
import { WAYPOINT_TYPES } from '@saltbush/core/trips/waypoint-types';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { playHaptic } from '../../lib/feedback/haptics';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRuntime } from '../../lib/runtime/context';
import { SPACING } from '../../lib/theme/tokens';
import { useTrips } from '../../lib/trips/use-trips';
import { useSaveWaypoint, type WaypointDraft } from '../../lib/waypoints/use-waypoints';
import { Card } from '../ui/Card';
import { Chip, HorizontalList } from '../ui/Chip';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { WAYPOINT_ICONS } from './waypoint-icons';

const TRIP_LABEL_LENGTH = 28;
const waypointFormSchema = waypointSchema.pick({
  name: true,
  note: true,
  tripId: true,
  type: true,
  isPrivate: true,
});

interface Props {
  /** A position with optional initial values, or a saved waypoint to edit. It is read once, when the dialog opens. */
  waypoint: LatLon & Partial<WaypointDraft>;
  /** Why the position may be wrong. */
  positionWarning?: string | null;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function WaypointDialog({
  waypoint: initialWaypoint,
  positionWarning,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { getTimeMs } = useRuntime().services;
  const [waypoint] = useState(() => ({
    ...initialWaypoint,
    name: fitRecordName(initialWaypoint.name ?? `Waypoint ${formatDateTime(getTimeMs())}`),
  }));
  const { mutate: saveWaypoint, isPending } = useSaveWaypoint();
  const { control, submitForm, formState } = useValidatedForm({
    schema: waypointFormSchema,
    defaultValues: {
      name: waypoint.name,
      note: waypoint.note ?? '',
      tripId: waypoint.tripId ?? null,
      type: waypoint.type ?? 'other',
      isPrivate: waypoint.isPrivate ?? false,
    },
    onSubmit: (values, changes) =>
      saveWaypoint(waypoint.id ? { id: waypoint.id, changes } : { ...waypoint, ...values }, {
        onSuccess: handleSaved,
      }),
    onUnchanged: waypoint.id ? onClose : undefined,
  });
  const { field: tripField } = useController({ control, name: 'tripId' });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: privacyField } = useController({ control, name: 'isPrivate' });
  const trips = [...(useTrips().data ?? [])].sort(
    (first, second) => Number(second.id === waypoint.tripId) - Number(first.id === waypoint.tripId),
  );

  function handleSaved(id: string): void {
    playHaptic('success');
    onClose();
    onSaved?.(id);
  }

  return (
    <FormDialog
      title={waypoint.id ? 'Edit waypoint' : 'New waypoint'}
      subtitle={formatDecimalCoordinates(waypoint)}
      hasChanges={formState.isDirty}
      isSubmitting={isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {positionWarning && <Notice tone="warning" icon="time-outline" message={positionWarning} />}
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!waypoint.id}
        selectTextOnFocus={!waypoint.id}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Row wrap role="group" aria-label="Type" style={{ columnGap: SPACING.sm }}>
        {waypointTypeSchema.options.map((type) => (
          <Chip
            key={type}
            label={WAYPOINT_TYPES[type].label}
            icon={WAYPOINT_ICONS[type]}
            isSelected={typeField.value === type}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </Row>
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Flat, shady, room for three vehicles"
        multiline
      />
      {trips.length > 0 && (
        <Column>
          <Text variant="smallStrong" color="textSecondary">
            Trip
          </Text>
          <HorizontalList>
            {[{ id: null, name: 'No trip' }, ...trips].map(({ id, name }) => (
              <Chip
                key={id ?? 'none'}
                label={truncateText(name, TRIP_LABEL_LENGTH)}
                isSelected={tripField.value === id}
                onPress={() => tripField.onChange(id)}
              />
            ))}
          </HorizontalList>
        </Column>
      )}
      {tripField.value !== null && (
        <Card>
          <SwitchRow
            title="Keep out of shares"
            subtitle="Tracks and routes to it still show"
            value={privacyField.value ?? false}
            onValueChange={privacyField.onChange}
          />
        </Card>
      )}
    </FormDialog>
  );
}
