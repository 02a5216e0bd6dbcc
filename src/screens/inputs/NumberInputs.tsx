import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { getFieldLabel } from '../../biodata/fields';
import { FORM } from '../../i18n/messages/form';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import type { FieldInputProps } from './inputProps';

interface NumberPart {
  name: 'day' | 'month' | 'year' | 'hour' | 'minute';
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

/** Up to three labelled number boxes of one field. The Next key moves through them. */
export function NumberInputs({
  field,
  language,
  inputRef,
  onSubmit,
  parts,
}: FieldInputProps & { parts: NumberPart[] }): ReactElement {
  const translate = useTranslate();
  const laterInputRefs = [useRef<TextInput>(null), useRef<TextInput>(null)];
  return (
    <View style={styles.parts}>
      {parts.map(({ name, ...inputProps }, index) => (
        <View key={name} style={name === 'year' ? styles.widePart : styles.part}>
          <Text variant="hint">{translate(FORM[name])}</Text>
          <Input
            {...inputProps}
            ref={index === 0 ? inputRef : laterInputRefs[index - 1]}
            testID={index === 0 ? `field-${field.key}` : `field-${field.key}-${name}`}
            label={`${getFieldLabel(field, language)}: ${translate(FORM[name])}`}
            inputMode="numeric"
            onNext={index === parts.length - 1 ? onSubmit : () => laterInputRefs[index]?.current?.focus()}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 4 },
  part: { flex: 2 },
  widePart: { flex: 3 },
});
