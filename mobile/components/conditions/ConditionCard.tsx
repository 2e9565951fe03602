import type { Condition, ConditionSource, RoadCondition } from '@saltbush/core/api/conditions';
import { getSeverity, isConditionOutOfDate, isInForce } from '@saltbush/core/conditions/condition-rules';
import { describeExtent, getConditionTitle } from '@saltbush/core/conditions/condition-text';
import { formatDate, formatDateTime } from '@saltbush/core/format/dates';
import { type ReactElement, useState } from 'react';
import { useSendReport } from '../../lib/conditions/queries';
import { useClock } from '../../lib/runtime/use-clock';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { PhotoGallery } from '../photos/PhotoGallery';
import { PhotoImage } from '../photos/PhotoImage';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getConditionAppearance } from './condition-appearance';
import { SourceCredit } from './SourceCredit';

const CLOCK_INTERVAL_MS = 60_000;

function ReportPhoto({ remoteKey, takenAt }: { remoteKey: string; takenAt: string }): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photo = { id: remoteKey, remoteKey, takenAt, status: 'approved' } as const;
  return (
    <>
      <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)} style={useStyles().photo}>
        <PhotoImage photo={photo} size="thumbnail" />
      </Touchable>
      {isEnlarged && <PhotoGallery photos={[photo]} initialIndex={0} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

function AnswerButtons({ condition }: { condition: RoadCondition }): ReactElement {
  const { mutate: sendReport } = useSendReport();
  const { id: hazardId, hazard, poiId, trackIds, roadName: trackName, isPassable, lat, lon } = condition;
  const subject = { hazardId, hazard, poiId, trackId: trackIds[0], trackName, isPassable, lat, lon };
  const sendAnswer = (answer: Condition): void => sendReport({ ...subject, condition: answer, note: '' });
  const isFuelReport = hazard === 'no_fuel';
  return (
    <Row gap="sm">
      <Button
        fill
        label={isFuelReport ? 'Still no fuel' : 'Still there'}
        onPress={() => sendAnswer(getSeverity(condition))}
      />
      <Button fill label={isFuelReport ? 'Fuel is back' : 'Cleared'} onPress={() => sendAnswer('open')} />
    </Row>
  );
}

function describePeriod(condition: RoadCondition, nowMs: number): string | null {
  const { startsAt, endsAt } = condition;
  const end = endsAt && formatDateTime(endsAt);
  if (startsAt && !isInForce(condition, nowMs))
    return `From ${formatDateTime(startsAt)}${end ? ` to ${end}` : ''}`;
  return end ? `Until ${end}` : null;
}

interface Props {
  condition: RoadCondition;
  source: ConditionSource | undefined;
  /** The traveller's update to this hazard awaits moderation. */
  isAnswered: boolean;
  onShow?: () => void;
}

export function ConditionCard({ condition, source, isAnswered, onShow }: Props): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { authority, hazard, note, observedOn, photoKey } = condition;
  const period = describePeriod(condition, nowMs);
  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <IconTile size={44} {...getConditionAppearance(condition)} />
        <Column fill>
          <Text variant="subheading">{getConditionTitle(condition)}</Text>
          <Text variant="small" color="textSecondary">
            {`${describeExtent(condition)} · ${authority ? 'Updated' : 'Seen'} ${formatDate(observedOn)}`}
          </Text>
        </Column>
        {onShow && <IconButton variant="inset" icon="locate-outline" label="Show on map" onPress={onShow} />}
      </Row>
      {isConditionOutOfDate(observedOn, nowMs) && (
        <Row>
          <Badge tone="warning" icon="time-outline" label="Condition may be out of date" />
        </Row>
      )}
      {period && <Text variant="bodyStrong">{period}</Text>}
      {note ? <Text>{note}</Text> : null}
      {photoKey && <ReportPhoto remoteKey={photoKey} takenAt={observedOn} />}
      {authority && (
        <Column>
          <Text variant="smallStrong">{`Official: ${authority}`}</Text>
          {source && <SourceCredit source={source} />}
        </Column>
      )}
      {hazard && !isAnswered && <AnswerButtons condition={condition} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { height: 160, overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: colors.inset },
}));
