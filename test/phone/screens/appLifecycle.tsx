// Installs, launches and ends the app, through the same `start` as the phone's entry point.
import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
// Imported before the app, because it replaces the native parts of expo-linking and the gesture handler.
import { cleanupAsync, render } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { AppRegistry, TextInput } from 'react-native';
import { createPhoneHost } from '../../../phone/host';
import type { Biodata } from '../../../src/biodata/model';
import { listPhotoUris } from '../../../src/biodata/photoUris';
import type { Host } from '../../../src/host';
import { start } from '../../../src/start';
import { writeBiodata } from '../../../src/store/storage/repository';
import { SAMPLE_PORTRAIT_PATH, SAMPLE_TODAY } from '../../support/sampleBiodata';
import { callChromium, startChromium, stopChromium } from '../chromium/client';
import { fakePhone } from '../fakes/fakePhone';
import { findElement, pressButtons } from './gestures';

export const SAMPLE_PORTRAIT = readFileSync(SAMPLE_PORTRAIT_PATH);

/** Stores `biodatas` as an earlier run of the app would have, each photo as `SAMPLE_PORTRAIT`. */
export async function storeBiodatas(...biodatas: Biodata[]): Promise<void> {
  for (const biodata of biodatas) {
    const photoFiles = new Map(listPhotoUris(biodata).map((uri) => [uri, SAMPLE_PORTRAIT]));
    await writeBiodata(createPhoneHost(), biodata, photoFiles, null);
  }
}

/** Resolves when Home has loaded. */
export async function launchApp(host: Host = createPhoneHost()): Promise<void> {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  start(host);
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await findElement('create');
}

export async function launchAtForm(biodata: Biodata, host?: Host): Promise<void> {
  await storeBiodatas(biodata);
  await launchApp(host);
  await pressButtons('card');
}

export async function launchAtPreview(biodata: Biodata): Promise<void> {
  await storeBiodatas(biodata);
  await launchApp();
  await pressButtons('card-menu', 'card-preview');
}

/** Gives the app no event, and drops its timers, so a pending autosave never runs. */
async function killApp(): Promise<void> {
  await cleanupAsync();
  await setImmediate();
  jest.clearAllTimers();
}

export async function restartApp(): Promise<void> {
  await killApp();
  await launchApp();
}

export function registerAppHooks(): void {
  const consoleError = jest.spyOn(console, 'error');

  beforeAll(startChromium);
  afterAll(stopChromium);

  beforeEach(() => {
    // Replies from Chromium arrive at any time, so React schedules its own renders, as on a phone.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    jest.useFakeTimers({
      now: new Date(`${SAMPLE_TODAY}T12:00`),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });
    jest.mocked(TextInput.prototype.focus).mockClear();
    consoleError.mockClear();
    fakePhone.renderPdf = (options) => callChromium('printHtml', options);
  });

  afterEach(async () => {
    await killApp();
    jest.useRealTimers();
    expect(consoleError).not.toHaveBeenCalled();
  });
}
