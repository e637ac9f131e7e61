import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** The same in both themes. */
const brandColors = {
  blue: '#1600FF',
  onBlue: '#FFFFFF',
  blueTrack: '#5040FF',
  lime: '#ADFF2F',
  onLime: '#111827',
  pink: '#FF3366',
  purple: '#A855F7',
  shadow: '#00000024',
  transparent: 'transparent',
};

const lightColors = {
  ...brandColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  surfaceRaised: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#7F8795',
  text: '#111827',
  textMuted: '#4B5563',
  primary: '#1600FF',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF0FF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  statusTodo: '#6B7280',
  statusStarted: '#C2610A',
  statusDone: '#047857',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#0B0F19',
  surface: '#151B2B',
  surfaceMuted: '#1F2637',
  surfaceRaised: '#39435C',
  border: '#2B3448',
  inputBorder: '#737F99',
  text: '#F3F4F6',
  textMuted: '#A8B0C0',
  primary: '#A5A6FF',
  onPrimary: '#0B0F19',
  primaryTint: '#1E2050',
  success: '#6EE7B7',
  successTint: '#0B3328',
  warning: '#FCD34D',
  warningTint: '#3A2A08',
  danger: '#FCA5A5',
  dangerTint: '#421618',
  statusTodo: '#A8B0C0',
  statusStarted: '#FBBF24',
  statusDone: '#34D399',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  '#7C3AED',
  '#BE185D',
  '#0F766E',
  '#C2410C',
  '#1D4ED8',
  '#4D7C0F',
  '#A21CAF',
  '#0E7490',
] as const;

/** The hues of `avatarColors`, for lines on a dark map. */
export const lightAvatarColors = [
  '#A78BFA',
  '#F472B6',
  '#2DD4BF',
  '#FB923C',
  '#60A5FA',
  '#A3E635',
  '#E879F9',
  '#22D3EE',
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { input: 8, card: 12, hero: 16, tabBar: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const HEADER_HEIGHT = 56;

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.7 },
  headline: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subsection: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  excerpt: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
