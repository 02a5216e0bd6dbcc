import type { FileExchange, OutputFile, ShareResult } from '../src/host';
import { readBlob, toBlob } from './blobs';
import { chooseFile } from './chooseFile';

/** A browser does not report when it has read a download, so its URL lives until `clearCache`. */
const downloadUrls = new Set<string>();

function downloadFile({ name, mimeType, bytes }: OutputFile): void {
  const url = URL.createObjectURL(toBlob(bytes, mimeType));
  downloadUrls.add(url);
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

async function shareData(data: ShareData): Promise<ShareResult> {
  // Firefox, and Chromium on Linux, have no Web Share API.
  if (!navigator.canShare?.(data)) return 'unavailable';
  try {
    await navigator.share(data);
    return 'opened';
  } catch (error) {
    switch ((error as DOMException).name) {
      case 'AbortError': // The user closed the share sheet.
      case 'InvalidStateError': // The share sheet is already open.
        return 'opened';
      case 'NotAllowedError': // The user activation expired, or the file type is not shareable.
        return 'unavailable';
      default:
        throw error;
    }
  }
}

export const files: FileExchange = {
  async saveFiles(outputFiles) {
    outputFiles.forEach(downloadFile);
    return { kind: 'saved', location: 'downloads' };
  },

  shareFile: ({ name, mimeType, bytes }) =>
    shareData({ files: [new File([toBlob(bytes, mimeType)], name, { type: mimeType })] }),

  shareText: (text) => shareData({ text }),

  async openFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return { kind: 'cancelled' };
    if (file.size > maxBytes) return { kind: 'too-large' };
    return { kind: 'opened', bytes: await readBlob(file) };
  },

  async clearCache() {
    downloadUrls.forEach((url) => URL.revokeObjectURL(url));
    downloadUrls.clear();
  },
};
