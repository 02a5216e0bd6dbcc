import { createChunkReader, createChunkWriter } from '../../src/sheet/chunks';
import { createSheetClient, MAX_AUTOMATIC_RESTARTS } from '../../src/sheet/client';
import { REQUEST_TIMEOUT_MS, type Connection } from '../../src/sheet/connection';
import type { PageMessage, PageRequest } from '../../src/sheet/protocol';
import type { SheetInput } from '../../src/sheet/sheet';

jest.mock('../../src/sheet/loadFace', () => ({ loadFace: async (faceId: string) => `data:${faceId}` }));

const FIT = { pageCount: 1, bodySizePt: 12 };
const INPUT: SheetInput = {
  designId: 'first',
  content: {
    language: 'mr',
    headerLine: '',
    title: '',
    name: 'प्रज्ञा',
    sections: [],
    emblems: [],
    photo: { id: 'photo', dataUri: 'data:photo', aspectRatio: 0.75, shape: 'rectangle' },
  },
};

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function attachFakePage(connection: Connection) {
  const requests: PageRequest[] = [];
  const writeMessage = createChunkWriter<PageMessage>(connection.receiveChunk);
  connection.setFrame({ postMessage: createChunkReader<PageRequest>((request) => requests.push(request)) });
  return {
    requests,
    terminate: connection.reportTermination,
    async postMessage(message: PageMessage) {
      await flushPromises();
      writeMessage(message);
      await flushPromises();
    },
  };
}

function mountClient() {
  const client = createSheetClient();
  const page = attachFakePage(client.getConnection());
  const pages = [page];
  const mount = () => client.mount(() => pages.push(attachFakePage(client.getConnection())));
  return { sheet: client.sheet, page, pages, mount, unmount: mount() };
}

async function mountReadyClient() {
  const mounted = mountClient();
  await mounted.page.postMessage({ kind: 'ready' });
  return mounted;
}

/** Resolves to the result of `call`, or to the message of its error. */
function getOutcome(call: Promise<unknown>): Promise<unknown> {
  return call.catch((error: Error) => error.message);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a call waits until the page is ready', async () => {
  const { sheet, page } = mountClient();
  void sheet.showPages(INPUT);
  await flushPromises();
  expect(page.requests).toEqual([]);

  await page.postMessage({ kind: 'ready' });

  expect(page.requests).toMatchObject([{ method: 'showPages' }]);
});

test('assets are sent only when the page reports them missing', async () => {
  const { sheet, page } = await mountReadyClient();
  void sheet.showPages(INPUT);

  await page.postMessage({ kind: 'missing-assets', requestId: 0, assetIds: ['photo', 'hind-400'] });

  expect(JSON.stringify(page.requests[0])).not.toContain('data:');
  expect(page.requests[1]?.assets).toEqual({ photo: 'data:photo', 'hind-400': 'data:hind-400' });
});

test('a reply just before the timeout resolves the call', async () => {
  const { sheet, page } = await mountReadyClient();
  const call = sheet.showPages(INPUT);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  await page.postMessage({ kind: 'result', requestId: 0, result: FIT });

  expect(await call).toEqual(FIT);
  expect(jest.getTimerCount()).toBe(0);
});

test('a repeated reply does not answer the next call', async () => {
  const { sheet, page } = await mountReadyClient();
  const calls = [sheet.renderThumbnail(INPUT, 10), sheet.renderThumbnail(INPUT, 20)];

  for (const requestId of [0, 0, 1])
    await page.postMessage({ kind: 'result', requestId, result: `uri ${requestId}` });

  expect(await Promise.all(calls)).toEqual(['uri 0', 'uri 1']);
});

test('queued showPages calls skip to the newest input', async () => {
  const { sheet, page } = await mountReadyClient();

  void sheet.showPages(INPUT);
  void sheet.showPages({ ...INPUT, designId: 'newest' });
  await flushPromises();

  expect(page.requests).toMatchObject([{ params: { input: { designId: 'newest' } } }]);
});

test('an error reply rejects the call without a restart', async () => {
  const { sheet, page, pages } = await mountReadyClient();
  const outcome = getOutcome(sheet.renderJpegs(INPUT));

  await page.postMessage({ kind: 'error', requestId: 0, message: 'no canvas' });

  expect(await outcome).toMatch('no canvas');
  expect(pages).toHaveLength(1);
});

test.each([
  ['ready message', mountClient],
  ['reply', mountReadyClient],
])('a lost %s rejects the pending and queued calls, and restarts the page', async (_name, mountPage) => {
  const { sheet, pages } = await mountPage();
  const outcomes = [getOutcome(sheet.renderJpegs(INPUT)), getOutcome(sheet.zoomBy(2))];

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await Promise.all(outcomes)).toEqual([
    expect.stringMatching('timed out'),
    expect.stringMatching('cancelled'),
  ]);
  expect(pages).toHaveLength(2);
});

test('a page that reloads itself is restarted', async () => {
  const { page, pages } = await mountReadyClient();

  await page.postMessage({ kind: 'ready' });

  expect(pages).toHaveLength(2);
});

test('a restarted page shows the last pages again', async () => {
  const { sheet, page, pages } = await mountReadyClient();
  void sheet.showPages(INPUT);
  await page.postMessage({ kind: 'result', requestId: 0, result: FIT });

  page.terminate();
  await pages[1]!.postMessage({ kind: 'ready' });

  expect(pages[1]!.requests).toEqual(page.requests);
});

test('a restarted page does not show pages that were cleared', async () => {
  const { sheet, page, pages } = await mountReadyClient();
  void sheet.showPages(INPUT);
  await page.postMessage({ kind: 'result', requestId: 0, result: FIT });
  void sheet.clearPages();
  await page.postMessage({ kind: 'result', requestId: 1, result: null });

  page.terminate();
  await pages[1]!.postMessage({ kind: 'ready' });

  expect(pages[1]!.requests).toEqual([]);
});

test('a page that keeps crashing is restarted again only by a call', () => {
  const { sheet, pages } = mountClient();
  for (let crashCount = 0; crashCount < 10; crashCount++) pages.at(-1)!.terminate();
  expect(pages).toHaveLength(1 + MAX_AUTOMATIC_RESTARTS);

  void sheet.zoomBy(1);

  expect(pages).toHaveLength(2 + MAX_AUTOMATIC_RESTARTS);
});

test('unmounting rejects pending, queued and later calls, and leaves no timer', async () => {
  const { sheet, unmount } = await mountReadyClient();
  const outcomes = [getOutcome(sheet.showPages(INPUT)), getOutcome(sheet.zoomBy(2))];
  await flushPromises();

  unmount();
  outcomes.push(getOutcome(sheet.renderJpegs(INPUT)));

  expect(await Promise.all(outcomes)).toEqual(Array(3).fill(expect.stringMatching('unmounted')));
  expect(jest.getTimerCount()).toBe(0);
});

test('a client works after React unmounts and remounts its effects', async () => {
  const { sheet, page, mount, unmount } = await mountReadyClient();
  unmount();
  mount();

  const call = sheet.showPages(INPUT);
  await page.postMessage({ kind: 'result', requestId: 0, result: FIT });

  expect(await call).toEqual(FIT);
});
