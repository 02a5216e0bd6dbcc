import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useCallback, useMemo } from 'react';
import { exceedsPreviewLimit, type BiodataDocument } from '../../biodata/document';
import { loadPictures, toSheetContent, type PictureReferences } from '../../export/sheetContent';
import type { SheetContent } from '../../sheet/content';
import { useHost } from '../shared/appContext';

/** Returns a function that resolves to `biodataDocument` with its pictures, which are read once. */
export function useContentLoader(biodataDocument: BiodataDocument): () => Promise<SheetContent> {
  const { photos } = useHost();
  const loadPicturesOnce = useMemo(
    () => lruMemoize((references: PictureReferences) => loadPictures(references, photos), isEqual),
    [photos],
  );

  return useCallback(async () => {
    if (exceedsPreviewLimit(biodataDocument)) throw new RangeError('A text exceeds MAX_PREVIEW_TEXT_LENGTH');
    const { emblems, photoUri } = biodataDocument;
    try {
      return toSheetContent(biodataDocument, await loadPicturesOnce({ emblems, photoUri }));
    } catch (error) {
      loadPicturesOnce.clearCache();
      throw error;
    }
  }, [biodataDocument, loadPicturesOnce]);
}
