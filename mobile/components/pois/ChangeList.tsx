import type { PoiChanges } from '@saltbush/core/api/poi-edits';
import { describePoiChanges } from '@saltbush/core/pois/edits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Each changed field with its new value and, given `previous`, the value that it replaces. */
export function ChangeList({
  changes,
  previous,
}: {
  changes: PoiChanges;
  previous?: PoiChanges;
}): ReactElement {
  return (
    <Column gap="xs">
      {describePoiChanges(changes, previous).map(({ label, before, after }) => (
        <Row key={label} gap="md" align="flex-start" role="group" aria-label={label}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Column fill>
            <Text variant="bodyStrong">
              {before !== null && before !== after && <Text color="textTertiary">{`${before} → `}</Text>}
              {after}
              {before === after && <Text color="textTertiary"> (no change)</Text>}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { width: '34%' } });
