import type { ReactElement } from 'react';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ShareLinkField({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const { copyText } = useTextActions();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="link" size={20} color="success" />
      <Text variant="small" numberOfLines={1} selectable style={styles.url}>
        {url}
      </Text>
      <Button
        variant="text"
        label="Copy"
        accessibilityLabel="Copy link"
        onPress={() => copyText(url, 'Link')}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  url: { flex: 1 },
}));
