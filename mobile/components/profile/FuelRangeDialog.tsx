import { fuelRangeInputSchema } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useProfile, useUpdateProfile } from '../../lib/profile/use-profile';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

const formSchema = z.object({ fuelRangeKm: fuelRangeInputSchema });

export function FuelRangeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { profile } = useProfile();
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const { control, submitForm, formState } = useValidatedForm({
    schema: formSchema,
    values: { fuelRangeKm: String(profile.fuelRangeKm ?? '') },
    onSubmit: (_values, changes) => updateProfile(changes, { onSuccess: onClose }),
    onUnchanged: onClose,
  });
  return (
    <FormDialog
      title="Fuel range"
      hasChanges={formState.isDirty}
      isSubmitting={isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="textSecondary">
        How far can you drive on full tanks and jerry cans? Allow for sand and towing, which can double fuel
        use.
      </Text>
      <FormField
        control={control}
        name="fuelRangeKm"
        label="Range in kilometres"
        placeholder="600"
        inputMode="numeric"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
