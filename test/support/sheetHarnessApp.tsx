// The browser half of sheetHarness.ts: the real hook, iframe and printer, without the screens.
import { fromUint8Array } from 'js-base64';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import type { Sheet, SheetInput } from '../../src/sheet/sheet';
import { useSheet } from '../../src/sheet/useSheet';
import { printer } from '../../web/printer';
import { SheetFrame } from '../../web/SheetFrame';

/** Bytes are returned in base64, which crosses to Node much faster than an array. */
function createHarnessApi(sheet: Sheet) {
  return {
    sheet,
    printer,
    renderJpegs: async (input: SheetInput) =>
      (await sheet.renderJpegs(input)).map((jpeg) => fromUint8Array(jpeg)),
    createPdf: async (input: SheetInput) => fromUint8Array(await printer.createPdf(sheet, input)),
  };
}

declare global {
  interface Window {
    sheetHarness: ReturnType<typeof createHarnessApi>;
  }
}

function HarnessApp() {
  const { sheet, view } = useSheet(SheetFrame, 'Preview');
  useEffect(() => {
    window.sheetHarness = createHarnessApi(sheet);
  }, [sheet]);
  return view;
}

createRoot(document.getElementById('sheet')!).render(<HarnessApp />);
