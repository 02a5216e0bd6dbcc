import { unzipSync } from 'fflate';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readBody } from 'node:stream/consumers';
import sharp from 'sharp';
import { replaceTypedText } from '../../src/biodata/fields';
import { createCameraJpeg } from '../contract/pictures';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata, updateField } from '../support/sampleBiodata';
import { expect, test } from './fixtures';

/** The host of the DSN in `build:test-web`. In every other test, nothing listens there. */
const COLLECTOR_URL = new URL('http://127.0.0.1:18792');

test('a whole run makes no request outside the app and its configured collector', async ({
  app,
  context,
  origin,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.openApp();
  await app.pressButtons('help', 'back', 'create');
  await app.getElement('field-name').fill('<img src="http://127.0.0.1:18799/">');
  await app.pressButtons('next');
  await app.addPhoto();
  await app.pressButtons('next', 'next');
  await app.getElement('thumbnail').first().waitFor();
  await app.downloadFile('next', 'save-pdf');
  await app.downloadFile('save-word', 'save-docx');
  // Blob URLs inside the sandboxed sheet have the origin `null`.
  expect([...origins].filter((other) => ![COLLECTOR_URL.origin, 'null'].includes(other))).toEqual([origin]);
});

test('no exported file holds a hidden field, the uncropped photo or EXIF', async ({ app }) => {
  const biodata = createSampleBiodata({
    language: 'en',
    hasPhoto: false,
    headerImageId: 'none',
    title: 'MARKER',
  });
  await app.openApp('/edit/sample/photo', updateField(biodata, 'income', { value: 'MARKER', hidden: true }));
  await app.addPhoto(await createCameraJpeg(1500, 3000));
  const pdf = (await app.downloadFile('preview', 'save-pdf')).bytes;
  const jpg = (await app.downloadFile('save-jpg')).bytes;
  const doc = (await app.downloadFile('save-word', 'save-doc')).bytes;
  const docxParts = Object.values(unzipSync((await app.downloadFile('save-word', 'save-docx')).bytes)).map(
    (part) => Buffer.from(part),
  );

  const pdfContent = await readPdf(pdf);
  for (const text of [JSON.stringify(pdfContent), doc.toString(), docxParts.join()]) {
    expect(text).toContain('Nagpur');
    expect(text).not.toContain('MARKER');
  }
  const wordPhotos = [
    ...docxParts.filter((part) => part[0] === 0xff),
    ...Array.from(doc.toString().matchAll(/base64,([^"]+)/g), ([, base64]) => Buffer.from(base64, 'base64')),
  ];
  const wordSizes = await Promise.all(wordPhotos.map((photo) => sharp(photo).metadata()));
  const aspectRatios = [
    ...wordSizes.map(({ width, height }) => width / height),
    ...pdfContent.images.map(({ widthPx, heightPx }) => widthPx / heightPx),
  ];
  expect(aspectRatios.map((ratio) => ratio.toFixed(2))).toEqual(['0.75', '0.75', '0.75']);
  expect([pdf, jpg, ...wordPhotos].filter((bytes) => bytes.includes('Exif\0'))).toEqual([]);
});

test.describe('with a marker in every field', () => {
  const sample = createSampleBiodata({ title: 'MARKER', titleLine: 'MARKER', customHeaderLine: 'MARKER' });
  const fields = sample.fields.map((field) =>
    field.type === 'date' || field.type === 'time' ? field : replaceTypedText(field, 'MARKER'),
  );

  /** Makes the form throw while it renders, with the typed text in the error's message. */
  async function crashForm(app) {
    await app.getElement('field-name').fill('MARKER typed');
    const restore = await app.page.evaluateHandle(() => {
      const { getTimezoneOffset } = Date.prototype;
      // eslint-disable-next-line no-extend-native
      Date.prototype.getTimezoneOffset = () => {
        throw new RangeError('MARKER typed');
      };
      return () => Object.assign(Date.prototype, { getTimezoneOffset });
    });
    await app.getElement('field-name').fill('MARKER typed last');
    await app.getElement('crash-retry').waitFor();
    await restore.evaluate((restoreDate) => void restoreDate());
  }

  test.beforeEach(({ app }) => app.openApp('/edit/sample/form', { ...sample, fields }));

  test('a crash shows a friendly screen, with the work intact', async ({ app }) => {
    await crashForm(app);
    await app.pressButtons('crash-retry');
    await expect(app.getElement('card')).toContainText('MARKER typed last');
  });

  test('no marker reaches the collector', async ({ app, page, origin }) => {
    let received = '';
    const collector = createServer(async (request, response) => {
      const body = await readBody(request);
      if (request.headers.origin === origin) received += request.url + request.rawHeaders + body;
      response.setHeader('Access-Control-Allow-Origin', '*').end();
    }).listen(Number(COLLECTOR_URL.port), COLLECTOR_URL.hostname);
    await once(collector, 'listening');
    try {
      await page.evaluate(() => {
        IDBObjectStore.prototype.put = (record) => {
          throw new TypeError(record);
        };
      });
      await crashForm(app);
      await app.pressButtons('crash-retry', 'card-menu', 'card-duplicate');
      for (const expected of ['RangeError', 'TypeError', 'biodata.duplicate'])
        await expect.poll(() => received).toContain(expected);
      expect(received).not.toContain('MARKER');
    } finally {
      collector.close().closeAllConnections();
    }
  });
});
