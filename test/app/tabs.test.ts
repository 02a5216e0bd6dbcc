import { createSampleBiodata } from '../support/sampleBiodata';
import { createDriver } from './driver';
import { expect, test } from './fixtures';

test('closing the tab straight after typing keeps the text', async ({ app, page, context, origin }) => {
  await app.openApp();
  await app.pressButtons('create');
  await app.getElement('field-name').fill('सुमेध');
  await page.close();
  const nextTab = createDriver(await context.newPage(), origin);
  await nextTab.openApp();
  await expect(nextTab.getElement('card')).toContainText('सुमेध');
});

test("two tabs keep each other's edits", async ({ app, context, origin }) => {
  const otherTab = createDriver(await context.newPage(), origin);
  await app.openApp('/edit/sample/form', createSampleBiodata());
  await otherTab.openApp('/edit/sample/form');
  await Promise.all([
    app.getElement('field-name').fill('सुमेध'),
    otherTab.getElement('field-birthPlace').fill('लातूर'),
  ]);
  await expect(app.getElement('field-birthPlace')).toHaveValue('लातूर');
  await expect(otherTab.getElement('field-name')).toHaveValue('सुमेध');
});
