import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';

const SHARED_COLORS = {
  accent: '#AD5A33',
  /** Text and icons on `accent`, `destructive`, `mapControl` and photos. */
  onAccent: '#FFFFFF',
  destructive: '#A4261C',
  mapControl: 'rgba(17, 24, 39, 0.94)',
  mapControlBorder: 'rgba(255, 255, 255, 0.18)',
  drivingPanel: '#111827',
  toast: '#111827',
  toastAction: '#FFAE8F',
  mapControlInset: 'rgba(255, 255, 255, 0.1)',
  route: OVERLAY_COLORS.route,
  onMapControlSecondary: '#CBD2DC',
  recordingIndicator: '#FF6B4A',
  photoBackdrop: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'rgba(0, 0, 0, 0)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F7F8F6',
  card: '#FFFFFF',
  inset: '#F0F2EF',
  text: '#111412',
  textSecondary: '#4F5752',
  textTertiary: '#666F69',
  border: '#DEE2DF',
  borderStrong: '#8A938D',
  accentText: '#984F2F',
  accentTint: '#F5E9E2',
  success: '#087A4C',
  successTint: '#E4F5EC',
  warning: '#785400',
  warningTint: '#FFF4D6',
  error: '#A4261C',
  errorTint: '#FDE9E7',
  star: '#C77D0A',
  mapCaption: 'rgba(255, 255, 255, 0.85)',
  surfaceSealed: '#5B6773',
  surfaceUnsealed: '#C07F12',
  surfaceFourWheelDrive: '#5C2E14',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  toast: '#2B3546',
  background: '#0C0E0D',
  card: '#141715',
  inset: '#202521',
  text: '#F7F8F6',
  textSecondary: '#C4CAC5',
  textTertiary: '#A4ADA6',
  border: '#343A35',
  borderStrong: '#6B746D',
  accentText: '#E4A17F',
  accentTint: '#382219',
  success: '#3BCF8E',
  successTint: '#0F2C1F',
  warning: '#E7BD62',
  warningTint: '#2E260F',
  error: '#E49A94',
  errorTint: '#351816',
  star: '#F2B544',
  mapCaption: 'rgba(12, 14, 13, 0.85)',
  surfaceSealed: '#93A0AD',
  surfaceUnsealed: '#E7B04A',
  surfaceFourWheelDrive: '#D4744A',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Foreground and background pairs with a contrast of 4.5 or more. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'inset' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
