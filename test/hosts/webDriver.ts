import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { HostDriver } from '../contract/hostContract';
import { overrideOnline } from '../support/network';

export async function createWebDriver(page: Page): Promise<HostDriver> {
  const downloads: { name: string; bytes: Uint8Array }[] = [];
  let chosenFile: Uint8Array | null = null;

  page.on('download', async (download) => {
    const bytes = new Uint8Array(await readFile(await download.path()));
    downloads.push({ name: download.suggestedFilename(), bytes });
  });
  page.on('filechooser', (chooser) =>
    chosenFile
      ? chooser.setFiles({ name: 'chosen.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(chosenFile) })
      : chooser.element().dispatchEvent('cancel'),
  );
  const devTools = await page.context().newCDPSession(page);

  return {
    async evaluate(task, argument) {
      const host = await page.evaluateHandle(() => window.host);
      return host.evaluate(task as never, argument);
    },
    async recordEvents(subscribe) {
      const values: unknown[] = [];
      await page.exposeFunction('recordEvent', (value: unknown) => values.push(value));
      await page.evaluate(`void (${subscribe})(window.host, window.recordEvent)`);
      return values;
    },
    waitUntilPasses: (assertion) => expect(assertion).toPass({ timeout: 15_000 }),
    async restartApp() {
      await page.reload();
    },
    setChosenFile(bytes) {
      chosenFile = bytes;
    },
    answerCropper: (answer) => page.getByTestId(answer === 'confirm' ? 'crop-done' : 'crop-cancel').click(),
    async fillStorage() {
      await devTools.send('Storage.overrideQuotaForOrigin', {
        origin: new URL(page.url()).origin,
        quotaSize: 1,
      });
    },
    setOnline: (isOnline) => overrideOnline(devTools, isOnline),
    async suspendApp() {
      await page.evaluate(() => window.dispatchEvent(new PageTransitionEvent('pagehide')));
    },
    listDeliveredFiles: () => [...downloads].sort((first, second) => first.name.localeCompare(second.name)),
  };
}
