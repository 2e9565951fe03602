import { DEFAULT_DISPLAY_NAME } from '@saltbush/core/api/account';
import { type ShareRequest, type ShareStatus } from '@saltbush/core/api/sharing';
import { omitHiddenItems } from '@saltbush/core/sharing/privacy-zones';
import { type ReactElement } from 'react';
import { ShareSummary } from '../../components/sharing/ShareSummary';
import { UnlocatedPhotoPicker } from '../../components/sharing/UnlocatedPhotoPicker';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTripPhotos } from '../../lib/photos/use-photos';
import { useProfile } from '../../lib/profile/use-profile';
import { useTripPlan } from '../../lib/routing/use-trip-plan';
import type { StoredTrip } from '../../lib/trips/repository';

interface Props {
  trip: StoredTrip;
  status: ShareStatus;
  /** The choices that `status` may not reflect yet. */
  request: ShareRequest;
  onChange: (changes: ShareRequest) => void;
  onEditDetails: () => void;
}

export function ShareOptions({ trip, status, request, onChange, onEditDetails }: Props): ReactElement {
  const { profile } = useProfile();
  const departureDate = useTripPlan(trip.id).data?.departureDate;
  const photos = useTripPhotos(trip.id);
  const { unlocatedPhotos, zones } = status;
  const {
    hideStart = status.hidesStart,
    showDates = status.showsDates,
    showLastPosition = status.showsLastPosition,
    emergencyDetails = status.emergencyDetails,
    includedPhotoIds = unlocatedPhotos.filter(({ isIncluded }) => isIncluded).map(({ id }) => id),
  } = request;
  const queuedPositions = photos
    .filter(({ remoteKey }) => !remoteKey)
    .map(({ lat = null, lon = null }) => ({ lat, lon }));
  return (
    <>
      <ShareSummary
        status={status}
        ownerName={profile.displayName ?? DEFAULT_DISPLAY_NAME}
        isCompleted={trip.state === 'completed'}
        options={{
          showsDates: showDates && Boolean(departureDate),
          showsLastPosition: showLastPosition,
          emergencyDetails,
        }}
        includedPhotoIds={includedPhotoIds}
        queuedPhotoCount={omitHiddenItems(queuedPositions, zones).length}
      />
      {status.hasHome && (
        <Notice
          tone="success"
          icon="shield-checkmark-outline"
          message="Everything within 1 km of Home stays hidden."
        />
      )}
      <RowGroup>
        <SwitchRow
          title="Hide where the trip starts"
          subtitle="Leaves out everything within 1 km, in case it’s someone’s home."
          value={hideStart}
          onValueChange={(value) => onChange({ hideStart: value })}
        />
        {status.hasPlan && (
          <SwitchRow
            title="Show the planned dates"
            subtitle={
              departureDate
                ? 'They say when you’ll be away. Recorded days always show their dates.'
                : 'The plan has no departure date yet.'
            }
            value={showDates}
            onValueChange={(value) => onChange({ showDates: value })}
          />
        )}
        <SwitchRow
          title="Keep my last position"
          subtitle="Also after you stop recording."
          value={showLastPosition}
          onValueChange={(value) => onChange({ showLastPosition: value })}
        />
        <SwitchRow
          title="Emergency details"
          subtitle="When you’re due back, and what to do if you’re not."
          value={emergencyDetails !== null}
          onValueChange={(value) => (value ? onEditDetails() : onChange({ emergencyDetails: null }))}
        />
        {emergencyDetails && <Button variant="text" label="Edit emergency details" onPress={onEditDetails} />}
      </RowGroup>
      {unlocatedPhotos.length > 0 && (
        <UnlocatedPhotoPicker
          photos={unlocatedPhotos.map(
            (photo) => photos.find(({ id }) => id === photo.id) ?? { ...photo, tripId: trip.id },
          )}
          includedIds={includedPhotoIds}
          onChange={(ids) => onChange({ includedPhotoIds: ids })}
        />
      )}
    </>
  );
}
