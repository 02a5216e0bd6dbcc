import { useImperativeHandle, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { SheetFrameProps } from '../src/sheet/frame';

// A colour scheme that differs from the page's would give the iframe an opaque background.
const IFRAME_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
};

/** The iframe shares the app's process, so it is never terminated alone. */
export function SheetFrame({ ref, html, accessibilityLabel, onMessage }: SheetFrameProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  // A layout effect listens before the page can post its ready message.
  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={iframeRef} title={accessibilityLabel} srcDoc={html} style={IFRAME_STYLE} />;
}
