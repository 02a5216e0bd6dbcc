import type { ReactElement } from 'react';
import { BACKUP } from '../../i18n/messages/backup';
import { COMMON } from '../../i18n/messages/common';
import { updateSettings } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { useBackup } from './useBackup';

/** Appears after the first export, and never again once it is answered. */
export function BackupSuggestion(): ReactElement | null {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { runningTask, exportBackup } = useBackup();
  const isDue = useAppSelector((state) => state.settings.backupSuggestion === 'due');
  if (!isDue) return null;
  return (
    <Notice testID="backup-suggestion" message={translate(BACKUP.suggestion)}>
      <Button
        testID="suggestion-decline"
        mode="text"
        label={translate(COMMON.notNow)}
        onPress={() => dispatch(updateSettings({ backupSuggestion: 'answered' }))}
      />
      <Button
        testID="suggestion-accept"
        mode="text"
        label={translate(BACKUP.save)}
        isBusy={runningTask !== null}
        onPress={() => exportBackup('save')}
      />
    </Notice>
  );
}
