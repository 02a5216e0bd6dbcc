import type { ReactElement } from 'react';
import type { InputModeOptions } from 'react-native';
import { getFieldLabel, isPhoneField } from '../../biodata/fields';
import { formatValue } from '../../biodata/formatValue';
import type { NewField } from '../../biodata/model';
import { Input } from '../../ui/TextField';
import { DateInput } from './DateInput';
import type { FieldInputProps } from './inputProps';
import { PickerInput } from './PickerInput';
import { TimeInput } from './TimeInput';

function getInputMode(field: NewField): InputModeOptions {
  if (isPhoneField(field)) return 'tel';
  return field.key === 'email' ? 'email' : 'text';
}

/** The input for a field of any type. */
export function FieldInput(props: FieldInputProps): ReactElement {
  const { field, language, problemCode, inputRef, onChange, onSubmit } = props;
  if (field.type === 'date') return <DateInput {...props} />;
  if (field.type === 'time') return <TimeInput {...props} />;
  if (field.type === 'picker') return <PickerInput {...props} />;
  return (
    <Input
      ref={inputRef}
      testID={`field-${field.key}`}
      label={getFieldLabel(field, language)}
      value={field.usesDefault ? formatValue(field, language) : field.value}
      onChangeText={(value) => onChange({ value })}
      onNext={onSubmit}
      multiline={field.type === 'multiline' || field.value.includes('\n')}
      inputMode={getInputMode(field)}
      autoCapitalize={field.key === 'email' ? 'none' : 'words'}
      isInvalid={problemCode !== null}
    />
  );
}
