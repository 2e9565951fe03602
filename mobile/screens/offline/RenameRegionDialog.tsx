import { zodResolver } from '@hookform/resolvers/zod';
import { recordNameSchema } from '@saltbush/core/api/trips';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '../../components/ui/FormDialog';
import { FormField } from '../../components/ui/FormField';
import { updateRegion } from '../../lib/offline/region-repository';
import { useRuntime } from '../../lib/runtime/context';

const resolver = zodResolver(z.object({ name: recordNameSchema }));

export function RenameRegionDialog({
  region,
  onClose,
}: {
  region: OfflineRegion;
  onClose: () => void;
}): ReactElement {
  const { database } = useRuntime();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: region.name } });
  const rename = useMutation({
    mutationFn: (name: string) => updateRegion(database, region.id, { name }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ name }) => rename.mutate(name));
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
