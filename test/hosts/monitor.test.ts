// Runs the real @sentry/browser SDK.
import { expect, type Page } from '@playwright/test';
import appConfig from '../../app.json';
import { test } from './fixtures';

const COLLECTOR_PATTERN = /\/api\/1\/envelope\//;

/** Starts reporting on a page that has marker text in its URL, title and console. */
async function startCollecting(page: Page): Promise<string[]> {
  const envelopes: string[] = [];
  await page.route(COLLECTOR_PATTERN, (route) => {
    envelopes.push(`${JSON.stringify(route.request().headers())}\n${route.request().postData()}`);
    return route.fulfill();
  });
  await page.evaluate(() => {
    history.pushState(null, '', '/MARKER');
    document.title = 'MARKER';
    window.host.monitor.startReporting('install-1');
    return window.host.monitor.traceTask('export.pdf', async () => 'MARKER');
  });
  await expect.poll(() => envelopes.length).toBe(1);
  await page.evaluate(() => console.error('MARKER'));
  return envelopes;
}

function parseEvent(envelope: string) {
  return JSON.parse(envelope.slice(envelope.lastIndexOf('\n')));
}

test('traces, crashes and reported errors arrive with two tags and no marker', async ({ page }) => {
  const envelopes = await startCollecting(page);
  await page.evaluate(() => {
    window.host.monitor.reportError(new TypeError('MARKER\n    at MARKER (http://MARKER/MARKER.js:1:2)'));
    window.host.monitor.reportError({ name: 'MARKER', MARKER: 'MARKER' });
  });
  await page.addScriptTag({
    content: `Promise.reject(new RangeError('MARKER')); throw new SyntaxError('MARKER');`,
  });

  await expect.poll(() => envelopes.length).toBe(5);
  expect(envelopes.join()).not.toContain('MARKER');
  const events = envelopes.map(parseEvent);
  const names = events.map((event) => event.transaction ?? event.exception.values[0].type);
  expect(names.sort()).toEqual(['Error', 'RangeError', 'SyntaxError', 'TypeError', 'export.pdf']);
  for (const { tags } of events)
    expect(tags).toEqual({ appVersion: appConfig.expo.version, installId: 'install-1' });
});

test('an unreachable collector causes no error in the page', async ({ page }) => {
  await page.route(COLLECTOR_PATTERN, (route) => route.abort('connectionrefused'));
  const failedRequest = page.waitForEvent('requestfailed');
  await page.evaluate(() => {
    window.host.monitor.startReporting('install-1');
    window.host.monitor.reportError(new Error('first'));
  });
  await failedRequest;

  expect(await page.evaluate(() => window.host.monitor.traceTask('save', async () => 'saved'))).toBe('saved');
  expect(await page.pageErrors()).toEqual([]);
});
