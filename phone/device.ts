import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as MailComposer from 'expo-mail-composer';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device, Unsubscribe } from '../src/host';
import { isStorageFullError } from './diskSpace';

function watchOnline(listener: (isOnline: boolean) => void): Unsubscribe {
  let isSubscribed = true;

  function reportState({ isInternetReachable }: NetworkState): void {
    if (isSubscribed) listener(isInternetReachable !== false);
  }

  function refreshState(): void {
    getNetworkStateAsync().then(reportState, () => reportState({ isInternetReachable: undefined }));
  }

  refreshState();
  const networkSubscription = addNetworkStateListener(reportState);
  // A suspended app misses network events.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshState();
  });
  return () => {
    isSubscribed = false;
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export const device: Device = {
  getLanguageCode: () => getLocales()[0]?.languageCode,

  createId: randomUUID,

  watchOnline,

  onSuspend(listener) {
    // iOS reports `inactive` in the app switcher, where the app can be closed with no further event.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },

  isStorageFullError,

  readClipboard: () => getStringAsync(),

  async writeClipboard(text) {
    await setStringAsync(text);
  },

  openSettings: () => Linking.openSettings(),

  async composeEmail(recipient, subject) {
    if (!(await MailComposer.isAvailableAsync())) return 'unavailable';
    await MailComposer.composeAsync({ recipients: recipient ? [recipient] : [], subject });
    return 'opened';
  },
};
