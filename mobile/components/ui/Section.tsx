import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

// The action keeps its full touch target without making the heading row taller.
const styles = StyleSheet.create({ action: { marginVertical: -9, marginRight: -SPACING.sm } });
