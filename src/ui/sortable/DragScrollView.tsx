import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN_STYLE } from '../Screen';
import type { Span } from './rowRange';

/** A dragging finger within this distance of the top or bottom edge scrolls the view. */
const EDGE_SIZE = 48;
const EDGE_SCROLL_STEP = 8;

/** Stable, so that using it causes no renders. */
export interface Scroller {
  getOffset(): number;
  scrollToView(view: View): void;
  /** Reports the viewport in the coordinates of `view`, now and when it moves. Returns the function that stops. */
  watchViewport(view: View, listener: (viewport: Span) => void): () => void;
  /** While a row is dragged, touches do not scroll. */
  setDragging(isDragging: boolean): void;
  /** Scrolls by one step if `pageY` is near an edge. */
  scrollAtEdge(pageY: number): void;
}

const ScrollerContext = createContext<Scroller | null>(null);

export function useScroller(): Scroller {
  const scroller = useContext(ScrollerContext);
  if (!scroller) throw new Error('useScroller requires a DragScrollView ancestor');
  return scroller;
}

/** A scroll view that its descendants can scroll. */
export function DragScrollView({ children }: { children: ReactNode }): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offset = useRef(0);
  const viewportHeight = useRef(0);
  const viewportListeners = useRef(new Set<() => void>());
  const [isDragging, setDragging] = useState(false);

  const scroller = useMemo<Scroller>(() => {
    const scrollTo = (y: number): void => scrollRef.current?.scrollTo({ y, animated: false });
    function measureTop(view: View, onMeasured: (top: number) => void): void {
      if (contentRef.current) view.measureLayout(contentRef.current, (_x, y) => onMeasured(y));
    }
    return {
      getOffset: () => offset.current,
      setDragging,
      scrollToView: (view) => measureTop(view, scrollTo),
      watchViewport(view, listener) {
        const reportViewport = (): void =>
          measureTop(view, (viewTop) => {
            const top = offset.current - viewTop;
            listener({ top, bottom: top + viewportHeight.current });
          });
        viewportListeners.current.add(reportViewport);
        reportViewport();
        return () => viewportListeners.current.delete(reportViewport);
      },
      scrollAtEdge(pageY) {
        viewportRef.current?.measure((_x, _y, _width, height, _pageX, top) => {
          if (pageY < top + EDGE_SIZE) scrollTo(offset.current - EDGE_SCROLL_STEP);
          if (pageY > top + height - EDGE_SIZE) scrollTo(offset.current + EDGE_SCROLL_STEP);
        });
      },
    };
  }, []);

  function notifyViewportListeners(): void {
    for (const listener of viewportListeners.current) listener();
  }

  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isDragging}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          notifyViewportListeners();
        }}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
          notifyViewportListeners();
        }}
        onContentSizeChange={notifyViewportListeners}
      >
        <View ref={contentRef} collapsable={false} style={COLUMN_STYLE}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </View>
  );
}
