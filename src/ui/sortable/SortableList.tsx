// Built on React Native's responder system. react-native-sortables needs 1.3 MB of JavaScript with its
// dependencies, and runs a callback on every frame even while nothing is dragged.
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragGesturesContext, type DragGestures } from './DragHandle';
import { useScroller } from './DragScrollView';
import { findDropIndex, limitDistance } from './dropIndex';

const FRAME_INTERVAL_MS = 16;

interface Props {
  ids: readonly string[];
  /** The row should be memoized, because the list renders on each frame of a drag. */
  renderRow(id: string): ReactElement;
  /** Must be memoized. */
  onMove(id: string, toIndex: number): void;
}

interface Drag {
  id: string;
  distance: number;
  height: number;
  fromIndex: number;
  toIndex: number;
}

/** The dragged row follows the finger, and the rows that it has passed make way for it. */
function getTranslation(index: number, { distance, height, fromIndex, toIndex }: Drag): number {
  if (index === fromIndex) return distance;
  if (index > fromIndex && index <= toIndex) return -height;
  return index < fromIndex && index >= toIndex ? height : 0;
}

/** Rows of any height that are reordered by their `DragHandle`s, inside a `DragScrollView`. */
export function SortableList({ ids, renderRow, onMove }: Props): ReactElement {
  const scroller = useScroller();
  const heightsById = useRef(new Map<string, number>());
  const touch = useRef({ id: '', pageY: 0, startContentY: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const isDragging = drag !== null;

  const gestures = useMemo<DragGestures>(() => {
    function measureDrag(): Drag {
      const { id, pageY, startContentY } = touch.current;
      const heights = ids.map((rowId) => heightsById.current.get(rowId) ?? 0);
      const fromIndex = ids.indexOf(id);
      const distance = limitDistance(heights, fromIndex, pageY + scroller.getOffset() - startContentY);
      return {
        id,
        distance,
        height: heights[fromIndex] ?? 0,
        fromIndex,
        toIndex: findDropIndex(heights, fromIndex, distance),
      };
    }
    return {
      startDrag(id, pageY) {
        touch.current = { id, pageY, startContentY: pageY + scroller.getOffset() };
        setDrag(measureDrag());
      },
      moveDrag(pageY) {
        touch.current.pageY = pageY;
        const movedDrag = measureDrag();
        setDrag((previous) => previous && movedDrag);
      },
      endDrag(outcome) {
        const { id, toIndex } = measureDrag();
        setDrag(null);
        if (outcome === 'dropped') onMove(id, toIndex);
      },
    };
  }, [ids, onMove, scroller]);

  useEffect(() => {
    if (!isDragging) return;
    scroller.setDragging(true);
    const timer = setInterval(() => {
      scroller.scrollAtEdge(touch.current.pageY);
      gestures.moveDrag(touch.current.pageY);
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      scroller.setDragging(false);
    };
  }, [gestures, isDragging, scroller]);

  return (
    <DragGesturesContext value={gestures}>
      <View role="list">
        {ids.map((id, index) => (
          <View
            key={id}
            role="listitem"
            // Unflattening the view in mid-drag would remount it natively and cancel the touch.
            collapsable={false}
            onLayout={({ nativeEvent }) => heightsById.current.set(id, nativeEvent.layout.height)}
            style={
              drag && [
                { transform: [{ translateY: getTranslation(index, drag) }] },
                id === drag.id ? styles.dragged : styles.passed,
              ]
            }
          >
            {renderRow(id)}
          </View>
        ))}
      </View>
    </DragGesturesContext>
  );
}

const styles = StyleSheet.create({
  dragged: { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.4)' },
  // The other rows fade, because raising the dragged one with `zIndex` would remount it natively.
  passed: { opacity: 0.3 },
});
