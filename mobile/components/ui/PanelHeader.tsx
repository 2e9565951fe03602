import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../../lib/theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface PanelHeaderProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  actions?: ReactNode;
  onClose?: () => void;
}

/** The header of a sheet or dialog. */
export function PanelHeader({ title, subtitle, leading, actions, onClose }: PanelHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Row fill gap="md">
        {leading}
        <Column fill>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {actions}
      {onClose && <IconButton icon="close" label="Close" variant="inset" onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.drivingTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
