import { Redirect } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFieldLabel, isFieldFilled, replaceContent, sortBySection } from '../../biodata/fields';
import type { Biodata, Field } from '../../biodata/model';
import type { Language } from '../../i18n/language';
import { PASTE } from '../../i18n/messages/paste';
import { pastedFieldCorrected, pasteTextChanged } from '../../store/draftsSlice';
import { addBiodata } from '../../store/library';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { FieldInput } from '../inputs/FieldInput';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { getEditorPath, openFromHome } from '../shared/paths';
import { useTaskRunner } from '../shared/useTaskRunner';
import { LEFTOVER_FIELD_ID } from './toPastedBiodata';

const ReviewRow = memo(function ReviewRow({
  field,
  language,
}: {
  field: Field;
  language: Language;
}): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <Text variant="label">{getFieldLabel(field, language)}</Text>
      {field.id === LEFTOVER_FIELD_ID && <Text variant="hint">{translate(PASTE.leftoverHint)}</Text>}
      <FieldInput
        field={field}
        language={language}
        problemCode={null}
        onChange={(content) => dispatch(pastedFieldCorrected(replaceContent(field, content)))}
      />
    </View>
  );
});

function listUnderstoodIds(biodata: Biodata | null): string[] {
  const fields =
    biodata?.fields.filter(
      (field) => isFieldFilled(field) && !field.usesDefault && field.id !== LEFTOVER_FIELD_ID,
    ) ?? [];
  return sortBySection(fields).map(({ id }) => id);
}

export function PasteReviewScreen(): ReactElement | null {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { runningTask, runTask } = useTaskRunner();
  const biodata = useAppSelector((state) => state.drafts.paste.biodata);
  // Fixed on opening, so that a row stays while its text is being replaced.
  const [understoodIds] = useState(() => listUnderstoodIds(biodata));
  if (!biodata) return understoodIds.length === 0 ? <Redirect href="/paste" /> : null;

  const storeBiodata = async (): Promise<void> => {
    const id = await dispatch(addBiodata(biodata));
    openFromHome(getEditorPath(id, 'form'));
    dispatch(pasteTextChanged(''));
  };

  const fieldsById = new Map(biodata.fields.map((field) => [field.id, field]));
  const rows = [...understoodIds, LEFTOVER_FIELD_ID].flatMap((id) => fieldsById.get(id) ?? []);
  return (
    <Screen title={translate(PASTE.reviewTitle)}>
      <ScrollColumn>
        <Notice message={translate(PASTE.understood, { count: understoodIds.length })} />
        {fieldsById.has(LEFTOVER_FIELD_ID) && <Notice tone="error" message={translate(PASTE.hasLeftover)} />}
        {rows.map((field) => (
          <ReviewRow key={field.id} field={field} language={biodata.language} />
        ))}
      </ScrollColumn>
      <BottomBar>
        <Button
          testID="paste-create"
          label={translate(PASTE.create)}
          isBusy={runningTask !== null}
          onPress={() => runTask('paste.create', storeBiodata)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
