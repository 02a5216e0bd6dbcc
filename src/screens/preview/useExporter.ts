import { useCallback, useEffect } from 'react';
import { createFiles, type FileFormat } from '../../export/createFiles';
import { buildBaseName } from '../../export/fileName';
import { toPlainText } from '../../export/plainText';
import type { OutputFile } from '../../host';
import { SHARE } from '../../i18n/messages/preview';
import { suggestBackupOnce } from '../../store/settings';
import { showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useEditor, useInputLoader } from '../editor/editorContext';
import { useAppDispatch, useHost } from '../shared/appContext';
import { useBiodata } from '../shared/BiodataScope';
import { useAsyncValue } from '../shared/useAsyncValue';
import { useFileDelivery } from '../shared/useFileDelivery';
import { useTaskRunner } from '../shared/useTaskRunner';
import { useOmissions } from './useOmissions';

/** Lets the pages appear first. */
const PREPARE_PDF_DELAY_MS = 1_000;

/** One export runs at a time, and none rejects. */
export interface Exporter {
  /** Undefined until the pages are fitted. */
  pageCount: number | undefined;
  /** `save.<format>`, `share.<format>` or `print`. */
  runningTask: string | null;
  saveAs(format: FileFormat): Promise<void>;
  /** `pageIndex` selects among the JPGs of several pages. */
  shareAs(format: FileFormat, pageIndex?: number): Promise<void>;
  shareAsText(): Promise<void>;
  printPages(): Promise<void>;
}

export function useExporter(isSharing: boolean): Exporter {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { device, files, printer } = useHost();
  const { saveFiles, shareFile } = useFileDelivery();
  const { runningTask, runTask } = useTaskRunner();
  const { sheet, biodataDocument } = useEditor();
  const loadInput = useInputLoader();
  const hasOmissions = useOmissions().length > 0 && isSharing;
  const fit = useAsyncValue(useCallback(async () => sheet.fitPages(await loadInput()), [loadInput, sheet]));

  const isIdle = fit.value !== undefined && runningTask === null;
  const designId = useBiodata((biodata) => biodata.designId);
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => printer.preparePdf?.(designId), PREPARE_PDF_DELAY_MS);
    return () => clearTimeout(timer);
  }, [designId, isIdle, printer]);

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
    pageCount: fit.value?.pageCount,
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
