import type { ReactElement, ReactNode } from 'react';
import { useDiscardGuard } from '../../lib/runtime/use-discard-guard';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  subtitle?: string | null;
  submitLabel?: string;
  /** While true, closing requests confirmation. */
  hasChanges: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  submitLabel = 'Save',
  hasChanges,
  isSubmitting,
  onSubmit,
  onClose,
  ...props
}: Props): ReactElement {
  const requestClose = useDiscardGuard(hasChanges, onClose);
  return (
    <Dialog
      {...props}
      onClose={requestClose}
      footer={
        <>
          <Button label="Cancel" fill onPress={requestClose} />
          <Button label={submitLabel} fill variant="filled" isBusy={isSubmitting} onPress={onSubmit} />
        </>
      }
    />
  );
}
