import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COMMON } from '../i18n/messages/common';
import { useColors, type ColorName } from './theme';
import { useTranslate } from './translation';

export function Spinner({ color = 'primary', size }: { color?: ColorName; size?: 'large' }): ReactElement {
  const translate = useTranslate();
  return <ActivityIndicator aria-label={translate(COMMON.loading)} color={useColors()[color]} size={size} />;
}

/** A spinner at the centre of its parent. */
export function LoadingOverlay(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
