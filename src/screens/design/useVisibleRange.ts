import { useCallback, useRef, useState } from 'react';
import type { FlatListProps, ViewToken } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const SCROLL_EVENT_INTERVAL_MS = 100;
const SCROLL_END_DELAY_MS = 150;

/** `end` is exclusive. */
interface IndexRange {
  start: number;
  end: number;
}

interface VisibleRange {
  /** `null` while the list scrolls. */
  visibleRange: IndexRange | null;
  listProps: Pick<FlatListProps<unknown>, 'onScroll' | 'scrollEventThrottle' | 'onViewableItemsChanged'>;
}

/** Tracks the visible items of the list that receives `listProps`, with one render at each end of a scroll. */
export function useVisibleRange(initialRange: IndexRange): VisibleRange {
  const [visibleRange, setVisibleRange] = useState<IndexRange | null>(initialRange);
  const latestRange = useRef(initialRange);
  const publishRange = useDebouncedCallback(() => setVisibleRange(latestRange.current), SCROLL_END_DELAY_MS);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const indexes = viewableItems.map(({ index }) => index ?? 0);
      if (indexes.length === 0) return;
      latestRange.current = { start: Math.min(...indexes), end: Math.max(...indexes) + 1 };
      publishRange();
    },
    [publishRange],
  );

  const onScroll = useCallback(() => {
    setVisibleRange(null);
    publishRange();
  }, [publishRange]);

  return {
    visibleRange,
    listProps: { onScroll, scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS, onViewableItemsChanged },
  };
}
