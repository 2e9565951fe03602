import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import { useTheme } from '../../lib/theme/theme';

interface ScrollDividerProps {
  style: ViewStyle;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
}

/** Props for a scroll view under a fixed header, which draw a line between them once the content has scrolled. */
export function useScrollDivider(): ScrollDividerProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : colors.transparent },
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 100,
  };
}
