import { reasonInputSchema } from '@saltbush/core/api/moderation';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { Chip } from '../ui/Chip';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/Layout';

const PRESET_REASONS = ['Wrong place', 'Inaccurate', 'Offensive', 'Spam or advertising', 'Personal details'];

interface Props {
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
  presets?: readonly string[];
  children?: ReactNode;
}

/** Prompts for a preset or typed reason, for a rejection, a report or a suspension. */
export function ReasonDialog({
  onSubmit,
  presets = PRESET_REASONS,
  children,
  ...props
}: Props): ReactElement {
  const { control, submitForm, setValue } = useValidatedForm({
    schema: reasonInputSchema,
    defaultValues: { reason: '' },
    onSubmit: (values) => onSubmit(values.reason),
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <FormDialog {...props} hasChanges={reason !== '' && !presets.includes(reason)} onSubmit={submitForm}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isSelected={reason === preset}
            onPress={() => setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Choose one above, or type your own"
      />
      {children}
    </FormDialog>
  );
}
