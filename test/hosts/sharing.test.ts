import { expect, type Page } from '@playwright/test';
import { PDF_FILE } from '../contract/outputFiles';
import { test } from './fixtures';

/** Headless Chromium has no share sheet, so the Web Share API is replaced. */
function sharePdf(page: Page, api: { canShare: boolean; errorName?: string }) {
  return page.evaluate(
    async ({ file, canShare, errorName }) => {
      let sharedFiles: object[] = [];
      navigator.canShare = () => canShare;
      navigator.share = async ({ files = [] } = {}) => {
        if (errorName) throw new DOMException('', errorName);
        sharedFiles = files.map(({ name, type, size }) => ({ name, type, size }));
      };
      return { result: await window.host.files.shareFile(file), sharedFiles };
    },
    { file: PDF_FILE, ...api },
  );
}

test('a file is shared with its name and type', async ({ page }) => {
  expect(await sharePdf(page, { canShare: true })).toEqual({
    result: 'opened',
    sharedFiles: [{ name: PDF_FILE.name, type: 'application/pdf', size: PDF_FILE.bytes.length }],
  });
});

test('closing the share sheet counts as opened', async ({ page }) => {
  expect((await sharePdf(page, { canShare: true, errorName: 'AbortError' })).result).toBe('opened');
});

test('sharing is unavailable after the user activation expires', async ({ page }) => {
  expect((await sharePdf(page, { canShare: true, errorName: 'NotAllowedError' })).result).toBe('unavailable');
});

test('sharing is unavailable for a file that the browser refuses', async ({ page }) => {
  expect((await sharePdf(page, { canShare: false })).result).toBe('unavailable');
});

test('sharing is unavailable without the Web Share API', async ({ page }) => {
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
  expect(await page.evaluate(() => window.host.files.shareText('text'))).toBe('unavailable');
});
