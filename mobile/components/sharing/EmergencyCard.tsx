import type { EmergencyDetails } from '@saltbush/core/api/sharing';
import { formatAge } from '@saltbush/core/format/dates';
import { listEmergencyFacts, NO_ALARM_MESSAGE } from '@saltbush/core/sharing/emergency-details';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../../lib/runtime/use-clock';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const CLOCK_INTERVAL_MS = 60_000;

export function NoAlarmNotice(): ReactElement {
  return (
    <Notice icon="notifications-off-outline" title="Saltbush raises no alarm" message={NO_ALARM_MESSAGE} />
  );
}

export function EmergencyCard({ details }: { details: EmergencyDetails }): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const { dueBackAt } = details;
  return (
    <Card padding="lg" gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          Emergency details
        </Text>
        {dueBackAt !== null && Date.parse(dueBackAt) < nowMs && (
          <Badge tone="error" icon="time-outline" label={`Due back ${formatAge(dueBackAt, nowMs)}`} />
        )}
      </Row>
      {listEmergencyFacts(details).map(([label, value]) => (
        <Row key={label} gap="md" align="flex-start">
          <Text variant="small" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong" selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 2 }, value: { flex: 5 } });
