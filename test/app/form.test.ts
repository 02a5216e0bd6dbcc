import { createSampleBiodata, SAMPLE_NAME } from '../support/sampleBiodata';
import { expect, test } from './sharedPage';

test.beforeEach(({ app }) => app.openApp('/edit/sample/form', createSampleBiodata()));

const getLabels = (page) => page.locator('[data-testid^="label-"]');

test('the birth date stays as typed and is echoed with the age', async ({ app }) => {
  await app.getElement('field-birthDate').fill('०१');
  await expect(app.getElement('printed-birthDate')).toHaveText(/^१ जून १९९८ \(वय [०-९]+ वर्षे\)$/);
  await expect(app.getElement('field-birthDate')).toHaveValue('०१');
});

test('an impossible date is reported beside its field on Next, and is still saved', async ({ app, page }) => {
  await app.getElement('field-birthDate').fill('31');
  await expect(app.getElement('row-birthDate').getByRole('alert')).toHaveCount(0);
  await app.pressButtons('next', 'problem');
  await expect(app.getElement('row-birthDate').getByRole('alert')).toContainText('अशी तारीख कॅलेंडरमध्ये नाही');
  await page.reload();
  await expect(app.getElement('field-birthDate')).toHaveValue('31');
});

test("a picker's choice is printed", async ({ app }) => {
  await app.pressButtons('picker-height', 'option-70', 'preview');
  await expect(app.sheetPages).toContainText('५ फूट १० इंच');
});

test('a row is dragged by its handle', async ({ app, page }) => {
  await app.pressButtons('section-personal', 'section-contact');
  await app.getElement('drag-phone').hover();
  const handle = await app.getElement('drag-phone').boundingBox();
  await page.mouse.down();
  for (let offset = 0; offset <= 160; offset += 10) {
    await page.mouse.move(handle.x + 24, handle.y + 24 - offset);
    await page.waitForTimeout(40);
  }
  await page.mouse.up();
  await expect(getLabels(page)).toHaveText(['मोबाईल', 'पत्ता', 'दुसरा मोबाईल', 'ईमेल']);
});

test('a row is moved from its menu', async ({ app, page }) => {
  await app.pressButtons('section-personal', 'section-contact', 'menu-phone', 'move-down');
  await expect(getLabels(page)).toHaveText(['पत्ता', 'दुसरा मोबाईल', 'मोबाईल', 'ईमेल']);
});

test('a long press offers Delete, and Undo restores the row in its position', async ({ app, page }) => {
  await app.getElement('label-name').click({ delay: 800 });
  await app.pressButtons('delete-field');
  await expect(app.getElement('field-name')).toHaveCount(0);
  await app.pressButtons('undo');
  await expect(app.getElement('field-name')).toHaveValue(SAMPLE_NAME);
  await expect(getLabels(page).first()).toHaveText('नाव');
});

test('export offers to bring back a hidden name', async ({ app }) => {
  await app.pressButtons('hide-name', 'preview', 'save-pdf', 'problem');
  expect((await app.downloadFile('preview', 'save-pdf')).name).toContain(SAMPLE_NAME);
});

test('a repeated label is refused and stays typed', async ({ app, page }) => {
  await app.pressButtons('add-field-personal');
  await app.getElement('label-input').fill('उंची');
  await app.pressButtons('label-save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('आधीच आहे');
  await expect(app.getElement('label-input')).toHaveValue('उंची');
});

test('over-long text continues in a new row with one tap', async ({ app }) => {
  await app.getElement('field-expectations').fill(`${'शब्द '.repeat(60)}शेवटचा`);
  await app.pressButtons('continue-in-new-row');
  await expect(app.getElement('label-custom')).toHaveText('अपेक्षा (2)');
  await expect(app.getElement('field-custom')).toHaveValue('शेवटचा');
});

test('a huge value gets a refusal in place of the preview', async ({ app, page }) => {
  await app.getElement('field-expectations').fill('क'.repeat(3001));
  await app.pressButtons('preview');
  await expect(page.getByRole('alert')).toContainText('३००० पेक्षा जास्त अक्षरे');
});

test('a proofreading row opens its section and focuses its field', async ({ app }) => {
  await app.pressButtons('preview', 'proofread');
  await app.getElement('proofread-row').filter({ hasText: 'मूळ गाव' }).click();
  await expect(app.getElement('field-nativeVillage')).toBeFocused();
  await expect(app.getElement('field-nativeVillage')).toBeInViewport({ ratio: 1 });
});

test("the system's Back returns through the steps, with the text kept", async ({ app, page }) => {
  await app.getElement('field-name').fill('सुमेध');
  await app.pressButtons('next');
  await app.getElement('pick-photo').waitFor();
  await page.goBack();
  await expect(app.getElement('tab-form')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getElement('field-name')).toHaveValue('सुमेध');
});

test('a keystroke renders only its own row', async ({ app, page }) => {
  // React keeps an element's props on its DOM node, and replaces that object when it renders the element.
  const listRenderedIds = await app.getElement('row-name').evaluateHandle(() => {
    const getProps = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
    const elements = [...document.querySelectorAll('[data-testid^="row-"], [data-testid^="section-"]')];
    const propsBefore = elements.map(getProps);
    return () =>
      elements
        .filter((element, index) => getProps(element) !== propsBefore[index])
        .map(({ dataset }) => dataset.testid);
  });
  await app.getElement('field-name').pressSequentially('ab');
  expect(await listRenderedIds.evaluate((list) => list())).toEqual(['row-name']);
});

test('a row held by touch at the bottom edge scrolls to the end of its section', async ({ app, page }) => {
  const { x, y } = await app.getElement('drag-name').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 24, y: y + 24 }],
  });
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x: x + 24, y: 560 }],
  });
  await expect(app.getElement('add-field-personal')).toBeInViewport();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(getLabels(page).last()).toHaveText('नाव');
});

test("the browser's Back closes a dialog and stays on the screen", async ({ app, page }) => {
  await app.pressButtons('back', 'card', 'picker-height');
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getElement('picker-height')).toBeVisible();
});

test('Enter moves on through the boxes of the next field', async ({ app, page }) => {
  await app.getElement('field-name').press('Enter');
  await page.keyboard.press('Enter');
  await expect(app.getElement('field-birthDate-month')).toBeFocused();
});

test("Enter in a section's last field opens the next section", async ({ app }) => {
  await app.pressButtons('section-education');
  await app.getElement('field-workLocation').press('Enter');
  await expect(app.getElement('field-father')).toBeFocused();
});

test('Enter stays on a time that lacks its period', async ({ app, page }) => {
  await app.pressButtons('back', 'create');
  await app.getElement('field-birthTime').fill('7');
  await app.getElement('field-birthTime-minute').fill('20');
  await page.keyboard.press('Enter');
  await expect(page.locator('input:focus')).toHaveCount(0);
});

test('Enter skips a hidden field', async ({ app }) => {
  await app.pressButtons('hide-birthDate');
  await app.getElement('field-name').press('Enter');
  await expect(app.getElement('field-birthTime')).toBeFocused();
});

test('the sheet keeps no page while the form hides it', async ({ app, page }) => {
  await app.pressButtons('preview');
  await app.sheetPages.waitFor();
  await app.pressButtons('edit');
  await expect(page.frameLocator('iframe').locator('.page')).toHaveCount(0);
});
