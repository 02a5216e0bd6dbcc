import { useDebounce } from 'use-debounce';
import { useEditor } from './editorContext';

const SETTLE_DELAY_MS = 1_000;

/** True once the gallery has had time to appear, after which work done ahead does not delay it. */
export function useIsSettledOnDesign(): boolean {
  const isOnDesign = useEditor().tab === 'design';
  const [wasOnDesign] = useDebounce(isOnDesign, SETTLE_DELAY_MS);
  return isOnDesign && wasOnDesign;
}
