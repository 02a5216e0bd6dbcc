import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { getFieldLabel } from '../../biodata/fields';
import { getPickerOptions } from '../../biodata/pickers';
import { FORM } from '../../i18n/messages/form';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { RadioItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';
import type { FieldInputProps } from './inputProps';

const FIVE_FEET_OPTION = '60';

interface Props extends Pick<FieldInputProps, 'field' | 'language'> {
  onSelect(value: string): void;
  onClose(): void;
}

export function OptionsDialog({ field, language, onSelect, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const scrollRef = useRef<ScrollView>(null);
  const title = getFieldLabel(field, language);
  const initialValue = field.value || FIVE_FEET_OPTION;

  /** Leaves half of the previous row in view, which shows that the list scrolls up too. */
  function scrollToOption({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - layout.height / 2), animated: false });
  }

  const clearButton = (
    <Button
      testID="option-clear"
      mode="text"
      label={translate(FORM.clearChoice)}
      onPress={() => onSelect('')}
    />
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      scrollRef={scrollRef}
      footer={field.value === '' ? undefined : clearButton}
    >
      <View role="radiogroup" aria-label={title}>
        {getPickerOptions(field.key).map(({ value, label }) => (
          <View key={value} onLayout={value === initialValue ? scrollToOption : undefined}>
            <RadioItem
              testID={`option-${value}`}
              label={label[language]}
              isSelected={value === field.value}
              onPress={() => onSelect(value)}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}
