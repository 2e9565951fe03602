import type { User } from '@saltbush/core/api/account';
import { type ReactElement, useState } from 'react';
import { useDeleteAccount } from '../../lib/account/queries';
import { useSession } from '../../lib/auth/use-session';
import { useRuntime } from '../../lib/runtime/context';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SignOutDialog } from './SignOutDialog';

function SignOutRow({ email }: { email: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog email={email} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteAccountRow({ user }: { user: User }): ReactElement {
  const { feedback } = useRuntime();
  const deletion = useDeleteAccount(user.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Delete your account?',
      message: `Every trip, waypoint, photo, review and report of ${user.email} is deleted for good, from Saltbush and from this device. Tracks keep the condition and date of your approved reports, with no link to you. Export any trips you want to keep first. Map subscriptions are cancelled in your app store.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListRow
      icon="trash-outline"
      tone="error"
      title="Delete account"
      trailing={null}
      disabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Sign out is also offered after a 401, since the account's data is then still visible. */
export function AccountActions(): ReactElement | null {
  const { user, lastUser, deletionState } = useSession();
  if (!lastUser || deletionState) return null;
  return (
    <RowGroup>
      <SignOutRow email={lastUser.email} />
      {user && <DeleteAccountRow user={user} />}
    </RowGroup>
  );
}
