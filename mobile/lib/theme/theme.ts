import type { ColorScheme } from '@saltbush/core/map-style/types';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, type ThemeColors } from './colors';
import { SIZES } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}

/** Builds a style sheet for each colour scheme and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return sheets[use(ColorSchemeContext)];
  };
}

/** True on tablets, desktops and phones in landscape, where sheets become side panels. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  // An open keyboard can make a portrait window wider than it is high.
  return width >= SIZES.wideBreakpoint || (width > height && width >= SIZES.sidePanel * 1.5);
}

/** True on a phone in landscape, where fixed bars must leave room for the content. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < SIZES.shortBreakpoint;
}
