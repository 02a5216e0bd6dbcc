import type { OutputFile } from '../../src/host';

export const PDF_FILE: OutputFile = {
  name: 'प्रज्ञा कांबळे #1.pdf',
  mimeType: 'application/pdf',
  bytes: new Uint8Array([37, 80, 68, 70]),
};

export const JPEG_FILES: OutputFile[] = [1, 2].map((pageNumber) => ({
  name: `प्रज्ञा कांबळे ${pageNumber}.jpg`,
  mimeType: 'image/jpeg',
  bytes: new Uint8Array([255, 216, pageNumber]),
}));
