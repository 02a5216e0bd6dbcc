import { expect, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { createPhoneHost } from '../../../phone/host';
import { defineHostContract, type HostDriver } from '../../contract/hostContract';
import { fakePhone } from '../fakes/fakePhone';

function createPhoneDriver(): HostDriver {
  let host = createPhoneHost();
  return {
    evaluate: async (task, argument) => task(host, argument!),
    async recordEvents(subscribe) {
      const values: unknown[] = [];
      subscribe(host, (value) => values.push(value));
      return values;
    },
    waitUntilPasses: (assertion) => setImmediate().then(assertion),
    async restartApp() {
      fakePhone.listTemporaryFiles().forEach((uri) => fakePhone.disk.delete(uri));
      host = createPhoneHost();
    },
    setChosenFile(bytes) {
      fakePhone.picturePickerAnswer = bytes ?? 'cancel';
      fakePhone.filePickerAnswer = bytes ?? 'cancel';
    },
    async answerCropper(answer) {
      fakePhone.cropperAnswer = answer;
    },
    async fillStorage() {
      fakePhone.disk.freeBytes = 0;
    },
    setOnline: async (isOnline) => fakePhone.setInternetReachable(isOnline),
    suspendApp: async () => fakePhone.setAppState('background'),
    listDeliveredFiles: () => [...fakePhone.galleryFiles, ...fakePhone.listPickedDirectoryFiles()],
  };
}

defineHostContract((name, body) => test(name, () => body(createPhoneDriver())), expect);
