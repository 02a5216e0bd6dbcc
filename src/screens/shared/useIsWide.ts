import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 640;
/** The controls beside the page on a wide screen. */
export const SIDE_PANEL_STYLE = { width: '55%', maxWidth: 460 } as const;

/** True on a laptop, and on a phone or tablet held sideways. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && width > height;
}
