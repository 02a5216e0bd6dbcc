import { afterEach, expect, jest, test } from '@jest/globals';
import { createPhoneHost } from '../../../phone/host';
import type { Sheet, SheetInput } from '../../../src/sheet/sheet';
import { fakePhone } from '../fakes/fakePhone';

const { printer, files } = createPhoneHost();
const html = '<!doctype html><p>प्रज्ञा</p>';
const sheet = { freezeHtml: async () => html } as unknown as Sheet;
const input = {} as SheetInput;

afterEach(() => {
  jest.useRealTimers();
});

test('a PDF is printed at A4 with the system font size overridden', async () => {
  await printer.createPdf(sheet, input);
  expect(fakePhone.printToFileCalls).toEqual([{ html, width: 595, height: 842, textZoom: 100 }]);
});

test('a print call that hangs times out', async () => {
  jest.useFakeTimers();
  fakePhone.printToFileAnswer = 'hang';
  const rejection = expect(printer.createPdf(sheet, input)).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(30_000);
  await rejection;
});

test('createPdf works after a timeout', async () => {
  jest.useFakeTimers();
  fakePhone.printToFileAnswer = 'hang';
  void printer.createPdf(sheet, input).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(30_000);

  fakePhone.printToFileAnswer = 'succeed';
  expect(Buffer.from(await printer.createPdf(sheet, input)).toString()).toContain(html);
});

test('createPdf returns the printed file', async () => {
  expect(Buffer.from(await printer.createPdf(sheet, input)).toString()).toContain(html);
});

test('createPdf leaves no temporary file', async () => {
  await printer.createPdf(sheet, input);
  expect(fakePhone.listTemporaryFiles()).toEqual([]);
});

test('cancelling the print dialog resolves', async () => {
  fakePhone.printDialogAnswer = 'cancel';
  await expect(printer.printPages(sheet, input)).resolves.toBeUndefined();
});

test('clearCache deletes the file that was printed', async () => {
  await printer.printPages(sheet, input);
  await files.clearCache();
  expect(fakePhone.printedFiles).toHaveLength(1);
  expect(fakePhone.listTemporaryFiles()).toEqual([]);
});
