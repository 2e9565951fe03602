import { type EmergencyDetails, formatShareUrl, type ShareRequest } from '@saltbush/core/api/sharing';
import { listPlanDays } from '@saltbush/core/routing/plan-days';
import { toEmergencyForm } from '@saltbush/core/sharing/emergency-details';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { EmergencyDetailsDialog } from '../../components/sharing/EmergencyDetailsDialog';
import { ShareLinkField } from '../../components/sharing/ShareLinkField';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { StatePanel } from '../../components/ui/StatePanel';
import { useSession } from '../../lib/auth/use-session';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { useProfile } from '../../lib/profile/use-profile';
import { useTripPlan } from '../../lib/routing/use-trip-plan';
import { useRuntime } from '../../lib/runtime/context';
import { useRevokeShare, useShareStatus, useShareTrip } from '../../lib/sharing/queries';
import type { StoredTrip } from '../../lib/trips/repository';
import { useTrip } from '../../lib/trips/use-trips';
import { ShareOptions } from './ShareOptions';

const TITLE = 'Share trip';
const SYNCING_PLACEHOLDER = (
  <>
    <Notice icon="sync-outline" message="Syncing this trip first…" />
    <SkeletonRows rowCount={2} />
  </>
);

function SignedInDialog({ trip, onClose }: { trip: StoredTrip; onClose: () => void }): ReactElement {
  const { services, feedback } = useRuntime();
  const { shareText } = useTextActions();
  const [draft, setDraft] = useState<ShareRequest>({ hideStart: true });
  const statusQuery = useShareStatus(trip.id, trip.shareToken ? undefined : draft.hideStart);
  const shareMutation = useShareTrip(trip.id);
  const revokeMutation = useRevokeShare(trip.id);
  // After a failed refresh, the earlier status may no longer be what viewers see.
  const status = statusQuery.isError ? undefined : statusQuery.data;
  // Placeholder data is the preview from before the link was created, without the choices that created it.
  const isStatusOutdated = shareMutation.isPending || statusQuery.isPlaceholderData;
  const request = trip.shareToken ? (isStatusOutdated && shareMutation.variables) || {} : draft;
  const saveRequest = trip.shareToken ? shareMutation.mutate : setDraft;
  // The stored token lets a link be sent without signal, and revoked without waiting for a sync.
  const url = trip.shareToken && (status?.link?.url ?? formatShareUrl(services.apiUrl, trip.shareToken));

  const { vehicle } = useProfile().profile;
  const plan = useTripPlan(trip.id).data;
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  // Kept after the switch is turned off, so that turning it on again loses no typing.
  const [details, setDetails] = useState<EmergencyDetails | null>(null);
  const currentDetails = request.emergencyDetails ?? status?.emergencyDetails;
  if (currentDetails && currentDetails !== details) setDetails(currentDetails);

  function saveDetails(emergencyDetails: EmergencyDetails): void {
    const closeForm = (): void => setIsEditingDetails(false);
    if (trip.shareToken)
      return shareMutation.mutate({ ...request, emergencyDetails }, { onSuccess: closeForm });
    setDraft({ ...draft, emergencyDetails });
    closeForm();
  }

  if (isEditingDetails) {
    return (
      <EmergencyDetailsDialog
        defaultValues={
          details
            ? toEmergencyForm(details)
            : {
                ...toEmergencyForm({ vehicle: vehicle ?? '' }),
                dueDate: (plan && listPlanDays(plan).at(-1)?.date) ?? null,
              }
        }
        isSaving={shareMutation.isPending}
        onSave={saveDetails}
        onClose={() => setIsEditingDetails(false)}
      />
    );
  }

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
        isBusy={shareMutation.isPending || statusQuery.isPlaceholderData}
        onPress={() => shareMutation.mutate(draft)}
      />
    )
  );

  return (
    <Dialog title={TITLE} subtitle={trip.name} onClose={onClose} footer={footer}>
      {url ? <ShareLinkField url={url} /> : null}
      <QueryContent query={{ ...statusQuery, data: status }} placeholder={SYNCING_PLACEHOLDER}>
        {(loadedStatus) => (
          <ShareOptions
            trip={trip}
            status={loadedStatus}
            request={request}
            onChange={(changes) => saveRequest({ ...request, ...changes })}
            onEditDetails={() => setIsEditingDetails(true)}
          />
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
