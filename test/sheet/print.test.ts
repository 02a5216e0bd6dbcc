import { expect, type Browser } from '@playwright/test';
import type { FilePrintOptions } from 'expo-print';
import type { Printer } from '../../src/host';
import type { Sheet, SheetInput } from '../../src/sheet/sheet';
import { readPdf, readPdfStreams } from '../support/readPdf';
import { SAMPLE_NAME } from '../support/sampleBiodata';
import { openFrozenHtml, openSheet, printFrozenHtml } from '../support/sheetHarness';
import { requireBundled } from '../support/sheetHarnessBundle';
import {
  createInputWithValue,
  createSampleInput,
  listValues,
  MARKUP_TEXT,
} from '../support/sheetHarnessInputs';
import { MAX_PDF_BYTES } from '../support/sheetHarnessPixels';
import { test } from './sharedSheet';

/** Runs phone/printer.ts with its native modules replaced, and returns what it passes to expo-print. */
async function capturePrintOptions(sheet: Sheet, input: SheetInput): Promise<Required<FilePrintOptions>> {
  const calls: Required<FilePrintOptions>[] = [];
  const nativeModules: Record<string, unknown> = {
    'expo-print': {
      async printToFileAsync(options: Required<FilePrintOptions>) {
        calls.push(options);
        return { uri: 'file:///cache/Print/output.pdf' };
      },
    },
    'expo-file-system': {
      File: class {
        bytes = async () => new Uint8Array();
        delete = () => undefined;
      },
    },
  };
  const { printer } = requireBundled<{ printer: Printer }>('phone/printer.ts', nativeModules);
  await printer.createPdf(sheet, input);
  return calls[0]!;
}

async function printOnPhone(browser: Browser, sheet: Sheet, input: SheetInput) {
  const { html, width, height } = await capturePrintOptions(sheet, input);
  return readPdf(await printFrozenHtml(browser, html, { width, height }));
}

test.describe('the arguments of expo-print', () => {
  for (const { rowCount, pageCount } of [
    { rowCount: 25, pageCount: 1 },
    { rowCount: 60, pageCount: 2 },
  ]) {
    test(`print all of ${rowCount} rows on ${pageCount} A4 page(s)`, async ({ browser, sheet }) => {
      const input = await createSampleInput({ rowCount });

      const pdf = await printOnPhone(browser, sheet, input);

      expect(pdf.pageSizesMm).toEqual(Array(pageCount).fill([210, 297]));
      for (const value of listValues(input)) expect(pdf.text).toContain(value);
    });
  }

  test('print the emblem and the photo at 300 dpi', async ({ browser, sheet }) => {
    const { images } = await printOnPhone(browser, sheet, await createSampleInput());

    expect(images.map(({ dpi }) => dpi)).toEqual([expect.closeTo(300, -1), expect.closeTo(300, -1)]);
  });

  test('print markup in the name and in a value as typed', async ({ browser, sheet }) => {
    const input = await createInputWithValue(MARKUP_TEXT);

    const { text } = await printOnPhone(browser, sheet, {
      ...input,
      content: { ...input.content, name: MARKUP_TEXT },
    });

    expect(text.split(MARKUP_TEXT)).toHaveLength(3);
  });

  test('have page boxes of 595x841 pt, which fit the paper', async ({ browser, sheet }) => {
    const { html, width, height } = await capturePrintOptions(
      sheet,
      await createSampleInput({ rowCount: 60 }),
    );
    const frozenPage = await openFrozenHtml(browser, html);

    const boxes = await Promise.all(
      (await frozenPage.locator('.page').all()).map((box) => box.boundingBox()),
    );
    await frozenPage.close();

    const toPx = (points: number) => expect.closeTo((points * 96) / 72, 1);
    expect([width, height]).toEqual([595, 842]);
    expect(boxes).toEqual(
      [0, 841].map((top) => ({ x: 0, y: toPx(top), width: toPx(595), height: toPx(841) })),
    );
  });

  test('print the same under a large system font', async ({ browser, sheet }) => {
    const { html, textZoom } = await capturePrintOptions(sheet, await createSampleInput());
    const frozenPage = await openFrozenHtml(browser, html);
    const expectedStreams = readPdfStreams(await frozenPage.pdf());
    const session = await frozenPage.context().newCDPSession(frozenPage);

    await session.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
    await session.send('Emulation.setEmulatedOSTextScale', { scale: 2 });
    const streams = readPdfStreams(await frozenPage.pdf());
    await frozenPage.close();

    expect(textZoom).toBe(100);
    expect(streams).toEqual(expectedStreams);
  });
});

for (const designId of ['rangoli', 'suvarna', 'paithani']) {
  test(`the ornate design ${designId} prints within the size limit`, async ({ browser, sheet }) => {
    const html = await sheet.freezeHtml({ ...(await createSampleInput()), designId });

    expect((await printFrozenHtml(browser, html)).length).toBeLessThanOrEqual(MAX_PDF_BYTES);
  });
}

test('in a browser, Print opens the dialog for the pages once their fonts are loaded', async ({ page }) => {
  await openSheet(page);
  const printedFrames: unknown[] = [];
  await page.exposeFunction('reportPrint', (frame: unknown) => printedFrames.push(frame));
  await page.addInitScript(`window.print = () => parent.reportPrint({
    text: document.body.innerText,
    fontStatuses: [...new Set(Array.from(document.fonts, (face) => face.status))],
  })`);

  await page.evaluate(
    (arg) => window.sheetHarness.printer.printPages(window.sheetHarness.sheet, arg),
    await createSampleInput(),
  );

  await expect
    .poll(() => printedFrames)
    .toEqual([{ text: expect.stringContaining(SAMPLE_NAME), fontStatuses: ['loaded'] }]);
});
