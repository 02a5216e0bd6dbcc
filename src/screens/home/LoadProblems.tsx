import type { ReactElement } from 'react';
import { HOME, UNREADABLE_RECORDS } from '../../i18n/messages/home';
import { loadBiodatas } from '../../store/loading';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { RetryNotice } from '../shared/RetryNotice';

/** Says which stored biodatas are not in the list, and why. */
export function LoadProblems(): ReactElement | null {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const hasLoadFailed = useAppSelector((state) => state.biodatas.loadStatus === 'failed');
  const reasons = Object.values(useAppSelector((state) => state.biodatas.unreadable));

  const messages = [...new Set(reasons)].map((reason) =>
    translate(UNREADABLE_RECORDS[reason], { count: reasons.filter((other) => other === reason).length }),
  );
  if (hasLoadFailed) messages.push(translate(HOME.loadFailed));
  return messages.length > 0 ? (
    <RetryNotice message={messages.join('\n')} onRetry={() => dispatch(loadBiodatas())} />
  ) : null;
}
