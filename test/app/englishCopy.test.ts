import { createSampleBiodata, SAMPLE_NAME } from '../support/sampleBiodata';
import { expect, test } from './sharedPage';

test('an English copy takes corrections and leaves the original untouched', async ({ app }) => {
  await app.openApp('/', createSampleBiodata({ updatedAt: '2020-01-01T00:00:00.000Z' }));
  await app.pressButtons('card-menu', 'card-english');
  await expect(app.getElement('spelling').first()).toHaveValue('Pradnya Siddharth Kamble');
  await app.getElement('spelling').first().fill('Pragya Kamble');
  await app.pressButtons('english-save');
  await expect(app.sheetPages).toContainText(/Pragya Kamble.*Nagpur/s);
  await expect(app.sheetPages).not.toContainText(/[\u0900-\u097F]/);
  await app.pressButtons('back');
  await expect(app.getElement('card')).toContainText(['Pragya Kamble', SAMPLE_NAME]);
});
