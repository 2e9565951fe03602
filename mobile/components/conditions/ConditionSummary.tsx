import type { MappedCondition } from '@saltbush/core/api/conditions';
import type { Track } from '@saltbush/core/api/tracks';
import {
  CONDITION_LABELS,
  findTrackCondition,
  isConditionOutOfDate,
} from '@saltbush/core/conditions/condition-rules';
import { formatDate } from '@saltbush/core/format/dates';
import { containsPoint } from '@saltbush/core/geo/bbox';
import type { ReactElement } from 'react';
import type { OwnReport } from '../../lib/conditions/reports';
import { useConditions } from '../../lib/conditions/use-conditions';
import { useOwnReports } from '../../lib/conditions/use-own-reports';
import { useClock } from '../../lib/runtime/use-clock';
import { describeRejection, StatusBadge } from '../submissions/StatusBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Divider, Row } from '../ui/Layout';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CONDITION_APPEARANCE } from './condition-appearance';

const CLOCK_INTERVAL_MS = 60_000;
const UNKNOWN_APPEARANCE = { tone: 'neutral', icon: 'help-circle-outline' } as const;

function PublicCondition({ entry }: { entry: MappedCondition | null }): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  return (
    <>
      <Row gap="md">
        <IconTile size={44} {...(entry ? CONDITION_APPEARANCE[entry.condition] : UNKNOWN_APPEARANCE)} />
        <Column fill>
          <Text variant="subheading">{entry ? CONDITION_LABELS[entry.condition] : 'Condition unknown'}</Text>
          <Text variant="small" color="textSecondary">
            {entry ? `Seen ${formatDate(entry.observedOn)}` : 'No reports yet. Check locally.'}
          </Text>
        </Column>
      </Row>
      {entry && isConditionOutOfDate(entry.observedOn, nowMs) && (
        <Row>
          <Badge tone="warning" icon="time-outline" label="Condition may be out of date" />
        </Row>
      )}
      {entry?.note ? <Text>{entry.note}</Text> : null}
    </>
  );
}

function OwnReportStatus({ report }: { report: OwnReport }): ReactElement {
  const { condition, observedOn, status, rejectionReason } = report;
  return (
    <>
      <Divider />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="smallStrong">
          Your report: {CONDITION_LABELS[condition]}, {formatDate(observedOn)}
        </Text>
        <StatusBadge status={status} />
      </Row>
      {(status === 'rejected' || status === 'failed') && (
        <Text variant="small" color="textSecondary">
          {describeRejection(rejectionReason)}
        </Text>
      )}
    </>
  );
}

/** A track's current condition, and the traveller's own latest report of it until that is approved. */
export function ConditionSummary({ track }: { track: Track }): ReactElement {
  const conditions = useConditions({ bboxes: [track.bbox] });
  const ownReport = useOwnReports()?.find(
    (report) =>
      report.trackId === track.id ||
      (track.name !== null && report.trackName === track.name && containsPoint(track.bbox, report)),
  );
  if (!conditions) return <SkeletonRows rowCount={1} />;
  return (
    <Card padding="md" gap="sm">
      <PublicCondition entry={findTrackCondition(conditions, track)} />
      {ownReport && ownReport.status !== 'approved' && <OwnReportStatus report={ownReport} />}
    </Card>
  );
}
