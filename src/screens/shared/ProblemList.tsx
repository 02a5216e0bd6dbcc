import type { ReactElement } from 'react';
import { createField, getFieldLabel } from '../../biodata/fields';
import type { Problem } from '../../biodata/validation';
import { STEP_NAMES } from '../../i18n/messages/editor';
import { fieldAdded, fieldVisibilityChanged } from '../../store/edits';
import { fieldFocusRequested } from '../../store/formSlice';
import { PencilIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from './appContext';
import { useBiodata, useEditDispatch } from './BiodataScope';
import { getProblemMessage } from './problemMessage';
import { useOpenTab } from './useOpenTab';

interface Props {
  problems: readonly Problem[];
  onSelect?(): void;
}

/** Lists what blocks export. Each row leads to the input that fixes it. */
export function ProblemList({ problems, onSelect }: Props): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const dispatchEdit = useEditDispatch();
  const openTab = useOpenTab();
  const { device } = useHost();
  const { fields, language } = useBiodata((biodata) => biodata);

  /** Shows a hidden name field, or adds a deleted one. Returns its id. */
  function restoreNameField(): string {
    const hiddenField = fields.find(({ key }) => key === 'name');
    if (hiddenField) {
      dispatchEdit(fieldVisibilityChanged({ fieldId: hiddenField.id, hidden: false }));
      return hiddenField.id;
    }
    const field = { ...createField('name'), id: device.createId() };
    dispatchEdit(fieldAdded({ field, index: 0 }));
    return field.id;
  }

  function openProblem(problem: Problem): void {
    if (problem.kind !== 'header')
      dispatch(fieldFocusRequested(problem.kind === 'field' ? problem.fieldId : restoreNameField()));
    onSelect?.();
    openTab(problem.kind === 'header' ? 'header' : 'form');
  }

  function getSubject(problem: Problem): string {
    if (problem.kind === 'header') return translate(STEP_NAMES.header);
    const field = problem.kind === 'field' ? fields.find(({ id }) => id === problem.fieldId) : undefined;
    return getFieldLabel(field ?? { key: 'name' }, language);
  }

  return (
    <>
      {problems.map((problem, index) => (
        <ListItem
          key={index}
          testID="problem"
          icon={PencilIcon}
          color="error"
          label={getProblemMessage(problem.code, translate)}
          hint={getSubject(problem)}
          onPress={() => openProblem(problem)}
        />
      ))}
    </>
  );
}
