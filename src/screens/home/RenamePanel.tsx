import { useState, type ReactElement } from 'react';
import type { Biodata } from '../../biodata/model';
import { getDisplayTitle, getPersonName } from '../../biodata/titles';
import { COMMON } from '../../i18n/messages/common';
import { HOME } from '../../i18n/messages/home';
import { optionsChanged } from '../../store/edits';
import { editBiodata, flushEdits } from '../../store/saving';
import { Button } from '../../ui/Button';
import { DialogPanel } from '../../ui/Dialog';
import { Block } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';

export function RenamePanel({ biodata, onClose }: { biodata: Biodata; onClose(): void }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(getDisplayTitle(biodata));

  function saveTitle(): void {
    // An empty title keeps following the person's name.
    const title = text.trim() === getPersonName(biodata) ? '' : text.trim();
    dispatch(editBiodata(biodata.id, optionsChanged({ title })));
    void dispatch(flushEdits());
    onClose();
  }

  return (
    <DialogPanel
      title={translate(HOME.rename)}
      onClose={onClose}
      footer={<Button testID="rename-save" label={translate(COMMON.save)} onPress={saveTitle} />}
    >
      <Block>
        <TextField
          testID="rename-input"
          label={translate(HOME.renameLabel)}
          hint={translate(HOME.renameHint)}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveTitle}
        />
      </Block>
    </DialogPanel>
  );
}
