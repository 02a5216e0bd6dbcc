import type { ReactElement } from 'react';
import type { Field } from '../../biodata/model';
import { COMMON } from '../../i18n/messages/common';
import { FORM } from '../../i18n/messages/form';
import { fieldChanged } from '../../store/edits';
import { Button } from '../../ui/Button';
import { DialogPanel } from '../../ui/Dialog';
import { Block } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { useEditDispatch } from '../shared/BiodataScope';
import { useLabelInput } from './useLabelInput';

export function RelabelPanel({ field, onClose }: { field: Field; onClose(): void }): ReactElement {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();

  function saveLabel(label: string): void {
    dispatchEdit(fieldChanged({ ...field, label }));
    onClose();
  }

  const labelInput = useLabelInput(field.section, saveLabel, field);
  return (
    <DialogPanel
      title={translate(FORM.relabel)}
      onClose={onClose}
      footer={
        <Button testID="label-save" label={translate(COMMON.save)} onPress={labelInput.onSubmitEditing} />
      }
    >
      <Block>
        <TextField testID="label-input" label={translate(FORM.label)} {...labelInput} />
      </Block>
    </DialogPanel>
  );
}
