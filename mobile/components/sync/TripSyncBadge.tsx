import type { ComponentProps, ReactElement } from 'react';
import { useSession } from '../../lib/auth/use-session';
import { useSyncActivity, useTripSyncStatus } from '../../lib/sync/use-sync';
import { Badge } from '../ui/Badge';

const BADGES = {
  local: { label: 'On this device', icon: 'phone-portrait-outline' },
  dirty: { label: 'Waiting to sync', icon: 'cloud-upload-outline' },
  syncing: { label: 'Syncing', icon: 'sync-outline' },
  synced: { label: 'Synced', icon: 'cloud-done-outline' },
  conflict: { label: 'Conflict copy', icon: 'git-branch-outline', tone: 'warning' },
  rejected: { label: 'Sync problem', icon: 'alert-circle-outline', tone: 'error' },
} satisfies Record<string, ComponentProps<typeof Badge>>;

export function TripSyncBadge({ tripId }: { tripId: string }): ReactElement | null {
  const status = useTripSyncStatus(tripId);
  const { activePassCount } = useSyncActivity();
  const { user } = useSession();
  if (!status) return null;
  const { syncState, rejectionMessage } = status;
  if (rejectionMessage) return <Badge {...BADGES.rejected} />;
  const isQueued = user && (syncState === 'local' || syncState === 'dirty');
  if (!isQueued) return <Badge {...BADGES[syncState]} />;
  return <Badge {...(activePassCount > 0 ? BADGES.syncing : BADGES.dirty)} />;
}
