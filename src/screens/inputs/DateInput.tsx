import type { ReactElement } from 'react';
import { parseDateDraft, splitWholeDate, toDateDraft } from '../../biodata/drafts';
import type { FieldInputProps } from './inputProps';
import { NumberInputs } from './NumberInputs';
import { PrintedValue } from './PrintedValue';
import { useDraft } from './useDraft';

export function DateInput(props: FieldInputProps): ReactElement {
  const { field, problemCode } = props;
  const [[day, month, year], setDraft] = useDraft(props, toDateDraft(field), parseDateDraft);
  const isInvalid = problemCode === 'dateIncomplete' || problemCode === 'dateImpossible';
  const setDay = (text: string): void => setDraft(splitWholeDate(text) ?? [text, month, year]);
  const setMonth = (text: string): void => setDraft([day, text, year]);
  const setYear = (text: string): void => setDraft([day, month, text]);
  return (
    <>
      <NumberInputs
        {...props}
        parts={[
          { name: 'day', value: day, isInvalid, onChangeText: setDay },
          { name: 'month', value: month, isInvalid, onChangeText: setMonth },
          { name: 'year', value: year, isInvalid: problemCode !== null, onChangeText: setYear },
        ]}
      />
      <PrintedValue {...props} />
    </>
  );
}
