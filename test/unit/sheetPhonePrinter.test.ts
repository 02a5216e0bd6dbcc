import { printToFileAsync, type FilePrintResult } from 'expo-print';
import { printer } from '../../phone/printer';
import type { Sheet, SheetInput } from '../../src/sheet/sheet';

const mockDeletedUris: string[] = [];
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeletedUris.push(uri) })),
}));

test('a PDF that is finished after the timeout is deleted', async () => {
  jest.useFakeTimers();
  const result = { uri: 'file:///late.pdf', numberOfPages: 1 };
  jest
    .mocked(printToFileAsync)
    .mockReturnValue(new Promise<FilePrintResult>((resolve) => setTimeout(resolve, 40_000, result)));
  const sheet = { freezeHtml: async () => '' } as unknown as Sheet;

  const outcome = printer.createPdf(sheet, {} as SheetInput).catch((error: Error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatch('timed out after 30000 ms');
  expect(mockDeletedUris).toEqual([result.uri]);
});
