import { useEffect } from 'react';
import type { BiodataDocument } from '../../biodata/document';
import { createFiles, type FileFormat } from '../../export/createFiles';
import { buildBaseName } from '../../export/fileName';
import { toPlainText } from '../../export/plainText';
import type { OutputFile } from '../../host';
import { SHARE } from '../../i18n/messages/preview';
import { suggestBackupOnce } from '../../store/settings';
import { showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from '../shared/appContext';
import { useFileDelivery } from '../shared/useFileDelivery';
import type { PageView } from '../shared/usePageView';
import { useTaskRunner } from '../shared/useTaskRunner';

/** One export runs at a time, and none rejects. */
export interface Exporter {
  /** `save.<format>`, `share.<format>` or `print`. */
  runningTask: string | null;
  saveAs(format: FileFormat): Promise<void>;
  /** `pageIndex` selects among the JPGs of several pages. */
  shareAs(format: FileFormat, pageIndex?: number): Promise<void>;
  shareAsText(): Promise<void>;
  printPages(): Promise<void>;
}

export function useExporter(
  biodataDocument: BiodataDocument,
  { sheet, loadInput, pageCount }: PageView,
  hasOmissions: boolean,
): Exporter {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { device, files, printer } = useHost();
  const { saveFiles, shareFile } = useFileDelivery();
  const { runningTask, runTask } = useTaskRunner();

  const isPageShown = pageCount !== undefined;
  useEffect(() => {
    if (isPageShown) void printer.preparePdf?.();
  }, [isPageShown, printer]);

  async function renderFiles(format: FileFormat): Promise<OutputFile[]> {
    const baseName = buildBaseName(biodataDocument.name, biodataDocument.language, { hasOmissions });
    return createFiles(format, baseName, await loadInput(), sheet, printer);
  }

  /** `deliver` resolves to whether anything left the app. */
  function runExport(name: string, deliver: () => Promise<boolean>): Promise<void> {
    return runTask(name, async () => {
      if (await deliver()) void dispatch(suggestBackupOnce());
    });
  }

  return {
    runningTask,
    saveAs: (format) => runExport(`save.${format}`, async () => saveFiles(await renderFiles(format))),
    shareAs: (format, pageIndex = 0) =>
      runExport(`share.${format}`, async () => {
        const file = (await renderFiles(format))[pageIndex];
        if (!file) throw new Error(`pageIndex ${pageIndex} is past the last page`);
        return shareFile(file);
      }),
    shareAsText: () =>
      runExport('share.text', async () => {
        const text = toPlainText(biodataDocument);
        if ((await files.shareText(text)) === 'unavailable') {
          await device.writeClipboard(text);
          showToast({ message: translate(SHARE.textCopied) });
        }
        return true;
      }),
    printPages: () =>
      runExport('print', async () => {
        await printer.printPages(sheet, await loadInput());
        return true;
      }),
  };
}
