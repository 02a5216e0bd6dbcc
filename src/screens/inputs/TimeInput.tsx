import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { parseTimeDraft, toTimeDraft } from '../../biodata/drafts';
import { getFieldLabel } from '../../biodata/fields';
import { DAY_PERIODS } from '../../biodata/times';
import { DAY_PERIOD_NAMES } from '../../i18n/words/calendar';
import { ChoiceChips } from '../../ui/Chip';
import type { FieldInputProps } from './inputProps';
import { NumberInputs } from './NumberInputs';
import { PrintedValue } from './PrintedValue';
import { useDraft } from './useDraft';

export function TimeInput(props: FieldInputProps): ReactElement {
  const { field, language, problemCode } = props;
  const [[hour, minute, period], setDraft] = useDraft(props, toTimeDraft(field, language), parseTimeDraft);
  const isInvalid = problemCode !== null && problemCode !== 'periodMissing';
  const setHour = (text: string): void => setDraft([text, minute, period]);
  const setMinute = (text: string): void => setDraft([hour, text, period]);
  return (
    <>
      <NumberInputs
        {...props}
        // An unfinished time usually lacks its period, which moving on would scroll out of view.
        onSubmit={field.draft ? Keyboard.dismiss : props.onSubmit}
        parts={[
          { name: 'hour', value: hour, isInvalid, onChangeText: setHour },
          { name: 'minute', value: minute, isInvalid, onChangeText: setMinute },
        ]}
      />
      <ChoiceChips
        testIDPrefix="period"
        label={getFieldLabel(field, language)}
        values={DAY_PERIODS}
        selectedValue={period}
        getLabel={(value) => DAY_PERIOD_NAMES[value][language]}
        onSelect={(value) => setDraft([hour, minute, value])}
      />
      <PrintedValue {...props} />
    </>
  );
}
