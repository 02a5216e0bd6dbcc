// Runs the release's service worker over a small site that has the same layout as web/dist.
import { expect, type Page, test } from '@playwright/test';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/writeServiceWorker';
import { serveDirectory } from '../support/serveDirectory';

type Version = '1' | '2';

let releasesDirectory: string;

/** Builds a release whose button loads a lazy chunk, which sets the title to `version`. */
async function buildRelease(version: Version): Promise<void> {
  const siteDirectory = path.join(releasesDirectory, version);
  const chunkName = `lazy-${version.repeat(32)}.js`;
  await mkdir(path.join(siteDirectory, '_expo'), { recursive: true });
  await writeFile(path.join(siteDirectory, '_expo', chunkName), `document.title = '${version}'`);
  await writeFile(
    path.join(siteDirectory, 'index.html'),
    `<button onclick="import('/_expo/${chunkName}')">Load</button>`,
  );
  await writeServiceWorker(siteDirectory);
}

async function deployRelease(siteDirectory: string, version: Version): Promise<void> {
  await rm(siteDirectory, { recursive: true, force: true });
  await cp(path.join(releasesDirectory, version), siteDirectory, { recursive: true });
}

async function installServiceWorker(page: Page, origin: string): Promise<void> {
  await page.goto(origin);
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function loadChunkVersion(page: Page): Promise<string> {
  await page.getByRole('button').click();
  await expect(page).toHaveTitle(/\d/);
  return page.title();
}

// One worker runs both tests, so that Workbox builds each release once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  releasesDirectory = test.info().outputPath('releases');
  await buildRelease('1');
  await buildRelease('2');
});

test('after one visit, any route and its lazy chunks load without the server', async ({ page }, testInfo) => {
  const siteDirectory = testInfo.outputPath('site');
  await deployRelease(siteDirectory, '1');
  const { origin, stop } = await serveDirectory(siteDirectory);
  await installServiceWorker(page, origin);
  stop();

  await page.goto(`${origin}/biodata/7/preview?tab=form`);
  expect(await loadChunkVersion(page)).toBe('1');
});

test('an open tab keeps its release, and the update applies once it closes', async ({ page }, testInfo) => {
  const siteDirectory = testInfo.outputPath('site');
  await deployRelease(siteDirectory, '1');
  const { origin, stop } = await serveDirectory(siteDirectory);
  await installServiceWorker(page, origin);

  await deployRelease(siteDirectory, '2');
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((value) => value.update());
  await page.waitForFunction((value) => value.waiting, registration);
  stop();
  expect(await loadChunkVersion(page)).toBe('1');

  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(origin);
    expect(await loadChunkVersion(page)).toBe('2');
  }).toPass();
});
