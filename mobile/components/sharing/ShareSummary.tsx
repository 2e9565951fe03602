import type { ShareStatus } from '@saltbush/core/api/sharing';
import { formatCount, formatDistance } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  status: ShareStatus;
  ownerName: string;
  isCompleted: boolean;
  /** Photos on this device that the server does not have yet. */
  queuedPhotoCount: number;
}

type SummaryLine = [icon: IconName, text: string];

function listSummaryLines({ status, ownerName, isCompleted, queuedPhotoCount }: Props): SummaryLine[] {
  const { hasPlan, trackDistanceM, waypointCount, photoCount } = status;
  const pendingCount = status.pendingPhotoCount + queuedPhotoCount;
  const lines: (SummaryLine | false)[] = [
    ['document-text-outline', `The trip’s name and notes, shared by “${ownerName}”`],
    hasPlan && ['trail-sign-outline', 'The planned route and its stops'],
    trackDistanceM > 0 && ['analytics-outline', `${formatDistance(trackDistanceM)} of recorded track`],
    waypointCount > 0 && ['flag-outline', formatCount(waypointCount, 'waypoint')],
    photoCount > 0 && ['images-outline', formatCount(photoCount, 'photo')],
    pendingCount > 0 && [
      'time-outline',
      `${formatCount(pendingCount, 'photo')} awaiting approval, shown once approved`,
    ],
    !isCompleted && ['navigate-outline', 'Your track and last synced position as you go'],
  ];
  return lines.filter((line) => line !== false);
}

export function ShareSummary(props: Props): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textSecondary">
        Anyone with the link sees
      </Text>
      {listSummaryLines(props).map(([icon, text]) => (
        <Row key={text} gap="md" align="flex-start">
          <Icon name={icon} size={20} color="accentText" />
          <Text variant="small">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
