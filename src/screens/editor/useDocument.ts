import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { BiodataDocument } from '../../biodata/document';
import type { Omission } from '../../biodata/omissions';
import { toDocument } from '../../biodata/toDocument';
import { useAppStore } from '../shared/appContext';
import { useBiodataGetter } from '../shared/BiodataScope';
import { getToday } from '../shared/today';

const TYPING_DEBOUNCE_MS = 400;

/**
 * Returns what the biodata prints now. Its identity changes only when the printed content does. Edits cause
 * a render once they pause, and none unless `isSubscribed`.
 */
export function useDocument(isSubscribed: boolean, omissions?: readonly Omission[]): BiodataDocument {
  const store = useAppStore();
  const notifyAfterPause = useDebouncedCallback((notify: () => void) => notify(), TYPING_DEBOUNCE_MS);
  const subscribe = useCallback(
    (notify: () => void) => store.subscribe(() => isSubscribed && notifyAfterPause(notify)),
    [isSubscribed, notifyAfterPause, store],
  );
  const biodata = useSyncExternalStore(subscribe, useBiodataGetter());
  const [getDocument] = useState(() => lruMemoize(toDocument, { resultEqualityCheck: isEqual }));
  return getDocument(biodata, getToday(), omissions);
}
