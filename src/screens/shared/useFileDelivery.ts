import type { OutputFile } from '../../host';
import { COMMON } from '../../i18n/messages/common';
import { showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useHost } from './appContext';
import { useTaskRunner } from './useTaskRunner';

const SAVED_MESSAGES = {
  downloads: COMMON.savedToDownloads,
  gallery: COMMON.savedToGallery,
  directory: COMMON.savedToDirectory,
};

/** Both resolve to whether the files left the app. */
interface FileDelivery {
  saveFiles(outputFiles: readonly OutputFile[]): Promise<boolean>;
  shareFile(outputFile: OutputFile): Promise<boolean>;
}

export function useFileDelivery(): FileDelivery {
  const translate = useTranslate();
  const { files } = useHost();
  const { runTask } = useTaskRunner();

  async function saveFiles(outputFiles: readonly OutputFile[], canShare = true): Promise<boolean> {
    const result = await files.saveFiles(outputFiles);
    if (result.kind === 'cancelled') return false;
    const shareAction = {
      label: translate(COMMON.share),
      onPress: () => runTask('share.saved', () => shareEach(outputFiles)),
    };
    const action = canShare ? shareAction : undefined;
    if (result.kind === 'unavailable') {
      showToast({ tone: 'error', message: translate(COMMON.saveUnavailable), action });
      return false;
    }
    const file = outputFiles.map(({ name }) => name).join(', ');
    const directory = result.location === 'directory' ? result.directoryName : '';
    showToast({ message: translate(SAVED_MESSAGES[result.location], { file, directory }), action });
    return true;
  }

  /** A share sheet takes one file, so several pages open it in turn. */
  async function shareEach(outputFiles: readonly OutputFile[]): Promise<void> {
    for (const outputFile of outputFiles) {
      if ((await files.shareFile(outputFile)) === 'unavailable')
        showToast({ message: translate(COMMON.shareUnavailable) });
    }
  }

  /** Where there is no share sheet, as on most laptops, the file is saved for attaching by hand. */
  async function shareFile(outputFile: OutputFile): Promise<boolean> {
    return (await files.shareFile(outputFile)) === 'opened' || saveFiles([outputFile], false);
  }

  return { saveFiles, shareFile };
}
