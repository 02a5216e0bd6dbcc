import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides a sheet that must keep working. With `display: none` it could not measure text. */
export function Offscreen({
  isOffscreen = true,
  children,
}: {
  isOffscreen?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden={isOffscreen} style={isOffscreen ? styles.offscreen : styles.onscreen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  onscreen: { flex: 1 },
  // `visibility` applies only in a browser, where it takes the iframe out of the tab order.
  offscreen: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    visibility: 'hidden',
  },
});
