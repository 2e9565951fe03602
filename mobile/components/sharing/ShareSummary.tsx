import type { ShareOptions, ShareStatus } from '@saltbush/core/api/sharing';
import { formatCount, formatDistance } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { IconList } from '../ui/IconList';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  status: ShareStatus;
  ownerName: string;
  isCompleted: boolean;
  options: ShareOptions;
  /** The selection on screen, which `status` may not reflect yet. */
  includedPhotoIds: string[];
  /** Photos that viewers will see and that the server does not have yet. */
  queuedPhotoCount: number;
}

export function ShareSummary({
  status,
  ownerName,
  isCompleted,
  options,
  includedPhotoIds,
  queuedPhotoCount,
}: Props): ReactElement {
  const { hasPlan, trackDistanceM, lineCount, waypointCount } = status;
  const hasLine = hasPlan || trackDistanceM > 0 || lineCount > 0;
  const photoCounts = {
    approved: status.photoCount,
    pending: status.pendingPhotoCount + queuedPhotoCount,
    rejected: 0,
  };
  for (const photo of status.unlocatedPhotos)
    photoCounts[photo.status] += Number(includedPhotoIds.includes(photo.id)) - Number(photo.isIncluded);
  return (
    <Column gap="sm" aria-live="polite">
      <Text variant="overline" color="textSecondary">
        Anyone with the link sees
      </Text>
      <IconList
        items={[
          ['document-text-outline', `The trip’s name and notes, shared by “${ownerName}”`],
          hasPlan && ['trail-sign-outline', 'The planned route and its stops, without their notes'],
          hasPlan && options.showsDates && ['calendar-outline', 'The date of each day'],
          trackDistanceM > 0 && ['analytics-outline', `${formatDistance(trackDistanceM)} of recorded track`],
          lineCount > 0 && ['git-commit-outline', `${formatCount(lineCount, 'line')} to follow`],
          waypointCount > 0 && ['flag-outline', formatCount(waypointCount, 'waypoint')],
          photoCounts.approved > 0 && ['images-outline', formatCount(photoCounts.approved, 'photo')],
          photoCounts.pending > 0 && [
            'time-outline',
            `${formatCount(photoCounts.pending, 'photo')} awaiting approval, shown once approved`,
          ],
          !isCompleted && ['navigate-outline', 'Your track and last synced position as you go'],
          options.showsLastPosition && ['location-outline', 'Your last position and its age after you stop'],
          options.emergencyDetails !== null && ['medkit-outline', 'Your emergency details'],
        ]}
      />
      {isCompleted && !hasLine && status.zones.length > 0 && (
        <Notice
          tone="warning"
          message="The map will have no track. Anything inside a privacy zone is left out."
        />
      )}
    </Column>
  );
}
