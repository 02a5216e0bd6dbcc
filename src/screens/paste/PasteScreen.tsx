import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FIELD_COUNT } from '../../biodata/limits';
import { FORM } from '../../i18n/messages/form';
import { PASTE, PASTE_PROBLEMS } from '../../i18n/messages/paste';
import { MAX_PASTE_LENGTH, readPasted } from '../../paste';
import { pasteRead, pasteTextChanged } from '../../store/draftsSlice';
import { Button } from '../../ui/Button';
import { ClipboardPasteIcon } from '../../ui/icons';
import { Block, BottomBar, Screen, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector, useHost } from '../shared/appContext';
import { toPastedBiodata } from './toPastedBiodata';

export function PasteScreen(): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { device } = useHost();
  const { text, biodata: reviewedBiodata } = useAppSelector((state) => state.drafts.paste);
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setError(undefined);
    dispatch(pasteTextChanged(newText));
  }

  function openReview(pastedText: string): void {
    const result = readPasted(pastedText);
    const problem = pastedText.trim() === '' ? 'empty' : result.problem;
    if (problem) return setError(translate(PASTE_PROBLEMS[problem], { limit: MAX_PASTE_LENGTH }));
    const biodata = toPastedBiodata(result, device.createId);
    if (biodata.fields.length > MAX_FIELD_COUNT)
      return setError(translate(FORM.fieldLimit, { limit: MAX_FIELD_COUNT }));
    // Unchanged text keeps the corrections that were made before going back.
    if (pastedText !== text || !reviewedBiodata) dispatch(pasteRead(biodata));
    router.navigate('/paste-review');
  }

  async function pasteClipboard(): Promise<void> {
    // A refused clipboard gets the same advice as an empty one: paste into the box.
    const clipboardText = await device.readClipboard().catch(() => '');
    if (clipboardText.trim() !== '' && clipboardText.length <= MAX_PASTE_LENGTH) changeText(clipboardText);
    openReview(clipboardText);
  }

  return (
    <Screen title={translate(PASTE.title)}>
      <ScrollColumn>
        <Block>
          <Text>{translate(PASTE.introduction)}</Text>
          <Button
            testID="paste-clipboard"
            mode="tonal"
            icon={ClipboardPasteIcon}
            label={translate(PASTE.fromClipboard)}
            onPress={pasteClipboard}
          />
          <TextField
            testID="paste-input"
            label={translate(PASTE.inputLabel)}
            error={error}
            value={text}
            onChangeText={changeText}
            multiline
            style={styles.input}
          />
        </Block>
      </ScrollColumn>
      <BottomBar>
        <Button testID="paste-read" label={translate(PASTE.read)} onPress={() => openReview(text)} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 240, maxHeight: 300 },
});
