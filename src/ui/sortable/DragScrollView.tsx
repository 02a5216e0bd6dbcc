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

/** A dragging finger within this distance of the top or bottom edge scrolls the view. */
const EDGE_SIZE = 48;
const EDGE_SCROLL_STEP = 8;

/** Stable, so that using it causes no renders. */
export interface Scroller {
  getOffset(): number;
  scrollToView(view: View): void;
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
  const [isDragging, setDragging] = useState(false);

  const scroller = useMemo<Scroller>(() => {
    const scrollTo = (y: number): void => scrollRef.current?.scrollTo({ y, animated: false });
    return {
      getOffset: () => offset.current,
      setDragging,
      scrollToView(view) {
        if (contentRef.current) view.measureLayout(contentRef.current, (_x, y) => scrollTo(y));
      },
      scrollAtEdge(pageY) {
        viewportRef.current?.measure((_x, _y, _width, height, _pageX, top) => {
          if (pageY < top + EDGE_SIZE) scrollTo(offset.current - EDGE_SCROLL_STEP);
          if (pageY > top + height - EDGE_SIZE) scrollTo(offset.current + EDGE_SCROLL_STEP);
        });
      },
    };
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isDragging}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} collapsable={false} style={COLUMN_STYLE}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </View>
  );
}
