import type { ReactElement } from 'react';
import type { Problem } from '../../biodata/validation';
import { EDITOR, STEP_NAMES } from '../../i18n/messages/editor';
import { Button } from '../../ui/Button';
import { ArrowRightIcon } from '../../ui/icons';
import { BottomBar } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { STEPS, type Step } from '../shared/paths';
import { ProblemsDialog } from '../shared/ProblemsDialog';
import { useOpenTab } from '../shared/useOpenTab';
import { useValidation } from '../shared/useValidation';

/** A missing name does not stop Next, so that a family can look at the designs before typing. */
function isMistyped(problem: Problem): boolean {
  return problem.kind === 'field' && problem.code !== 'nameEmpty';
}

export function NextBar({ step }: { step: Step }): ReactElement {
  const translate = useTranslate();
  const openTab = useOpenTab();
  const { problems, checkBiodata, clearProblems } = useValidation();
  const nextStep = STEPS[STEPS.indexOf(step) + 1];

  function goForward(): void {
    clearProblems();
    openTab(nextStep ?? 'preview');
  }

  function checkAndGoForward(): void {
    if (step !== 'form' || checkBiodata(isMistyped)) goForward();
  }

  const label = nextStep
    ? translate(EDITOR.next, { name: translate(STEP_NAMES[nextStep]) })
    : translate(EDITOR.finish);
  return (
    <>
      <BottomBar>
        <Button
          testID="next"
          icon={ArrowRightIcon}
          label={label}
          onPress={checkAndGoForward}
          style={{ flexDirection: 'row-reverse' }}
        />
      </BottomBar>
      {problems.length > 0 && (
        <ProblemsDialog
          problems={problems}
          onClose={clearProblems}
          footer={
            <Button testID="fix-later" mode="text" label={translate(EDITOR.fixLater)} onPress={goForward} />
          }
        />
      )}
    </>
  );
}
