import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { listDevanagariTexts } from '../../biodata/typedTexts';
import type { Language } from '../../i18n/language';
import { COMMON } from '../../i18n/messages/common';
import { FORM } from '../../i18n/messages/form';
import { optionsChanged } from '../../store/edits';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Block } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useBiodata, useBiodataGetter, useBiodataId, useEditDispatch } from '../shared/BiodataScope';
import { LanguageChips } from '../shared/LanguageChips';
import { getEnglishCopyPath } from '../shared/paths';

export function FormIntroduction(): ReactElement {
  const translate = useTranslate();
  const id = useBiodataId();
  const getBiodata = useBiodataGetter();
  const dispatchEdit = useEditDispatch();
  const language = useBiodata((biodata) => biodata.language);
  const [languageNotice, setLanguageNotice] = useState<{ offersEnglishCopy: boolean } | null>(null);

  function switchLanguage(selected: Language): void {
    if (selected === language) return;
    dispatchEdit(optionsChanged({ language: selected }));
    setLanguageNotice({
      offersEnglishCopy: selected === 'en' && listDevanagariTexts(getBiodata()).length > 0,
    });
  }

  return (
    <>
      <Block>
        <LanguageChips
          testIDPrefix="lang"
          label={translate(FORM.language)}
          selectedValue={language}
          onSelect={switchLanguage}
        />
        <Text variant="hint">{translate(FORM.introduction)}</Text>
      </Block>
      {languageNotice && (
        <Notice message={translate(FORM.languageChanged)}>
          {languageNotice.offersEnglishCopy && (
            <Button
              testID="english-copy"
              mode="text"
              label={translate(COMMON.englishCopy)}
              onPress={() => router.navigate(getEnglishCopyPath(id))}
            />
          )}
        </Notice>
      )}
    </>
  );
}
