// The browser half of painters.test.ts.
import { fromUint8Array } from 'js-base64';
import { deferDrawings } from '../../src/sheet/page/deferredDrawings';
import { exportScene } from '../../src/sheet/page/exportScene';
import { renderJpeg } from '../../src/sheet/page/renderJpeg';
import { writePdf } from '../../web/pdf';

async function paintPage() {
  const page = document.querySelector<HTMLElement>('.page')!;
  deferDrawings(page);
  const pdf = await writePdf(exportScene([page]), { language: 'en', name: '', title: '' });
  return { jpegUri: renderJpeg(page), pdfBase64: fromUint8Array(pdf) };
}

declare global {
  interface Window {
    paintPage: typeof paintPage;
  }
}

window.paintPage = paintPage;
