import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDevanagariTexts, toEnglishBiodata, type TypedText } from '../../biodata/typedTexts';
import { ENGLISH_COPY } from '../../i18n/messages/englishCopy';
import { FORM } from '../../i18n/messages/form';
import { HEADER } from '../../i18n/messages/header';
import { romanize } from '../../romanize';
import { spellingCorrected } from '../../store/draftsSlice';
import { addBiodata } from '../../store/library';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/TextField';
import { GUTTER } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { BiodataScope, useBiodata } from '../shared/BiodataScope';
import { getEditorPath, openFromHome } from '../shared/paths';
import { useTaskRunner } from '../shared/useTaskRunner';

const ROLE_NAMES = { label: FORM.label, headerLine: HEADER.line, titleLine: HEADER.title };
/** Longer text would scroll out of a one-line input on a small phone. */
const MAX_SINGLE_LINE_LENGTH = 26;

const SpellingRow = memo(function SpellingRow({
  typedText,
  spelling,
}: {
  typedText: TypedText;
  spelling: string;
}): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const original = typedText.text;
  const label = typedText.role === 'value' ? typedText.fieldLabel : translate(ROLE_NAMES[typedText.role]);
  return (
    <View style={styles.row}>
      <Text variant="compact" color="primary">
        {label}
      </Text>
      <Text>{original}</Text>
      <Input
        testID="spelling"
        label={label}
        value={spelling}
        multiline={original.includes('\n') || original.length > MAX_SINGLE_LINE_LENGTH}
        autoCapitalize="words"
        onChangeText={(text) => dispatch(spellingCorrected({ original, spelling: text }))}
      />
    </View>
  );
});

function EnglishCopy(): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { runningTask, runTask } = useTaskRunner();
  const source = useBiodata((biodata) => biodata);
  const corrections = useAppSelector((state) => state.drafts.spellings);
  const suggestions = useMemo(
    () => listDevanagariTexts(source).map((typedText) => ({ typedText, spelling: romanize(typedText.text) })),
    [source],
  );
  const rows = suggestions.map(({ typedText, spelling }) => ({
    typedText,
    spelling: corrections[typedText.text] ?? spelling,
  }));

  async function storeCopy(): Promise<void> {
    const spellings = Object.fromEntries(rows.map(({ typedText, spelling }) => [typedText.id, spelling]));
    const copyId = await dispatch(addBiodata(toEnglishBiodata(source, spellings)));
    openFromHome(getEditorPath(copyId, 'preview'));
  }

  return (
    <Screen title={translate(ENGLISH_COPY.title)}>
      <ScrollColumn>
        <Notice message={translate(ENGLISH_COPY.introduction)} />
        {rows.map((row) => (
          <SpellingRow key={row.typedText.id} {...row} />
        ))}
      </ScrollColumn>
      <BottomBar>
        <Button
          testID="english-save"
          label={translate(ENGLISH_COPY.save)}
          isBusy={runningTask !== null}
          onPress={() => runTask('english.save', storeCopy)}
        />
      </BottomBar>
    </Screen>
  );
}

export function EnglishCopyScreen(): ReactElement {
  return (
    <BiodataScope>
      <EnglishCopy />
    </BiodataScope>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
