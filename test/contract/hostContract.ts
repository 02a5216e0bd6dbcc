// What src/host.ts promises. Jest runs it on the phone host, and Playwright on the web host.
import assert from 'node:assert';
import type { Host, JpegImage } from '../../src/host';
import { JPEG_FILES, PDF_FILE } from './outputFiles';
import {
  createCameraJpeg,
  createQuadrantJpeg,
  CROP_LABELS,
  readCornerColors,
  readMetadata,
} from './pictures';

/** Simulates the user and the operating system for one host. */
export interface HostDriver {
  /** `task` may run in a browser, so it uses only its parameters. */
  evaluate<Result, Argument = undefined>(
    task: (host: Host, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  /** Runs `subscribe`, and returns the live list of values that its listener receives. */
  recordEvents(subscribe: (host: Host, listener: (value?: unknown) => void) => unknown): Promise<unknown[]>;
  waitUntilPasses(assertion: () => void): Promise<void>;
  restartApp(): Promise<void>;
  /** Sets the file that the user chooses in the next picker. `null` cancels. */
  setChosenFile(bytes: Uint8Array | null): void;
  /** Resolves when the answer has been given. */
  answerCropper(answer: 'confirm' | 'cancel'): Promise<void>;
  fillStorage(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  suspendApp(): Promise<void>;
  /** The files that have left the app. */
  listDeliveredFiles(): { name: string; bytes: Uint8Array }[];
}

type DefineTest = (name: string, body: (driver: HostDriver) => Promise<void>) => void;
type Expect = (actual: unknown) => { toEqual(expected: unknown): void };

const BYTES = new Uint8Array([255, 216, 0, 1, 2]);

function defineRecordTests(test: DefineTest, expect: Expect): void {
  for (const store of ['records', 'journal'] as const) {
    test(`${store}: the last written text survives a restart`, async ({ evaluate, restartApp }) => {
      await evaluate((host, name) => host[name].write('a', 'an older, longer text'), store);
      await evaluate((host, name) => host[name].write('a', 'प्रज्ञा 🙏'), store);
      await restartApp();
      expect(await evaluate((host, name) => host[name].read('a'), store)).toEqual('प्रज्ञा 🙏');
    });

    test(`${store}: remove deletes only its key`, async ({ evaluate }) => {
      await evaluate((host, name) => host[name].write('a', '1'), store);
      await evaluate((host, name) => host[name].write('b', '2'), store);
      await evaluate((host, name) => host[name].remove('a'), store);
      expect(await evaluate((host, name) => host[name].listKeys(), store)).toEqual(['b']);
    });
  }

  for (const store of ['records', 'journal', 'photos'] as const) {
    test(`${store}: removing a missing key succeeds`, async ({ evaluate }) => {
      expect(await evaluate((host, name) => host[name].remove('missing'), store)).toEqual(undefined);
    });

    test(`${store}: a missing key reads as null`, async ({ evaluate }) => {
      expect(
        await evaluate<unknown, typeof store>((host, name) => host[name].read('missing'), store),
      ).toEqual(null);
    });
  }

  test('a fresh install has no records, journal entries or photos', async ({ evaluate }) => {
    const lists = await evaluate(({ records, journal, photos }) =>
      Promise.all([records.listKeys(), journal.listKeys(), photos.listUris()]),
    );
    expect(lists).toEqual([[], [], []]);
  });

  test('records: exclusive tasks do not interleave', async ({ evaluate }) => {
    await evaluate(({ records }) =>
      Promise.all(
        ['a', 'b', 'c'].map((letter) =>
          records.runExclusive(async () =>
            records.write('log', ((await records.read('log')) ?? '') + letter),
          ),
        ),
      ),
    );
    expect(await evaluate(({ records }) => records.read('log'))).toEqual('abc');
  });

  test('records: a failed exclusive task rejects and releases the lock', async ({ evaluate }) => {
    const results = await evaluate(({ records }) =>
      Promise.all([
        records.runExclusive(() => Promise.reject(new Error('first'))).catch((error) => error.message),
        records.runExclusive(async () => 'second'),
      ]),
    );
    expect(results).toEqual(['first', 'second']);
  });
}

function definePhotoTests(test: DefineTest, expect: Expect): void {
  test('photos: the bytes of a view survive a restart', async ({ evaluate, restartApp }) => {
    await evaluate(({ photos }, bytes) => photos.write('a.jpg', bytes.subarray(1)), BYTES);
    await restartApp();
    expect(await evaluate(({ photos }) => photos.read('a.jpg'))).toEqual(BYTES.slice(1));
  });

  test('photos: remove deletes only its file', async ({ evaluate }) => {
    await evaluate(({ photos }, bytes) => photos.write('a.jpg', bytes), BYTES);
    await evaluate(({ photos }, bytes) => photos.write('b.jpg', bytes), BYTES);
    await evaluate(({ photos }) => photos.remove('a.jpg'));
    expect(await evaluate(({ photos }) => photos.listUris())).toEqual(['b.jpg']);
  });

  test('photos: a write to full storage is recognized and leaves no file', async ({
    evaluate,
    fillStorage,
  }) => {
    await fillStorage();
    const isStorageFull = await evaluate(({ photos, device }) =>
      photos.write('a.jpg', new Uint8Array(100_000)).catch(device.isStorageFullError),
    );
    expect(isStorageFull).toEqual(true);
    expect(await evaluate(({ photos }) => photos.listUris())).toEqual([]);
  });
}

async function pickImage({ evaluate, setChosenFile }: HostDriver, file: Uint8Array): Promise<JpegImage> {
  setChosenFile(file);
  const result = await evaluate(({ imagePicker }) => imagePicker.pickImage(400));
  assert(result.kind === 'picked', `pickImage returned ${result.kind}`);
  return result.image;
}

async function cropImage({ evaluate, answerCropper }: HostDriver, answer: 'confirm' | 'cancel') {
  const input = { jpeg: await createQuadrantJpeg(1600, 1400), labels: CROP_LABELS };
  const [, crop] = await Promise.all([
    answerCropper(answer),
    evaluate(({ imagePicker }, { jpeg, labels }) => imagePicker.cropImage(jpeg, labels), input),
  ]);
  return crop;
}

function defineImagePickerTests(test: DefineTest, expect: Expect): void {
  test('pickImage: a camera photo becomes a JPEG within maxSidePx', async (driver) => {
    const { bytes, width, height } = await pickImage(driver, await createCameraJpeg(800, 600));
    const metadata = await readMetadata(bytes);
    expect([width, height]).toEqual([300, 400]);
    expect([metadata.format, metadata.width, metadata.height]).toEqual(['jpeg', 300, 400]);
  });

  test('pickImage: the EXIF orientation is applied', async (driver) => {
    const { bytes } = await pickImage(driver, await createCameraJpeg(800, 600));
    expect(await readCornerColors(bytes)).toEqual(['blue', 'red', 'white', 'green']);
  });

  test('pickImage: EXIF is removed, also from a photo that needs no scaling', async (driver) => {
    const original = await createCameraJpeg(80, 60);
    const { bytes } = await pickImage(driver, original);
    expect('exif' in (await readMetadata(original))).toEqual(true);
    expect('exif' in (await readMetadata(bytes))).toEqual(false);
  });

  test('pickImage: a small picture is not enlarged', async (driver) => {
    const { width, height } = await pickImage(driver, await createQuadrantJpeg(80, 60));
    expect([width, height]).toEqual([80, 60]);
  });

  test('pickImage: a PDF is not an image', async ({ evaluate, setChosenFile }) => {
    setChosenFile(PDF_FILE.bytes);
    expect(await evaluate(({ imagePicker }) => imagePicker.pickImage(400))).toEqual({ kind: 'not-an-image' });
  });

  test('pickImage: cancelling resolves', async ({ evaluate, setChosenFile }) => {
    setChosenFile(null);
    expect(await evaluate(({ imagePicker }) => imagePicker.pickImage(400))).toEqual({ kind: 'cancelled' });
  });

  test('cropImage: a large photo becomes a 900x1200 JPEG', async (driver) => {
    const { format, width, height } = await readMetadata(await cropImage(driver, 'confirm'));
    expect([format, width, height]).toEqual(['jpeg', 900, 1200]);
  });

  test('cropImage: cancelling resolves to null', async (driver) => {
    expect(await cropImage(driver, 'cancel')).toEqual(null);
  });
}

function defineFileTests(test: DefineTest, expect: Expect): void {
  for (const [description, outputFiles] of Object.entries({
    'a PDF': [PDF_FILE],
    'every JPEG page': JPEG_FILES,
  })) {
    test(`saveFiles: delivers ${description} under its name`, async (driver) => {
      await driver.evaluate(({ files }, argument) => files.saveFiles(argument), outputFiles);
      const expected = outputFiles.map(({ name, bytes }) => ({ name, bytes }));
      await driver.waitUntilPasses(() => expect(driver.listDeliveredFiles()).toEqual(expected));
    });
  }

  test('openFile: reads a file of exactly maxBytes', async ({ evaluate, setChosenFile }) => {
    setChosenFile(BYTES);
    const result = await evaluate(({ files }, maxBytes) => files.openFile(maxBytes), BYTES.length);
    expect(result).toEqual({ kind: 'opened', bytes: BYTES });
  });

  test('openFile: refuses a file over maxBytes', async ({ evaluate, setChosenFile }) => {
    setChosenFile(BYTES);
    const result = await evaluate(({ files }, maxBytes) => files.openFile(maxBytes), BYTES.length - 1);
    expect(result).toEqual({ kind: 'too-large' });
  });

  test('openFile: cancelling resolves', async ({ evaluate, setChosenFile }) => {
    setChosenFile(null);
    expect(await evaluate(({ files }) => files.openFile(100))).toEqual({ kind: 'cancelled' });
  });

  test('clearCache: keeps photos and the journal', async ({ evaluate }) => {
    await evaluate(({ photos }, bytes) => photos.write('a.jpg', bytes), BYTES);
    await evaluate(({ journal }) => journal.write('a', '1'));
    await evaluate(({ files }) => files.clearCache());
    expect(await evaluate(({ photos }) => photos.listUris())).toEqual(['a.jpg']);
    expect(await evaluate(({ journal }) => journal.listKeys())).toEqual(['a']);
  });
}

function defineDeviceTests(test: DefineTest, expect: Expect): void {
  test('device: the language code has no region', async ({ evaluate }) => {
    expect(await evaluate(({ device }) => device.getLanguageCode())).toEqual('mr');
  });

  test('device: createId returns distinct UUIDs', async ({ evaluate }) => {
    const ids = await evaluate(({ device }) => [device.createId(), device.createId()]);
    expect(new Set(ids.filter((id) => /^[0-9a-f-]{36}$/.test(id))).size).toEqual(2);
  });

  test('device: watchOnline reports the current state, then a change', async (driver) => {
    await driver.setOnline(true);
    const states = await driver.recordEvents(({ device }, listener) => device.watchOnline(listener));
    await driver.waitUntilPasses(() => expect(states).toEqual([true]));
    await driver.setOnline(false);
    await driver.waitUntilPasses(() => expect(states).toEqual([true, false]));
  });

  test('device: onSuspend calls only listeners that are still subscribed', async (driver) => {
    const calls = await driver.recordEvents(({ device }, listener) => {
      const unsubscribe = device.onSuspend(() => listener('unsubscribed'));
      device.onSuspend(() => listener('subscribed'));
      unsubscribe();
    });
    await driver.suspendApp();
    await driver.waitUntilPasses(() => expect(calls).toEqual(['subscribed']));
  });

  test('device: a record write to full storage is recognized', async ({ evaluate, fillStorage }) => {
    await fillStorage();
    const isStorageFull = await evaluate(({ records, device }) =>
      records.write('a', 'text').catch(device.isStorageFullError),
    );
    expect(isStorageFull).toEqual(true);
  });

  test('device: another error is not taken for full storage', async ({ evaluate }) => {
    expect(await evaluate(({ device }) => device.isStorageFullError(new Error('timeout')))).toEqual(false);
  });

  test('device: the clipboard returns the written text', async ({ evaluate }) => {
    await evaluate(({ device }) => device.writeClipboard('नाव : प्रज्ञा'));
    expect(await evaluate(({ device }) => device.readClipboard())).toEqual('नाव : प्रज्ञा');
  });
}

export function defineHostContract(test: DefineTest, expect: Expect): void {
  defineRecordTests(test, expect);
  definePhotoTests(test, expect);
  defineImagePickerTests(test, expect);
  defineFileTests(test, expect);
  defineDeviceTests(test, expect);
}
