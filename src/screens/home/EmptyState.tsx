import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { HOME } from '../../i18n/messages/home';
import { Heading, Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useAppSelector } from '../shared/appContext';

export function EmptyState(): ReactElement | null {
  const translate = useTranslate();
  const isCertainlyEmpty = useAppSelector(
    ({ biodatas }) => biodatas.loadStatus === 'ready' && Object.keys(biodatas.unreadable).length === 0,
  );
  if (!isCertainlyEmpty) return null;
  return (
    <View testID="empty-state" style={styles.container}>
      <Image source={require('../../../assets/generated/empty-state.png')} style={styles.picture} />
      <Heading variant="title" isCentered>
        {translate(HOME.emptyTitle)}
      </Heading>
      <Text variant="hint" isCentered>
        {translate(HOME.emptyBody)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingHorizontal: 32, paddingBottom: 20 },
  picture: { width: 256, height: 192 },
});
