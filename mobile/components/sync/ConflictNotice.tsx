import type { ConflictReason } from '@saltbush/core/api/trips';
import type { ReactElement } from 'react';
import { useDismissConflict, useSyncNow, useTripSyncStatus } from '../../lib/sync/use-sync';
import { Notice } from '../ui/Notice';

const EXPLANATIONS: Record<ConflictReason, { title: string; message: string }> = {
  edited: {
    title: 'Edited on two devices',
    message:
      'The original trip has the newer name and notes. This copy keeps the other version. Take what you need, then delete it.',
  },
  plan_edited: {
    title: 'Planned on two devices',
    message: 'The original trip has the newer route. This copy keeps the other one.',
  },
  deleted: {
    title: 'Saved from a deleted trip',
    message: 'One device deleted the trip while another was adding to it. This copy keeps what was added.',
  },
  restored: {
    title: 'Restored after deleting',
    message: 'The deletion had already synced, so the trip came back as this copy. Any share link has ended.',
  },
};

/** Shows why a trip is a conflict copy, and why the server rejected any part of it. */
export function ConflictNotice({ tripId }: { tripId: string }): ReactElement {
  const status = useTripSyncStatus(tripId);
  const dismissal = useDismissConflict(tripId);
  const syncNow = useSyncNow();
  return (
    <>
      {status?.conflictReason && (
        <Notice
          tone="warning"
          icon="git-branch-outline"
          // A newer server can give a reason that is unknown to this release.
          {...(EXPLANATIONS[status.conflictReason] ?? EXPLANATIONS.edited)}
          onDismiss={dismissal.mutate}
        />
      )}
      {status?.rejectionMessage ? (
        <Notice
          tone="error"
          title="Not everything could sync"
          message={status.rejectionMessage}
          action={{ label: 'Try again', onPress: syncNow.mutate }}
        />
      ) : null}
    </>
  );
}
