// Built on React Native's responder system. react-native-sortables needs 1.3 MB of JavaScript with its
// dependencies, and runs a callback on every frame even while nothing is dragged.
import { useEffect, useMemo, useRef, useState } from 'react';
import type { DragGestures } from './DragHandle';
import { useScroller } from './DragScrollView';
import { findDropIndex, limitDistance } from './dropIndex';

const FRAME_INTERVAL_MS = 16;

export interface Drag {
  id: string;
  distance: number;
  height: number;
  fromIndex: number;
  toIndex: number;
}

/** Tracks the drag of one of the rows `ids`. `getHeights` and `onMove` must be memoized. */
export function useDrag(
  ids: readonly string[],
  getHeights: () => number[],
  onMove: (id: string, toIndex: number) => void,
): { drag: Drag | null; gestures: DragGestures } {
  const scroller = useScroller();
  const touch = useRef({ id: '', pageY: 0, startContentY: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const isDragging = drag !== null;

  const gestures = useMemo<DragGestures>(() => {
    function measureDrag(): Drag {
      const { id, pageY, startContentY } = touch.current;
      const heights = getHeights();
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
  }, [getHeights, ids, onMove, scroller]);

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

  return { drag, gestures };
}
