// A Chromium page in the role of a react-native-webview.
import type { Page } from '@playwright/test';

export const WEB_VIEW_OPTIONS = { viewport: { width: 360, height: 640 }, isMobile: true, offline: true };

/** Android dispatches a message on `document`, and iOS on `window`. */
export type MessageTarget = 'document' | 'window';

export async function dispatchPageMessage(page: Page, target: MessageTarget, data: string): Promise<void> {
  const script = `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
  // A destroyed WebView drops messages silently.
  await page.evaluate(script).catch(() => undefined);
}
