import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useScroller } from './DragScrollView';
import { findRowRange, type RowRange } from './rowRange';

/** Rows within this distance of the viewport are rendered, so that scrolling and the Tab key find them ready. */
const OVERSCAN = 900;

/** Returns the rows of `listRef` that are in or near the viewport. `getHeights` must be memoized. */
export function useRenderedRange(
  listRef: RefObject<View | null>,
  getHeights: () => number[],
  isEnabled: boolean,
): RowRange {
  const scroller = useScroller();
  const [start, setStart] = useState(0);
  const [end, setEnd] = useState(0);

  useEffect(() => {
    if (!isEnabled || !listRef.current) return;
    return scroller.watchViewport(listRef.current, ({ top, bottom }) => {
      const range = findRowRange(getHeights(), { top: top - OVERSCAN, bottom: bottom + OVERSCAN });
      setStart(range.start);
      setEnd(range.end);
    });
  }, [getHeights, isEnabled, listRef, scroller]);

  return { start, end };
}
