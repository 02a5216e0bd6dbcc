import type { ReactElement } from 'react';
import { ERRORS } from '../../i18n/messages/common';
import { flushEdits } from '../../store/saving';
import { selectSaveFailure } from '../../store/selectors';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { RetryNotice } from '../shared/RetryNotice';

/** Stays on every screen until a save works. */
export function SaveFailureNotice(): ReactElement | null {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSaveFailure);
  if (!failure) return null;
  return (
    <RetryNotice
      message={translate(failure === 'storage-full' ? ERRORS.saveFailedStorageFull : ERRORS.saveFailed)}
      onRetry={() => dispatch(flushEdits())}
    />
  );
}
