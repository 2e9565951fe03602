import { type Profile, profileSchema } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useUpdateProfile } from '../../lib/profile/use-profile';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const formSchema = profileSchema.pick({ displayName: true, vehicle: true, homeTown: true });

export function ProfileDialog({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const profileUpdate = useUpdateProfile();
  const { control, submitForm, formState } = useValidatedForm({
    schema: formSchema,
    defaultValues: formSchema.parse(profile),
    onSubmit: (_values, changes) => profileUpdate.mutate(changes, { onSuccess: onClose }),
    onUnchanged: onClose,
  });
  return (
    <FormDialog
      title="Edit profile"
      hasChanges={formState.isDirty}
      isSubmitting={profileUpdate.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown on your reviews, photos and shared trips."
        autoCapitalize="words"
        autoComplete="nickname"
      />
      <FormField
        control={control}
        name="vehicle"
        label="Vehicle"
        placeholder="Dual cab with a camper trailer"
        hint="Shown on your reviews."
      />
      <FormField control={control} name="homeTown" label="Home town" autoCapitalize="words" />
    </FormDialog>
  );
}
