import { createSampleBiodata, SAMPLE_NAME } from '../support/sampleBiodata';
import { createDriver } from './driver';
import { expect, test } from './sharedPage';

const sample = createSampleBiodata();

test('an untouched new biodata leaves no card', async ({ app }) => {
  await app.openApp();
  await app.pressButtons('create', 'section-family', 'back');
  await expect(app.getElement('empty-state')).toBeVisible();
});

test('a duplicate is listed first, with "(2)"', async ({ app }) => {
  await app.openApp('/', createSampleBiodata({ updatedAt: '2020-01-01T00:00:00.000Z' }));
  await app.pressButtons('card-menu', 'card-duplicate');
  await expect(app.getElement('card')).toContainText([`${SAMPLE_NAME} (2)`, SAMPLE_NAME]);
});

test('a new card title survives a restart', async ({ app, page }) => {
  await app.openApp('/', sample);
  await app.pressButtons('card-menu', 'card-rename');
  await app.getElement('rename-input').fill('ताई');
  await app.pressButtons('rename-save');
  await page.reload();
  await expect(app.getElement('card')).toContainText('ताई');
});

test('a failed save stays on screen until a retry works', async ({ app, page }) => {
  await app.openApp('/edit/sample/form', sample);
  const restoreWrites = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await app.getElement('field-name').fill('सुमेध');
  await app.pressButtons('back', 'retry');
  await expect(app.getElement('failure')).toContainText('जागा संपल्यामुळे');
  // Restoring before the press would let a pending autosave succeed and remove the button.
  await restoreWrites.evaluate((restore) => addEventListener('click', restore, { capture: true }));
  await app.pressButtons('retry');
  await expect(app.getElement('failure')).toHaveCount(0);
});

test('Home reports a damaged record beside the readable ones', async ({ app }) => {
  await app.seedStorage([sample], { 'biodata/damaged': '{"version":1,' });
  await app.openApp();
  await expect(app.getElement('failure')).toContainText('१ बायोडाटा उघडत नाही');
  await expect(app.getElement('card')).toContainText(SAMPLE_NAME);
});

test('a backup restores in another browser, with its photo', async ({ app, browser, origin }) => {
  await app.openApp('/', sample);
  const { name, bytes } = await app.downloadFile('backup-save');
  const otherBrowser = createDriver(await browser.newPage(), origin);
  await otherBrowser.openApp();
  await otherBrowser.chooseFile('backup-restore', bytes, name);
  await expect(otherBrowser.getElement('card')).toContainText(SAMPLE_NAME);
  await expect(otherBrowser.getElement('stored-image')).toBeVisible();
  await otherBrowser.page.close();
});

test('a file that is no backup is refused', async ({ app }) => {
  await app.openApp();
  await app.chooseFile('backup-restore', Buffer.from('नमस्कार'), 'note.txt');
  await expect(app.getElement('toast')).toContainText('बॅकअप फाईल नाही');
});

test('a backup is suggested after the first export only', async ({ app }) => {
  await app.openApp('/edit/sample/preview', sample);
  await app.downloadFile('save-jpg');
  await app.pressButtons('home', 'suggestion-decline');
  await app.downloadFile('card', 'preview', 'save-jpg');
  await app.openApp();
  await app.getElement('card').waitFor();
  await expect(app.getElement('backup-suggestion')).toHaveCount(0);
});
