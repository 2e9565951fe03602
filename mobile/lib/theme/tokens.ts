import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADII = { tile: 10, button: 14, card: 18, sheet: 24, round: 999 } as const;
export const SIZES = {
  target: 48,
  drivingTarget: 56,
  tabBar: 64,
  sidePanel: 400,
  content: 720,
  wideBreakpoint: 768,
  shortBreakpoint: 480,
} as const;
export const DURATIONS_MS = { fast: 120, normal: 200, slow: 280 } as const;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

export const FONT_FAMILIES = {
  condensed: 'BarlowCondensed-SemiBold',
  condensedBold: 'BarlowCondensed-Bold',
} as const;

/** The maximum font scale, by the space available to the text. */
export const MAX_FONT_SCALES = { body: 1.8, heading: 1.3, control: 1.3, compact: 1.15 } as const;

export const TYPOGRAPHY = {
  /** The primary number on a dash-mounted tablet. */
  dashboard: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 112, lineHeight: 120 },
  /** Numbers that must be legible at arm's length while driving. */
  hero: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 56, lineHeight: 62 },
  figure: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 48, lineHeight: 52 },
  display: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.condensed, fontSize: 24, lineHeight: 30 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
