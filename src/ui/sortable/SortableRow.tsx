import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

/** The height of a row that has not been rendered yet: a label above a one-line input. */
export const ESTIMATED_ROW_HEIGHT = 113;

interface Props {
  id: string;
  /** Otherwise the row is an empty box of its last height. */
  isRendered: boolean;
  isDragged: boolean;
  /** `null` unless a row of the list is dragged. */
  translateY: number | null;
  renderRow(id: string): ReactElement;
  onHeightChange(id: string, height: number): void;
}

export const SortableRow = memo(function SortableRow(props: Props): ReactElement {
  const { id, isRendered, isDragged, translateY, renderRow, onHeightChange } = props;
  const [height, setHeight] = useState(ESTIMATED_ROW_HEIGHT);

  function recordHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight(layout.height);
    onHeightChange(id, layout.height);
  }

  return (
    <View
      role="listitem"
      // Unflattening the view in mid-drag would remount it natively and cancel the touch.
      collapsable={false}
      onLayout={recordHeight}
      style={[
        !isRendered && { height },
        translateY !== null && [{ transform: [{ translateY }] }, isDragged ? styles.dragged : styles.passed],
      ]}
    >
      {isRendered && renderRow(id)}
    </View>
  );
});

const styles = StyleSheet.create({
  dragged: { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.4)' },
  // The other rows fade, because raising the dragged one with `zIndex` would remount it natively.
  passed: { opacity: 0.3 },
});
