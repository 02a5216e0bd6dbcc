import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 640;

/** True on a laptop, and on a phone or tablet held sideways. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && width > height;
}
