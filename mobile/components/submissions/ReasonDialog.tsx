import { zodResolver } from '@hookform/resolvers/zod';
import { reasonInputSchema } from '@saltbush/core/api/moderation';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
}

/** Asks for a preset or typed reason, for a rejection or a report. */
export function ReasonDialog({ onSubmit, ...props }: Props): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonInputSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <FormDialog
      {...props}
      hasChanges={reason !== '' && !PRESET_REASONS.includes(reason)}
      onSubmit={handleSubmit((values) => onSubmit(values.reason))}
    >
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {PRESET_REASONS.map((preset) => (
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
    </FormDialog>
  );
}
