import { DESIGNS } from '../../src/designs/catalogue';
import { createSampleBiodata } from '../support/sampleBiodata';
import { expect, test } from './fixtures';

test('a new header picture redraws the thumbnails before the gallery opens', async ({ app, page }) => {
  await app.openApp('/edit/sample/header', createSampleBiodata());
  const thumbnail = page.getByTestId('thumbnail').locator('img').first();
  const previousUri = await thumbnail.getAttribute('src');
  await app.pressButtons('header-ambedkar1');
  await expect(thumbnail).not.toHaveAttribute('src', previousUri);
});

test('a tapped design is drawn before Preview opens', async ({ app, page }) => {
  const { id, palette } = DESIGNS[1];
  await app.openApp('/edit/sample/design', createSampleBiodata());
  await app.pressButtons(`design-${id}`);
  await expect(page.frameLocator('iframe').locator('.page')).toHaveCSS('--primary', palette.primary);
});
