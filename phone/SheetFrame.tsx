import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SheetFrameProps } from '../src/sheet/frame';

// A URL outside this list is opened by the system, so all are listed and then refused below.
const ALL_ORIGINS = ['*'];

export function SheetFrame({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onTerminated,
}: SheetFrameProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onTerminated}
      onContentProcessDidTerminate={onTerminated}
      // The system's font size must not change the layout.
      textZoom={100}
      minimumFontSize={1}
      // The page handles pinching itself, so that it shares one zoom level with the buttons.
      setBuiltInZoomControls={false}
      bounces={false}
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
