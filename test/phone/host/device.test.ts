import { expect, jest, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { createPhoneHost } from '../../../phone/host';
import { fakePhone } from '../fakes/fakePhone';

const { device } = createPhoneHost();

test('unknown reachability counts as online', async () => {
  fakePhone.isInternetReachable = undefined;
  expect(await new Promise((resolve) => device.watchOnline(resolve))).toBe(true);
});

test('a network change missed in the background is reported in the foreground', async () => {
  const listener = jest.fn();
  device.watchOnline(listener);
  fakePhone.isInternetReachable = false;
  fakePhone.setAppState('active');
  await setImmediate();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('watchOnline reports nothing after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = device.watchOnline(listener);
  unsubscribe();
  fakePhone.setInternetReachable(false);
  await setImmediate();
  expect(listener).not.toHaveBeenCalled();
});

test('the app switcher counts as suspending', () => {
  const listener = jest.fn();
  device.onSuspend(listener);
  fakePhone.setAppState('inactive');
  fakePhone.setAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  { recipient: 'help@example.org', recipients: ['help@example.org'] },
  { recipient: undefined, recipients: [] },
])('composeEmail opens a message to $recipient', async ({ recipient, recipients }) => {
  expect(await device.composeEmail(recipient, 'अभिप्राय')).toBe('opened');
  expect(fakePhone.composedEmails).toEqual([{ recipients, subject: 'अभिप्राय' }]);
});

test('composeEmail is unavailable without a mail app', async () => {
  fakePhone.hasMailApp = false;
  expect(await device.composeEmail(undefined, 'अभिप्राय')).toBe('unavailable');
});

test("openSettings opens the app's system settings", async () => {
  await device.openSettings();
  expect(fakePhone.settingsOpenCount).toBe(1);
});
