import { beforeEach, expect, test } from '@jest/globals';
import { createPhoneHost } from '../../../phone/host';
import { createCameraJpeg, CROP_LABELS } from '../../contract/pictures';
import { fakePhone, GALLERY_ORIGINAL_URI } from '../fakes/fakePhone';
import { describeOn } from './platformTests';

const { imagePicker, photos, device } = createPhoneHost();
let jpeg: Uint8Array;

beforeEach(async () => {
  jpeg = new Uint8Array(await createCameraJpeg(80, 60));
  fakePhone.picturePickerAnswer = jpeg;
});

test('picking leaves no temporary file', async () => {
  expect(await imagePicker.pickImage(400)).toMatchObject({ kind: 'picked' });
  expect(fakePhone.listTemporaryFiles()).toEqual([]);
});

test.each(['confirm', 'cancel'] as const)('cropping leaves no temporary file after %s', async (answer) => {
  fakePhone.cropperAnswer = answer;
  await imagePicker.cropImage(jpeg, CROP_LABELS);
  expect(fakePhone.listTemporaryFiles()).toEqual([]);
});

test('a cancelled crop keeps the stored photo', async () => {
  await photos.write('old.jpg', jpeg);
  fakePhone.cropperAnswer = 'cancel';
  expect(await imagePicker.cropImage(jpeg, CROP_LABELS)).toBeNull();
  expect(await photos.read('old.jpg')).toEqual(jpeg);
});

test('a refused permission resolves as denied, after one request', async () => {
  fakePhone.androidApiLevel = 29;
  fakePhone.permissionAnswer = 'deny';
  expect(await imagePicker.pickImage(400)).toEqual({ kind: 'denied' });
  expect(fakePhone.permissionRequestCount).toBe(1);
});

test('a picker that hangs does not block the next call', async () => {
  fakePhone.picturePickerAnswer = 'hang';
  void imagePicker.pickImage(400);
  fakePhone.picturePickerAnswer = jpeg;
  expect(await imagePicker.pickImage(400)).toMatchObject({ kind: 'picked' });
});

test('picking with little free space is refused as full storage', async () => {
  fakePhone.disk.freeBytes = 1_000_000;
  expect(await imagePicker.pickImage(400).catch(device.isStorageFullError)).toBe(true);
});

describeOn('android', 'on Android 9', () => {
  test("picking never deletes the user's own file", async () => {
    fakePhone.androidApiLevel = 28;
    expect(await imagePicker.pickImage(400)).toMatchObject({ kind: 'picked' });
    expect(fakePhone.disk.read(GALLERY_ORIGINAL_URI)).toEqual(jpeg);
  });
});
