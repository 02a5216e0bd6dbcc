import type { Journal } from '../src/host';

const KEY_PREFIX = 'biodata-journal:';

export const journal: Journal = {
  listKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  read: (key) => localStorage.getItem(KEY_PREFIX + key),
  write: (key, text) => localStorage.setItem(KEY_PREFIX + key, text),
  remove: (key) => localStorage.removeItem(KEY_PREFIX + key),
};
