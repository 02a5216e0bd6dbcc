import type { ReactElement } from 'react';
import { formatValue } from '../../biodata/formatValue';
import { Text } from '../../ui/Text';
import { getToday } from '../shared/today';
import type { FieldInputProps } from './inputProps';

/** Repeats the value in words, as it will be printed. */
export function PrintedValue({ field, language }: FieldInputProps): ReactElement | null {
  if (field.value === '') return null;
  return (
    <Text testID={`printed-${field.key}`} aria-live="polite" variant="compact" color="primary">
      {formatValue(field, language, getToday())}
    </Text>
  );
}
