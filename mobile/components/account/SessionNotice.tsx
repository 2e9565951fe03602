import type { User } from '@saltbush/core/api/account';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { useResolveDeletedAccount } from '../../lib/account/queries';
import { useSession } from '../../lib/auth/use-session';
import { useRuntime } from '../../lib/runtime/context';
import { DeletedCopyChoices } from '../auth/ClaimQuestions';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function DeletedAccountDialog({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { mutate: resolveAccount } = useResolveDeletedAccount(user.id);
  return (
    <Dialog title="Your account was deleted" subtitle={user.email} onClose={onClose}>
      <Text color="textSecondary">
        It was deleted on another device. This one still has a copy of its trips, waypoints and photos.
      </Text>
      <DeletedCopyChoices
        keepOptionHint="It’s backed up to the next account that signs in here."
        onChoose={(isKept) => resolveAccount(isKept ? 'keep' : 'erase')}
      />
    </Dialog>
  );
}

/** Opens once per launch until the traveller decides, and can be closed, since they may be driving. */
export function DeletedAccountPrompt(): ReactElement | null {
  const { lastUser, deletionState } = useSession();
  const hasOpenDialog = useStore(useRuntime().feedback.store, ({ dialogIds }) => dialogIds.length > 0);
  const [prompt, setPrompt] = useState<{ userId: string; isOpen: boolean }>();
  if (!lastUser || deletionState !== 'reported') return null;
  // iOS cannot present a modal window beside another.
  if (prompt?.userId !== lastUser.id && !hasOpenDialog) setPrompt({ userId: lastUser.id, isOpen: true });
  return prompt?.userId === lastUser.id && prompt.isOpen ? (
    <DeletedAccountDialog user={lastUser} onClose={() => setPrompt({ ...prompt, isOpen: false })} />
  ) : null;
}

/** Shown from a 401 until the traveller signs in or out. */
export function SessionNotice(): ReactElement | null {
  const router = useRouter();
  const { hasExpired, lastUser, deletionState } = useSession();
  const [isDeciding, setIsDeciding] = useState(false);
  if (!hasExpired || !lastUser) return null;
  return deletionState === 'reported' ? (
    <>
      <Notice
        tone="warning"
        title="Account deleted on another device"
        message="Keep or erase the copy on this one."
        action={{ label: 'Choose', onPress: () => setIsDeciding(true) }}
      />
      {isDeciding && <DeletedAccountDialog user={lastUser} onClose={() => setIsDeciding(false)} />}
    </>
  ) : (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title="Backup has stopped"
      message="Your trips are safe on this device."
      action={{ label: 'Sign in again', onPress: () => router.push('/sign-in') }}
    />
  );
}
