// Follows @react-native-async-storage/async-storage 2.2.0, whose errors have a message and no code.
import { Platform } from 'react-native';
import { fakePhone } from './fakePhone';

export default {
  getAllKeys: async () => [...fakePhone.asyncStorage.keys()],

  getItem: async (key: string) => fakePhone.asyncStorage.get(key) ?? null,

  async setItem(key: string, value: string) {
    if (Buffer.byteLength(value) > fakePhone.disk.freeBytes)
      throw new Error(
        Platform.OS === 'ios' ? 'Failed to write value.' : 'database or disk is full (code 13 SQLITE_FULL)',
      );
    fakePhone.asyncStorage.set(key, value);
  },

  async removeItem(key: string) {
    fakePhone.asyncStorage.delete(key);
  },
};
