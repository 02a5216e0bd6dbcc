import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useDocument } from '../shared/useDocument';
import { usePageView } from '../shared/usePageView';

const TYPING_DEBOUNCE_MS = 400;

/** The page beside the steps on a wide screen. */
export function LivePage(): ReactElement {
  const [biodataDocument] = useDebounce(useDocument(), TYPING_DEBOUNCE_MS);
  return usePageView(biodataDocument).view;
}
