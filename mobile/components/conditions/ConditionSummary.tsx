import type { RoadCondition } from '@saltbush/core/api/conditions';
import type { Track } from '@saltbush/core/api/tracks';
import { listTrackConditions } from '@saltbush/core/conditions/condition-rules';
import type { ReactElement } from 'react';
import { useClock } from '../../lib/runtime/use-clock';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ConditionList } from './ConditionList';

const CLOCK_INTERVAL_MS = 60_000;

const UNKNOWN_CONDITION = (
  <Card padding="md">
    <Row gap="md">
      <IconTile size={44} tone="neutral" icon="help-circle-outline" />
      <Column fill>
        <Text variant="subheading">Condition unknown</Text>
        <Text variant="small" color="textSecondary">
          No reports yet. Check locally.
        </Text>
      </Column>
    </Row>
  </Card>
);

interface Props {
  track: Track;
  onShow: (condition: RoadCondition) => void;
}

/** Every condition on `track`, the most serious first. */
export function ConditionSummary({ track, onShow }: Props): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  return (
    <ConditionList
      selectConditions={(conditions) => listTrackConditions(conditions, track, nowMs)}
      emptyState={UNKNOWN_CONDITION}
      onShow={onShow}
    />
  );
}
