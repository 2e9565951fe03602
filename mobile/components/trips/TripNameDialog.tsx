import { tripSchema } from '@saltbush/core/api/trips';
import type { ReactElement, ReactNode } from 'react';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const nameFormSchema = tripSchema.pick({ name: true });

interface Props {
  title: string;
  label?: string;
  submitLabel: string;
  defaultName?: string;
  isSubmitting: boolean;
  onSubmit: (name: string) => void;
  /** Called instead of `onSubmit` when the name is still `defaultName`. */
  onUnchanged?: () => void;
  onClose: () => void;
  /** Shown under the name field, which then does not take the focus. */
  children?: ReactNode;
}

export function TripNameDialog({
  label = 'Trip name',
  defaultName = '',
  onSubmit,
  onUnchanged,
  children,
  ...props
}: Props): ReactElement {
  const { control, submitForm, formState } = useValidatedForm({
    schema: nameFormSchema,
    defaultValues: { name: defaultName },
    onSubmit: ({ name }) => onSubmit(name),
    onUnchanged,
  });
  return (
    <FormDialog {...props} hasChanges={formState.isDirty} onSubmit={submitForm}>
      <FormField
        control={control}
        name="name"
        label={label}
        placeholder="Flinders Ranges at Easter"
        autoFocus={!children}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {children}
    </FormDialog>
  );
}
