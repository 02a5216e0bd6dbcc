import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getFieldLabel } from '../../biodata/fields';
import { getPickerOptions, OTHER_OPTION } from '../../biodata/pickers';
import { DETAIL_HINTS, FORM } from '../../i18n/messages/form';
import { ChevronDownIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { Input, INPUT_BOX_STYLE } from '../../ui/TextField';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTranslate } from '../../ui/translation';
import type { FieldInputProps } from './inputProps';
import { OptionsDialog } from './OptionsDialog';

export function PickerInput({
  field,
  language,
  problemCode,
  inputRef,
  onChange,
  onSubmit,
}: FieldInputProps): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { key, value, detail = '' } = field;
  const label = getFieldLabel(field, language);
  const choice = getPickerOptions(key).find((option) => option.value === value)?.label[language];
  const choiceText = choice ?? translate(FORM.choose);
  const detailHint = key === 'education' || key === 'occupation' ? DETAIL_HINTS[key] : undefined;
  const hasDetail = detailHint !== undefined || value === OTHER_OPTION || detail !== '';

  function selectOption(selectedValue: string): void {
    setIsOpen(false);
    onChange({ value: selectedValue, detail });
  }

  return (
    <>
      <Touchable
        testID={`picker-${key}`}
        aria-label={`${label}: ${choiceText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, { borderColor: colors.outline }]}
      >
        <Text color={choice === undefined ? 'onSurfaceVariant' : 'onSurface'} style={styles.choice}>
          {choiceText}
        </Text>
        <ChevronDownIcon color={colors.primary} size={24} />
      </Touchable>
      {hasDetail && (
        <>
          <Text variant="hint">{translate(detailHint ?? FORM.detail)}</Text>
          <Input
            ref={inputRef}
            testID={`field-${key}`}
            label={`${label}: ${translate(FORM.detail)}`}
            value={detail}
            multiline={detail.includes('\n')}
            isInvalid={problemCode !== null}
            onChangeText={(text) => onChange({ value, detail: text })}
            onNext={onSubmit}
          />
        </>
      )}
      {isOpen && (
        <OptionsDialog
          field={field}
          language={language}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...INPUT_BOX_STYLE, flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
