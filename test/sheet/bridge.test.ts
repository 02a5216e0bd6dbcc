import { expect, test as base } from '@playwright/test';
import { mock, type Mock } from 'node:test';
import sharp from 'sharp';
import { MAX_CHUNK_LENGTH } from '../../src/sheet/chunks';
import { REQUEST_TIMEOUT_MS } from '../../src/sheet/connection';
import { SAMPLE_NAME } from '../support/sampleBiodata';
import { createNoisyContent, createSampleInput } from '../support/sheetHarnessInputs';
import { openWebViewSheet, type Platform } from '../support/sheetHarnessWebView';

interface Fixtures {
  platform: Platform;
  webView: ReturnType<typeof openWebViewSheet>;
}

const test = base.extend<Fixtures>({
  platform: ['android', { option: true }],
  async webView({ browser, platform }, provide) {
    const webView = openWebViewSheet(browser, platform);
    await provide(webView);
    await webView.close();
  },
});

let setTimeoutSpy: Mock<typeof setTimeout>;
test.beforeEach(() => {
  setTimeoutSpy = mock.method(globalThis, 'setTimeout');
});
test.afterEach(() => mock.restoreAll());

/** Fires the timeout of the pending request now. */
function expireRequest() {
  const timers = setTimeoutSpy.mock.calls.map((call) => call.arguments);
  const [onTimeout] = timers.findLast(([, delayMs]) => delayMs === REQUEST_TIMEOUT_MS)!;
  onTimeout();
}

for (const platform of ['android', 'ios'] as const) {
  test.describe(platform, () => {
    test.use({ platform });

    test('a call made before the page is ready shows the pages', async ({ webView }) => {
      const fit = await webView.sheet.showPages(await createSampleInput());

      expect(fit.pageCount).toBe(1);
      await expect((await webView.getPage()).getByText(SAMPLE_NAME, { exact: true })).toBeVisible();
    });
  });
}

test('a large photo and a large JPG cross in chunks', async ({ webView }) => {
  const input = { ...(await createSampleInput()), content: await createNoisyContent() };

  const [jpeg] = await webView.sheet.renderJpegs(input);

  expect(jpeg!.length).toBeGreaterThan(MAX_CHUNK_LENGTH);
  expect((await sharp(jpeg).toBuffer({ resolveWithObject: true })).info).toMatchObject({
    width: 1240,
    height: 1754,
  });
  expect(Math.max(...webView.chunks.map((chunk) => JSON.parse(chunk).text.length))).toBe(MAX_CHUNK_LENGTH);
});

test('fonts and pictures cross the bridge once', async ({ webView }) => {
  const input = await createSampleInput();
  await webView.sheet.showPages(input);
  const photoExcerpt = input.content.photo!.dataUri.slice(5000, 5040);
  const previewTraffic = webView.chunks.splice(0).join('');

  await webView.sheet.freezeHtml(input);

  const exportTraffic = webView.chunks.join('');
  for (const marker of ['data:font', photoExcerpt]) {
    expect([previewTraffic.includes(marker), exportTraffic.includes(marker)]).toEqual([true, false]);
  }
});

for (const direction of ['toPage', 'toApp'] as const) {
  test(`after a message is lost (${direction}) the call times out and the next one works`, async ({
    webView,
  }) => {
    const input = await createSampleInput();
    await webView.sheet.zoomBy(1);
    webView.bridge[direction] = () => {
      webView.restoreBridge();
      expireRequest();
    };

    await expect(webView.sheet.renderJpegs(input)).rejects.toThrow('timed out');

    expect(await webView.sheet.renderJpegs(input)).toHaveLength(1);
  });
}

test('a reply that arrives after its timeout does not answer the next call', async ({ webView }) => {
  let deliverLateReply = () => {};
  webView.bridge.toApp = (chunk, deliver) => {
    if (!chunk.includes('result')) return deliver();
    deliverLateReply = deliver;
    webView.restoreBridge();
    expireRequest();
  };
  await expect(webView.sheet.zoomBy(2)).rejects.toThrow('timed out');
  webView.bridge.toPage = (_chunk, deliver) => {
    deliverLateReply();
    deliver();
  };

  expect(await webView.sheet.showPages(await createSampleInput())).toMatchObject({ pageCount: 1 });
});

test('a killed renderer rejects the pending call, and a new one shows the last pages', async ({
  webView,
}) => {
  const input = await createSampleInput();
  await webView.sheet.showPages(input);
  const killedPage = await webView.getPage();
  const session = await killedPage.context().newCDPSession(killedPage);
  webView.bridge.toPage = () => {
    webView.restoreBridge();
    session.send('Page.crash').catch(() => undefined);
  };

  await expect(webView.sheet.renderJpegs(input)).rejects.toThrow('terminated');

  await expect((await webView.getPage()).getByText(SAMPLE_NAME, { exact: true })).toBeVisible();
});

test('a damaged picture rejects the call and leaves the page working', async ({ webView }) => {
  const input = await createSampleInput();
  const photo = { ...input.content.photo!, id: 'damaged', dataUri: 'data:image/jpeg;base64,AAAA' };

  await expect(webView.sheet.renderJpegs({ ...input, content: { ...input.content, photo } })).rejects.toThrow(
    'failed to load',
  );

  expect(await webView.sheet.renderJpegs(input)).toHaveLength(1);
});
