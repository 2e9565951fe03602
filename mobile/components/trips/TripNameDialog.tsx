import { zodResolver } from '@hookform/resolvers/zod';
import { tripSchema } from '@saltbush/core/api/trips';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const nameFormSchema = tripSchema.pick({ name: true });

interface Props {
  title: string;
  submitLabel: string;
  defaultName?: string;
  isSubmitting: boolean;
  onSubmit: (name: string) => void;
  onClose: () => void;
  /** Shown under the name field, which then does not take the focus. */
  children?: ReactNode;
}

export function TripNameDialog({ defaultName = '', onSubmit, children, ...props }: Props): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: defaultName },
  });
  const submitForm = (): void => {
    if (!props.isSubmitting) void handleSubmit(({ name }) => onSubmit(name))();
  };
  return (
    <FormDialog {...props} hasChanges={formState.isDirty} onSubmit={submitForm}>
      <FormField
        control={control}
        name="name"
        label="Trip name"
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
