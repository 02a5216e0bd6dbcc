// Follows react-native-webview 13.16.1. `source.html` runs in Chromium, so rendering needs `startChromium`.
import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { Platform, View } from 'react-native';
import { callChromium, subscribeToPage } from '../chromium/client';

const MESSAGE_TARGET = Platform.OS === 'android' ? 'document' : 'window';

interface Props {
  ref: Ref<{ postMessage(data: string): void }>;
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
}

/** The rendered view's `nativeID` is the `webViewId` that `callChromium` takes. */
export function WebView({ ref, source, onMessage }: Props) {
  const { webViewId, html } = useMemo(() => ({ webViewId: randomUUID(), html: source.html }), [source.html]);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => void callChromium('dispatchMessage', webViewId, MESSAGE_TARGET, data),
  }));

  useEffect(
    () => subscribeToPage(webViewId, (data) => onMessage({ nativeEvent: { data } })),
    [onMessage, webViewId],
  );

  useEffect(() => {
    const pageLoad = callChromium('openPage', webViewId, html);
    return () => void pageLoad.then(() => callChromium('closePage', webViewId));
  }, [html, webViewId]);

  return <View testID="web-view" nativeID={webViewId} />;
}
