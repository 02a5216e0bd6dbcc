import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
} from 'react';
import { createSheetClient } from './client';
import type { SheetFrameProps } from './frame';
import type { Sheet } from './sheet';

/** Returns a stable `sheet`, and the `view` that must be mounted for its calls to complete. */
export function useSheet(
  SheetFrame: ComponentType<SheetFrameProps>,
  accessibilityLabel: string,
): { sheet: Sheet; view: ReactElement } {
  const [client] = useState(createSheetClient);
  const connection = useSyncExternalStore(client.mount, client.getConnection);
  const [html, setHtml] = useState<string | null>(null);

  // If the import fails, calls time out, and the connection that replaces this one retries it.
  useEffect(() => {
    void import('./generated/sheetHtml').then(({ SHEET_HTML }) => setHtml(SHEET_HTML));
  }, [connection]);

  const view = useMemo(() => {
    if (html === null) return <></>;
    const { id, setFrame, receiveChunk, reportTermination } = connection;
    return (
      <SheetFrame
        key={id}
        ref={setFrame}
        html={html}
        accessibilityLabel={accessibilityLabel}
        onMessage={receiveChunk}
        onTerminated={reportTermination}
      />
    );
  }, [SheetFrame, accessibilityLabel, connection, html]);

  return { sheet: client.sheet, view };
}
