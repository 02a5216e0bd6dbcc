import type { Ref } from 'react';

export interface SheetFrameHandle {
  postMessage(message: string): void;
}

/** The WebView or iframe that holds the sheet page. It fills its parent. */
export interface SheetFrameProps {
  ref: Ref<SheetFrameHandle>;
  html: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  onTerminated(): void;
}
