import { formatAge } from '@saltbush/core/format/dates';
import { formatCount } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { describeError } from '../../lib/feedback/errors';
import { useClock } from '../../lib/runtime/use-clock';
import { useAccountSyncStatus, useSyncActivity, useSyncNow } from '../../lib/sync/use-sync';
import { Button } from '../ui/Button';
import { ListRow, type ListRowProps } from '../ui/ListRow';

const CLOCK_INTERVAL_MS = 10_000;

function useSyncSummary(): ListRowProps {
  const { pendingCount = 0, syncedAt, rejectionMessage } = useAccountSyncStatus() ?? {};
  const { activePassCount, error } = useSyncActivity();
  const { isOnline } = useConnectivity();
  const { user } = useSession();
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const lastSync = syncedAt ? `Last synced ${formatAge(syncedAt, nowMs)}` : 'Not synced yet';
  const subtitle = pendingCount > 0 ? `${formatCount(pendingCount, 'change')} to upload` : lastSync;

  if (!user) {
    return {
      icon: 'phone-portrait-outline',
      tone: 'neutral',
      title: 'Sync is off',
      subtitle: 'Sign in to back up your trips',
    };
  }
  if (!isOnline)
    return { icon: 'cloud-offline-outline', tone: 'neutral', title: 'Waiting for a connection', subtitle };
  if (rejectionMessage || (error && activePassCount === 0)) {
    return {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: 'Sync problem',
      subtitle: rejectionMessage ?? describeError(error),
    };
  }
  if (pendingCount === 0 && syncedAt) {
    return { icon: 'cloud-done-outline', tone: 'success', title: 'Up to date', subtitle };
  }
  return {
    icon: 'cloud-upload-outline',
    title: activePassCount > 0 ? 'Syncing' : 'Waiting to sync',
    subtitle,
  };
}

export function SyncStatusRow(): ReactElement {
  const syncNow = useSyncNow();
  const { user } = useSession();
  return (
    <ListRow
      {...useSyncSummary()}
      accessory={
        user && <Button label="Sync now" variant="text" isBusy={syncNow.isPending} onPress={syncNow.mutate} />
      }
    />
  );
}
