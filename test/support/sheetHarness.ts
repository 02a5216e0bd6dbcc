// Drives the browser's sheet and printer from Node.
import type { Browser, Page } from '@playwright/test';
import { build } from 'esbuild';
import path from 'node:path';
import type { SheetInput } from '../../src/sheet/sheet';
import type {} from './sheetHarnessApp';

/** Every request to this origin is answered by a route, so no server runs. */
const ORIGIN = 'http://localhost';
const INDEX_HTML = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Sheet</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<main><h1>Sheet</h1><div id="sheet" style="position:fixed;inset:0;background:#ddd"></div></main>
<script type="module" src="/sheetHarnessApp.js"></script>`;

async function bundleApp(): Promise<Map<string, string>> {
  const { outputFiles } = await build({
    entryPoints: ['test/support/sheetHarnessApp.tsx'],
    outdir: 'output',
    write: false,
    bundle: true,
    splitting: true,
    format: 'esm',
    jsx: 'automatic',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return new Map(outputFiles.map((file) => [`${ORIGIN}/${path.basename(file.path)}`, file.text]));
}

let scriptsByUrl: Promise<Map<string, string>> | undefined;

export async function openSheet(page: Page) {
  const scripts = await (scriptsByUrl ??= bundleApp());
  await page.route(`${ORIGIN}/**`, (route) => {
    const script = scripts.get(route.request().url());
    return route.fulfill({
      body: script ?? INDEX_HTML,
      contentType: script ? 'text/javascript' : 'text/html',
    });
  });
  await page.goto(ORIGIN);
  await page.waitForFunction(() => window.sheetHarness);

  return {
    showPages: (input: SheetInput) => page.evaluate((arg) => window.sheetHarness.sheet.showPages(arg), input),
    clearPages: () => page.evaluate(() => window.sheetHarness.sheet.clearPages()),
    zoomBy: (factor: number) => page.evaluate((arg) => window.sheetHarness.sheet.zoomBy(arg), factor),
    freezeHtml: (input: SheetInput) =>
      page.evaluate((arg) => window.sheetHarness.sheet.freezeHtml(arg), input),
    renderThumbnail: (...args: [input: SheetInput, widthPx: number]) =>
      page.evaluate((arg) => window.sheetHarness.sheet.renderThumbnail(...arg), args),
    async renderJpegs(input: SheetInput) {
      const jpegs = await page.evaluate((arg) => window.sheetHarness.renderJpegs(arg), input);
      return jpegs.map((jpeg) => Buffer.from(jpeg, 'base64'));
    },
    async createPdf(input: SheetInput) {
      return Buffer.from(await page.evaluate((arg) => window.sheetHarness.createPdf(arg), input), 'base64');
    },
  };
}

export type SheetHarness = Awaited<ReturnType<typeof openSheet>>;

/** Loads `html` as expo-print does on Android: with no script, no network and no base URL. */
export async function openFrozenHtml(browser: Browser, html: string): Promise<Page> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html);
  return page;
}

const printPagesByBrowser = new WeakMap<Browser, Page>();

/** Prints `html` on paper of the given size in points, with the print dialog's "backgrounds" option off. */
export async function printFrozenHtml(
  browser: Browser,
  html: string,
  paper = { width: 595, height: 842 },
): Promise<Buffer> {
  const page = printPagesByBrowser.get(browser) ?? (await openFrozenHtml(browser, ''));
  printPagesByBrowser.set(browser, page);
  await page.setContent(html);
  return page.pdf({ width: `${paper.width / 72}in`, height: `${paper.height / 72}in` });
}
