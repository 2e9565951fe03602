import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playHaptic } from '../../lib/feedback/haptics';
import { createThemedStyles, useIsShortLayout } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { BrandMark } from './BrandMark';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabDefinition {
  name: string;
  label: string;
  icon: IconName;
  /** Draws a dot on the icon, and is appended to the accessible name. */
  alertText?: string;
}

interface Props {
  tabs: readonly TabDefinition[];
  activeName: string | undefined;
  /** A column at the side of the window. */
  isRail: boolean;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeName, isRail, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsShortLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={
        isRail
          ? [styles.rail, { paddingTop: top + SPACING.lg, paddingLeft: left }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {isRail && <BrandMark size={36} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.tabs}>
        {tabs.map(({ name, label, icon, alertText }) => {
          const isActive = name === activeName;
          const color = isActive ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={alertText ? `${label}, ${alertText}` : label}
              aria-selected={isActive}
              onPress={() => {
                playHaptic('selection');
                onSelect(name);
              }}
              style={[styles.tab, !isRail && styles.barTab, !isRail && isCompact && styles.compactTab]}
            >
              <View>
                <Icon name={icon} size={24} color={color} />
                {alertText ? <View style={styles.alertDot} /> : null}
              </View>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.control}
              >
                {label}
              </Text>
              {isActive && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.content, alignSelf: 'center' },
  rail: {
    alignItems: 'center',
    gap: SPACING.lg,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  railTabs: { width: 76, gap: SPACING.xs },
  barTab: { flex: 1 },
  tab: {
    minHeight: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingBottom: SPACING.xs,
  },
  compactTab: { minHeight: SIZES.target, flexDirection: 'row', gap: 6 },
  alertDot: {
    position: 'absolute',
    top: -1,
    right: -5,
    width: 13,
    height: 13,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.error,
  },
  underline: {
    position: 'absolute',
    bottom: 4,
    left: '50%',
    marginLeft: -9,
    width: 18,
    height: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
