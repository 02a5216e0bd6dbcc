import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from '../src/host';

const store = createStore('biodata-photos', 'photos');

export const photos: PhotoStore = {
  listUris: () => keys<string>(store),
  read: async (uri) => (await get<Uint8Array>(uri, store)) ?? null,
  // IndexedDB stores the whole buffer behind a view, so `jpeg` is copied out of it.
  write: (uri, jpeg) => set(uri, jpeg.slice(), store),
  remove: (uri) => del(uri, store),
};
