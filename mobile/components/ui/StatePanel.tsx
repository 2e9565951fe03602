import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NetworkError } from '../../lib/api/errors';
import { describeError } from '../../lib/feedback/errors';
import type { Tone } from '../../lib/theme/colors';
import { SPACING } from '../../lib/theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** The one panel for empty, offline, permission and error states. */
export function StatePanel({ icon, title, message, tone, action }: Props): ReactElement {
  return (
    <Column align="center" justify="center" gap="sm" padding="xl" style={styles.panel}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <Text variant="heading" align="center" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="filled" {...action} style={styles.action} />}
    </Column>
  );
}

export function ErrorPanel({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const props = {
    message: describeError(error),
    action: { label: 'Try again', onPress: onRetry, variant: 'outlined' },
  } as const;
  return error instanceof NetworkError ? (
    <StatePanel icon="cloud-offline-outline" tone="neutral" title="No connection" {...props} />
  ) : (
    <StatePanel icon="alert-circle-outline" tone="error" title="That didn’t load" {...props} />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.md, minWidth: 180 },
});
