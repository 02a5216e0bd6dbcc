import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 900;
/** The width of the controls beside the page on a wide screen. */
export const SIDE_PANEL_WIDTH = 460;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
