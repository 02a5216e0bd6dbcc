import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  parseDateDraft,
  parseTimeDraft,
  splitWholeDate,
  toDateDraft,
  toTimeDraft,
} from '../../biodata/drafts';
import { getFieldLabel } from '../../biodata/fields';
import { formatValue } from '../../biodata/formatValue';
import { DAY_PERIODS } from '../../biodata/times';
import type { Localized } from '../../i18n/language';
import { FORM } from '../../i18n/messages/form';
import { DAY_PERIOD_NAMES } from '../../i18n/words/calendar';
import { ChoiceChips } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { Input, type InputProps } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { getToday } from '../shared/today';
import type { FieldInputProps } from './inputProps';
import { useDraft } from './useDraft';

function NumberInput({ caption, label, ...props }: InputProps & { caption: Localized }): ReactElement {
  const translate = useTranslate();
  return (
    <View style={[styles.part, caption === FORM.year && styles.widePart]}>
      <Text variant="hint">{translate(caption)}</Text>
      <Input {...props} label={`${label}: ${translate(caption)}`} inputMode="numeric" />
    </View>
  );
}

/** Repeats the value in words, as it will be printed. */
function PrintedValue({ field, language }: FieldInputProps): ReactElement | null {
  if (field.value === '') return null;
  return (
    <Text testID={`printed-${field.key}`} aria-live="polite" variant="compact" color="primary">
      {formatValue(field, language, getToday())}
    </Text>
  );
}

export function DateInput(props: FieldInputProps): ReactElement {
  const { field, language, problemCode, inputRef } = props;
  const [[day, month, year], setDraft] = useDraft(props, toDateDraft(field), parseDateDraft);
  const isInvalid = problemCode === 'dateIncomplete' || problemCode === 'dateImpossible';
  const common = { label: getFieldLabel(field, language), isInvalid };
  return (
    <>
      <View style={styles.parts}>
        <NumberInput
          {...common}
          ref={inputRef}
          testID={`field-${field.key}`}
          caption={FORM.day}
          value={day}
          onChangeText={(text) => setDraft(splitWholeDate(text) ?? [text, month, year])}
        />
        <NumberInput
          {...common}
          testID={`field-${field.key}-month`}
          caption={FORM.month}
          value={month}
          onChangeText={(text) => setDraft([day, text, year])}
        />
        <NumberInput
          {...common}
          testID={`field-${field.key}-year`}
          caption={FORM.year}
          isInvalid={problemCode !== null}
          value={year}
          onChangeText={(text) => setDraft([day, month, text])}
        />
      </View>
      <PrintedValue {...props} />
    </>
  );
}

export function TimeInput(props: FieldInputProps): ReactElement {
  const { field, language, problemCode, inputRef } = props;
  const [[hour, minute, period], setDraft] = useDraft(props, toTimeDraft(field, language), parseTimeDraft);
  const isInvalid = problemCode !== null && problemCode !== 'periodMissing';
  const common = { label: getFieldLabel(field, language), isInvalid };
  return (
    <>
      <View style={styles.parts}>
        <NumberInput
          {...common}
          ref={inputRef}
          testID={`field-${field.key}`}
          caption={FORM.hour}
          value={hour}
          onChangeText={(text) => setDraft([text, minute, period])}
        />
        <NumberInput
          {...common}
          testID={`field-${field.key}-minute`}
          caption={FORM.minute}
          value={minute}
          onChangeText={(text) => setDraft([hour, text, period])}
        />
      </View>
      <ChoiceChips
        testIDPrefix="period"
        label={common.label}
        values={DAY_PERIODS}
        selectedValue={period}
        getLabel={(value) => DAY_PERIOD_NAMES[value][language]}
        onSelect={(value) => setDraft([hour, minute, value])}
      />
      <PrintedValue {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 4 },
  part: { flex: 2 },
  widePart: { flex: 3 },
});
