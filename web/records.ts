import { createStore, del, get, keys, set } from 'idb-keyval';
import type { RecordStore } from '../src/host';
import { listenTo } from './listenTo';

const DATABASE_NAME = 'biodata-records';

const store = createStore(DATABASE_NAME, 'records');
// A BroadcastChannel does not deliver a message to its sender, so listeners hear only other tabs.
const changeChannel = new BroadcastChannel(DATABASE_NAME);
let persistenceRequest: Promise<boolean> | undefined;

export const records: RecordStore = {
  listKeys: () => keys<string>(store),

  read: async (key) => (await get<string>(key, store)) ?? null,

  async write(key, text) {
    await set(key, text, store);
    changeChannel.postMessage(key);
    // Not awaited: Firefox keeps the promise pending until the user answers its prompt.
    persistenceRequest ??= navigator.storage.persist();
  },

  async remove(key) {
    await del(key, store);
    changeChannel.postMessage(key);
  },

  runExclusive: (task) => navigator.locks.request(DATABASE_NAME, () => task()),

  onExternalChange: (listener) =>
    listenTo<MessageEvent<string>>(changeChannel, ['message'], (event) => listener(event.data)),
};
