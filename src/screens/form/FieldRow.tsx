import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFieldLabel, replaceContent } from '../../biodata/fields';
import { validateField } from '../../biodata/validation';
import type { Language } from '../../i18n/language';
import { FIELD_HINTS, FORM } from '../../i18n/messages/form';
import { fieldChanged } from '../../store/edits';
import { selectField } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { HelpIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { GUTTER, useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { FieldInput } from '../inputs/FieldInput';
import { useAppSelector } from '../shared/appContext';
import { useBiodataId, useEditDispatch } from '../shared/BiodataScope';
import { getToday } from '../shared/today';
import { FieldHeader } from './FieldHeader';
import { FieldProblem } from './FieldProblem';
import { useFocusRequest } from './useFocusRequest';
import { useNextFieldFocus } from './useNextFieldFocus';

const TypingHelpLink = memo(function TypingHelpLink(): ReactElement {
  const translate = useTranslate();
  return (
    <Button
      testID="typing-help"
      mode="text"
      icon={HelpIcon}
      label={translate(FORM.typingHelp)}
      onPress={() => router.navigate('/help?topic=typing')}
      style={styles.link}
    />
  );
});

interface Props {
  fieldId: string;
  language: Language;
  /** Whether the field's problem is shown. */
  isValidated: boolean;
}

/** Subscribes to its own field, so that a keystroke renders this row alone. */
export const FieldRow = memo(function FieldRow({
  fieldId,
  language,
  isValidated,
}: Props): ReactElement | null {
  const translate = useTranslate();
  const colors = useColors();
  const biodataId = useBiodataId();
  const dispatchEdit = useEditDispatch();
  const field = useAppSelector((state) => selectField(state, biodataId, fieldId));
  const { rowRef, inputRef } = useFocusRequest(fieldId);
  const focusNextField = useNextFieldFocus(fieldId);
  if (!field) return null;

  const hint = field.hidden ? FORM.hiddenNote : field.key !== 'custom' && FIELD_HINTS[field.key];
  const problemCode = validateField(field, getToday());
  // More typing never fixes over-long text, so that problem alone is shown at once.
  const shownProblemCode = isValidated || problemCode === 'tooLong' ? problemCode : null;

  return (
    <View
      ref={rowRef}
      testID={`row-${field.key}`}
      style={[styles.row, { backgroundColor: field.hidden ? colors.surfaceVariant : colors.background }]}
    >
      <FieldHeader
        fieldId={fieldId}
        fieldKey={field.key}
        label={getFieldLabel(field, language)}
        isHidden={field.hidden}
      />
      <View style={styles.body}>
        {hint && <Text variant="hint">{translate(hint)}</Text>}
        {shownProblemCode && <FieldProblem field={field} code={shownProblemCode} />}
        <FieldInput
          field={field}
          language={language}
          inputRef={inputRef}
          problemCode={shownProblemCode}
          onChange={(content) => dispatchEdit(fieldChanged(replaceContent(field, content)))}
          onSubmit={focusNextField}
        />
        {field.key === 'name' && <TypingHelpLink />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 4, paddingBottom: 12 },
  body: { gap: 4, paddingHorizontal: GUTTER },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -12, borderRadius: 0 },
});
