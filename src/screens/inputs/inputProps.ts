import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import type { FieldContent, NewField } from '../../biodata/model';
import type { FieldProblemCode } from '../../biodata/validation';
import type { Language } from '../../i18n/language';

export interface FieldInputProps {
  field: NewField;
  /** The biodata's language, for labels and options. */
  language: Language;
  problemCode: FieldProblemCode | null;
  /** Attached to the field's first text input, if it has one. */
  inputRef?: Ref<TextInput>;
  onChange(content: FieldContent): void;
  /** Called by the keyboard's Next key in the field's last input. */
  onSubmit?(): void;
}
