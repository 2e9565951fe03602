import {
  MAX_NIGHT_COUNT,
  type RouteProfile,
  type RouteStop,
  stopNoteSchema,
} from '@saltbush/core/api/routing';
import { getStopRole, type StopRole } from '@saltbush/core/routing/plan-days';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { Button } from '../ui/Button';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { PROFILE_OPTIONS } from './RouteOptions';

const ROLE_OPTIONS: { value: StopRole; label: string }[] = [
  { value: 'visit', label: 'Visit' },
  { value: 'overnight', label: 'Overnight' },
  { value: 'shaping', label: 'Shaping point' },
];
const noteFormSchema = z.object({ note: stopNoteSchema });

interface Props {
  stop: RouteStop;
  isFirst: boolean;
  isLast: boolean;
  planProfile: RouteProfile;
  onChange: (computeChanges: (stop: RouteStop) => Partial<RouteStop>) => void;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

function NoteDialog({
  stop,
  onChange,
  onClose,
}: Pick<Props, 'stop' | 'onChange'> & { onClose: () => void }): ReactElement {
  const { control, submitForm, formState } = useValidatedForm({
    schema: noteFormSchema,
    defaultValues: { note: stop.note ?? '' },
    onSubmit({ note }) {
      onChange(() => ({ note: note || undefined }));
      onClose();
    },
    onUnchanged: onClose,
  });
  return (
    <FormDialog
      title={stop.label}
      submitLabel="Done"
      hasChanges={formState.isDirty}
      isSubmitting={false}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="note"
        label="Note"
        hint="A booking number or a gate code. It’s never shared."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

/** The controls under an expanded stop. */
export function StopOptions({
  stop,
  isFirst,
  isLast,
  planProfile,
  onChange,
  onMove,
  onRemove,
}: Props): ReactElement {
  const [isEditingNote, setIsEditingNote] = useState(false);
  const role = getStopRole(stop);
  const changeRole = (value: StopRole): void =>
    onChange(({ nightCount }) => ({
      nightCount: value === 'overnight' ? nightCount || 1 : undefined,
      isShapingPoint: value === 'shaping' || undefined,
    }));
  return (
    <Column gap="sm" padding="md" style={{ paddingTop: 0 }}>
      {(!isFirst || role !== 'visit') && (
        <SegmentedControl
          label="Kind of stop"
          options={ROLE_OPTIONS.filter(
            ({ value }) => value === role || value !== 'shaping' || !(isFirst || isLast),
          )}
          value={role}
          onChange={changeRole}
        />
      )}
      {role === 'overnight' && (
        <Stepper
          label="Nights"
          value={stop.nightCount ?? 1}
          min={1}
          max={MAX_NIGHT_COUNT}
          onStep={(step) =>
            onChange(({ nightCount = 0 }) => ({ nightCount: Math.max(1, nightCount + step) }))
          }
        />
      )}
      {!isFirst && (
        <Column gap="xs">
          <Text variant="smallStrong" color="textSecondary" aria-hidden>
            Roads to here
          </Text>
          <SegmentedControl
            label="Roads to here"
            options={PROFILE_OPTIONS}
            value={stop.profile ?? planProfile}
            onChange={(profile) =>
              onChange(() => ({ profile: profile === planProfile ? undefined : profile }))
            }
          />
        </Column>
      )}
      <Row gap="sm">
        <Button
          fill
          icon="create-outline"
          label={stop.note ? 'Edit note' : 'Add note'}
          onPress={() => setIsEditingNote(true)}
        />
        <IconButton
          variant="inset"
          icon="arrow-up"
          label="Move up"
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          variant="inset"
          icon="arrow-down"
          label="Move down"
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton variant="inset" icon="trash-outline" label="Remove" onPress={onRemove} />
      </Row>
      {isEditingNote && (
        <NoteDialog stop={stop} onChange={onChange} onClose={() => setIsEditingNote(false)} />
      )}
    </Column>
  );
}
