import { useState, type ReactElement } from 'react';
import { createInitialField } from '../../biodata/createBiodata';
import { createCustomField, getFieldLabel, listMissingKeys } from '../../biodata/fields';
import { MAX_FIELD_COUNT } from '../../biodata/limits';
import { SECTIONS, type NewField, type Section } from '../../biodata/model';
import { validateLabel } from '../../biodata/validation';
import { FORM } from '../../i18n/messages/form';
import { SECTION_HEADINGS } from '../../i18n/words/page';
import { fieldAdded } from '../../store/edits';
import { fieldFocusRequested } from '../../store/formSlice';
import { Button } from '../../ui/Button';
import { Chip, ChipRow, ChoiceChips } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { PlusIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Block } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from '../shared/appContext';
import { useBiodata, useEditDispatch } from '../shared/BiodataScope';
import { useLabelInput } from './useLabelInput';

const CUSTOM_TYPES = ['text', 'multiline'] as const;
const TYPE_NAMES = { text: FORM.singleLine, multiline: FORM.multiline };

export function AddFieldDialog({
  initialSection,
  onClose,
}: {
  initialSection: Section;
  onClose(): void;
}): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const dispatchEdit = useEditDispatch();
  const { device } = useHost();
  const { fields, language } = useBiodata((biodata) => biodata);
  const [section, setSection] = useState(initialSection);
  const [type, setType] = useState<(typeof CUSTOM_TYPES)[number]>('text');

  function addField(newField: NewField): void {
    const field = { ...newField, id: device.createId() };
    dispatchEdit(fieldAdded({ field }));
    dispatch(fieldFocusRequested(field.id));
    onClose();
  }

  const labelInput = useLabelInput(section, (label) => addField(createCustomField(label, section, type)));
  const sectionFields = fields.filter((field) => field.section === section);
  const suggestions = listMissingKeys(fields, section)
    .map(createInitialField)
    .filter((field) => validateLabel(getFieldLabel(field, language), sectionFields, language) === null);

  if (fields.length >= MAX_FIELD_COUNT) {
    return (
      <Dialog title={translate(FORM.addField)} onClose={onClose}>
        <Notice tone="error" message={translate(FORM.fieldLimit, { limit: MAX_FIELD_COUNT })} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={translate(FORM.addField)}
      onClose={onClose}
      footer={<Button testID="label-save" label={translate(FORM.add)} onPress={labelInput.onSubmitEditing} />}
    >
      <Block>
        <ChipRow>
          {suggestions.map((field) => (
            <Chip
              key={field.key}
              testID={`suggestion-${field.key}`}
              icon={PlusIcon}
              label={getFieldLabel(field, language)}
              onPress={() => addField(field)}
            />
          ))}
        </ChipRow>
        <TextField
          testID="label-input"
          label={translate(suggestions.length > 0 ? FORM.ownLabel : FORM.label)}
          hint={translate(FORM.ownLabelHint)}
          {...labelInput}
        />
        <Text variant="label">{translate(FORM.fieldType)}</Text>
        <ChoiceChips
          testIDPrefix="new-type"
          label={translate(FORM.fieldType)}
          values={CUSTOM_TYPES}
          selectedValue={type}
          getLabel={(value) => translate(TYPE_NAMES[value])}
          onSelect={setType}
        />
        <Text variant="label">{translate(FORM.addFieldSection)}</Text>
        <ChoiceChips
          testIDPrefix="new-section"
          label={translate(FORM.addFieldSection)}
          values={SECTIONS}
          selectedValue={section}
          getLabel={(value) => SECTION_HEADINGS[value][language]}
          onSelect={setSection}
        />
      </Block>
    </Dialog>
  );
}
