import type { RoadCondition } from '@saltbush/core/api/conditions';
import { getConditionTitle } from '@saltbush/core/conditions/condition-text';
import { toReportedCondition } from '@saltbush/core/conditions/own-conditions';
import { formatDate } from '@saltbush/core/format/dates';
import type { ReactElement, ReactNode } from 'react';
import { useOwnReports, usePublishedConditions, useWithdrawReport } from '../../lib/conditions/queries';
import { isUndecided, type OwnReport } from '../../lib/conditions/reports';
import { describeRejection, StatusBadge } from '../submissions/StatusBadge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ConditionCard } from './ConditionCard';

function OwnReportCard({ report }: { report: OwnReport }): ReactElement {
  const { observedOn, note, status, rejectionReason } = report;
  const { mutate: withdrawReport } = useWithdrawReport();
  const detail = status === 'rejected' || status === 'failed' ? describeRejection(rejectionReason) : note;
  return (
    <Card padding="md">
      <Row gap="sm">
        <Column fill gap="xs" align="flex-start">
          <Text variant="smallStrong">
            {`Your report: ${getConditionTitle(toReportedCondition(report))}, ${formatDate(observedOn)}`}
          </Text>
          {detail ? (
            <Text variant="small" color="textSecondary">
              {detail}
            </Text>
          ) : null}
          <StatusBadge status={status} />
        </Column>
        <IconButton
          variant="inset"
          icon="trash-outline"
          label="Delete report"
          onPress={() => withdrawReport(report)}
        />
      </Row>
    </Card>
  );
}

interface Props {
  /** Picks and orders the conditions to show. It also picks the traveller's own reports, by their conditions. */
  selectConditions: (conditions: readonly RoadCondition[]) => RoadCondition[];
  /** Shown when no published condition is selected. */
  emptyState?: ReactNode;
  /** Adds a button to each condition that covers less than a track. */
  onShow?: (condition: RoadCondition) => void;
}

/** Some published conditions, then the traveller's reports about the same places until they are approved. */
export function ConditionList({ selectConditions, emptyState, onShow }: Props): ReactNode {
  const published = usePublishedConditions();
  const reports = (useOwnReports() ?? []).filter(
    (report) => report.status !== 'approved' && selectConditions([toReportedCondition(report)]).length > 0,
  );
  if (!published) return null;
  const conditions = selectConditions(published.conditions);
  if (conditions.length + reports.length === 0) return emptyState;
  return (
    <Column gap="sm">
      {conditions.length === 0 && emptyState}
      {conditions.map((condition) => (
        <ConditionCard
          key={condition.id}
          condition={condition}
          source={published.sources.find(({ id }) => id === condition.sourceId)}
          isAnswered={reports.some((report) => report.hazardId === condition.id && isUndecided(report))}
          onShow={onShow && condition.extent !== 'track' ? () => onShow(condition) : undefined}
        />
      ))}
      {reports.map((report) => (
        <OwnReportCard key={report.id} report={report} />
      ))}
    </Column>
  );
}

/** Reports that the station `poiId` has no fuel. */
export function StationConditions({ poiId }: { poiId: string }): ReactElement {
  return (
    <ConditionList selectConditions={(conditions) => conditions.filter((entry) => entry.poiId === poiId)} />
  );
}
