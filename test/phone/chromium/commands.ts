// What the tests ask of Chromium. It runs in the child process (worker.ts).
import type { Browser, Page } from '@playwright/test';
import { findPicture } from '../../app/pictures';
import { readPdf } from '../../support/readPdf';
import { printFrozenHtml } from '../../support/sheetHarness';

export type Commands = Awaited<ReturnType<typeof createCommands>>;

const WEB_VIEW_OPTIONS = { viewport: { width: 360, height: 640 }, isMobile: true, offline: true };
/** tsx wraps named functions in `__name`, also inside the functions that Playwright sends to the page. */
const TSX_HELPER_SCRIPT = 'window.__name = (target) => target; undefined';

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
      const bridgeScript = `window.ReactNativeWebView = { postMessage: (data) => void postToApp('${webViewId}', data) }`;
      await page.evaluate(`${bridgeScript}; ${TSX_HELPER_SCRIPT}`);
      await page.setContent(html);
    },

    async closePage(webViewId: string) {
      const page = getPage(webViewId);
      pagesById.delete(webViewId);
      await page.goto('about:blank');
      idlePages.push(page);
    },

    async dispatchMessage(webViewId: string, target: 'document' | 'window', data: string) {
      const script = `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
      // A destroyed WebView drops messages silently.
      await pagesById
        .get(webViewId)
        ?.evaluate(script)
        .catch(() => undefined);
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
