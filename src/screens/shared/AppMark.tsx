import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function AppMark(): ReactElement {
  return <Image source={require('../../../assets/generated/mark.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 40, marginHorizontal: 4 },
});
