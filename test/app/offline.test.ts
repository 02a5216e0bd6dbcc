import { DESIGNS } from '../../src/designs/catalogue';
import { SAMPLE_NAME } from '../support/sampleBiodata';
import { SAVE_TEST_IDS } from './driver';
import { expect, test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('after one visit, every screen, design and export works offline', async ({ app, page, context }) => {
  await app.openApp();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await app.openApp('/help');

  await app.pressButtons('topic-backup', 'back', 'paste');
  await app.getElement('paste-input').fill(`नाव : ${SAMPLE_NAME}\nउंची : ५ फूट\nशिक्षण : बी.ए.`);
  await app.pressButtons('paste-read', 'paste-create', 'next');
  await app.addPhoto();
  await app.pressButtons('next', 'header-pair', 'next');
  for (const { id } of DESIGNS) {
    await app.getElement(`design-${id}`).evaluate((tile) => tile.scrollIntoView());
    await expect(app.getElement(`design-${id}`).getByTestId('thumbnail')).toBeVisible();
  }
  await app.pressButtons('tab-form', 'lang-en', 'english-copy', 'english-save');
  for (const testIds of Object.values(SAVE_TEST_IDS)) {
    expect((await app.downloadFile(...testIds)).bytes.length).toBeGreaterThan(40_000);
  }
});
