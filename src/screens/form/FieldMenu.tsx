import { useState, type ReactElement } from 'react';
import { getFieldLabel } from '../../biodata/fields';
import { COMMON } from '../../i18n/messages/common';
import { FORM } from '../../i18n/messages/form';
import { fieldMoved, fieldRemoved } from '../../store/edits';
import { DialogModal, DialogPanel } from '../../ui/Dialog';
import { ArrowDownIcon, ArrowUpIcon, PencilIcon, TrashIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';
import { useBiodata, useEditDispatch } from '../shared/BiodataScope';
import { RelabelPanel } from './RelabelPanel';
import type { RemovedField } from './UndoNotice';

interface Props {
  fieldId: string;
  onRemoved(removedField: RemovedField): void;
  onClose(): void;
}

export function FieldMenu({ fieldId, onRemoved, onClose }: Props): ReactElement | null {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();
  const { fields, language } = useBiodata((biodata) => biodata);
  const [isRelabelling, setIsRelabelling] = useState(false);
  const field = fields.find(({ id }) => id === fieldId);
  if (!field) return null;

  const title = getFieldLabel(field, language);
  const sectionFields = fields.filter(({ section }) => section === field.section);
  const sectionIndex = sectionFields.indexOf(field);

  const moveField = (toIndex: number): void => {
    dispatchEdit(fieldMoved({ fieldId, toIndex }));
    onClose();
  };
  const removeField = (): void => {
    dispatchEdit(fieldRemoved(fieldId));
    onRemoved({ field, index: fields.indexOf(field) });
    onClose();
  };

  return (
    <DialogModal title={title} onClose={onClose}>
      {isRelabelling ? (
        <RelabelPanel field={field} onClose={onClose} />
      ) : (
        <DialogPanel title={title} onClose={onClose}>
          <ListItem
            testID="move-up"
            icon={ArrowUpIcon}
            label={translate(FORM.moveUp)}
            disabled={sectionIndex === 0}
            onPress={() => moveField(sectionIndex - 1)}
          />
          <ListItem
            testID="move-down"
            icon={ArrowDownIcon}
            label={translate(FORM.moveDown)}
            disabled={sectionIndex === sectionFields.length - 1}
            onPress={() => moveField(sectionIndex + 1)}
          />
          {field.key === 'custom' && (
            <ListItem
              testID="relabel-field"
              icon={PencilIcon}
              label={translate(FORM.relabel)}
              onPress={() => setIsRelabelling(true)}
            />
          )}
          <ListItem
            testID="delete-field"
            icon={TrashIcon}
            color="error"
            label={translate(COMMON.delete)}
            onPress={removeField}
          />
        </DialogPanel>
      )}
    </DialogModal>
  );
}
