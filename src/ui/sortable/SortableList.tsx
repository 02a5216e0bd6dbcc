import { useCallback, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { DragGesturesContext } from './DragHandle';
import { ESTIMATED_ROW_HEIGHT, SortableRow } from './SortableRow';
import { useDrag, type Drag } from './useDrag';
import { useRenderedRange } from './useRenderedRange';

/** Later rows are rendered only near the viewport. */
const ALWAYS_RENDERED_ROW_COUNT = 12;

interface Props {
  ids: readonly string[];
  /** A row to render even if it is far from the viewport. */
  pinnedId: string | null;
  /** Must be memoized. */
  renderRow(id: string): ReactElement;
  /** Must be memoized. */
  onMove(id: string, toIndex: number): void;
}

/** The dragged row follows the finger, and the rows that it has passed make way for it. */
function getTranslation(index: number, { distance, height, fromIndex, toIndex }: Drag): number {
  if (index === fromIndex) return distance;
  if (index > fromIndex && index <= toIndex) return -height;
  return index < fromIndex && index >= toIndex ? height : 0;
}

/** Rows of any height that are reordered by their `DragHandle`s, inside a `DragScrollView`. */
export function SortableList({ ids, pinnedId, renderRow, onMove }: Props): ReactElement {
  const listRef = useRef<View>(null);
  const heightsById = useRef(new Map<string, number>());
  const setHeight = useCallback((id: string, height: number) => heightsById.current.set(id, height), []);
  const getHeights = useCallback(
    () => ids.map((id) => heightsById.current.get(id) ?? ESTIMATED_ROW_HEIGHT),
    [ids],
  );
  const { drag, gestures } = useDrag(ids, getHeights, onMove);
  const { start, end } = useRenderedRange(listRef, getHeights, ids.length > ALWAYS_RENDERED_ROW_COUNT);

  function isRendered(id: string, index: number): boolean {
    const isNearViewport = index >= start && index < end;
    return index < ALWAYS_RENDERED_ROW_COUNT || isNearViewport || id === pinnedId || id === drag?.id;
  }

  return (
    <DragGesturesContext value={gestures}>
      <View ref={listRef} role="list" collapsable={false}>
        {ids.map((id, index) => (
          <SortableRow
            key={id}
            id={id}
            isRendered={isRendered(id, index)}
            isDragged={id === drag?.id}
            translateY={drag && getTranslation(index, drag)}
            renderRow={renderRow}
            onHeightChange={setHeight}
          />
        ))}
      </View>
    </DragGesturesContext>
  );
}
