import { useEffect, useRef, useState } from 'react';
import type { SheetContent } from '../../sheet/content';
import type { Sheet } from '../../sheet/sheet';
import { useHost } from '../shared/appContext';

interface Thumbnails {
  /** JPEG `data:` URIs by design id. */
  dataUris: Readonly<Record<string, string>>;
  hasFailed: boolean;
  retry(): void;
}

interface ThumbnailCache {
  loadContent: () => Promise<SheetContent>;
  dataUris: Record<string, string>;
}

const NO_DATA_URIS: ThumbnailCache['dataUris'] = {};

/** Renders the missing thumbnails of `designIds` one at a time, in order. New content discards them all. */
export function useThumbnails(
  sheet: Sheet,
  loadContent: () => Promise<SheetContent>,
  designIds: readonly string[],
  widthPx: number,
): Thumbnails {
  const { monitor } = useHost();
  const [cache, setCache] = useState<ThumbnailCache>({ loadContent, dataUris: NO_DATA_URIS });
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const isRendering = useRef(false);
  const dataUris = cache.loadContent === loadContent ? cache.dataUris : NO_DATA_URIS;
  const nextDesignId = designIds.find((designId) => dataUris[designId] === undefined);

  useEffect(() => {
    if (nextDesignId === undefined || failure || isRendering.current) return;
    isRendering.current = true;
    loadContent()
      .then((content) => sheet.renderThumbnail({ content, designId: nextDesignId }, widthPx))
      .finally(() => {
        isRendering.current = false;
      })
      .then(
        (dataUri) => setCache({ loadContent, dataUris: { ...dataUris, [nextDesignId]: dataUri } }),
        (error: unknown) => setFailure({ error }),
      );
  }, [cache, dataUris, failure, loadContent, nextDesignId, sheet, widthPx]);

  // Reported from an effect, so that the rejection caused by unmounting is not.
  useEffect(() => {
    if (failure) monitor.reportError(failure.error);
  }, [failure, monitor]);

  return { dataUris, hasFailed: failure !== null, retry: () => setFailure(null) };
}
