import { recordNameSchema } from '@saltbush/core/api/trips';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../components/ui/FormDialog';
import { FormField } from '../../components/ui/FormField';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRenameRegion } from '../../lib/offline/queries';

const formSchema = z.object({ name: recordNameSchema });

export function RenameRegionDialog({
  region,
  onClose,
}: {
  region: OfflineRegion;
  onClose: () => void;
}): ReactElement {
  const rename = useRenameRegion(region.id, onClose);
  const { control, submitForm, formState } = useValidatedForm({
    schema: formSchema,
    defaultValues: { name: region.name },
    onSubmit: ({ name }) => rename.mutate(name),
    onUnchanged: onClose,
  });
  return (
    <FormDialog
      title="Rename map"
      hasChanges={formState.isDirty}
      isSubmitting={rename.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
