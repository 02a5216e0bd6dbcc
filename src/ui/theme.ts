import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const MIN_TARGET_SIZE = 48;
export const CORNER_RADIUS = 8;
export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 640;
/** Text in the fixed bars grows less than other text, so that the content between them stays usable. */
export const MAX_BAR_FONT_SCALE = 1.3;

const LIGHT_COLORS = {
  appBar: '#00594F',
  onAppBar: '#FFFFFF',
  gold: '#F2C75C',
  paper: '#FFFFFF',
  primary: '#00695C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5F0EA',
  onPrimaryContainer: '#00382F',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF3F1',
  onSurface: '#16201E',
  onSurfaceVariant: '#4A5754',
  outline: '#6F7C79',
  outlineVariant: '#D3DDDA',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  appBar: '#12302C',
  primary: '#7FD6C6',
  onPrimary: '#00382F',
  primaryContainer: '#0B4A41',
  onPrimaryContainer: '#D5F0EA',
  background: '#101615',
  surface: '#18211F',
  surfaceVariant: '#1D2725',
  onSurface: '#E3EAE8',
  onSurfaceVariant: '#B4C2BE',
  outline: '#889592',
  outlineVariant: '#34413E',
};

export type AppColors = MD3Theme['colors'] & typeof LIGHT_COLORS;
export type ColorName = Exclude<keyof AppColors, 'elevation'>;
type AppTheme = MD3Theme & { colors: AppColors };

export const LIGHT_THEME: AppTheme = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, ...LIGHT_COLORS },
};
export const DARK_THEME: AppTheme = { ...MD3DarkTheme, colors: { ...MD3DarkTheme.colors, ...DARK_COLORS } };

/** Line heights of 1.5 leave room for Devanagari vowel signs. Letter spacing would break the headline stroke. */
export const TEXT_STYLES = {
  title: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  large: { fontSize: 22, lineHeight: 33 },
  label: { fontSize: 18, lineHeight: 27, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 27 },
  compact: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  hint: { fontSize: 15, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 20 },
} as const;

export function useColors(): AppColors {
  return useTheme<AppTheme>().colors;
}
