import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';
import type { Printer } from '../src/host';
import type { Sheet, SheetInput } from '../src/sheet/sheet';
import { getErrorCode } from './errorCode';

const PRINT_TIMEOUT_MS = 30_000;
/** A4 in whole points, at a text size that ignores the system's font setting. */
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };
/** iOS rejects with this code when the print dialog is dismissed. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

async function printToTemporaryFile(sheet: Sheet, input: SheetInput): Promise<File> {
  const html = await sheet.freezeHtml(input);
  const pendingFile = printToFileAsync({ html, ...PAGE_OPTIONS }).then(({ uri }) => new File(uri));
  try {
    return await pTimeout(pendingFile, {
      milliseconds: PRINT_TIMEOUT_MS,
      message: `printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`,
    });
  } catch (error) {
    // A job that finishes after the timeout has no reader.
    pendingFile.then((file) => file.delete()).catch(() => undefined);
    throw error;
  }
}

export const printer: Printer = {
  async createPdf(sheet, input) {
    const file = await printToTemporaryFile(sheet, input);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },

  async printPages(sheet, input) {
    // Android reads the file after printAsync resolves, so `FileExchange.clearCache` deletes it.
    const { uri } = await printToTemporaryFile(sheet, input);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (getErrorCode(error) !== CANCELLED_ERROR_CODE) throw error;
    }
  },
};
