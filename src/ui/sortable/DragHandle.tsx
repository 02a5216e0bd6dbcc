import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export interface DragGestures {
  startDrag(id: string, pageY: number): void;
  moveDrag(pageY: number): void;
  endDrag(outcome: 'dropped' | 'cancelled'): void;
}

export const DragGesturesContext = createContext<DragGestures | null>(null);

/** The part of the `SortableList` row `id` by which it is dragged. */
export function DragHandle({ id, style, ...props }: ViewProps & { id: string }): ReactElement {
  const gestures = useContext(DragGesturesContext);
  if (!gestures) throw new Error('DragHandle requires a SortableList ancestor');
  return (
    <View
      {...props}
      aria-hidden
      style={[style, { touchAction: 'none', userSelect: 'none' }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        gestures.startDrag(id, nativeEvent.pageY);
        // On Android, `true` stops the native scroll view from intercepting the touch.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => gestures.moveDrag(nativeEvent.pageY)}
      onResponderRelease={() => gestures.endDrag('dropped')}
      onResponderTerminate={() => gestures.endDrag('cancelled')}
    />
  );
}
