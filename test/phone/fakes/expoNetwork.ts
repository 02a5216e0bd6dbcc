// Follows expo-network 57.0.3.
import type { NetworkState } from 'expo-network';
import { fakePhone } from './fakePhone';

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return { isInternetReachable: fakePhone.isInternetReachable };
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  return fakePhone.addListener('network', listener);
}
