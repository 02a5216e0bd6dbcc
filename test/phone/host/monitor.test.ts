// Runs the real @sentry/react-native SDK, with `fetch` as the collector.
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { EventEmitter, once } from 'node:events';
import { createMonitor, type SentrySdk } from '../../../src/monitoring/createMonitor';

const MARKER = 'MARKER-प्रज्ञा';
const collector = new EventEmitter();
const defaultErrorHandler = jest.fn();
const monitor = createMonitor({
  dsn: 'http://key@localhost/1',
  appVersion: '1.2.3',
  loadSdk: async () => jest.requireActual<SentrySdk>('../../../phone/sentry'),
});

async function receiveEnvelope() {
  const [text] = await once(collector, 'envelope');
  return { text, event: JSON.parse(text.split('\n').at(-1)) };
}

beforeAll(() => {
  // The SDK starts an interval when it loads, which would keep the Jest worker alive.
  jest.useFakeTimers({ advanceTimers: true });
  globalThis.fetch = async (_url, request) => {
    collector.emit('envelope', request?.body);
    return new Response();
  };
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  monitor.startReporting('install-1');
});

afterAll(() => {
  jest.useRealTimers();
});

test('a reported error has its Hermes frames, two tags and no message', async () => {
  const error = new TypeError(`${MARKER}\n    at ${MARKER} (${MARKER}.js:98765:43210)`);
  error.stack = `TypeError: ${error.message}\n    at save (address at index.android.bundle:1:500)`;
  monitor.reportError(error);

  const { text, event } = await receiveEnvelope();
  expect(text).not.toMatch(/MARKER|98765,/);
  expect(event.tags).toEqual({ appVersion: '1.2.3', installId: 'install-1' });
  expect(event.exception.values[0].stacktrace.frames).toEqual([
    { filename: 'app:///index.android.bundle', lineno: 1, colno: 501 },
  ]);
});

test('a fatal error is reported, then passed to the default handler', async () => {
  const error = new Error(MARKER);
  ErrorUtils.getGlobalHandler()(error, true);

  const { text, event } = await receiveEnvelope();
  expect(text).not.toContain('MARKER');
  expect(event.level).toBe('fatal');
  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});

test('a traced task is sent as a transaction', async () => {
  const [{ event }] = await Promise.all([
    receiveEnvelope(),
    monitor.traceTask('export.pdf', async () => MARKER),
  ]);
  expect(event).toMatchObject({ type: 'transaction', transaction: 'export.pdf' });
});
