import type { ReactElement } from 'react';
import { getFieldLabel } from '../../biodata/fields';
import type { Field } from '../../biodata/model';
import { COMMON } from '../../i18n/messages/common';
import { FORM } from '../../i18n/messages/form';
import { fieldAdded } from '../../store/edits';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';
import { useBiodata, useEditDispatch } from '../shared/BiodataScope';

export interface RemovedField {
  field: Field;
  index: number;
}

/** Stays until it is answered, or until the same row is added again by hand. */
export function UndoNotice({
  removedField,
  onClose,
}: {
  removedField: RemovedField;
  onClose(): void;
}): ReactElement | null {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();
  const label = useBiodata(({ language }) => getFieldLabel(removedField.field, language));
  const isAddedAgain = useBiodata(({ fields, language }) =>
    fields.some(
      (field) => field.section === removedField.field.section && getFieldLabel(field, language) === label,
    ),
  );
  if (isAddedAgain) return null;

  function restoreField(): void {
    dispatchEdit(fieldAdded(removedField));
    onClose();
  }

  return (
    <Notice message={translate(FORM.removed, { label })}>
      <Button mode="text" label={translate(COMMON.close)} onPress={onClose} />
      <Button testID="undo" mode="text" label={translate(FORM.undo)} onPress={restoreField} />
    </Notice>
  );
}
