import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { RecordStore } from '../src/host';

const mutex = new Mutex();

export const records: RecordStore = {
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  runExclusive: (task) => mutex.runExclusive(task),
  // A phone runs one instance of the app, so every change is its own.
  onExternalChange: () => () => {},
};
