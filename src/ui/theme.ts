import { DefaultTheme, useTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const MIN_TARGET_SIZE = 48;
export const CORNER_RADIUS = 8;
export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 640;
/** Text in the fixed bars grows less than other text, so that the content between them stays usable. */
export const MAX_BAR_FONT_SCALE = 1.3;

type AppColors = typeof LIGHT_COLORS;
export type ColorName = keyof AppColors;
type AppTheme = typeof DefaultTheme & { colors: AppColors };

// Paper's Babel plugin maps `DefaultTheme`. Importing `MD3DarkTheme` would bundle every component.
export const LIGHT_THEME: AppTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...LIGHT_COLORS } };
export const DARK_THEME: AppTheme = {
  ...DefaultTheme,
  dark: true,
  colors: { ...DefaultTheme.colors, ...DARK_COLORS },
};

/** Line heights of 1.5 leave room for Devanagari vowel signs. Letter spacing would break the headline stroke. */
export const TEXT_STYLES = {
  title: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  large: { fontSize: 22, lineHeight: 33 },
  label: { fontSize: 18, lineHeight: 27, fontWeight: '700' },
  body: { fontSize: 18, lineHeight: 27 },
  compact: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  hint: { fontSize: 15, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 20 },
} as const;

export function useColors(): AppColors {
  return useTheme<AppTheme>().colors;
}
