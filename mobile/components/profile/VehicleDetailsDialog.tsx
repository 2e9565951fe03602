import { vehicleFormSchema } from '@saltbush/core/api/account';
import { CAPABILITY_LABELS, TOWING_LABELS, VEHICLE_FUEL_LABELS } from '@saltbush/core/roads/vehicle-text';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useProfile, useUpdateProfile } from '../../lib/profile/use-profile';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

interface ChoiceFieldProps {
  control: Control<z.input<typeof vehicleFormSchema>, unknown, z.output<typeof vehicleFormSchema>>;
  name: 'capability' | 'towing' | 'fuelType';
  label: string;
  optionLabels: Record<string, string>;
}

function ChoiceField({ control, name, label, optionLabels }: ChoiceFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const options = Object.entries(optionLabels).map(([key, text]) => ({ value: key, label: text }));
  return (
    <Column gap="xs">
      <Text variant="smallStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={value ?? null} onChange={onChange} />
    </Column>
  );
}

export function VehicleDetailsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { vehicle, capability, towing, fuelType, fuelRangeKm, heightM, weightKg } = useProfile().profile;
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const { control, submitForm, formState } = useValidatedForm({
    schema: vehicleFormSchema,
    values: {
      ...{ vehicle, capability, towing, fuelType },
      fuelRangeKm: String(fuelRangeKm ?? ''),
      heightM: String(heightM ?? ''),
      weightKg: String(weightKg ?? ''),
    },
    onSubmit: (_values, changes) => updateProfile(changes, { onSuccess: onClose }),
    onUnchanged: onClose,
  });
  const fieldProps = { control, returnKeyType: 'done', onSubmitEditing: submitForm } as const;
  return (
    <FormDialog
      title="Vehicle details"
      hasChanges={formState.isDirty}
      isSubmitting={isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        {...fieldProps}
        name="fuelRangeKm"
        label="Range in kilometres"
        hint="On full tanks and jerry cans. Sand and towing can double fuel use."
        inputMode="numeric"
      />
      <ChoiceField control={control} name="fuelType" label="Fuel" optionLabels={VEHICLE_FUEL_LABELS} />
      <Column gap="xs">
        <Row gap="sm" align="flex-start">
          <Column fill>
            <FormField {...fieldProps} name="heightM" label="Height in metres" inputMode="decimal" />
          </Column>
          <Column fill>
            <FormField {...fieldProps} name="weightKg" label="Weight in kilograms" inputMode="numeric" />
          </Column>
        </Row>
        <Text variant="small" color="textTertiary">
          Loaded, with anything you tow. Many limits aren’t mapped, so obey the signs.
        </Text>
      </Column>
      <ChoiceField control={control} name="capability" label="Drive" optionLabels={CAPABILITY_LABELS} />
      <ChoiceField control={control} name="towing" label="Towing" optionLabels={TOWING_LABELS} />
      <FormField {...fieldProps} name="vehicle" label="Description" hint="Shown on your reviews." />
    </FormDialog>
  );
}
