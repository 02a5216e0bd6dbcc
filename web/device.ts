import type { Device } from '../src/host';
import { listenTo } from './listenTo';

export const device: Device = {
  getLanguageCode: () => navigator.language.split('-')[0],

  declareLanguage(languageCode) {
    document.documentElement.lang = languageCode;
  },

  interceptBack(listener) {
    // Older browsers have no Navigation API. There Back leaves the screen, which also closes its dialog.
    if (!window.navigation) return () => {};
    return listenTo<NavigateEvent>(window.navigation, ['navigate'], (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      listener();
    });
  },

  createId: () => crypto.randomUUID(),

  watchOnline(listener) {
    listener(navigator.onLine);
    return listenTo(window, ['online', 'offline'], () => listener(navigator.onLine));
  },

  onSuspend: (listener) =>
    listenTo(window, ['visibilitychange', 'pagehide'], (event) => {
      if (event.type === 'pagehide' || document.hidden) listener();
    }),

  isStorageFullError: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',

  readClipboard: () => navigator.clipboard.readText(),

  writeClipboard: (text) => navigator.clipboard.writeText(text),

  // A page cannot open the browser's settings. A file input needs no permission, so none is refused.
  openSettings: async () => {},

  async composeEmail(recipient, subject) {
    window.location.assign(`mailto:${recipient ?? ''}?subject=${encodeURIComponent(subject)}`);
    return 'opened';
  },
};
