import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { CORNER_RADIUS, MIN_TARGET_SIZE, TEXT_STYLES, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. The caller shows it, or uses `TextField`. */
  label: string;
  isInvalid?: boolean;
  /** Gives a one-line input a Next key, which keeps the keyboard open. */
  onNext?(): void;
}

export const INPUT_BOX_STYLE = {
  minHeight: MIN_TARGET_SIZE,
  paddingHorizontal: 12,
  paddingVertical: 10,
  borderWidth: 1,
  borderRadius: CORNER_RADIUS,
} as const;

/** It has no `maxLength` and rewrites nothing, because transliterating and voice keyboards are still composing. */
export function Input({ label, isInvalid = false, onNext, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const stateStyle = isInvalid
    ? { borderColor: colors.error, borderWidth: 2 }
    : { borderColor: colors.outline };
  const nextKeyProps: TextInputProps =
    onNext && !props.multiline
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
      : {};
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      // Autofill would offer the parent's own details.
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      {...nextKeyProps}
      {...props}
      style={[
        styles.input,
        { color: colors.onSurface },
        stateStyle,
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="compact" color="error">
      {message}
    </Text>
  );
}

export function TextField({
  hint,
  error,
  ...props
}: InputProps & { hint?: string; error?: string }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{props.label}</Text>
      {hint !== undefined && <Text variant="hint">{hint}</Text>}
      {error !== undefined && <ErrorText message={error} />}
      <Input {...props} isInvalid={error !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { ...INPUT_BOX_STYLE, ...TEXT_STYLES.body },
  multiline: { minHeight: 78, textAlignVertical: 'top' },
});
