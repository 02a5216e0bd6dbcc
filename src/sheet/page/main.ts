// The entry point of the sheet page. scripts/generateSheet.ts bundles it into one HTML string.
import { createChunkReader, createChunkWriter } from '../chunks';
import type { PageMessage, PageRequest } from '../protocol';
import { handleRequest } from './requests';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const app = window.ReactNativeWebView ?? window.parent;
const postToApp = createChunkWriter<PageMessage>((chunk) => app.postMessage(chunk));
const readChunk = createChunkReader<PageRequest>((request) => void handleRequest(request).then(postToApp));

function handleMessage(event: Event): void {
  const { source, data } = event as MessageEvent<string>;
  // A WebView's messages have no source.
  if (source === null || source === window.parent) readChunk(data);
}

// Android dispatches messages on `document`; iOS and browsers dispatch them on `window`.
document.addEventListener('message', handleMessage);
window.addEventListener('message', handleMessage);
postToApp({ kind: 'ready' });
