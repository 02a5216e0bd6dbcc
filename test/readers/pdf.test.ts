import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { test as base } from '../sheet/sharedSheet';
import { createInputWithValue, listValues, MARKUP_TEXT } from '../support/sheetHarnessInputs';
import { capturePreview, countDifferentPixels, MAX_DIFFERENT_PIXELS } from '../support/sheetHarnessPixels';

const createInput = () => createInputWithValue(`B.A.(शिक्षण) TCSमध्ये पार्श्व श्री ${MARKUP_TEXT}`);

const test = base.extend<{ pdfPath: string }>({
  async pdfPath({ sheet }, provide, testInfo) {
    const pdfPath = testInfo.outputPath('biodata.pdf');
    await writeFile(pdfPath, await sheet.createPdf(await createInput()));
    await provide(pdfPath);
  },
});

function runTool(command: string, ...args: string[]): Buffer {
  return execFileSync(command, args, { maxBuffer: Infinity });
}

test('qpdf finds no error', async ({ pdfPath }) => {
  expect(runTool('qpdf', '--check', pdfPath).toString()).toContain('No syntax or stream encoding errors');
});

test('poppler extracts every word as typed', async ({ pdfPath }) => {
  const extractedWords = runTool('pdftotext', pdfPath, '-').toString().split(/\s+/);

  expect(extractedWords).toEqual(
    expect.arrayContaining(
      listValues(await createInput())
        .join(' ')
        .split(' '),
    ),
  );
});

test('every font is an embedded subset with a Unicode map', async ({ pdfPath }) => {
  const fontLines = runTool('pdffonts', pdfPath).toString().trim().split('\n').slice(2);

  expect(fontLines).not.toEqual([]);
  for (const line of fontLines) expect(line).toMatch(/CID TrueType +Identity-H +yes yes yes/);
});

test('poppler draws the page as the preview shows it', async ({ pdfPath, sheet, sheetPage }) => {
  await sheet.showPages(await createInput());

  const png = runTool('pdftocairo', '-png', '-singlefile', '-r', '144', pdfPath, '-');

  expect(await countDifferentPixels(await capturePreview(sheetPage), png)).toBeLessThanOrEqual(
    MAX_DIFFERENT_PIXELS,
  );
});
