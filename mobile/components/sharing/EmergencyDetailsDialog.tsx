import type { EmergencyDetails } from '@saltbush/core/api/sharing';
import { formatDate } from '@saltbush/core/format/dates';
import { emergencyFormSchema } from '@saltbush/core/sharing/emergency-details';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useToday } from '../../lib/routing/use-travel-preferences';
import { Button } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  defaultValues: z.input<typeof emergencyFormSchema>;
  isSaving: boolean;
  onSave: (details: EmergencyDetails) => void;
  onClose: () => void;
}

export function EmergencyDetailsDialog({ defaultValues, isSaving, onSave, onClose }: Props): ReactElement {
  const today = useToday();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const { control, submitForm, formState } = useValidatedForm({
    schema: emergencyFormSchema,
    defaultValues,
    onSubmit: (details) => onSave(details),
  });
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field;
  const dateLabel = dueDate ? formatDate(dueDate) : 'Choose';
  return (
    <FormDialog
      title="Emergency details"
      subtitle="Anyone with the link sees these."
      hasChanges={formState.isDirty}
      isSubmitting={isSaving}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Row gap="sm" align="flex-start">
        <Column fill gap="xs">
          <Text variant="smallStrong" color="textSecondary" aria-hidden>
            Due back
          </Text>
          <Button
            icon="calendar-outline"
            label={dateLabel}
            accessibilityLabel={`Due back: ${dateLabel}`}
            style={{ paddingHorizontal: 0 }}
            onPress={() => setIsChoosingDate(!isChoosingDate)}
          />
        </Column>
        <Column fill>
          <FormField control={control} name="dueTime" label="By" autoCapitalize="none" />
        </Column>
      </Row>
      {isChoosingDate && (
        <Calendar
          value={dueDate ?? today}
          today={today}
          onSelect={(date) => {
            setDueDate(date);
            setIsChoosingDate(false);
          }}
        />
      )}
      <FormField control={control} name="vehicle" label="Vehicle and colour" />
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormField control={control} name="registration" label="Registration" autoCapitalize="characters" />
        </Column>
        <Column fill>
          <FormField control={control} name="peopleCount" label="Number of people" inputMode="numeric" />
        </Column>
      </Row>
      <FormField control={control} name="communications" label="Beacon or satellite phone" />
      <FormField
        control={control}
        name="overdueInstructions"
        label="What to do if you’re overdue"
        hint="Saltbush raises no alarm, so say who to call and when."
        multiline
      />
    </FormDialog>
  );
}
