import type { ReactElement, ReactNode } from 'react';
import { createField, getFieldLabel } from '../../biodata/fields';
import type { Problem } from '../../biodata/validation';
import { STEP_NAMES } from '../../i18n/messages/editor';
import { PROBLEMS } from '../../i18n/messages/problems';
import { fieldAdded, fieldChanged } from '../../store/edits';
import { fieldFocusRequested } from '../../store/formSlice';
import { Dialog } from '../../ui/Dialog';
import { PencilIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from './appContext';
import { useBiodata, useEditDispatch } from './BiodataScope';
import type { Step } from './paths';
import { getProblemMessage } from './problemMessage';

interface Props {
  problems: readonly Problem[];
  onOpenStep(step: Step): void;
}

/** Lists what blocks export. Each row leads to the input that fixes it. */
export function ProblemList({ problems, onOpenStep }: Props): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const dispatchEdit = useEditDispatch();
  const { device } = useHost();
  const { fields, language } = useBiodata((biodata) => biodata);

  /** Shows a hidden name field, or adds a deleted one. Returns its id. */
  function restoreNameField(): string {
    const hiddenField = fields.find(({ key }) => key === 'name');
    const field = { ...(hiddenField ?? { ...createField('name'), id: device.createId() }), hidden: false };
    dispatchEdit(hiddenField ? fieldChanged(field) : fieldAdded({ field, index: 0 }));
    return field.id;
  }

  function openProblem(problem: Problem): void {
    if (problem.kind !== 'header')
      dispatch(fieldFocusRequested(problem.kind === 'field' ? problem.fieldId : restoreNameField()));
    onOpenStep(problem.kind === 'header' ? 'header' : 'form');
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

export function ProblemsDialog({
  problems,
  onOpenStep,
  onClose,
  footer,
}: Props & { onClose(): void; footer?: ReactNode }): ReactElement {
  const translate = useTranslate();

  function closeAndOpenStep(step: Step): void {
    onClose();
    onOpenStep(step);
  }

  return (
    <Dialog title={translate(PROBLEMS.summary)} onClose={onClose} footer={footer}>
      <ProblemList problems={problems} onOpenStep={closeAndOpenStep} />
    </Dialog>
  );
}
