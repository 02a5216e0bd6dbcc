import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/language';
import { ChoiceChips } from '../../ui/Chip';
import { Text } from '../../ui/Text';

interface Props {
  label: string;
  selectedValue: Language;
  onSelect(language: Language): void;
  testIDPrefix: string;
}

export function LanguageChips(props: Props): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="hint">{props.label}</Text>
      <ChoiceChips {...props} values={LANGUAGES} getLabel={(language) => LANGUAGE_NAMES[language]} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
});
