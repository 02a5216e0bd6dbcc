import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { HEADER_LINE_KEYS } from '../../biodata/model';
import { validateHeader, type HeaderProblemCode } from '../../biodata/validation';
import { HEADER } from '../../i18n/messages/header';
import { HEADER_LINES, PAGE_WORDS } from '../../i18n/words/page';
import { optionsChanged } from '../../store/edits';
import { Button } from '../../ui/Button';
import { RadioItem } from '../../ui/ListItem';
import { Block, ScrollColumn } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { useBiodata, useEditDispatch } from '../shared/BiodataScope';
import { getProblemMessage } from '../shared/problemMessage';
import { HeaderImageGrid } from './HeaderImageGrid';

export function HeaderStep(): ReactElement {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();
  const language = useBiodata((biodata) => biodata.language);
  const header = useBiodata(
    ({ headerLineKey, customHeaderLine, titleLine }) => ({ headerLineKey, customHeaderLine, titleLine }),
    shallowEqual,
  );

  function getError(code: HeaderProblemCode): string | undefined {
    return validateHeader(header).includes(code) ? getProblemMessage(code, translate) : undefined;
  }

  return (
    <ScrollColumn>
      <HeaderImageGrid />
      <Block>
        <Heading>{translate(HEADER.line)}</Heading>
      </Block>
      <View role="radiogroup" aria-label={translate(HEADER.line)}>
        {HEADER_LINE_KEYS.map((key) => (
          <RadioItem
            key={key}
            testID={`line-${key}`}
            label={key === 'custom' ? translate(HEADER.customLine) : HEADER_LINES[key][language]}
            isSelected={key === header.headerLineKey}
            onPress={() => dispatchEdit(optionsChanged({ headerLineKey: key }))}
          />
        ))}
      </View>
      <Block>
        {header.headerLineKey === 'custom' && (
          <TextField
            testID="custom-line"
            label={translate(HEADER.customLineLabel)}
            hint={translate(HEADER.customLineHint)}
            error={getError('headerLineTooLong')}
            value={header.customHeaderLine}
            onChangeText={(customHeaderLine) => dispatchEdit(optionsChanged({ customHeaderLine }))}
          />
        )}
        <TextField
          testID="title-line"
          label={translate(HEADER.title)}
          hint={translate(HEADER.titleHint)}
          error={getError('titleTooLong')}
          value={header.titleLine ?? PAGE_WORDS.defaultTitle[language]}
          onChangeText={(titleLine) => dispatchEdit(optionsChanged({ titleLine }))}
        />
        {header.titleLine !== null && (
          <Button
            testID="reset-title"
            mode="text"
            label={translate(HEADER.resetTitle)}
            onPress={() => dispatchEdit(optionsChanged({ titleLine: null }))}
          />
        )}
      </Block>
    </ScrollColumn>
  );
}
