import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../lib/theme/colors';
import { SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Tints the icon tile; `error` also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Static content at the end. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  minHeight?: number;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  onPress,
  disabled,
  minHeight = 60,
  children,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && trailing === undefined && !accessory;
  const style = [styles.body, { minHeight }, Boolean(accessory) && styles.beforeAccessory];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={5}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textTertiary" /> : trailing}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={() => onPress()} disabled={disabled} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {accessory ? <Row style={styles.accessory}>{accessory}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  beforeAccessory: { paddingRight: SPACING.xs },
  accessory: { paddingRight: SPACING.sm },
});
