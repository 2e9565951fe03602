import type { LatLon } from '@saltbush/core/api/common';
import { type HazardKind, hazardKindSchema, observationSchema } from '@saltbush/core/api/conditions';
import { HAZARD_LABELS } from '@saltbush/core/conditions/condition-text';
import { formatCompassPoint, formatDecimalCoordinates } from '@saltbush/core/format/units';
import { listExitBearingsDeg } from '@saltbush/core/tracks/track-geometry';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useNearestStation, useSendReport } from '../../lib/conditions/queries';
import { HAZARD_AHEAD_M, type HazardDraft, isImpassable } from '../../lib/conditions/reports';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { usePickPhoto } from '../../lib/photos/use-add-photos';
import { useDiscardGuard } from '../../lib/runtime/use-discard-guard';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { useNearbyTracks, useNearestTrack } from '../../lib/tracks/use-nearest-track';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HAZARD_ICONS } from './condition-appearance';

/** The largest at which "Corrugations" fits a third of a phone's dialog. */
const MAX_TILE_FONT_SCALE = 1.15;

const PASSABLE_OPTIONS = [
  { value: 'unknown', label: 'Not sure', isPassable: undefined },
  { value: 'yes', label: 'Passable', isPassable: true },
  { value: 'no', label: 'Impassable', isPassable: false },
];

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
const DIRECTIONS: Record<string, { name: string; icon: IconName }> = {
  N: { name: 'north', icon: { material: 'arrow-up' } },
  NE: { name: 'north-east', icon: { material: 'arrow-top-right' } },
  E: { name: 'east', icon: { material: 'arrow-right' } },
  SE: { name: 'south-east', icon: { material: 'arrow-bottom-right' } },
  S: { name: 'south', icon: { material: 'arrow-down' } },
  SW: { name: 'south-west', icon: { material: 'arrow-bottom-left' } },
  W: { name: 'west', icon: { material: 'arrow-left' } },
  NW: { name: 'north-west', icon: { material: 'arrow-top-left' } },
};

const formSchema = observationSchema.pick({ note: true }).extend({
  hazard: z.enum(hazardKindSchema.options, 'Choose what you found'),
});

interface TileProps {
  hazard: HazardKind;
  caption?: string;
  /** When given, the tile has role "radio"; otherwise it is a button. */
  isSelected?: boolean;
  disabled: boolean;
  onPress: () => void;
}

function HazardTile({ hazard, caption, isSelected, disabled, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Icon name={HAZARD_ICONS[hazard]} size={28} color="accentText" />
      <Text variant="smallStrong" align="center" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {HAZARD_LABELS[hazard]}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

function PhotoField({ uri, onChange }: { uri?: string; onChange: (uri?: string) => void }): ReactElement {
  const styles = useStyles();
  const pickPhoto = usePickPhoto(onChange);
  return uri ? (
    <Row gap="md">
      <Image source={{ uri }} accessibilityLabel="Your photo" style={styles.photo} />
      <Button fill label="Remove photo" icon="trash-outline" onPress={() => onChange(undefined)} />
    </Row>
  ) : (
    <Row gap="sm">
      <Button fill label="Take photo" icon="camera-outline" onPress={() => pickPhoto('camera')} />
      <Button fill label="Library" icon="images-outline" onPress={() => pickPhoto('library')} />
    </Row>
  );
}

function DirectionRows({
  point,
  onSelect,
}: {
  point: LatLon;
  onSelect: (bearingDeg: number) => void;
}): ReactElement {
  const exitsDeg = listExitBearingsDeg(useNearbyTracks(point) ?? [], point, HAZARD_AHEAD_M);
  const bearingsDeg = exitsDeg.length > 0 ? exitsDeg : CARDINAL_BEARINGS_DEG;
  return (
    <RowGroup>
      {bearingsDeg.map((bearingDeg) => {
        const { name, icon } = DIRECTIONS[formatCompassPoint(bearingDeg)]!;
        return (
          <ListRow
            key={bearingDeg}
            icon={icon}
            title={`To the ${name}`}
            onPress={() => onSelect(bearingDeg)}
          />
        );
      })}
    </RowGroup>
  );
}

interface Props {
  /** A GPS fix, or a point chosen on the map. */
  point: LatLon;
  /** With a GPS fix. When it is null, the traveller is asked on which side an impassable hazard is. */
  approachBearingDeg?: number | null;
  onClose: () => void;
}

/** One tap on a hazard files it at the `point` of the first render. "Add a note or photo" makes it a form. */
export function ReportHereDialog(props: Props): ReactElement {
  const [{ point, approachBearingDeg }] = useState(props);
  const [undirectedDraft, setUndirectedDraft] = useState<HazardDraft | null>(null);
  const [hasDetails, setHasDetails] = useState(false);
  const [passability, setPassability] = useState('unknown');
  const [photoUri, setPhotoUri] = useState<string>();
  const track = useNearestTrack(point);
  const station = useNearestStation(point);
  const submission = useSendReport(props.onClose);
  function sendReport(values: z.infer<typeof formSchema>): void {
    const { isPassable } = PASSABLE_OPTIONS.find(({ value }) => value === passability)!;
    const draft = { ...values, point, bearingDeg: approachBearingDeg, isPassable, photoUri, station };
    if (approachBearingDeg === null && isImpassable(draft)) setUndirectedDraft(draft);
    else submission.mutate(draft);
  }
  const { control, submitForm, formState } = useValidatedForm({
    schema: formSchema,
    defaultValues: { hazard: undefined, note: '' },
    onSubmit: sendReport,
  });
  const { field, fieldState } = useController({ control, name: 'hazard' });
  const requestClose = useDiscardGuard(formState.isDirty || Boolean(photoUri), props.onClose);
  if (undirectedDraft)
    return (
      <Dialog
        title="Which way is it blocked?"
        subtitle="Your routes will leave the other way."
        onClose={() => setUndirectedDraft(null)}
      >
        <DirectionRows
          point={point}
          onSelect={(bearingDeg) => submission.mutate({ ...undirectedDraft, bearingDeg })}
        />
      </Dialog>
    );
  return (
    <Dialog
      title="Report here"
      subtitle={track ? getTrackTitle(track) : formatDecimalCoordinates(point)}
      onClose={requestClose}
      footer={
        hasDetails ? (
          <Button
            fill
            label="Send report"
            variant="filled"
            isBusy={submission.isPending}
            onPress={submitForm}
          />
        ) : (
          <Button
            fill
            label="Add a note or photo"
            icon="create-outline"
            onPress={() => setHasDetails(true)}
          />
        )
      }
    >
      <SegmentedControl
        label="Can you get through?"
        options={PASSABLE_OPTIONS}
        value={passability}
        onChange={setPassability}
      />
      <Column gap="xs">
        <Row
          gap="sm"
          wrap
          align="stretch"
          role={hasDetails ? 'radiogroup' : 'group'}
          aria-label="What’s here?"
        >
          {hazardKindSchema.options.map((hazard) => (
            <HazardTile
              key={hazard}
              hazard={hazard}
              caption={hazard === 'no_fuel' ? (station?.name ?? 'No station here') : undefined}
              isSelected={hasDetails ? field.value === hazard : undefined}
              disabled={hazard === 'no_fuel' && !station}
              onPress={() => (hasDetails ? field.onChange(hazard) : sendReport({ hazard, note: '' }))}
            />
          ))}
        </Row>
        {fieldState.error && (
          <Text role="alert" variant="small" color="error">
            {fieldState.error.message}
          </Text>
        )}
      </Column>
      {hasDetails && (
        <>
          <FormField
            control={control}
            name="note"
            label="Note"
            placeholder="Depth, length, a way around"
            multiline
          />
          <PhotoField uri={photoUri} onChange={setPhotoUri} />
        </>
      )}
    </Dialog>
  );
}

/** The caller renders the dialog outside its sheet, whose content remounts when the device rotates. */
export function ReportHereRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow
      icon="warning-outline"
      title="Report a hazard here"
      subtitle="A washout, deep water or a locked gate"
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  photo: { width: 72, height: 72, borderRadius: RADII.tile },
}));
