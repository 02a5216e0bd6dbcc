// What the tests ask of Chromium. It runs in the child process (worker.ts).
import type { Browser, Page } from '@playwright/test';
import { findPicture } from '../../support/findPicture';
import { readPdf } from '../../support/readPdf';
import { printFrozenHtml } from '../../support/sheetHarness';
import { dispatchPageMessage, WEB_VIEW_OPTIONS, type MessageTarget } from '../../support/webViewPage';

export type Commands = Awaited<ReturnType<typeof createCommands>>;

export async function createCommands(browser: Browser, onMessage: (webViewId: string, data: string) => void) {
  const context = await browser.newContext(WEB_VIEW_OPTIONS);
  await context.exposeFunction('postToApp', onMessage);
  const pagesById = new Map<string, Page>();
  /** Blank pages. Reusing one saves starting a renderer process. */
  const idlePages: Page[] = [];

  function getPage(webViewId: string): Page {
    const page = pagesById.get(webViewId);
    if (!page) throw new Error(`No page is open for webViewId ${webViewId}`);
    return page;
  }

  const getSheet = (webViewId: string) => getPage(webViewId).getByRole('region').locator('.page');

  return {
    async openPage(webViewId: string, html: string) {
      const page = idlePages.pop() ?? (await context.newPage());
      pagesById.set(webViewId, page);
      await page.evaluate(
        `window.ReactNativeWebView = { postMessage: (data) => void postToApp('${webViewId}', data) }`,
      );
      await page.setContent(html);
    },

    async closePage(webViewId: string) {
      const page = getPage(webViewId);
      pagesById.delete(webViewId);
      await page.goto('about:blank');
      idlePages.push(page);
    },

    async dispatchMessage(webViewId: string, target: MessageTarget, data: string) {
      const page = pagesById.get(webViewId);
      if (page) await dispatchPageMessage(page, target, data);
    },

    readSheetText: (webViewId: string) => getSheet(webViewId).innerText(),

    getTextBox: (webViewId: string, text: string) => getSheet(webViewId).getByText(text).boundingBox(),

    /** Resolves to `null` if the sheet does not show the picture in `dataUri`. */
    async getPictureBox(webViewId: string, dataUri: string) {
      const picture = await findPicture(getSheet(webViewId), dataUri);
      return picture && picture.boundingBox();
    },

    /** The default paper is US Letter, as in expo-print. */
    printHtml: ({ html = '', width = 612, height = 792 }) =>
      printFrozenHtml(browser, html, { width, height }),

    readPdf,
  };
}
