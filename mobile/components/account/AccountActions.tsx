import type { User } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { useDeleteAccount, useSignOut } from '../../lib/account/use-account-actions';
import { useRuntime } from '../../lib/runtime/context';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { feedback } = useRuntime();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const rowProps = { trailing: null, disabled: signOut.isPending || deletion.isPending };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Delete your account?',
      message: `Every trip, waypoint, photo and review of ${user.email} is deleted for good, from Saltbush and from this device. Export any trips you want to keep first. Map subscriptions are cancelled in your app store.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(user.id);
  }

  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        onPress={signOut.mutate}
      />
      <ListRow
        {...rowProps}
        icon="trash-outline"
        tone="error"
        title="Delete account"
        onPress={() => void confirmDeletion()}
      />
    </RowGroup>
  );
}
