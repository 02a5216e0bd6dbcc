// Runs the app's sheet client in Node against the sheet page in Chromium, joined as react-native-webview joins them.
import type { Browser, Page } from '@playwright/test';
import { SHEET_HTML } from '../../src/sheet/generated/sheetHtml';
import { requireBundled } from './sheetHarnessBundle';
import { dispatchPageMessage, WEB_VIEW_OPTIONS } from './webViewPage';

export const { createSheetClient } =
  requireBundled<typeof import('../../src/sheet/client')>('src/sheet/client.ts');

export type Platform = 'android' | 'ios';
/** Calls `deliver` immediately, later or never. */
type Transport = (chunk: string, deliver: () => void) => void;

export function openWebViewSheet(browser: Browser, platform: Platform) {
  const client = createSheetClient();
  const deliverImmediately: Transport = (_chunk, deliver) => deliver();
  const bridge = { toPage: deliverImmediately, toApp: deliverImmediately };
  const chunks: string[] = [];
  const pages: Promise<Page>[] = [];

  async function mountWebView(): Promise<Page> {
    const connection = client.getConnection();
    const page = await browser.newPage(WEB_VIEW_OPTIONS);
    const target = platform === 'android' ? 'document' : 'window';
    connection.setFrame({
      postMessage(chunk) {
        chunks.push(chunk);
        bridge.toPage(chunk, () => void dispatchPageMessage(page, target, chunk));
      },
    });
    await page.exposeFunction('postToApp', (chunk: string) => {
      chunks.push(chunk);
      bridge.toApp(chunk, () => connection.receiveChunk(chunk));
    });
    page.on('crash', connection.reportTermination);
    await page.evaluate('window.ReactNativeWebView = { postMessage: (chunk) => void postToApp(chunk) }');
    await page.setContent(SHEET_HTML);
    return page;
  }

  const unmount = client.mount(() => pages.push(mountWebView()));
  pages.push(mountWebView());

  return {
    sheet: client.sheet,
    bridge,
    /** Every chunk that was posted, in either direction. */
    chunks,
    getPage: () => pages.at(-1)!,
    restoreBridge: () => Object.assign(bridge, { toPage: deliverImmediately, toApp: deliverImmediately }),
    async close() {
      unmount();
      for (const page of await Promise.all(pages)) await page.close();
    },
  };
}
