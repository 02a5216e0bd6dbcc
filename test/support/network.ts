import type { CDPSession } from '@playwright/test';

/** Sets `navigator.onLine`. Unlike `setOffline(false)`, it also overrides a machine that has only loopback. */
export async function overrideOnline(session: CDPSession, isOnline: boolean): Promise<void> {
  await session.send('Network.overrideNetworkState', {
    offline: !isOnline,
    connectionType: 'wifi',
    latency: 1,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}
