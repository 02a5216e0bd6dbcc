import { useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { Design } from '../../designs/design';
import type { SheetContent } from '../../sheet/content';
import { useEditor } from '../editor/editorContext';
import { useHost } from '../shared/appContext';

const THUMBNAIL_WIDTH_PX = PixelRatio.get() > 2 ? 420 : 320;

interface Thumbnails {
  /** Page one without its paper and frame, as PNG `data:` URIs by design id. */
  dataUris: Readonly<Record<string, string>>;
  hasFailed: boolean;
  retry(): void;
}

interface Results {
  /** Identifies the content that was rendered. */
  loadContent?: () => Promise<SheetContent>;
  dataUris: Record<string, string>;
  failure?: { error: unknown };
}

const NO_RESULTS: Results = { dataUris: {} };

/** Renders the missing thumbnails of `designs` one at a time, in order. New content discards them all. */
export function useThumbnails(designs: readonly Design[]): Thumbnails {
  const { monitor } = useHost();
  const { sheet, loadContent } = useEditor();
  const [results, setResults] = useState(NO_RESULTS);
  const isRendering = useRef(false);
  const { dataUris, failure } = results.loadContent === loadContent ? results : NO_RESULTS;
  const designId = designs.find(({ id }) => dataUris[id] === undefined)?.id;

  useEffect(() => {
    if (designId === undefined || failure || isRendering.current) return;
    isRendering.current = true;
    loadContent()
      .then((content) => sheet.renderThumbnail({ content, designId }, THUMBNAIL_WIDTH_PX))
      .finally(() => {
        isRendering.current = false;
      })
      .then(
        (dataUri) => setResults({ loadContent, dataUris: { ...dataUris, [designId]: dataUri } }),
        (error: unknown) => setResults({ loadContent, dataUris, failure: { error } }),
      );
  }, [dataUris, designId, failure, loadContent, results, sheet]);

  // Reported from an effect, so that the rejection caused by unmounting is not.
  useEffect(() => {
    if (failure) monitor.reportError(failure.error);
  }, [failure, monitor]);

  return { dataUris, hasFailed: failure !== undefined, retry: () => setResults({ loadContent, dataUris }) };
}
