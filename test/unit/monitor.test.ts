import { describe, expect, jest, test } from '@jest/globals';
import type { ErrorEvent, Exception, TransactionEvent } from '@sentry/core';
import { rebuildErrorEvent, rebuildTransactionEvent } from '../../src/monitoring/allowList';
import { createMonitor, type SentrySdk } from '../../src/monitoring/createMonitor';

const TAGS = { appVersion: '1.2.3', installId: 'install-1' };
const DSN = 'http://key@localhost/1';
const CHUNK_NAME = `index-${'a'.repeat(32)}.js`;
const PRIVATE_PROPERTIES = {
  message: 'MARKER',
  user: { username: 'MARKER' },
  request: { url: 'https://example.org/MARKER' },
  breadcrumbs: [{ message: 'MARKER' }],
  extra: { MARKER: 'MARKER' },
  tags: { MARKER: 'MARKER' },
  contexts: {
    device: { name: 'MARKER' },
    trace: { trace_id: '1', span_id: '2', status: 'MARKER', data: { url: 'MARKER' } },
  },
};

function rebuildException(exception: Exception): Exception | undefined {
  return rebuildErrorEvent({ type: undefined, exception: { values: [exception] } }, TAGS).exception
    ?.values?.[0];
}

describe('the allow-list', () => {
  test('drops every other property of an error event', () => {
    const frame = { filename: `https://MARKER/${CHUNK_NAME}`, function: 'MARKER', vars: { name: 'MARKER' } };
    const event: ErrorEvent = {
      ...PRIVATE_PROPERTIES,
      type: undefined,
      exception: { values: [{ type: 'MARKER', value: 'MARKER', stacktrace: { frames: [frame] } }] },
    };
    const text = JSON.stringify(rebuildErrorEvent(event, TAGS));
    expect(text).toContain(`app:///${CHUNK_NAME}`);
    expect(text).not.toContain('MARKER');
  });

  test('drops every other property of a transaction', () => {
    const event: TransactionEvent = { ...PRIVATE_PROPERTIES, type: 'transaction', transaction: 'export.pdf' };
    const text = JSON.stringify(rebuildTransactionEvent(event, TAGS));
    expect(text).toContain('export.pdf');
    expect(text).not.toContain('MARKER');
  });

  test('drops a transaction that is named after a URL', () => {
    const event: TransactionEvent = { ...PRIVATE_PROPERTIES, type: 'transaction', transaction: '/biodata/7' };
    expect(rebuildTransactionEvent(event, TAGS)).toBeNull();
  });

  test.each(['Nagpur.js', 'index.android.bundle'])(
    'drops a frame in %s that was parsed from the message',
    (filename) => {
      const exception = rebuildException({
        value: `Invalid address\n at ${filename}:98765:43210`,
        stacktrace: { frames: [{ filename, lineno: 98765, colno: 43210 }] },
      });
      expect(exception?.stacktrace?.frames).toEqual([]);
    },
  );
});

describe('the monitor', () => {
  function startMonitor(dsn: string | undefined, loadSdk: () => Promise<SentrySdk>) {
    const monitor = createMonitor({ dsn, appVersion: TAGS.appVersion, loadSdk });
    monitor.startReporting(TAGS.installId);
    return monitor;
  }

  test('never loads the SDK without a DSN', async () => {
    const loadSdk = jest.fn<() => Promise<SentrySdk>>();
    const monitor = startMonitor(undefined, loadSdk);
    monitor.reportError(new Error('failed'));
    await monitor.traceTask('save', async () => 'saved');
    expect(loadSdk).not.toHaveBeenCalled();
  });

  test.each([
    { state: 'fails to load', loadSdk: () => Promise.reject(new Error('offline')) },
    { state: 'never loads', loadSdk: () => new Promise<SentrySdk>(() => {}) },
  ])('runs a task when the SDK $state', async ({ loadSdk }) => {
    expect(await startMonitor(DSN, loadSdk).traceTask('save', async () => 'saved')).toBe('saved');
  });

  test("rejects with the task's own error", async () => {
    const error = new Error('disk full');
    const monitor = startMonitor(DSN, () => Promise.reject(new Error('offline')));
    await expect(monitor.traceTask('save', () => Promise.reject(error))).rejects.toBe(error);
  });
});
