import { tripSchema } from '@saltbush/core/api/trips';
import { appendTimestampedNote, applyNotesEdit } from '@saltbush/core/trips/notes';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRuntime } from '../../lib/runtime/context';
import { useUpdateTripNotes } from '../../lib/trips/use-trips';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const MODES = {
  add: {
    title: 'Add a note',
    label: 'Note',
    rowCount: 3,
    schema: z.object({ text: tripSchema.shape.notes.trim().min(1, 'Enter a note') }),
  },
  edit: {
    title: 'Trip notes',
    label: 'Notes',
    rowCount: 10,
    schema: z.object({ text: tripSchema.shape.notes }),
  },
};

interface Props {
  tripId: string;
  /** The notes to edit. Without them, the dialog adds one timestamped line. */
  notes?: string;
  onClose: () => void;
}

export function NotesDialog({ tripId, notes, onClose }: Props): ReactElement {
  const { services, feedback } = useRuntime();
  const [originalNotes] = useState(notes);
  const { title, label, rowCount, schema } = MODES[originalNotes === undefined ? 'add' : 'edit'];
  const { mutate: updateNotes, isPending } = useUpdateTripNotes(tripId);
  const { control, submitForm, formState } = useValidatedForm({
    schema,
    defaultValues: { text: originalNotes ?? '' },
    onSubmit: saveText,
    onUnchanged: onClose,
  });

  function saveText({ text }: { text: string }): void {
    const computeNotes = (current: string): string =>
      originalNotes === undefined
        ? appendTimestampedNote(current, text, services.getTimeMs())
        : applyNotesEdit(originalNotes, text, current);
    updateNotes(computeNotes, {
      onSuccess() {
        onClose();
        feedback.showToast({ message: `${label} saved`, tone: 'success' });
      },
    });
  }

  return (
    <FormDialog
      title={title}
      hasChanges={formState.isDirty}
      isSubmitting={isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        label={label}
        placeholder="Tyres down to 24 psi before the gorge"
        multiline
        numberOfLines={rowCount}
        autoFocus
      />
    </FormDialog>
  );
}
