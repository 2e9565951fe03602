import { zodResolver } from '@hookform/resolvers/zod';
import { type Profile, profileSchema } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateProfile } from '../../lib/profile/use-profile';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const formSchema = profileSchema.pick({ displayName: true, vehicle: true, homeTown: true });

export function ProfileDialog({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(profile),
  });
  const profileUpdate = useUpdateProfile();
  return (
    <FormDialog
      title="Edit profile"
      hasChanges={formState.isDirty}
      isSubmitting={profileUpdate.isPending}
      onSubmit={handleSubmit((changes) => profileUpdate.mutate(changes, { onSuccess: onClose }))}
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
