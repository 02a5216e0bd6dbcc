import type { ReactElement, ReactNode } from 'react';
import type { Problem } from '../../biodata/validation';
import { PROBLEMS } from '../../i18n/messages/problems';
import { Dialog } from '../../ui/Dialog';
import { useTranslate } from '../../ui/translation';
import { ProblemList } from './ProblemList';

interface Props {
  problems: readonly Problem[];
  onClose(): void;
  footer?: ReactNode;
}

export function ProblemsDialog({ problems, onClose, footer }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <Dialog title={translate(PROBLEMS.summary)} onClose={onClose} footer={footer}>
      <ProblemList problems={problems} onSelect={onClose} />
    </Dialog>
  );
}
