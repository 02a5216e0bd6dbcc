import { useIsFocused } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { BiodataDocument } from '../../biodata/document';
import { toDocument } from '../../biodata/toDocument';
import { useBiodata, useBiodataGetter } from '../shared/BiodataScope';
import { getToday } from '../shared/today';

/** Follows the biodata only while the screen is focused, since a tab stays mounted during typing in another. */
export function useDocumentOnFocus(): BiodataDocument {
  const isFocused = useIsFocused();
  const getBiodata = useBiodataGetter();
  const [shownDocument, setShownDocument] = useState(() => toDocument(getBiodata(), getToday()));
  const latestDocument = useBiodata(
    (biodata) => (isFocused ? toDocument(biodata, getToday()) : shownDocument),
    isEqual,
  );
  if (!isEqual(latestDocument, shownDocument)) setShownDocument(latestDocument);
  return shownDocument;
}
