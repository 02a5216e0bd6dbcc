import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';

async function openSecondTab(page: Page): Promise<Page> {
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  return secondTab;
}

test("a tab is notified of another tab's writes and removals, and not its own", async ({ page }) => {
  const secondTab = await openSecondTab(page);
  const changedKeys = await page.evaluateHandle(() => {
    const keys: string[] = [];
    window.host.records.onExternalChange((key) => keys.push(key));
    return keys;
  });
  await page.evaluate(() => window.host.records.write('own', '1'));
  await secondTab.evaluate(() => window.host.records.write('written', '1'));
  await secondTab.evaluate(() => window.host.records.remove('removed'));
  await expect.poll(() => changedKeys.jsonValue()).toEqual(['written', 'removed']);
});

test('exclusive tasks in two tabs lose no update', async ({ page }) => {
  async function incrementTwentyTimes() {
    const { records } = window.host;
    for (let count = 0; count < 20; count += 1)
      await records.runExclusive(async () => records.write('n', String(Number(await records.read('n')) + 1)));
  }
  const secondTab = await openSecondTab(page);
  await Promise.all([page.evaluate(incrementTwentyTimes), secondTab.evaluate(incrementTwentyTimes)]);
  expect(await page.evaluate(() => window.host.records.read('n'))).toBe('40');
});

test('a journal entry written while the tab closes is kept', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  await secondTab.evaluate(() => {
    window.host.device.onSuspend(() => window.host.journal.write('a', 'unsaved'));
  });
  await secondTab.close({ runBeforeUnload: true });
  await expect.poll(() => page.evaluate(() => window.host.journal.read('a'))).toBe('unsaved');
});

test('persistent storage is requested once, and an unanswered prompt blocks no write', async ({ page }) => {
  const requestCount = await page.evaluate(async () => {
    let count = 0;
    navigator.storage.persist = () => new Promise(() => (count += 1));
    await window.host.records.write('a', '1');
    await window.host.records.write('a', '2');
    return count;
  });
  expect(requestCount).toBe(1);
});
