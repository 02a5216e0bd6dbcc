import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BACKUP } from '../../i18n/messages/backup';
import { ArchiveIcon, ArchiveRestoreIcon, ShareIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useBackup } from './useBackup';

export function BackupActions({ hasBiodatas }: { hasBiodatas: boolean }): ReactElement {
  const translate = useTranslate();
  const { runningTask, exportBackup, importBackup } = useBackup();
  return (
    <View style={{ backgroundColor: useColors().surfaceVariant }}>
      {hasBiodatas && (
        <>
          <ListItem
            testID="backup-save"
            icon={ArchiveIcon}
            label={translate(BACKUP.save)}
            hint={translate(BACKUP.hint)}
            isBusy={runningTask === 'backup.save'}
            onPress={() => exportBackup('save')}
          />
          <ListItem
            testID="backup-share"
            icon={ShareIcon}
            label={translate(BACKUP.share)}
            hint={translate(BACKUP.shareHint)}
            isBusy={runningTask === 'backup.share'}
            onPress={() => exportBackup('share')}
          />
        </>
      )}
      <ListItem
        testID="backup-restore"
        icon={ArchiveRestoreIcon}
        label={translate(BACKUP.restore)}
        isBusy={runningTask === 'backup.restore'}
        onPress={importBackup}
      />
    </View>
  );
}
