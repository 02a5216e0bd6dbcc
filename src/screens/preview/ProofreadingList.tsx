import { useIsFocused } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentRow } from '../../biodata/document';
import { validateBiodata } from '../../biodata/validation';
import { COMMON } from '../../i18n/messages/common';
import { PREVIEW } from '../../i18n/messages/preview';
import { FIELD_LABELS } from '../../i18n/words/fieldLabels';
import { fieldFocusRequested } from '../../store/formSlice';
import { Block, ScrollColumn } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { GUTTER, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTranslate } from '../../ui/translation';
import { useEditor } from '../editor/editorContext';
import { useAppDispatch } from '../shared/appContext';
import { useBiodata } from '../shared/BiodataScope';
import { ProblemList } from '../shared/ProblemList';
import { getToday } from '../shared/today';
import { useOpenTab } from '../shared/useOpenTab';

function CurrentProblems(): ReactElement {
  const biodata = useBiodata((current) => current);
  return <ProblemList problems={validateBiodata(biodata, getToday())} />;
}

/** The printed rows in large text. A press opens the row's field. */
export function ProofreadingList(): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const nameFieldId = useBiodata(({ fields }) => fields.find(({ key }) => key === 'name')?.id);
  const { language, name, sections } = useEditor().biodataDocument;

  function openField(fieldId: string): void {
    dispatch(fieldFocusRequested(fieldId));
    openTab('form');
  }

  function renderRow({ fieldId, label, value }: DocumentRow): ReactElement {
    return (
      <Touchable
        key={fieldId}
        testID="proofread-row"
        onPress={() => openField(fieldId)}
        style={[styles.row, { borderColor: colors.outlineVariant }]}
      >
        <View style={styles.labelLine}>
          <Text color="onSurfaceVariant" style={styles.label}>
            {label}
          </Text>
          <Text variant="compact" color="primary">
            {translate(COMMON.edit)}
          </Text>
        </View>
        <Text variant="large">{value}</Text>
      </Touchable>
    );
  }

  return (
    <ScrollColumn>
      <Block>
        <Text variant="hint">{translate(PREVIEW.proofreadHint)}</Text>
      </Block>
      {isFocused && <CurrentProblems />}
      {nameFieldId !== undefined &&
        renderRow({ fieldId: nameFieldId, label: FIELD_LABELS.name[language], value: name })}
      {sections.map(({ id, heading, rows }) => (
        <Fragment key={id}>
          <Heading color="primary" style={[styles.heading, { backgroundColor: colors.surfaceVariant }]}>
            {heading}
          </Heading>
          {rows.map(renderRow)}
        </Fragment>
      ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  row: { paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1 },
  labelLine: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
});
