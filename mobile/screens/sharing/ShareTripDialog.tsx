import { DEFAULT_DISPLAY_NAME } from '@saltbush/core/api/account';
import { formatShareUrl } from '@saltbush/core/api/sharing';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ShareLinkField } from '../../components/sharing/ShareLinkField';
import { ShareSummary } from '../../components/sharing/ShareSummary';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { StatePanel } from '../../components/ui/StatePanel';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSession } from '../../lib/auth/use-session';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { useTripPhotos } from '../../lib/photos/use-photos';
import { useProfile } from '../../lib/profile/use-profile';
import { useRuntime } from '../../lib/runtime/context';
import { useTripSharing } from '../../lib/sharing/use-trip-sharing';
import type { StoredTrip } from '../../lib/trips/repository';
import { useTrip } from '../../lib/trips/use-trips';

const TITLE = 'Share trip';
const SYNCING_PLACEHOLDER = (
  <>
    <Notice icon="sync-outline" message="Syncing this trip first…" />
    <SkeletonRows rowCount={2} />
  </>
);

function SignedInDialog({ trip, onClose }: { trip: StoredTrip; onClose: () => void }): ReactElement {
  const { services, feedback } = useRuntime();
  const { statusQuery, shareMutation, revokeMutation } = useTripSharing(trip.id);
  const { shareText } = useTextActions();
  const { profile } = useProfile();
  const photos = useTripPhotos(trip.id);
  const [startChoice, setStartChoice] = useState(true);
  const status = statusQuery.data;
  // The stored token lets a link be sent without signal, and revoked without waiting for a sync.
  const url = trip.shareToken && (status?.link?.url ?? formatShareUrl(services.apiUrl, trip.shareToken));

  const revokeLink = (): void =>
    revokeMutation.mutate(undefined, {
      onSuccess() {
        onClose();
        feedback.showToast({ message: 'Sharing stopped. The link no longer works.', tone: 'success' });
      },
    });
  const footer = url ? (
    <>
      <Button fill label="Stop sharing" isBusy={revokeMutation.isPending} onPress={revokeLink} />
      <Button
        fill
        variant="filled"
        icon="share-outline"
        label="Send link"
        onPress={() => shareText(url, 'Link')}
      />
    </>
  ) : (
    status && (
      <Button
        fill
        variant="filled"
        icon="link"
        label="Create link"
        isBusy={shareMutation.isPending}
        onPress={() => shareMutation.mutate(status.hasHome ? {} : { hideStart: startChoice })}
      />
    )
  );

  return (
    <Dialog title={TITLE} subtitle={trip.name} onClose={onClose} footer={footer}>
      {url ? <ShareLinkField url={url} /> : null}
      <QueryContent query={statusQuery} placeholder={SYNCING_PLACEHOLDER}>
        {(loadedStatus) => (
          <>
            <ShareSummary
              status={loadedStatus}
              ownerName={profile.displayName ?? DEFAULT_DISPLAY_NAME}
              isCompleted={trip.state === 'completed'}
              queuedPhotoCount={photos.filter((photo) => !photo.remoteKey).length}
            />
            {loadedStatus.hasHome && (
              <Notice
                tone="success"
                icon="shield-checkmark-outline"
                message="Everything within 1 km of Home stays hidden."
              />
            )}
            {(!loadedStatus.hasHome || (Boolean(url) && loadedStatus.hidesStart)) && (
              <Card>
                <SwitchRow
                  title="Hide where the trip starts"
                  subtitle="Leaves out everything within 1 km, in case it’s where you live."
                  value={url ? loadedStatus.hidesStart : startChoice}
                  disabled={shareMutation.isPending}
                  onValueChange={url ? (hideStart) => shareMutation.mutate({ hideStart }) : setStartChoice}
                />
              </Card>
            )}
          </>
        )}
      </QueryContent>
    </Dialog>
  );
}

export function ShareTripDialog({
  tripId,
  onClose,
}: {
  tripId: string;
  onClose: () => void;
}): ReactElement | null {
  const router = useRouter();
  const { user } = useSession();
  const trip = useTrip(tripId).data;
  if (!trip) return null;
  if (user) return <SignedInDialog trip={trip} onClose={onClose} />;

  function openSignIn(): void {
    onClose();
    router.push('/sign-in');
  }
  return (
    <Dialog title={TITLE} subtitle={trip.name} onClose={onClose}>
      <StatePanel
        icon="link"
        title="Sign in to share"
        message="A link lets family and travelling companions follow this trip. They don’t need an account."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    </Dialog>
  );
}
