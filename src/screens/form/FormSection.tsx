import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isFieldFilled } from '../../biodata/fields';
import type { Biodata, Field, Section } from '../../biodata/model';
import { FORM } from '../../i18n/messages/form';
import { SECTION_HEADINGS } from '../../i18n/words/page';
import { fieldMoved } from '../../store/edits';
import { Button } from '../../ui/Button';
import { Expander } from '../../ui/Expander';
import { PlusIcon } from '../../ui/icons';
import { Block } from '../../ui/Screen';
import { useScroller } from '../../ui/sortable/DragScrollView';
import { SortableList } from '../../ui/sortable/SortableList';
import { useTranslate } from '../../ui/translation';
import { useAppSelector } from '../shared/appContext';
import { useBiodata, useBiodataId, useEditDispatch } from '../shared/BiodataScope';
import { AddFieldDialog } from './AddFieldDialog';
import { FieldRow } from './FieldRow';

export const FormSection = memo(function FormSection({ section }: { section: Section }): ReactElement {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();
  const moveField = useCallback(
    (fieldId: string, toIndex: number) => dispatchEdit(fieldMoved({ fieldId, toIndex })),
    [dispatchEdit],
  );
  const [isExpanded, setIsExpanded] = useState(section === 'personal');
  const [isAdding, setIsAdding] = useState(false);
  const { scrollToView } = useScroller();
  const sectionRef = useRef<View>(null);
  const isScrollPending = useRef(false);

  const listFields = (biodata: Biodata): Field[] =>
    biodata.fields.filter((field) => field.section === section);
  const language = useBiodata((biodata) => biodata.language);
  const fieldIds = useBiodata((biodata) => listFields(biodata).map(({ id }) => id), shallowEqual);
  // Only a collapsed section counts its fields, so that typing does not render the section.
  const filledCount = useBiodata((biodata) =>
    isExpanded ? null : listFields(biodata).filter(isFieldFilled).length,
  );
  const focusFieldId = useAppSelector(({ form }) => fieldIds.find((id) => id === form.focusFieldId) ?? null);
  if (focusFieldId !== null && !isExpanded) setIsExpanded(true);
  // The row stays pinned after the request ends, or it would unmount before the scroll reaches it.
  const [pinnedFieldId, setPinnedFieldId] = useState(focusFieldId);
  if (focusFieldId !== null && focusFieldId !== pinnedFieldId) setPinnedFieldId(focusFieldId);

  const biodataId = useBiodataId();
  const isValidated = useAppSelector(({ form }) => form.validatedBiodataId === biodataId);
  const renderRow = useCallback(
    (fieldId: string) => <FieldRow fieldId={fieldId} language={language} isValidated={isValidated} />,
    [isValidated, language],
  );

  function toggleSection(): void {
    isScrollPending.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  /** A section opened at the bottom of the screen would otherwise show none of its rows. */
  function scrollIfPending(): void {
    if (isScrollPending.current && sectionRef.current) scrollToView(sectionRef.current);
    isScrollPending.current = false;
  }

  return (
    <View ref={sectionRef} onLayout={scrollIfPending}>
      <Expander
        testID={`section-${section}`}
        label={SECTION_HEADINGS[section][language]}
        hint={
          filledCount === null
            ? undefined
            : translate(FORM.filledCount, { filledCount, count: fieldIds.length })
        }
        isExpanded={isExpanded}
        onPress={toggleSection}
      />
      {isExpanded && (
        <>
          <SortableList ids={fieldIds} pinnedId={pinnedFieldId} renderRow={renderRow} onMove={moveField} />
          <Block>
            <Button
              testID={`add-field-${section}`}
              mode="tonal"
              icon={PlusIcon}
              label={translate(FORM.addField)}
              onPress={() => setIsAdding(true)}
            />
          </Block>
        </>
      )}
      {isAdding && <AddFieldDialog initialSection={section} onClose={() => setIsAdding(false)} />}
    </View>
  );
});
