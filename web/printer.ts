import { getDesign } from '../src/designs/catalogue';
import { listFaces } from '../src/designs/fonts';
import type { Printer } from '../src/host';

let printFrame: HTMLIFrameElement | undefined;

/** Some browsers return from `print()` while the dialog is open, so the frame stays until `afterprint`. */
async function printHtml(html: string): Promise<void> {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  printFrame = frame;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('The print frame was removed before it loaded');
  await Promise.all(Array.from(frameWindow.document.fonts, (face) => face.load()));
  frameWindow.onafterprint = () => frame.remove();
  frameWindow.print();
}

export const printer: Printer = {
  async preparePdf(designId) {
    try {
      const { parseFaces } = await import('./pdf');
      await parseFaces(listFaces(getDesign(designId).fonts));
    } catch {
      // createPdf repeats this work, and reports a failure.
    }
  },

  async createPdf(sheet, input) {
    const [{ writePdf }, scene] = await Promise.all([import('./pdf'), sheet.readScene(input)]);
    return writePdf(scene, input.content);
  },

  async printPages(sheet, input) {
    await printHtml(await sheet.freezeHtml(input));
  },
};
