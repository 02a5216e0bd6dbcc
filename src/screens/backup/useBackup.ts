import { MAX_BACKUP_MEGABYTES } from '../../biodata/limits';
import { BACKUP, BACKUP_PROBLEMS } from '../../i18n/messages/backup';
import type * as BackupModule from '../../store/backup';
import { updateSettings } from '../../store/settings';
import { showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from '../shared/appContext';
import { useFileDelivery } from '../shared/useFileDelivery';
import { useTaskRunner } from '../shared/useTaskRunner';

interface Backup {
  runningTask: string | null;
  exportBackup(destination: 'save' | 'share'): Promise<void>;
  importBackup(): Promise<void>;
}

export function useBackup(): Backup {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { files } = useHost();
  const { saveFiles, shareFile } = useFileDelivery();
  const { runningTask, runTask } = useTaskRunner();

  function runBackupTask(name: string, task: (backup: typeof BackupModule) => Promise<void>): Promise<void> {
    return runTask(name, async () => {
      const backup = await import('../../store/backup');
      try {
        await task(backup);
      } catch (error) {
        if (!(error instanceof backup.BackupError)) throw error;
        showToast({
          tone: 'error',
          message: translate(BACKUP_PROBLEMS[error.problem], { limit: MAX_BACKUP_MEGABYTES }),
        });
      }
    });
  }

  function exportBackup(destination: 'save' | 'share'): Promise<void> {
    return runBackupTask(`backup.${destination}`, async ({ createBackup }) => {
      const file = await dispatch(createBackup());
      const isDelivered = await (destination === 'save' ? saveFiles([file]) : shareFile(file));
      if (isDelivered) await dispatch(updateSettings({ backupSuggestion: 'answered' }));
    });
  }

  function importBackup(): Promise<void> {
    return runBackupTask('backup.restore', async ({ BackupError, MAX_BACKUP_BYTES, restoreBackup }) => {
      const result = await files.openFile(MAX_BACKUP_BYTES);
      if (result.kind === 'too-large') throw new BackupError('too-large');
      if (result.kind !== 'opened') return;
      const summary = await dispatch(restoreBackup(result.bytes));
      showToast({ message: translate(BACKUP.restored, { ...summary }) });
    });
  }

  return { runningTask, exportBackup, importBackup };
}
